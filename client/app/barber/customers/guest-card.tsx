import type { Customer } from '@barbershop/core/contract/customers';
import type { Invite } from '@barbershop/core/contract/invites';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { GuestSheet } from './guest-sheet';
import { InviteSheet } from './invite-sheet';

/** What the barber does for a guest that an account holder does alone. */
export function GuestCard({ guest }: { guest: Customer }): ReactElement {
  const { id: shopId } = useOwnShop();
  const [editing, setEditing] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);
  const issue = useWrite('issueInvite', { refreshes: [], onDone: setInvite });
  return (
    <>
      <RowCard>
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
          onPress={() => issue.run({ shopId, guestId: guest.id })}
        />
      </RowCard>
      {editing && (
        <GuestSheet guest={guest} onClose={() => setEditing(false)} />
      )}
      {invite && (
        <InviteSheet
          invite={invite}
          guest={guest}
          onClose={() => setInvite(null)}
        />
      )}
    </>
  );
}
