import type { InputOf } from '@barbershop/core/contract';
import { worded } from '@barbershop/core/language/phrase';
import { FILE_TOO_LARGE, LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import { getDocumentAsync } from 'expo-document-picker';
import { readFileAt } from './files';

export type Upload = Pick<InputOf<'importCustomers'>, 'fileName' | 'data'>;

/** Null when the picker is closed without a choice. Any type is offered, since phones disagree on a CSV's. */
export async function pickFile(): Promise<Upload | { problem: string } | null> {
  try {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) > LIMITS.importBytes)
      return { problem: worded(FILE_TOO_LARGE) };
    return { fileName: asset.name, data: await readFileAt(asset.uri) };
  } catch {
    return { problem: t`That file could not be opened` };
  }
}
