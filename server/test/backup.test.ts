import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { keepDailyBackups } from '../jobs/daily-backup';
import { backUp } from '../models/backup/back-up';
import { restore } from '../models/backup/restore';
import {
  migrateDatabase,
  migrateTo,
  migrationsKnowing,
} from '../models/connection/migrate';
import { contentsOf, fillBook } from './full-book';
import { testDatabase } from './test-database';
import { at, startWorld } from './world';

const world = await startWorld();
const { database, settings } = world.backend;
const { barber, who } = await fillBook(world, at(11, '07:00'), at(13, '10:00'));
const pathOf = (name: string) => join(settings.dataDir, name);
const file = pathOf('book.backup');
await backUp(database, file);

const target = await testDatabase();
afterAll(() => target.close());
await restore(target, file, false);
const restored = await contentsOf(target);

const bytes = readFileSync(file);
const text = gunzipSync(bytes).toString();

test.each([
  ['cut short', bytes.subarray(0, bytes.length / 2), 'is damaged'],
  [
    'with a wrong checksum',
    Buffer.concat([bytes.subarray(0, -8), Buffer.alloc(8)]),
    'is damaged',
  ],
  [
    'without its end',
    gzipSync(text.replace('{"end":true}\n', '')),
    'is damaged',
  ],
  [
    'of an unknown table',
    gzipSync(text.replace('public.\\"shops', 'public.\\"chairs')),
    'is damaged',
  ],
  ['that is empty', Buffer.alloc(0), 'not a backup'],
  ['of another kind', Buffer.from('select 1'), 'not a backup'],
  [
    'from a newer release',
    gzipSync(text.replace('"schemaVersion":', '$&9')),
    'newer release',
  ],
])(
  'a file %s changes nothing, even with force',
  async (_, content, message) => {
    writeFileSync(pathOf('bad.backup'), content);
    await expect(restore(target, pathOf('bad.backup'), true)).rejects.toThrow(
      message,
    );
    expect(await contentsOf(target)).toEqual(restored);
  },
);

test('after a restore the database guards balances and references again', async () => {
  await expect(
    target.pool.query('update shop_customers set balance = 999'),
  ).rejects.toThrow('only through a points transaction');
  await expect(target.pool.query('delete from services')).rejects.toThrow(
    'foreign key',
  );
});

test('a backup of an earlier release is restored and then migrated', async () => {
  await target.transaction(async (tx) => {
    await tx.execute(
      sql`drop schema public, drizzle cascade; create schema public`,
    );
    await migrateTo(tx, migrationsKnowing(0, 'database')[1]!.folderMillis);
    await tx.execute(
      sql`insert into profiles (full_name, search_name, created_at) values ('Early', 'early', now())`,
    );
  });
  await backUp(target, pathOf('early.backup'));
  await migrateDatabase(target);
  const migrated = await contentsOf(target);
  await restore(target, pathOf('early.backup'), true);
  expect(await contentsOf(target)).toEqual(migrated);
  expect(migrated.profiles).toHaveLength(1);
});

test('a table of many batches comes back whole', async () => {
  await world.sql(
    "insert into rate_limits (key) select repeat('é', 100) || each from generate_series(1, 9000) each",
  );
  await backUp(database, file);
  await restore(target, file, true);
  expect(await contentsOf(target)).toEqual(await contentsOf(database));
});

test('daily backups are made once a day and the newest 7 stay, whatever the clock does', async () => {
  const { signal } = new AbortController();
  const folder = pathOf('backups');
  for (const day of [11, 12, 13, 14, 15, 16, 17, 19]) {
    world.setClock(at(day, '01:00'));
    await keepDailyBackups(world.backend, signal);
    writeFileSync(join(folder, 'by-hand.backup'), '');
  }
  const morning = readFileSync(join(folder, 'daily-2027-01-19.backup'));
  await barber.api.adjustPoints({ ...who, delta: 1, note: 'Later' });
  await keepDailyBackups(world.backend, signal);
  expect(readFileSync(join(folder, 'daily-2027-01-19.backup'))).toEqual(
    morning,
  );
  for (const instant of ['2028-01-19', at(20, '01:00')]) {
    world.setClock(instant);
    await keepDailyBackups(world.backend, signal);
  }
  expect(readdirSync(folder).sort()).toEqual([
    'by-hand.backup',
    ...[14, 15, 16, 17, 19, '20-dated-2028-01-19', 20].map(
      (day) => `daily-2027-01-${day}.backup`,
    ),
  ]);
});

test('an interrupted backup leaves no file, and the next one works', async () => {
  await expect(
    backUp(database, pathOf('stopped'), AbortSignal.abort()),
  ).rejects.toThrow('aborted');
  expect(
    readdirSync(settings.dataDir).filter((name) => name.startsWith('stopped')),
  ).toEqual([]);
  expect(await backUp(database, pathOf('stopped'))).toBeGreaterThan(0);
});
