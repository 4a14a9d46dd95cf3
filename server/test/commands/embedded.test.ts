import fs from 'node:fs';
import { join } from 'node:path';
import { clientOver } from '@barbershop/core/contract/client';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { purgeDeletedAccounts } from '../../jobs/purge';
import { scrubErasedData } from '../../jobs/scrub';
import { writeBlankDatabase } from '../../models/connection/blank';
import { startDurable } from '../../models/connection/durable-fs';
import { embeddedFolderIn } from '../../models/connection/disk';
import { embeddedDatabase } from '../../models/connection/embedded';
import { engineOver } from '../../models/connection/engine';
import { migrateDatabase } from '../../models/connection/migrate';
import {
  checkpoint,
  vacuumChangedTables,
} from '../../models/connection/upkeep';
import { startMemoryBackend } from '../memory-backend';
import { morningIn, scratchPath } from '../program';
import { seeding } from '../seeding';

const dataDir = scratchPath('data');
const folder = embeddedFolderIn(dataDir);
fs.mkdirSync(folder, { recursive: true });
await writeBlankDatabase(folder);
// On this thread, where its calls to the file system can be watched.
const database = embeddedDatabase(engineOver(await startDurable(folder)));
await migrateDatabase(database);
afterAll(() => database.close());
const { pool } = database;
const value = async (query: string) =>
  Object.values((await pool.query(query)).rows[0])[0];

/** The files that reach the disk during `work`, by inode. */
async function flushedDuring(work: () => Promise<unknown>) {
  const inodes: number[] = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    inodes.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  onTestFinished(() => spy.mockRestore());
  await work();
  return inodes;
}

const inodeOf = (path: unknown) => fs.statSync(join(folder, String(path))).ino;

test('a commit flushes the write-ahead log before it returns', async () => {
  const flushed = await flushedDuring(() =>
    pool.query("insert into rate_limits (key) values ('one')"),
  );
  expect(flushed).toContain(
    inodeOf(
      await value("select 'pg_wal/' || pg_walfile_name(pg_current_wal_lsn())"),
    ),
  );
});

test('a checkpoint flushes the tables', async () => {
  expect(await flushedDuring(() => checkpoint(database))).toContain(
    inodeOf(await value("select pg_relation_filepath('rate_limits')")),
  );
});

test("the planner's statistics follow a table as it grows and shrinks", async () => {
  const estimate = async () => {
    await pool.query('select pg_stat_force_next_flush()');
    await vacuumChangedTables(database);
    return value(
      "select reltuples from pg_class where relname = 'rate_limits'",
    );
  };
  await pool.query(
    'insert into rate_limits (key) select generate_series(2, 5000)',
  );
  expect(await estimate()).toBe(5000);
  await pool.query("delete from rate_limits where key <> 'one'");
  expect(await estimate()).toBe(1);
});

test('a deleted name leaves the raw files', async () => {
  const { backend, call } = await startMemoryBackend({
    database,
    settings: { dataDir },
  });
  const seed = seeding((token) =>
    clientOver((name, input) => call(name, input, token)),
  );
  const { serviceId } = await seed.shop();
  const { api } = await seed.customer('Quixabeira Zanzibar');
  await api.requestAppointment({
    serviceId,
    startAt: morningIn(3),
    note: 'For Quixabeira',
  });
  await pool.query('analyze; checkpoint');
  const holders = () =>
    fs
      .readdirSync(dataDir, { recursive: true, encoding: 'utf8' })
      .filter((name) => {
        const path = join(dataDir, name);
        return (
          fs.statSync(path).isFile() &&
          fs.readFileSync(path).includes('uixabeira')
        );
      });
  await api.deleteAccount({});
  await purgeDeletedAccounts(backend);
  expect(holders()).not.toEqual([]);
  await scrubErasedData(backend);
  expect(holders()).toEqual([]);
});
