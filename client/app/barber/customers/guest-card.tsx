import type { Customer } from '@barbershop/core/contract/customers';
import type { Invite } from '@barbershop/core/contract/invites';
import { t } from '@lingui/core/macro';
import Link from 'lucide-react-native/icons/link';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { RowCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/rows';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { GuestSheet } from './guest-sheet';
import { InviteSheet } from './invite-sheet';
import { MergeSheet } from './merging';
import { PrivateLinkSheet } from './private-link-sheet';

const SHEETS = { edit: GuestSheet, link: PrivateLinkSheet, merge: MergeSheet };

/** What the barber does for a guest that an account holder does alone. */
export function GuestCard({ guest }: { guest: Customer }): ReactElement {
  const { id: shopId, isOwner } = useOwnShop();
  const [task, setTask] = useState<keyof typeof SHEETS | null>(null);
  const TaskSheet = task && SHEETS[task];
  const [invite, setInvite] = useState<Invite | null>(null);
  const issue = useCallMutation('issueInvite', {
    refreshes: [],
    onDone: setInvite,
  });
  return (
    <>
      <RowCard>
        <MenuRow
          icon={Pencil}
          label={t`Edit details`}
          hint={guest.email ?? undefined}
          onPress={() => setTask('edit')}
        />
        <MenuRow
          icon={Link}
          label={t`Private link`}
          hint={t`Their visits, points and booking, with no account`}
          onPress={() => setTask('link')}
        />
        {isOwner && (
          <MenuRow
            icon={Ticket}
            label={t`Give a personal code`}
            hint={t`Brings their history and points into their own account`}
            disabled={issue.busy}
            onPress={() => issue.run({ shopId, guestId: guest.id })}
          />
        )}
        {isOwner && (
          <MenuRow
            icon={Merge}
            label={t`Merge into another customer`}
            onPress={() => setTask('merge')}
          />
        )}
      </RowCard>
      {TaskSheet && <TaskSheet guest={guest} onClose={() => setTask(null)} />}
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
