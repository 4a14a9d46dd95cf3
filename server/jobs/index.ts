import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { checkpoint, vacuumChangedTables } from '../models/connection/upkeep';
import { keepDailyBackups } from './daily-backup';
import { dropExpiredRows } from './expiry';
import { mailUncollectedNotices } from './notice-mail';
import { purgeDeletedAccounts } from './purge';
import { sendDueReminders } from './reminders';

export interface Job {
  everyMs: number;
  /** Safe to run early, twice, or on two servers at once. */
  run(backend: Backend, stopping: AbortSignal): Promise<void>;
}

export const jobs = {
  reminders: { everyMs: 15_000, run: sendDueReminders },
  noticeMail: { everyMs: 15_000, run: mailUncollectedNotices },
  purge: { everyMs: DAY_MS, run: purgeDeletedAccounts },
  expiry: { everyMs: DAY_MS, run: dropExpiredRows },
} satisfies Record<string, Job>;

/** What a PostgreSQL server does for itself, or has its operator do. */
export const embeddedJobs = {
  backup: { everyMs: 3_600_000, run: keepDailyBackups },
  checkpoint: { everyMs: 60_000, run: ({ database }) => checkpoint(database) },
  vacuum: {
    everyMs: 10_000,
    run: ({ database }) => vacuumChangedTables(database),
  },
} satisfies Record<string, Job>;
