import { describe, expect, test, vi } from 'vitest';
import { at, everyDay } from './seeding';
import { codeOf, newsFor, outcomesOf, teamShop } from './team-world';
import { startWorld } from './world';

const world = await startWorld();

const ask = async (serviceId: string, startAt: string, staffId?: string) =>
  (await world.customer()).api.requestAppointment({
    serviceId,
    startAt,
    staffId,
  });

describe('anyone', () => {
  test('fills each free chair once', async () => {
    const { serviceId } = await teamShop(world, ['Ben']);
    expect(
      await outcomesOf([1, 2, 3].map(() => ask(serviceId, at(12, '10:00')))),
    ).toEqual(['done', 'done', 'slot_taken']);
  });

  test('is one barber who does the service, for all of it', async () => {
    const { api, shopId, beardId, serviceId, team } = await teamShop(
      world,
      ['Ben', 'Cy'],
      { service: { durationMin: 60 } },
    );
    await api.editStaff({ staffId: shopId, serviceIds: [beardId] });
    await api.setStaffHours({
      staffId: team[0].staffId,
      blocks: everyDay('09:00', '10:30'),
    });
    await api.setStaffHours({
      staffId: team[1].staffId,
      blocks: everyDay('10:30', '17:00'),
    });
    const { items } = await world.nobody.listSlots({
      shopId,
      serviceId,
      date: '2027-01-12',
    });
    expect(items.slice(2, 4).map(({ startAt }) => startAt)).toEqual([
      at(12, '09:30'),
      at(12, '10:30'),
    ]);
    expect(await codeOf(ask(serviceId, at(12, '10:00')))).toBe(
      'slot_unavailable',
    );
    expect([
      (await ask(serviceId, at(12, '09:30'))).staffName,
      (await ask(serviceId, at(12, '10:30'))).staffName,
    ]).toEqual(['Ben', 'Cy']);
  });

  test("shares a day evenly, whatever the past, but keeps a customer's last barber", async () => {
    const { serviceId, team, book, complete, client } = await teamShop(world, [
      'Ben',
      'Cy',
    ]);
    const cam = await client();
    await complete(
      await book(at(8, '10:00'), { ...cam.link, staffId: team[0].staffId }),
    );
    const barbers = [];
    for (const hour of [10, 11, 12, 13, 14, 15])
      barbers.push((await ask(serviceId, at(15, `${hour}:00`))).staffName);
    expect(barbers).toEqual(['Ann', 'Ben', 'Cy', 'Ann', 'Ben', 'Cy']);
    expect(
      (
        await cam.api.requestAppointment({
          serviceId,
          startAt: at(15, '16:00'),
        })
      ).staffName,
    ).toBe('Ben');
  });
});

test('a request is told to its barber, or to the owner if they have no account', async () => {
  const shop = await teamShop(world, ['Ben']);
  const [ben] = shop.team;
  const cy = await shop.api.addStaff({ shopId: shop.shopId, name: 'Cyrano' });
  await ask(shop.serviceId, at(12, '10:00'), ben.staffId);
  await ask(shop.serviceId, at(12, '10:00'), cy.id);
  expect(await newsFor(ben)()).toMatchObject([
    { body: expect.stringContaining('Cut with Ben') },
  ]);
  expect(await newsFor(shop)()).toMatchObject([
    { body: expect.stringContaining('Cut with Cyrano') },
  ]);
  expect((await world.nobody.searchShops({ q: 'cyrano' })).items).toMatchObject(
    [{ id: shop.shopId }],
  );
});

test('a barber leaves once their visits are handed over; their access ends, and history keeps their name', async () => {
  const {
    api,
    shopId,
    serviceId,
    team: [ben],
    book,
    complete,
  } = await teamShop(world, ['Ben']);
  const { staffId } = ben;
  const past = await complete(await book(at(8, '10:00'), { staffId }));
  const future = await book(at(12, '10:00'), { staffId });
  const { token } = await ben.api.makePrivateLink({
    shopId,
    customerId: past.customerId,
  });
  const feed = await ben.api.startCalendarFeed({});
  expect(await codeOf(api.editStaff({ staffId, active: false }))).toBe(
    'has_future_appointments',
  );

  const [{ proposed }] = (
    await api.previewHoursChange({ shopId, leavingStaffId: staffId })
  ).items;
  await api.applyHoursChange({
    shopId,
    leavingStaffId: staffId,
    decisions: [{ appointmentId: future.id, action: 'move', ...proposed! }],
  });
  expect((await api.listAppointments({})).items).toMatchObject([
    { staffName: 'Ben' },
    { staffName: 'Ann', startAt: future.startAt },
  ]);
  expect(await codeOf(ask(serviceId, at(13, '10:00'), staffId))).toBe(
    'slot_unavailable',
  );
  expect(await codeOf(world.as(token).readProfile({}))).toBe('unauthenticated');
  expect(
    await codeOf(
      world.nobody.readCalendarFeed({ secret: feed.url.split('/').at(-1)! }),
    ),
  ).toBe('not_found');
  expect((await ben.api.readProfile({})).shopId).toBeNull();
});

