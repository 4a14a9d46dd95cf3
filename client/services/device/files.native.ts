import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function readFileAt(uri: string): Promise<string> {
  return new File(uri).base64();
}

/** On iOS, closing the dialog without printing is a rejection. */
export function printPage(html: string): Promise<void> {
  return printAsync({ html }).catch(() => undefined);
}
