import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import { lastPurgeTime } from '../models/accounts/erasure';
import { rewriteFiles } from '../models/connection/upkeep';

const AT_MOST_EVERY_MS = 7 * DAY_MS;

/** An erased row stays in the embedded database's files until they are rewritten. */
export async function scrubErasedData({
  database,
  settings,
  clock,
}: Backend): Promise<void> {
  const marker = join(settings.dataDir, 'scrubbed-at');
  const last = existsSync(marker) ? Number(await readFile(marker, 'utf8')) : 0;
  const now = clock().getTime();
  const hasErased =
    (await lastPurgeTime(database.db)) > (last > now ? 0 : last);
  if (!hasErased || Math.abs(now - last) < AT_MOST_EVERY_MS) return;
  await rewriteFiles(database);
  await writeFile(marker, String(now));
}