test('a barber who deletes their account leaves a chair that takes no bookings', async () => {
  const {
    token,
    serviceId,
    team: [ben],
    book,
  } = await teamShop(world, ['Ben']);
  await book(at(12, '10:00'), { staffId: ben.staffId });
  await ben.api.deleteAccount({});
  expect(
    (await world.as(token, { 'accept-language': 'pt-BR' }).listAppointments({}))
      .items,
  ).toMatchObject([{ staffName: 'Ex-barbeiro', status: 'confirmed' }]);
  expect(await codeOf(ask(serviceId, at(13, '10:00'), ben.staffId))).toBe(
    'slot_unavailable',
  );
});

test("a team's code works once, and only for a barber with no shop", async () => {
  const { api, shopId } = await teamShop(world);
  const invite = await api.inviteStaff({
    staffId: (await api.addStaff({ shopId, name: 'Ben' })).id,
  });
  expect(await codeOf((await world.customer()).api.redeemInvite(invite))).toBe(
    'wrong_role',
  );
  expect(await codeOf((await world.shop()).api.redeemInvite(invite))).toBe(
    'shop_exists',
  );
  const ben = await world.account('barber');
  await ben.api.redeemInvite(invite);
  expect(await ben.api.redeemInvite(invite)).toMatchObject({
    id: shopId,
    isOwner: false,
  });
  expect(
    await codeOf((await world.account('barber')).api.redeemInvite(invite)),
  ).toBe('invite_used');
  expect(
    await codeOf(
      ben.api.openShop({ name: 'Own', address: 'There', lat: 1, lng: 1 }),
    ),
  ).toBe('shop_exists');
});

describe('stranded visits', () => {
  test('at one time get later proposals that do not clash', async () => {
    const {
      api,
      shopId,
      book,
      team: [ben],
    } = await teamShop(world, ['Ben']);
    for (const staffId of [shopId, ben.staffId])
      await book(at(12, '10:00'), { staffId });
    const { items } = await api.previewHoursChange({
      shopId,
      exceptions: [{ date: '2027-01-12', closed: true }],
    });
    expect(items.map(({ proposed }) => proposed!.startAt)).toEqual([
      at(13, '09:00'),
      at(13, '09:00'),
    ]);
    expect(new Set(items.map(({ proposed }) => proposed!.staffId)).size).toBe(
      2,
    );
  });

  test("of a sick day include this morning's, and go to a colleague or past the cutoff", async () => {
    const {
      shopId,
      book,
      team: [{ api, staffId }],
    } = await teamShop(world, ['Ben']);
    for (const time of ['09:00', '10:00', '11:00'])
      await book(at(11, time), { staffId });
    await book(at(11, '11:00'), { staffId: shopId });
    world.setClock(at(11, '09:40'));
    const timeOff = {
      staffId,
      fromDate: '2027-01-11',
      fromTime: '00:00',
      toDate: '2027-01-11',
      toTime: '24:00',
    };
    const { items } = await api.previewHoursChange({ shopId, timeOff });
    expect(items.map(({ proposed }) => proposed)).toMatchObject(
      ['11:45', '10:00', '12:15'].map((time) => ({
        startAt: at(11, time),
        staffId: shopId,
      })),
    );
  });
});

test('time off does not freeze the hours of its date', async () => {
  const { api, shopId, serviceId } = await teamShop(world);
  await api.takeTimeOff({
    staffId: shopId,
    startAt: at(12, '12:00'),
    endAt: at(12, '13:00'),
  });
  await api.setHours({ shopId, blocks: everyDay('09:00', '15:00') });
  const starts = (
    await api.listSlots({ shopId, serviceId, date: '2027-01-12' })
  ).items.map(({ startAt }) => startAt);
  expect(starts.at(-1)).toBe(at(12, '14:30'));
  expect(starts).not.toContain(at(12, '12:00'));
});

test("hours that would overwrite someone's change are refused", async () => {
  const { api, shopId } = await teamShop(world);
  const save = (endTime: string) =>
    api.setHours({
      shopId,
      blocks: everyDay('09:00', endTime),
      expectedBlocks: everyDay('09:00', '17:00'),
    });
  await save('18:00');
  expect(await codeOf(save('16:00'))).toBe('changed_elsewhere');
});

test("a change on one device answers another's poll", async () => {
  const {
    book,
    team: [ben],
  } = await teamShop(world, ['Ben']);
  const { revision } = await ben.api.collectNotices({ revision: -1 });
  const poll = ben.api.collectNotices({ revision, wait: 60 });
  await vi.waitFor(
    () => expect(world.backend.noticeWatch.waiting).toBe(1),
    30_000,
  );
  await book(at(12, '10:00'));
  expect((await poll).revision).toBeGreaterThan(revision!);
});
