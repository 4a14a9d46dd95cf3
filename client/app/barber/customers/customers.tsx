import type { Invite } from '@barbershop/core/contract/invites';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { SearchField } from '@/components/search-field';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { CustomerList } from './customer-list';
import { GuestSheet } from './guest-sheet';
import { InviteSheet } from './invite-sheet';

export function Customers({
  navigation,
}: RouteProps<'Customers'>): ReactElement {
  const { id: shopId } = useOwnShop();
  const [search, setSearch] = useState('');
  const [addingGuest, setAddingGuest] = useState(false);
  const [invite, setInvite] = useState<Invite | null>(null);
  const issue = useWrite('issueInvite', { refreshes: [], onDone: setInvite });
  const inviting = { busy: issue.busy, onPress: () => issue.run({ shopId }) };

  return (
    <Page
      title="Customers"
      scroll={false}
      action={
        <>
          <Button compact variant="secondary" label="Invite" {...inviting} />
          <IconButton
            variant="primary"
            icon={Plus}
            label="Add a guest"
            onPress={() => setAddingGuest(true)}
          />
        </>
      }
      header={
        <SearchField
          label="Search name or phone"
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
          <EmptyState
            icon={Users}
            title="No customers yet"
            hint="Send your regulars a code and they can book by themselves. Add anyone without the app as a guest."
            action={{ label: 'Invite your first customer', ...inviting }}
          />
        }
      />
      {addingGuest && <GuestSheet onClose={() => setAddingGuest(false)} />}
      {invite && (
        <InviteSheet invite={invite} onClose={() => setInvite(null)} />
      )}
    </Page>
  );
}
