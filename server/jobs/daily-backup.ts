import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dateAfter } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { backUp } from '../models/backup/back-up';

const KEPT_DAYS = 7;
/** Also matches the draft that a killed server leaves. */
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.backup/;

function nameFor(date: string): string {
  return `daily-${date}.backup`;
}

/** Makes today's backup unless it exists. Old ones go by age, so that erased data leaves them too. */
export async function keepDailyBackups(
  { database, settings, clock }: Backend,
  stopping: AbortSignal,
): Promise<void> {
  const folder = join(settings.dataDir, 'backups');
  const today = clock().toISOString().slice(0, 10);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (!names.includes(nameFor(today))) {
    await backUp(database, join(folder, nameFor(today)), stopping);
  }
  const oldestKept = nameFor(dateAfter(today, 1 - KEPT_DAYS));
  for (const name of names) {
    if (DAILY_NAME.test(name) && name < oldestKept)
      await rm(join(folder, name));
  }
}
