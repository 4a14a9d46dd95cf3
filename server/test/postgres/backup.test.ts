import { expect, test } from 'vitest';
import { expectRoundTrip } from '../backup-round-trip';
import { barbershop, scratchPath, startServer } from '../program';
import { postgresInstall } from './installs';

test('an embedded install moves onto PostgreSQL, to another and back, row for row', async () => {
  await expectRoundTrip(
    { DATA_DIR: scratchPath('data') },
    await postgresInstall(),
    await postgresInstall(),
    {
      DATA_DIR: scratchPath('data'),
    },
  );
});

test('a backup may be taken under a running server, and not restored under it', async () => {
  const settings = await postgresInstall();
  const file = scratchPath('book.backup');
  const server = await startServer(settings);
  const { api } = await server.customer();
  expect(await barbershop(['backup', file], settings)).toMatchObject({
    status: 0,
  });
  expect(await barbershop(['restore', '--force', file], settings)).toEqual({
    status: 1,
    output: expect.stringContaining('A server is using this database'),
  });
  expect(await api.readProfile({})).toMatchObject({ role: 'customer' });
});
