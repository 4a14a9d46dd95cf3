import type { CallName } from '@barbershop/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {
  InfiniteData,
  QueryCache,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';

/** Android cannot read back a stored value above 2 MB, so the cache is kept in parts. */
const KEYS = ['offline-cache', 'offline-cache-2', 'offline-cache-3'];
const PART_CHARACTERS = 750_000;
const MAX_CHARACTERS = KEYS.length * PART_CHARACTERS - 10_000;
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
  'listStaff',
  'listTimeOff',
  'listWaits',
];

/** The one key that names no call. */
export const UNTOLD_GUESTS = 'untoldGuests';

export function isKeptOffline(queryKey: QueryKey): boolean {
  const [name, input] = queryKey as [CallName, { q?: string } | null];
  return [...KEPT_CALLS, UNTOLD_GUESTS].includes(name) && !input?.q;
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

const texts = new WeakMap<object, string>();

/** An answer is written out once, however often others are saved beside it. */
function textOf(data: object): string {
  const text = texts.get(data) ?? JSON.stringify(firstPagesOf(data));
  texts.set(data, text);
  return text;
}

/** Keeps what open screens show and then the freshest answers that fit, without the errors of failed refreshes. */
function withinLimit(saved: PersistedClient, cache: QueryCache): string {
  let room = MAX_CHARACTERS;
  const inUse = ({ queryHash }: { queryHash: string }): number =>
    cache.get(queryHash)?.isActive() ? 1 : 0;
  const queries = [...saved.clientState.queries]
    .sort(
      (a, b) =>
        inUse(b) - inUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .map(({ state: { data, ...state }, ...query }) =>
      JSON.stringify({
        state: {
          // The text's first null, which the answer then replaces.
          data: null,
          ...state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
        ...query,
        promise: undefined,
      }).replace('null', () => textOf(data as object)),
    )
    .filter(({ length }) => {
      if (length > room) return false;
      room -= length;
      return true;
    });
  const { buster, timestamp } = saved;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

// The library's own persister stops saving when the device's clock is set back, until it catches up.
const persisterOf = (cache: QueryCache): Persister => ({
  persistClient(saved) {
    const json = withinLimit(saved, cache);
    // Written as escapes, an emoji cannot be cut in two.
    const text = json.replace(
      /[\ud800-\udfff]/g,
      (half) => `\\u${half.charCodeAt(0).toString(16)}`,
    );
    return AsyncStorage.multiSet(
      KEYS.map((key, part) => [
        key,
        text.slice(
          part * PART_CHARACTERS,
          KEYS[part + 1] ? (part + 1) * PART_CHARACTERS : undefined,
        ),
      ]),
    );
  },
  restoreClient: async () =>
    JSON.parse(
      (await AsyncStorage.multiGet(KEYS)).map(([, part]) => part).join('') ||
        'null',
    ),
  removeClient: () => AsyncStorage.multiRemove(KEYS),
});

/** Restores this user's answers, dropping anyone else's or another version's, and saves changes until stopped. */
export async function keepOffline(
  queryClient: QueryClient,
  userId: string,
): Promise<() => void> {
  const persister = persisterOf(queryClient.getQueryCache());
  const options = { queryClient, persister, buster: `${userId} ${version}` };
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
