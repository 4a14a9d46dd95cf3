import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { startPostgres } from '../../../scripts/postgres-server';
import { barbershop, eventually, morningIn, startServer } from '../program';
import { PASSWORD } from '../seeding';
import { postgresInstall, query } from './installs';

// One of its own, since the other test files are using the shared one.
const postgres = await startPostgres();
afterAll(() => postgres.remove());
const settings = await postgresInstall(postgres.url);
const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    (error) => error.status ?? error,
  );

test('while PostgreSQL is away calls get 503, and then they recover', async () => {
  const server = await startServer(settings);
  const { serviceId } = await server.shop();
  const { api, email } = await server.customer();
  const book = () =>
    api.requestAppointment({ serviceId, startAt: morningIn(3) });

  // A booking is held in the middle of its transaction when the connection goes.
  const blocker = new pg.Client(settings.DATABASE_URL).on(
    'error',
    () => undefined,
  );
  await blocker.connect();
  await blocker.query('begin; lock table shop_customers in share mode');
  const underWay = [
    statusOf(api.collectNotices({ wait: 60 })),
    statusOf(book()),
  ];
  await eventually(async () =>
    expect(
      await query(
        postgres.url,
        "select from pg_locks where mode = 'RowExclusiveLock' and not granted",
      ),
    ).not.toHaveLength(0),
  );
  const stopping =
    "select pg_terminate_backend(pid, 30000) from pg_stat_activity where application_name = 'barbershop'";
  await query(postgres.url, stopping);
  await postgres.stop();

  const later = [
    api.readProfile({}),
    book(),
    api.checkHealth({}),
    api.signIn({ email, password: PASSWORD }),
  ];
  expect(await Promise.all([...underWay, ...later.map(statusOf)])).toEqual(
    Array(6).fill(503),
  );
  expect(await barbershop(['serve'], settings)).toEqual({
    status: 1,
    output: expect.stringMatching(
      /^Cannot connect to DATABASE_URL: .*ECONNREFUSED.*\n$/,
    ),
  });

  await postgres.start();
  expect(await book()).toMatchObject({ status: 'requested' });
  expect(await server.stop()).toMatchObject({ status: 0 });
});
