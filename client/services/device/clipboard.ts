import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/services/toast';

export async function copyText(
  text: string,
  confirmation = t`Copied`,
): Promise<void> {
  if (await setStringAsync(text)) toast.success(confirmation);
  else toast.error(t`This could not be copied`);
}
