import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceNotifications } from './device-notifications';
import { notifier } from './notifier';

const KEY = 'reminders';

/** When the phone reminds, or has reminded, of each appointment. */
type Scheduled = Record<string, number>;

async function scheduledHere(): Promise<Scheduled> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}');
}

async function reconcile(wanted: readonly Appointment[]): Promise<void> {
  const now = Date.now();
  const before = await scheduledHere();
  const after: Scheduled = {};
  for (const { id, remindAt } of wanted) {
    if (remindAt && Date.parse(remindAt) > now)
      after[id] = Date.parse(remindAt);
  }
  for (const [id, at] of Object.entries(after))
    await notifier.scheduleReminder(id, new Date(at));
  for (const [id, at] of Object.entries(before)) {
    if (id in after) continue;
    if (at > now) await deviceNotifications?.cancel(id);
    // One that has fired is remembered, so that the server's copy is not raised as well.
    else if (at > now - 2 * DAY_MS) after[id] = at;
  }
  await AsyncStorage.setItem(KEY, JSON.stringify(after));
}

let lastChange: Promise<void> = Promise.resolve();

/** Makes the phone's scheduled reminders match these appointments. */
export function reconcileReminders(
  wanted: readonly Appointment[],
): Promise<void> {
  const next = (): Promise<void> => reconcile(wanted);
  lastChange = lastChange.then(next, next);
  return lastChange;
}

export async function remindsLocally(appointmentId: string): Promise<boolean> {
  return appointmentId in (await scheduledHere());
}
