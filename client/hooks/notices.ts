import type { OutputOf } from '@barbershop/core/contract';
import type { Profile } from '@barbershop/core/contract/accounts';
import type { Notice } from '@barbershop/core/contract/notices';
import type { Refusal } from '@barbershop/core/refusal';
import { focusManager } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { hasNetwork } from '@/services/api/connectivity';
import { isOutage } from '@/services/api/failures';
import { noticeCursor } from '@/services/api/notice-cursor';
import { restoreLanguage } from '@/services/device/language';
import { notifier } from '@/services/device/notifier';
import {
  reconcileReminders,
  remindsLocally,
} from '@/services/device/reminders';
import { callServer } from './call-server';
import { useLanguage } from './language';
import { refresh } from './query-client';
import { restoreSession, session } from './session';
import { useCall } from './use-call';

const WAIT_SECONDS = 25;
const PAUSE_AFTER_FAILURE_MS = 2000;
/** After a long absence, the rest are left to the inbox. */
const MOST_RAISED_AT_ONCE = 3;
/** iOS keeps 64 scheduled notifications. */
const MOST_REMINDERS = 60;

/** Raises what is news, and tells the server if someone can have seen it, so that it is not mailed. */
async function takeIn(userId: string, notices: Notice[]): Promise<void> {
  const upTo = notices.at(-1)?.id;
  if (!upTo) return;
  await noticeCursor.keep(upTo);
  const unseen = notices.filter(({ silent, read }) => !silent && !read);
  for (const {
    title,
    body,
    kind,
    appointmentId,
    shopId,
    customerId,
    date,
    opening,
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
      date,
      opening,
    });
  }
  if (notifier.allowed || AppState.currentState === 'active')
    await callServer('markNoticesShown', { upTo });
}

/** One round of what an open app does all the time. */
export async function catchUp(): Promise<void> {
  if (session.get().state === 'restoring')
    await restoreLanguage().then(restoreSession);
  const current = session.get();
  const after = await noticeCursor.read();
  if (
    current.state !== 'signedIn' ||
    after === null ||
    !(await notifier.register({ mayAsk: false }))
  )
    return;
  const { id, role, notifyReminders } = current.profile;
  await takeIn(
    id,
    (await callServer('collectNotices', { after, reportsShown: 'true' })).items,
  );
  if (role === 'customer' && notifyReminders)
    await reconcileReminders(
      (
        await callServer('listAppointments', {
          view: 'upcoming',
          limit: MOST_REMINDERS,
        })
      ).items,
    );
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
  let revision = -1;
  let failing = false;
  while (!signal.aborted) {
    try {
      after ??= await startingPoint(signal);
      const news: OutputOf<'collectNotices'> = await callServer(
        'collectNotices',
        { after, revision, wait: WAIT_SECONDS, reportsShown: 'true' },
        signal,
      );
      failing = false;
      if (signal.aborted) return;
      if (news.items.length > 0 || news.revision !== revision) void refresh();
      after = news.items.at(-1)?.id ?? after;
      revision = news.revision ?? revision;
      await takeIn(userId, news.items);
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
export function useNotices(profile: Profile): void {
  const { id, notifyReminders } = profile;
  // A guest's link opens no inbox.
  const role = profile.guestOf ? null : profile.role;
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

  const language = useLanguage();
  const declare = useEffectEvent(() => {
    if (!profile.guestOf && profile.language !== language)
      callServer('editProfile', { language }).then(
        () => refresh(),
        () => undefined,
      );
  });
  useEffect(() => {
    if (networked) declare();
  }, [language, networked]);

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
