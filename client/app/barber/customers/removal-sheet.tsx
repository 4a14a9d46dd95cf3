import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm-dialog';
import { MenuRow, ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { queryClient } from '@/hooks/query-client';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';

interface Props {
  customer: Customer;
  onClose: () => void;
  /** The customer is no longer on the list. */
  onGone: () => void;
}

export function RemovalSheet({
  customer,
  onClose,
  onGone,
}: Props): ReactElement {
  const { id: shopId, isOwner } = useOwnShop();
  const { id: customerId, fullName, guest } = customer;
  const leaveSaying = (news: string): void => {
    onClose();
    onGone();
    toast.success(news);
  };
  const remove = useCallMutation('removeCustomer', {
    onDone: () => leaveSaying(t`Removed from your list`),
  });
  const erase = useCallMutation('eraseGuest', {
    onDone: (_, link) => {
      leaveSaying(t`Guest erased`);
      // The saved copy for offline use would outlive the erasure.
      queryClient.removeQueries({ queryKey: ['readCustomer', link] });
    },
  });

  const [cancelUpcoming, setCancelUpcoming] = useState(false);
  const block = useCallMutation('editCustomer', {
    onDone: ({ blocked }) => {
      onClose();
      toast.success(
        blocked
          ? t`${fullName} can no longer book`
          : t`${fullName} can book again`,
      );
    },
  });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: t`Remove ${fullName} from your list?`,
      message: guest
        ? t`Their past appointments stay in your agenda, under their name.`
        : t`Their visits and points are kept, and they return to the list with their next booking.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (sure) await remove.run({ shopId, customerId });
  }

  async function askToErase(): Promise<void> {
    const sure = await confirm({
      title: t`Erase ${fullName}?`,
      message: t`Their name, phone and your notes go for good, and their upcoming appointments are cancelled. Past ones stay as “Deleted customer”.`,
      confirmLabel: t`Erase`,
      destructive: true,
    });
    if (sure) await erase.run({ shopId, customerId });
  }

  return (
    <Sheet title={t`Block or remove`} onClose={onClose}>
      <Card>
        <Text variant="small">{t`A blocked customer cannot book, move or wait, and is asked to contact the shop.`}</Text>
        {!customer.blocked && (
          <ToggleRow
            label={t`Also cancel their upcoming visits`}
            value={cancelUpcoming}
            onChange={setCancelUpcoming}
          />
        )}
        <WriteButton
          compact
          write={block}
          variant="danger"
          icon={Ban}
          label={customer.blocked ? t`Unblock` : t`Block`}
          onPress={() =>
            block.run({
              shopId,
              customerId,
              blocked: !customer.blocked,
              cancelUpcoming,
            })
          }
        />
      </Card>
      <Column>
        <MenuRow
          icon={UserRoundMinus}
          tone="neutral"
          label={t`Remove from list`}
          hint={t`Keeps their history`}
          disabled={remove.busy}
          onPress={askToRemove}
        />
        {guest && isOwner && (
          <MenuRow
            icon={Eraser}
            tone="danger"
            label={t`Erase guest`}
            hint={t`Deletes their name, phone and notes`}
            disabled={erase.busy}
            onPress={askToErase}
          />
        )}
      </Column>
    </Sheet>
  );
}
