import type { Customer } from '@barbershop/core/contract/customers';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { confirm } from '@/components/confirm-dialog';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { Column } from '@/components/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { queryClient } from '@/hooks/query-client';
import { useWrite } from '@/hooks/use-write';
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
  const { id: shopId } = useOwnShop();
  const { id: customerId, fullName, guest } = customer;
  const leaveSaying = (news: string): void => {
    onClose();
    onGone();
    toast.success(news);
  };
  const remove = useWrite('removeCustomer', {
    onDone: () => leaveSaying('Removed from your list'),
  });
  const erase = useWrite('eraseGuest', {
    onDone: (_, link) => {
      leaveSaying('Guest erased');
      // The saved copy for offline use would outlive the erasure.
      queryClient.removeQueries({ queryKey: ['readCustomer', link] });
    },
  });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: `Remove ${fullName} from your list?`,
      message: guest
        ? 'Their past appointments stay in your agenda, under their name.'
        : 'Their visits and points are kept, and they return to the list with their next booking.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) await remove.run({ shopId, customerId });
  }

  async function askToErase(): Promise<void> {
    const sure = await confirm({
      title: `Erase ${fullName}?`,
      message:
        'Their name, phone and your notes go for good, and their upcoming appointments are cancelled. Past ones stay as “Deleted customer”.',
      confirmLabel: 'Erase',
      destructive: true,
    });
    if (sure) await erase.run({ shopId, customerId });
  }

  return (
    <Sheet title="Remove this customer" onClose={onClose}>
      <Column>
        <MenuRow
          icon={UserRoundMinus}
          tone="neutral"
          label="Remove from list"
          hint="Keeps their history"
          disabled={remove.busy}
          onPress={askToRemove}
        />
        {guest && (
          <MenuRow
            icon={Eraser}
            tone="danger"
            label="Erase guest"
            hint="Deletes their name, phone and notes"
            disabled={erase.busy}
            onPress={askToErase}
          />
        )}
      </Column>
    </Sheet>
  );
}
