import type { Refusal } from '@barbershop/core/refusal';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  hasNetwork,
  serverSilent,
  watchNetwork,
} from '@/services/api/connectivity';
import { isOutage } from '@/services/api/failures';
import { callServer } from './call-server';
import { isOnScreen, queryClient, refresh } from './query-client';
import { endSession, sessionToken } from './session';

const PROBE_INTERVAL_MS = 2000;

export function useOffline(): boolean {
  const networked = useSyncExternalStore(hasNetwork.subscribe, hasNetwork.get);
  const silent = useSyncExternalStore(serverSilent.subscribe, serverSilent.get);
  return !networked || silent;
}

function leavesScreenBlank(failed: Query): boolean {
  const onScreen = queryClient.getQueryCache().findAll({
    predicate: ({ observers }) =>
      observers.some(
        (observer) =>
          isOnScreen(observer) && !observer.options.meta?.background,
      ),
  });
  const isAnotherDate =
    Boolean(failed.meta?.dated) &&
    queryClient
      .getQueriesData({ queryKey: [failed.queryKey[0]] })
      .some(([, data]) => data);
  return (
    !isAnotherDate &&
    onScreen.includes(failed) &&
    onScreen.every(({ state }) => state.data === undefined)
  );
}

/** Weak signal only raises the banner; a server that leaves nothing to show signs out. */
function judgeFailedRead(query: Query, refusal: Refusal): void {
  const unreachable = refusal.code === 'unreachable';
  if (
    unreachable &&
    hasNetwork.get() &&
    sessionToken() &&
    leavesScreenBlank(query)
  ) {
    void endSession('unreachable');
  } else if (
    unreachable ||
    (isOutage(refusal) && query.state.data !== undefined)
  ) {
    serverSilent.set(true);
  }
}

/** Follows the network and the server, and refreshes when either comes back. */
export function useConnectionWatch(): void {
  const silent = useSyncExternalStore(serverSilent.subscribe, serverSilent.get);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(hasNetwork.get());
      return hasNetwork.subscribe(() => setOnline(hasNetwork.get()));
    });
    const stopWatchingNetwork = watchNetwork();
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stopJudging = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error') {
        judgeFailedRead(event.query, event.action.error);
      }
    });
    return () => {
      stopWatchingNetwork();
      foreground.remove();
      stopJudging();
    };
  }, []);

  useEffect(() => {
    if (!silent) return;
    const probe = setInterval(() => {
      if (hasNetwork.get())
        callServer('checkHealth', {}).catch(() => undefined);
    }, PROBE_INTERVAL_MS);
    return () => {
      clearInterval(probe);
      void refresh();
    };
  }, [silent]);
}
