import type { OutputOf } from '@barbershop/core/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useOwnShop } from './own-shop';
import { usePagedCall } from './use-call';
import { useDebounced } from './use-debounced';

/** The shop's customers whose name or phone matches what is being typed. */
export function useCustomerSearch(
  typed: string,
): UseInfiniteQueryResult<OutputOf<'listCustomers'>> {
  const { id: shopId } = useOwnShop();
  const q = useDebounced(typed.trim());
  return usePagedCall('listCustomers', { shopId, q }, { keepPrevious: true });
}
