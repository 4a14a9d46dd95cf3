import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { utcDateOf } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { backUp } from '../models/backup/back-up';

const KEPT = 7;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d[\w-]*\.backup(\.draft)?$/;

/** Makes today's backup unless it exists, and keeps the newest few whatever the clock does. */
export async function keepDailyBackups(
  { database, settings, clock }: Backend,
  stopping: AbortSignal,
): Promise<void> {
  const folder = join(settings.dataDir, 'backups');
  const stem = `daily-${utcDateOf(clock().getTime())}`;
  const todays = `${stem}.backup`;
  const list = async (): Promise<string[]> =>
    (await readdir(folder)).filter((name) => DAILY_NAME.test(name)).sort();
  await mkdir(folder, { recursive: true, mode: 0o700 });

  for (const name of await list()) {
    // A killed server leaves a draft.
    if (name.endsWith('.draft')) await rm(join(folder, name));
    // One dated in the future would stay the newest, with whatever has been erased since.
    else if (name > todays)
      await rename(
        join(folder, name),
        join(folder, name.replace('daily', `${stem}-dated`)),
      );
  }
  if (!(await list()).includes(todays))
    await backUp(database, join(folder, todays), stopping);
  for (const name of (await list()).slice(0, -KEPT))
    await rm(join(folder, name));
}
