import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { connectDatabase } from '../../models/connection/open';
import { expectRoundTrip } from '../backup-round-trip';
import { contentsOf, inDatabase } from '../full-book';
import { barbershop, eventually, scratchPath, startServer } from '../program';

const install = () => ({ DATA_DIR: scratchPath('data') });

test('an embedded install comes back from its backup row for row', () =>
  expectRoundTrip(install(), install()));

test('the server backs itself up, and only --force restores that over data', async () => {
  const settings = install();
  const folder = join(settings.DATA_DIR, 'backups');
  const server = await startServer(settings);
  const daily = await eventually(() =>
    join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.backup'))!,
    ),
  );
  expect(statSync(daily).mode & 0o777).toBe(0o600);
  await server.customer();
  await server.stop();

  expect(await barbershop(['restore', daily], settings)).toEqual({
    status: 1,
    output: expect.stringContaining('add --force'),
  });
  expect((await inDatabase(settings, contentsOf)).profiles).toHaveLength(1);
  expect(
    await barbershop(['restore', daily, '--force'], settings),
  ).toMatchObject({ status: 0 });
  expect((await inDatabase(settings, contentsOf)).profiles).toHaveLength(0);
});

test('a wrong DATA_DIR or file name is reported, and creates nothing', async () => {
  const settings = install();
  const file = scratchPath('absent.backup');
  for (const [args, message] of [
    [['backup', file], 'There is no database in'],
    [['set-role', 'a@example.com', 'barber'], 'There is no database in'],
    [['restore', file], 'no such file'],
  ] as const) {
    expect(await barbershop([...args], settings)).toEqual({
      status: 1,
      output: expect.stringContaining(message),
    });
  }
  expect([existsSync(settings.DATA_DIR), existsSync(file)]).toEqual([
    false,
    false,
  ]);
});

test('a database from a newer release is refused untouched', async () => {
  const settings = install();
  const file = scratchPath('book.backup');
  await (await startServer(settings)).stop();
  await barbershop(['backup', file], settings);
  const before = await inDatabase(settings, async (database) => {
    await database.pool.query(`
      insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999);
      create table later as select 1 as id`);
    return contentsOf(database);
  });
  for (const args of [['serve'], ['restore', '--force', file]]) {
    expect(await barbershop(args, settings)).toEqual({
      status: 1,
      output: expect.stringContaining('from a newer release'),
    });
  }
  expect(await inDatabase(settings, contentsOf, connectDatabase)).toEqual(
    before,
  );
});
