import { once } from 'node:events';
import { request } from 'node:http';
import { API_ROOT } from '@barbershop/core/contract/call';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { dropExpiredRows } from '../jobs/expiry';
import { sendDueReminders } from '../jobs/reminders';
import { isOutage } from '../models/database-errors';
import { passwordMatches } from '../services/passwords';
import { at, PASSWORD } from './seeding';
import { codeOf, newsFor, outcomesOf, teamShop } from './team-world';
import { testDatabase } from './test-database';
import { refusal, startWorld } from './world';

const world = await startWorld();

test('a customer makes 30 changes a day at one shop, and refused ones do not count', async () => {
  const shop = await teamShop(world);
  const { api } = await shop.client();
  const book = (time: string) =>
    api.requestAppointment({
      serviceId: shop.serviceId,
      startAt: at(14, time),
    });
  for (let round = 0; round < 15; round++) {
    expect(await codeOf(book('03:00'))).toBe('slot_unavailable');
    await api.setAppointmentStatus({
      appointmentId: (await book('10:00')).id,
      status: 'cancelled',
    });
  }
  expect(await codeOf(book('10:00'))).toBe('rate_limited');
  world.setClock(at(12, '08:00'));
  expect((await book('10:00')).status).toBe('requested');
});

test('a blocked customer cannot book, move or wait', async () => {
  const { api, shopId, serviceId, client, starts } = await teamShop(world);
  const cam = await client();
  const { id } = await cam.api.requestAppointment({
    serviceId,
    startAt: at(12, '10:00'),
  });
  await api.editCustomer({ ...cam.link, blocked: true });
  const startAt = at(12, '11:00');
  expect(
    await outcomesOf([
      cam.api.requestAppointment({ serviceId, startAt }),
      cam.api.moveAppointment({ appointmentId: id, startAt }),
      cam.api.joinWaitlist({ shopId, serviceId, date: '2027-01-12' }),
    ]),
  ).toEqual(Array(3).fill('contact_shop'));
  await api.editCustomer({ ...cam.link, blocked: true, cancelUpcoming: true });
  expect(await starts()).toEqual([]);
});

test('a shop can decline many requests at once, and close to all but those that it invites', async () => {
  const { api, shopId, serviceId, client, book, starts } =
    await teamShop(world);
  const cam = await client();
  const ask = (time: string) =>
    cam.api.requestAppointment({ serviceId, startAt: at(12, time) });
  const visits = [
    await ask('10:00'),
    await ask('11:00'),
    await book(at(12, '12:00')),
  ];
  await api.declineRequests({
    shopId,
    appointmentIds: visits.map(({ id }) => id),
  });
  expect(await starts()).toEqual([at(12, '12:00')]);
  await api.editShop({ shopId, newCustomers: false });
  expect(await codeOf(ask('10:00'))).toBe('contact_shop');
  await cam.api.redeemInvite(await api.issueInvite({ shopId }));
  expect((await ask('10:00')).status).toBe('requested');
});

test("a stranger's wrong passwords do not lock the owner out", async () => {
  const account = { email: 'owner@example.com', password: PASSWORD };
  await world.nobody.signUp({ ...account, fullName: 'Olive' });
  const stranger = world.as(undefined, { 'x-forwarded-for': '203.0.113.9' });
  for (let tries = 0; tries < 10; tries++)
    await refusal(stranger.signIn({ ...account, password: 'wrong' }));
  expect(await codeOf(stranger.signIn(account))).toBe('rate_limited');
  expect((await world.nobody.signIn(account)).profile.fullName).toBe('Olive');
});

