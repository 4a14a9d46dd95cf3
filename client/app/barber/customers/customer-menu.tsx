import type { Customer } from '@barbershop/core/contract/customers';
import type { Invite } from '@barbershop/core/contract/invites';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { confirm } from '@/components/confirm-dialog';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { Column } from '@/components/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { GuestSheet } from './guest-sheet';
import { InviteSheet } from './invite-sheet';

interface Props {
  customer: Customer;
  onClose: () => void;
  /** The customer is no longer on the list. */
  onGone: () => void;
}

export function CustomerMenu({
  customer,
  onClose,
  onGone,
}: Props): ReactElement {
  const { id: shopId } = useOwnShop();
  const { id: customerId, fullName, guest } = customer;
  const [editing, setEditing] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);
  const leaveSaying = (news: string) => (): void => {
    onClose();
    onGone();
    toast.success(news);
  };
  const issue = useWrite('issueInvite', { refreshes: [], onDone: setInvite });
  const remove = useWrite('removeCustomer', {
    onDone: leaveSaying('Removed from your list'),
  });
  const erase = useWrite('eraseGuest', {
    refreshes: ['listCustomers', 'listAppointments'],
    onDone: leaveSaying('Guest erased'),
  });

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: `Remove ${fullName} from your list?`,
      message:
        'Their visits and points are kept, and they return to the list with their next booking.',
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

  if (editing) return <GuestSheet guest={customer} onClose={onClose} />;
  if (invite)
    return <InviteSheet invite={invite} guest={customer} onClose={onClose} />;
  return (
    <Sheet title={fullName} onClose={onClose}>
      <Column>
        {guest && (
          <>
            <MenuRow
              icon={Pencil}
              label="Edit name and phone"
              onPress={() => setEditing(true)}
            />
            <MenuRow
              icon={Ticket}
              label="Give a personal code"
              hint="Brings their history and points into their own account"
              disabled={issue.busy}
              onPress={() => issue.run({ shopId, guestId: customerId })}
            />
          </>
        )}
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
            hint="For when they ask you to delete their data"
            disabled={erase.busy}
            onPress={askToErase}
          />
        )}
      </Column>
    </Sheet>
  );
}
