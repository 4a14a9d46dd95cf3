import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

export async function copyText(
  text: string,
  confirmation = 'Copied',
): Promise<void> {
  if (await setStringAsync(text)) toast.success(confirmation);
  else toast.error('This could not be copied');
}
