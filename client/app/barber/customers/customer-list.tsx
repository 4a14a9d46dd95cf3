import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useCustomerSearch } from '@/hooks/customers';
import { CustomerCard } from './customer-card';

interface Props {
  /** The text of the page's search field. */
  search: string;
  onPick: (customer: Customer) => void;
  /** Shown while the shop has no customers at all. */
  empty: ReactElement;
}

/** The customers that match a search. It fills a `Page` that has `scroll={false}`. */
export function CustomerList({ search, onPick, empty }: Props): ReactElement {
  const customers = useCustomerSearch(search);
  // Otherwise the last list would pass for the result of this search.
  if (customers.isPlaceholderData && customers.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`Search needs a connection`}
        hint={t`Clear it to see the customers saved on this device.`}
      />
    );
  }
  const noMatch = (
    <EmptyState
      icon={SearchX}
      title={t`No customer matches`}
      hint={t`Try part of a name, or a few digits of a phone number.`}
    />
  );
  return (
    <PagedList
      query={customers}
      empty={search.trim() === '' ? empty : noMatch}
      row={(customer) => <CustomerCard customer={customer} onPick={onPick} />}
    />
  );
}
