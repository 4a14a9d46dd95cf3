import type { CallName } from '@barbershop/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

const KEY = 'offline-cache';
/** Android cannot read back a stored value above 2 MB. */
const MAX_CHARACTERS = 900_000;
const MOST_PAGES = 6;
/** Keeps a save out of the tap that caused it, and gathers the answers that come together. */
const SAVE_DELAY_MS = 300;

/** What may be written to the device. No call that carries a position belongs here. */
const KEPT_CALLS: CallName[] = [
  'listMyShops',
  'listAppointments',
  'listOpenings',
  'countAppointments',
  'readAppointment',
  'readShop',
  'listServices',
  'readHours',
  'listCustomers',
  'readCustomer',
  'readLedger',
  'listPointsCards',
  'readInbox',
];

export function isKeptOffline(queryKey: QueryKey): boolean {
  const [name, input] = queryKey as [CallName, { q?: string } | null];
  return KEPT_CALLS.includes(name) && !input?.q;
}

/** A list that was scrolled far would crowd out the agenda, or not fit at all. */
function firstPagesOf(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MOST_PAGES),
    pageParams: pageParams.slice(0, MOST_PAGES),
  };
}

/** Keeps the freshest answers that fit, without the errors of failed refreshes. */
function withinLimit(saved: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      promise: undefined,
      state: {
        ...query.state,
        data: firstPagesOf(query.state.data as object),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .map((query) => JSON.stringify(query))
    .filter(({ length }) => {
      if (length > room) return false;
      room -= length;
      return true;
    });
  const { buster, timestamp } = saved;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

// The library's own persister stops saving when the device's clock is set back, until it catches up.
const persister: Persister = {
  persistClient: (saved) => AsyncStorage.setItem(KEY, withinLimit(saved)),
  restoreClient: async () =>
    JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null'),
  removeClient: () => AsyncStorage.removeItem(KEY),
};

/** Restores this user's answers, dropping anyone else's, and saves changes until stopped. */
export async function keepOffline(
  queryClient: QueryClient,
  userId: string,
): Promise<() => void> {
  const options = { queryClient, persister, buster: userId };
  // An unreadable cache has been discarded by the time this rejects.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    () => undefined,
  );
  let due: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    due = undefined;
    // On a full device, the last copy stays.
    persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          state.data !== undefined && isKeptOffline(queryKey),
      },
    }).catch(() => undefined);
  }
  // A refresh that finds nothing new leaves the same object in place, and needs no save.
  const lastSeen = new WeakMap<object, unknown>();
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe(({ type, query }) => {
      const { data } = query.state;
      const changed =
        type === 'removed' ||
        (type === 'updated' && lastSeen.get(query) !== data);
      if (!changed || !isKeptOffline(query.queryKey)) return;
      lastSeen.set(query, data);
      due ??= setTimeout(save, SAVE_DELAY_MS);
    });
  return () => {
    clearTimeout(due);
    unsubscribe();
  };
}
