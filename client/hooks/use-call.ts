import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { CallName, InputOf, OutputOf } from '@barbershop/core/contract';
import type { List } from '@barbershop/core/contract/call';
import type { Refusal } from '@barbershop/core/refusal';
import { NavigationContext } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { isKeptOffline } from '@/services/api/offline-cache';
import { callServer } from './call-server';
import { queryClient } from './query-client';

const CONNECT_TRIES = 3;
const CONNECT_PAUSE_MS = 5000;

export interface ReadOptions {
  /** Go on showing the last answer while a changed input is fetched. */
  keepPrevious?: boolean;
  /** Not what the screen is there to show, so it has no say in signing out. */
  background?: boolean;
  /** One date or week of a screen whose others may be cached, so it has no say in signing out then. */
  dated?: boolean;
  /** For a list: every page of it. */
  whole?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

interface SharedOptions {
  queryKey: QueryKey;
  enabled: boolean;
  gcTime: number;
  retry: (failures: number, refusal: Refusal) => boolean;
  retryDelay: number;
  meta: QueryMeta;
  placeholderData?: typeof keepPreviousData;
}

/** An answer that is merely old is checked once the screen that shows it has been drawn. */
const RECHECK_DELAY_MS = 300;

/** Waits at least for a task of its own, so that the tap that asked is answered first. */
function turnOf(context: {
  queryKey: QueryKey;
  signal: AbortSignal;
}): Promise<void> {
  const state = queryClient.getQueryState(context.queryKey);
  const isRecheck = state?.data !== undefined && !state.isInvalidated;
  // Taking the signal is what lets leaving the screen, or signing out, call a read off.
  const signal = isRecheck ? context.signal : null;
  return new Promise((resume) =>
    setTimeout(
      () => signal?.aborted || resume(),
      isRecheck ? RECHECK_DELAY_MS : 0,
    ),
  );
}

async function read<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  whole = false,
): Promise<OutputOf<Name>> {
  const answer = await callServer(name, input);
  const { items, next: cursor } = answer as List<unknown>;
  if (!whole || !cursor) return answer;
  const rest = (await read(name, { ...input, cursor }, whole)) as List<unknown>;
  return { items: [...items, ...rest.items], next: null } as OutputOf<Name>;
}

function keptFor(queryKey: QueryKey): number {
  return isKeptOffline(queryKey) ? Infinity : 5 * MINUTE_MS;
}

function useSharedOptions(
  queryKey: QueryKey,
  { keepPrevious, background = false, dated = false, ...timing }: ReadOptions,
): SharedOptions {
  const navigation = useContext(NavigationContext);
  const enabled = queryKey[1] !== null;
  const hash = JSON.stringify(queryKey);

  // Tabs stay mounted, so coming back to one would otherwise never ask again.
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        void queryClient.refetchQueries(
          { queryKey: JSON.parse(hash), exact: true, stale: true },
          { cancelRefetch: false },
        );
      }),
    [navigation, hash],
  );

  return {
    ...timing,
    queryKey,
    enabled,
    gcTime: keptFor(queryKey),
    retry: (failures, refusal) =>
      refusal.code === 'unreachable' &&
      failures + 1 < CONNECT_TRIES &&
      queryClient.getQueryData(queryKey) === undefined,
    retryDelay: CONNECT_PAUSE_MS,
    meta: {
      background,
      dated,
      isOnScreen: () => enabled && (navigation?.isFocused() ?? true),
    },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads a call, cached under `[name, input]`. A null input waits. */
export function useCall<Name extends CallName>(
  name: Name,
  input: InputOf<Name> | null,
  options: ReadOptions = {},
): UseQueryResult<OutputOf<Name>> {
  return useQuery<unknown>({
    ...useSharedOptions([name, input], options),
    queryFn: (context) =>
      turnOf(context).then(() =>
        read(name, input as InputOf<Name>, options.whole),
      ),
  }) as UseQueryResult<OutputOf<Name>>;
}

/** Fills the cache for a `useCall` that is likely to come. A change makes it stale sooner. */
export function prefetchCall<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  { whole }: ReadOptions = {},
): void {
  const queryKey = [name, input];
  void queryClient.prefetchQuery({
    queryKey,
    queryFn: (context) => turnOf(context).then(() => read(name, input, whole)),
    staleTime: MINUTE_MS,
    gcTime: keptFor(queryKey),
  });
}

type ListCall = {
  [Name in CallName]: OutputOf<Name> extends List<unknown> ? Name : never;
}[CallName];

function joinPages({ pages }: InfiniteData<List<unknown>>): unknown {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a list page by page. `data` is its first page, holding the items of all pages so far. */
export function usePagedCall<Name extends ListCall>(
  name: Name,
  input: InputOf<Name> | null,
  options: ReadOptions = {},
): UseInfiniteQueryResult<OutputOf<Name>> {
  return useInfiniteQuery({
    ...useSharedOptions([name, input, 'paged'], options),
    queryFn: async (context) => {
      const { pageParam } = context;
      if (!pageParam) await turnOf(context);
      const page = { ...input, cursor: pageParam ?? undefined };
      return read(name, page as InputOf<Name>) as Promise<List<unknown>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
  }) as UseInfiniteQueryResult<OutputOf<Name>>;
}
