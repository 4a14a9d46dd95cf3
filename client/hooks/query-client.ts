import type { CallName, InputOf, OutputOf } from '@barbershop/core/contract';
import type { Refusal } from '@barbershop/core/refusal';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
    queryMeta: { isOnScreen?: () => boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, staleTime: 5000, retry: false },
  },
});

/** Asks again for what is on screen, and marks the rest as stale. With no names, for everything. */
export function refresh(names?: readonly CallName[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      names?.includes(queryKey[0] as CallName) ?? true,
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
