import type { CallName, InputOf, OutputOf } from '@barbershop/core/contract';
import type { Refusal } from '@barbershop/core/refusal';
import {
  type InfiniteData,
  type Query,
  QueryClient,
} from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
    queryMeta: {
      background: boolean;
      dated: boolean;
      isOnScreen: () => boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      staleTime: 5000,
      retry: false,
      // Otherwise only what has been read is followed, and a page's body may first read an answer after it came.
      notifyOnChangeProps: 'all',
    },
  },
});

/** A list is asked for again page by page. */
const MOST_PAGES_UNSEEN = 3;

export function isOnScreen({ options }: Query['observers'][number]): boolean {
  return options.meta?.isOnScreen() ?? false;
}

function waitsUntilSeen({ state, observers }: Query): boolean {
  const { pages = [] } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages.length > MOST_PAGES_UNSEEN && !observers.some(isOnScreen);
}

/** Asks again for what open screens show, and marks the rest as stale. With no names, for everything. */
export function refresh(names?: readonly CallName[]): Promise<void> {
  const isNamed = ({ queryKey }: Query): boolean =>
    names?.includes(queryKey[0] as CallName) ?? true;
  void queryClient.invalidateQueries({
    predicate: isNamed,
    refetchType: 'none',
  });
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => isNamed(query) && !waitsUntilSeen(query),
  });
}

/** Stores an answer that is already known, so that `useCall` shows it at once. */
export function keepAnswer<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  answer: OutputOf<Name>,
): void {
  queryClient.setQueryData<unknown>([name, input], answer);
}
