import { t } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useAppNavigation } from '@/hooks/navigation';
import { usePagedCall } from '@/hooks/use-call';
import { useDebounced } from '@/hooks/use-debounced';
import { BarberCard } from './barber-card';

export function SearchResults({ typed }: { typed: string }): ReactElement {
  const navigation = useAppNavigation();
  const q = useDebounced(typed);
  const found = usePagedCall(
    'searchShops',
    { q, limit: 20 },
    { keepPrevious: true, background: true },
  );
  return (
    <PagedList
      query={found}
      row={(shop) => <BarberCard shop={shop} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t`No shop or barber by that name`}
          hint={t`Check the spelling. Some barbers can only be found by invite.`}
          action={{
            label: t`Enter invite code`,
            onPress: () => navigation.navigate('Invite'),
          }}
        />
      }
    />
  );
}
