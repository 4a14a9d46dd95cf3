import { expect, test } from 'vitest';
import { migrationsKnowing } from '../../models/connection/migrate';
import { samplePhoto } from '../full-book';
import { eventually, morningIn, scratchPath, startServer } from '../program';
import { PASSWORD } from '../seeding';
import { postgresInstall, query } from './installs';

const settings = await postgresInstall();
const startPair = () =>
  Promise.all([
    startServer(settings),
    startServer({ ...settings, DATA_DIR: scratchPath('other') }),
  ]);
const [one, other] = await startPair();
const either = (turn: number) => (turn % 2 ? one : other);
const sql = (text: string, values?: unknown[]) =>
  query(settings.DATABASE_URL, text, values);

test('starting together, they run each migration once', async () => {
  expect(
    await sql('select hash from drizzle.__drizzle_migrations order by id'),
  ).toEqual(migrationsKnowing(0, 'database').map(({ hash }) => ({ hash })));
});

test('a race across both has one winner', async () => {
  const { serviceId } = await one.shop();
  const customers = await Promise.all(
    Array.from({ length: 20 }, (_, turn) => either(turn).customer()),
  );
  const outcomes = await Promise.all(
    customers.map(({ api }) =>
      api.requestAppointment({ serviceId, startAt: morningIn(3) }).then(
        () => 'booked',
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['booked', ...Array(19).fill('slot_taken')]);
});

test('a notice made on one reaches a client that waits on the other', async () => {
  const { serviceId, api } = await one.shop();
  const waiting = api.collectNotices({ wait: 60 });
  const { id } = await (
    await other.customer()
  ).api.requestAppointment({ serviceId, startAt: morningIn(3) });
  expect((await waiting).items).toMatchObject([
    { kind: 'requested', appointmentId: id },
  ]);
});

test('a photo sent to one is served by the other', async () => {
  const { photoUrl } = await (
    await one.customer()
  ).api.setProfilePhoto({ base64: await samplePhoto() });
  const response = await fetch(other.origin + photoUrl);
  expect([response.status, response.headers.get('content-type')]).toEqual([
    200,
    'image/jpeg',
  ]);
});

test('wrong passwords are counted together', async () => {
  const { email } = await one.customer();
  for (let turn = 0; turn < 10; turn++) {
    await expect(
      either(turn).as().signIn({ email, password: 'a wrong guess' }),
    ).rejects.toMatchObject({ status: 401 });
  }
  for (const server of [one, other]) {
    await expect(
      server.as().signIn({ email, password: PASSWORD }),
    ).rejects.toMatchObject({ status: 429 });
  }
});

test('each reminder goes out once, however many servers look', async () => {
  const { api, serviceId, shopId } = await one.shop();
  const customer = await other.customer();
  await customer.api.followShop({ shopId });
  const days = Array.from({ length: 60 }, (_, index) => index + 3);
  for (const day of days)
    await api.requestAppointment({
      serviceId,
      customerId: customer.id,
      startAt: morningIn(day),
    });
  await sql(
    "update appointments set remind_at = now() - interval '1 minute' where shop_id = $1",
    [shopId],
  );

  // Two more, which start together and so look at the same moment.
  const latecomers = await startPair();
  await eventually(async () =>
    expect(
      await sql(
        'select from appointments where shop_id = $1 and not reminded',
        [shopId],
      ),
    ).toEqual([]),
  );
  await Promise.all(latecomers.map((server) => server.stop()));
  expect(
    await sql(
      "select count(*)::int from notices where kind = 'reminder' and user_id = $1 group by appointment_id",
      [customer.id],
    ),
  ).toEqual(days.map(() => ({ count: 1 })));
});
