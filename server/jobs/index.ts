import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { dropExpiredRows } from './expiry';
import { sendDueReminders } from './reminders';

export interface Job {
  everyMs: number;
  /** Safe to run early, twice, or on two servers at once. */
  run(backend: Backend): Promise<void>;
}

export const jobs = {
  reminders: { everyMs: 15_000, run: sendDueReminders },
  expiry: { everyMs: DAY_MS, run: dropExpiredRows },
} satisfies Record<string, Job>;
