import { t } from '@lingui/core/macro';
import { copyText } from './clipboard';

/** Most desktop browsers have no share sheet. */
export function shareText(message: string): Promise<void> {
  return copyText(message, t`Copied. Paste it into a message`);
}