test('nothing outlives a deletion that it races with', async () => {
  const { serviceId, starts } = await teamShop(world);
  for (let round = 0; round < 30; round++) {
    const { api } = await world.customer();
    const shop = await world.shop();
    const outcomes = await outcomesOf([
      api.requestAppointment({ serviceId, startAt: at(12, '10:00') }),
      api.deleteAccount({}),
      shop.api.addGuest({ shopId: shop.shopId, fullName: 'Racing Guest' }),
      shop.api.deleteAccount({}),
    ]);
    expect(outcomes).not.toContain('internal');
    expect(await starts()).toEqual([]);
  }
  expect(
    await world.sql("select id from profiles where full_name = 'Racing Guest'"),
  ).toEqual([]);
});

test('a flood of hashing is turned away at once', async () => {
  const outcomes = await outcomesOf(
    Array.from({ length: 260 }, () => passwordMatches('guess', 'no hash')),
  );
  expect(new Set(outcomes)).toEqual(new Set(['busy', 'done']));
});

test('uploads beyond a few at once get 503 with Retry-After', async () => {
  const { token } = await world.customer();
  const stalled = Array.from({ length: 5 }, () =>
    request(`${world.origin}${API_ROOT}/me/photo`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}` },
    }),
  );
  for (const upload of stalled) upload.on('error', () => undefined).write('{');
  const [answer] = await Promise.any(
    stalled.map((upload) => once(upload, 'response')),
  );
  expect([answer.statusCode, answer.headers['retry-after']]).toEqual([
    503,
    '5',
  ]);
  for (const upload of stalled) upload.destroy();
});

test('with the disk full, writes and health get 503, reads go on, and it all comes back', async () => {
  const { book, starts } = await teamShop(world);
  await book(at(12, '10:00'));
  const room = vi
    .spyOn(world.backend.database, 'hasRoom')
    .mockReturnValue(false);
  expect(
    await outcomesOf([
      book(at(12, '11:00')),
      world.nobody.checkHealth({}),
      starts(),
    ]),
  ).toEqual(['disk_full', 'disk_full', 'done']);
  room.mockRestore();
  await book(at(12, '11:00'));
  expect(await starts()).toHaveLength(2);
});

test('a stalled transaction makes others fail as an outage, and is then ended', async () => {
  const database = await testDatabase({
    lock: 100,
    connection: 1500,
    statement: 5000,
    idleTransaction: 3000,
  });
  const lock = () => sql`select pg_advisory_xact_lock(1)`;
  let holds = false;
  const stalled = database
    .transaction(async (tx) => {
      await tx.execute(lock());
      holds = true;
      await new Promise(() => undefined);
    })
    .catch(isOutage);
  await vi.waitFor(() => expect(holds).toBe(true), 30_000);
  expect(
    await database.transaction((tx) => tx.execute(lock())).catch(isOutage),
  ).toBe(true);
  expect(await stalled).toBe(true);
  expect(
    (await database.transaction((tx) => tx.execute(lock()))).rowCount,
  ).toBe(1);
  await database.close();
});

test('summaries resume after the clock jumps a year ahead and back', async () => {
  const shop = await teamShop(world);
  await shop.book(at(12, '10:00'));
  for (const instant of [
    '2028-01-11T08:00:00Z',
    at(11, '09:00'),
    at(11, '18:00'),
  ]) {
    world.setClock(instant);
    await sendDueReminders(world.backend);
  }
  expect(await newsFor(shop)()).toMatchObject([
    { kind: 'summary', date: '2027-01-12' },
  ]);
});

test('years prune notices and dead invites, and an expired code says so for a year', async () => {
  const shop = await teamShop(world);
  await (
    await shop.client()
  ).api.requestAppointment({
    serviceId: shop.serviceId,
    startAt: at(12, '10:00'),
  });
  const invite = await shop.api.issueInvite({ shopId: shop.shopId });
  for (const [instant, code] of [
    ['2028-01-20', 'invite_expired'],
    ['2028-06-01', 'invite_unknown'],
  ]) {
    world.setClock(instant);
    await dropExpiredRows(world.backend);
    expect(await codeOf(world.nobody.previewInvite(invite))).toBe(code);
  }
  expect(
    await world.sql('select id from notices where user_id = $1', [shop.id]),
  ).toEqual([]);
});
