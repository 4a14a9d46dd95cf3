import type { Invite } from '@barbershop/core/contract/invites';
import { t } from '@lingui/core/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { CustomerList } from './customer-list';
import { GuestSheet } from './guest-sheet';
import { InviteSheet } from './invite-sheet';

export function Customers({
  navigation,
}: RouteProps<'Customers'>): ReactElement {
  const { id: shopId, isOwner } = useOwnShop();
  const [search, setSearch] = useState('');
  const [addingGuest, setAddingGuest] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);
  const issue = useCallMutation('issueInvite', {
    refreshes: [],
    onDone: setInvite,
  });
  const inviting = { busy: issue.busy, onPress: () => issue.run({ shopId }) };

  return (
    <Page
      title={t`Customers`}
      scroll={false}
      action={
        <>
          <Button compact variant="secondary" label={t`Invite`} {...inviting} />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t`Add a guest`}
            onPress={() => setAddingGuest(true)}
          />
        </>
      }
      header={
        <SearchField
          label={t`Search name or phone`}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <CustomerList
        search={search}
        onPick={({ id }) =>
          navigation.navigate('CustomerDetail', { customerId: id })
        }
        empty={
          <>
            <EmptyState
              icon={Users}
              title={t`No customers yet`}
              hint={t`Send your regulars a code and they can book by themselves. Add anyone without the app as a guest.`}
              action={{ label: t`Invite your first customer`, ...inviting }}
            />
            {isOwner && (
              <Button
                compact
                variant="plain"
                icon={FileUp}
                label={t`Import your customers`}
                onPress={() =>
                  navigation.navigate('Import', { subject: 'customers' })
                }
              />
            )}
          </>
        }
      />
      {addingGuest && <GuestSheet onClose={() => setAddingGuest(false)} />}
      {invite && (
        <InviteSheet invite={invite} onClose={() => setInvite(null)} />
      )}
    </Page>
  );
}
