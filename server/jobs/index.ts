import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { checkpoint, vacuumChangedTables } from '../models/connection/upkeep';
import { sendQueuedMail } from '../services/mail/queue';
import { keepDailyBackups } from './daily-backup';
import { dropExpiredRows } from './expiry';
import { purgeDeletedAccounts } from './purge';
import { sendDueReminders } from './reminders';
import { scrubErasedData } from './scrub';
import { announceOpenings } from './waitlist';

export interface Job {
  everyMs: number;
  /** Safe to run early, twice, or on two servers at once. */
  run(backend: Backend, stopping: AbortSignal): Promise<void>;
}

export const jobs = {
  reminders: { everyMs: 15_000, run: sendDueReminders },
  mail: { everyMs: 5000, run: sendQueuedMail },
  waitlist: { everyMs: 10_000, run: announceOpenings },
  purge: { everyMs: DAY_MS, run: purgeDeletedAccounts },
  expiry: { everyMs: DAY_MS, run: dropExpiredRows },
} satisfies Record<string, Job>;

/** What a PostgreSQL server does for itself, or has its operator do. */
export const embeddedJobs = {
  scrub: { everyMs: DAY_MS, run: scrubErasedData },
  backup: { everyMs: 3_600_000, run: keepDailyBackups },
  checkpoint: { everyMs: 60_000, run: ({ database }) => checkpoint(database) },
  vacuum: {
    everyMs: 10_000,
    run: ({ database }) => vacuumChangedTables(database),
  },
} satisfies Record<string, Job>;
