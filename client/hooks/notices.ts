import type { Profile } from '@barbershop/core/contract/accounts';
import type { Notice } from '@barbershop/core/contract/notices';
import type { Refusal } from '@barbershop/core/refusal';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { hasNetwork } from '@/services/connectivity';
import { isOutage } from '@/services/failures';
import { noticeCursor } from '@/services/notice-cursor';
import { notifier } from '@/services/notifier';
import { reconcileReminders, remindsLocally } from '@/services/reminders';
import { callServer } from './call-server';
import { refresh } from './query-client';
import { useCall } from './use-call';

const WAIT_SECONDS = 25;
const PAUSE_AFTER_FAILURE_MS = 2000;
/** After a long absence, the rest are left to the inbox. */
const MOST_RAISED_AT_ONCE = 3;
/** iOS keeps 64 scheduled notifications. */
const MOST_REMINDERS = 60;

async function raise(userId: string, notices: Notice[]): Promise<void> {
  const unseen = notices.filter(({ silent, read }) => !silent && !read);
  for (const {
    title,
    body,
    kind,
    appointmentId,
    shopId,
    customerId,
  } of unseen.slice(-MOST_RAISED_AT_ONCE)) {
    if (
      kind === 'reminder' &&
      appointmentId &&
      (await remindsLocally(appointmentId))
    )
      continue;
    await notifier.send(userId, title, body, {
      kind,
      appointmentId,
      shopId,
      customerId,
    });
  }
}

async function startingPoint(signal: AbortSignal): Promise<number> {
  const { latestId } = await callServer('readInbox', { limit: 1 }, signal);
  // A server restored from a backup may be behind this device.
  const after = Math.min((await noticeCursor.read()) ?? latestId, latestId);
  if (!signal.aborted) await noticeCursor.keep(after);
  return after;
}

/** Long polls until `signal` fires. Each notice refreshes the screen, even a silent one. */
async function listen(userId: string, signal: AbortSignal): Promise<void> {
  let after: number | undefined;
  let failing = false;
  while (!signal.aborted) {
    try {
      after ??= await startingPoint(signal);
      const { items }: { items: Notice[] } = await callServer(
        'collectNotices',
        { after, wait: WAIT_SECONDS },
        signal,
      );
      failing = false;
      const last = items.at(-1);
      if (!last || signal.aborted) continue;
      after = last.id;
      void refresh();
      await noticeCursor.keep(after);
      await raise(userId, items);
    } catch (error) {
      if (signal.aborted) return;
      // If the server is really gone, this refresh fails too and raises the Offline banner.
      if (!failing && isOutage(error as Refusal)) void refresh();
      failing = true;
      await new Promise((resume) => setTimeout(resume, PAUSE_AFTER_FAILURE_MS));
    }
  }
}

/** Counts returns to the foreground, after which a held connection is likely dead. */
function useReturns(): number {
  const [returns, setReturns] = useState(0);
  useEffect(
    () =>
      focusManager.subscribe(
        (focused) => focused && setReturns((count) => count + 1),
      ),
    [],
  );
  return returns;
}

/** Keeps a signed-in user's screens, notifications and reminders up to date. */
export function useNotices({ id, role, notifyReminders }: Profile): void {
  const networked = useSyncExternalStore(hasNetwork.subscribe, hasNetwork.get);
  const returns = useReturns();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    if (role) notifier.register().then(setToken, () => setToken(''));
  }, [role, returns]);

  useEffect(() => {
    if (token && networked)
      callServer('editProfile', { pushToken: token }).catch(() => undefined);
  }, [token, networked]);

  useEffect(() => {
    if (!role || !networked) return;
    const listening = new AbortController();
    void listen(id, listening.signal);
    return () => listening.abort();
  }, [id, role, networked, returns]);

  const remindable = Boolean(token) && role === 'customer';
  const upcoming = useCall(
    'listAppointments',
    remindable ? { view: 'upcoming', limit: MOST_REMINDERS } : null,
    { background: true },
  ).data;
  useEffect(() => {
    if (upcoming)
      void reconcileReminders(notifyReminders ? upcoming.items : []);
  }, [upcoming, notifyReminders]);
}
