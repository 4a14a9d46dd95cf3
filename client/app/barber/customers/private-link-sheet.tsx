import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import {
  MessageButtons,
  recipientOf,
} from '@/components/notices/ready-message';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { copyText } from '@/services/device/clipboard';
import { toast } from '@/services/toast';

export function PrivateLinkSheet({
  guest,
  onClose,
}: {
  guest: Customer;
  onClose: () => void;
}): ReactElement {
  const { id: shopId, name } = useOwnShop();
  const link = { shopId, customerId: guest.id };
  const copy = useCallMutation('makePrivateLink', {
    refreshes: [],
    onDone: ({ url }) => copyText(url),
  });
  const end = useCallMutation('endPrivateLinks', {
    refreshes: [],
    onDone: () => toast.success(t`Their links no longer work`),
  });

  async function askToEnd(): Promise<void> {
    if (
      await confirm({
        title: t`End all their links?`,
        message: t`They will need a new one from you.`,
        confirmLabel: t`End links`,
        destructive: true,
      })
    )
      await end.run(link);
  }

  return (
    <Sheet title={t`Private link`} onClose={onClose}>
      <Text>{t`With it ${guest.fullName} sees their visits and points, and books, with no password. Send it to them only.`}</Text>
      <MessageButtons
        to={recipientOf(guest)}
        text={t`Here are your visits and points at ${name}. Keep this link to book again:`}
      />
      <Button
        compact
        variant="outline"
        icon={Copy}
        label={t`Copy link`}
        busy={copy.busy}
        onPress={() => copy.run(link)}
      />
      <Button
        compact
        variant="danger"
        label={t`End all their links`}
        busy={end.busy}
        onPress={askToEnd}
      />
    </Sheet>
  );
}
