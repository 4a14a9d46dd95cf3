import { expect, test } from 'vitest';
import { migrationsKnowing } from '../../models/connection/migrate';
import { changeThreshold } from '../../operations/points/threshold';
import { takeTurn } from '../../operations/turn';
import { inDatabase, samplePhoto } from '../full-book';
import { eventually, morningIn, scratchPath, startServer } from '../program';
import { PASSWORD } from '../seeding';
import { outcomesOf } from '../team-world';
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

test('50 customers who ask for anyone fill exactly the free chairs', async () => {
  const { api, shopId, serviceId } = await one.shop();
  for (const name of ['Ben', 'Cy', 'Di']) await api.addStaff({ shopId, name });
  const booking = { serviceId, startAt: morningIn(3) };
  await api.requestAppointment({ ...booking, guest: { fullName: 'Wes' } });
  const customers = await Promise.all(
    Array.from({ length: 50 }, (_, turn) => either(turn).customer()),
  );
  expect(
    await outcomesOf(
      customers.map(({ api }) => api.requestAppointment(booking)),
    ),
  ).toEqual([...Array(3).fill('done'), ...Array(47).fill('slot_taken')]);
});

test("a change of threshold that is under way holds up no other shop's notices", async () => {
  const [changing, next] = [await one.shop(), await other.shop()];
  const [holder, newcomer] = [await one.customer(), await one.customer()];
  await holder.api.followShop(changing);
  await changing.api.adjustPoints({
    shopId: changing.shopId,
    customerId: holder.id,
    delta: 80,
    note: 'Stamps',
  });
  await inDatabase(settings, (database) =>
    takeTurn(
      { ...database, caller: { role: 'barber' }, now: new Date() },
      changing.shopId,
      async (turn) => {
        await changeThreshold(turn, { to: 150, keepProgress: true });
        await newcomer.api.requestAppointment({
          serviceId: next.serviceId,
          startAt: morningIn(3),
        });
        expect((await next.api.collectNotices({})).items).toHaveLength(1);
      },
    ),
  );
});

test('WORKERS serve one port, and stop together', async () => {
  const server = await startServer({ ...settings, WORKERS: '2' });
  expect((await server.shop()).shopId).toBeTruthy();
  expect((await server.stop()).status).toBe(0);
  await expect(fetch(server.origin)).rejects.toThrow();
});
