import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { at, everyDay, refusal, startWorld } from './world';

const world = await startWorld();
const date = '2027-01-12';

async function setUp(options?: Parameters<typeof world.shop>[0]) {
  const barber = await world.shop(options);
  const customer = await world.customer();
  const { shopId, serviceId } = barber;
  const book = (startAt: string, more = {}) =>
    customer.api.requestAppointment({ serviceId, startAt, ...more });
  const slotTimes = async () =>
    (await customer.api.listSlots({ shopId, serviceId, date })).items.map(
      (slot) => slot.startAt.slice(11, 16),
    );
  return { barber, customer, shopId, serviceId, book, slotTimes };
}

describe('slots', () => {
  test('lie on the grid, inside the hours', async () => {
    const { slotTimes } = await setUp({ blocks: everyDay('09:00', '10:00') });
    expect(await slotTimes()).toEqual(['09:00', '09:15', '09:30']);
  });

  test('leave out a booked time, and offer it again once cancelled', async () => {
    const { customer, book, slotTimes } = await setUp({
      blocks: everyDay('09:00', '10:00'),
    });
    const { id } = await book(at(12, '09:00'));
    expect(await slotTimes()).toEqual(['09:30']);
    await customer.api.setAppointmentStatus({
      appointmentId: id,
      status: 'cancelled',
    });
    expect(await slotTimes()).toEqual(['09:00', '09:15', '09:30']);
  });

  test('are counted for 30 days, with closed days told from full ones', async () => {
    const { barber, customer, shopId, serviceId, book } = await setUp({
      blocks: everyDay('09:00', '09:30'),
    });
    await book(at(12, '09:00'));
    await barber.api.setException({ shopId, date: '2027-01-13', closed: true });
    const { items } = await customer.api.listDays({ shopId, serviceId });
    expect(items).toHaveLength(30);
    expect(items.slice(0, 3)).toEqual([
      { date: '2027-01-11', freeSlots: 1, closed: false },
      { date: '2027-01-12', freeSlots: 0, closed: false },
      { date: '2027-01-13', freeSlots: 0, closed: true },
    ]);
    expect(items.at(-1)).toEqual({
      date: '2027-02-09',
      freeSlots: 1,
      closed: false,
    });
  });

  test('count today as closed, not full, once its hours are over', async () => {
    const { customer, shopId, serviceId } = await setUp({
      blocks: everyDay('00:00', '00:30'),
    });
    const { items } = await customer.api.listDays({ shopId, serviceId });
    expect(items[0]).toEqual({
      date: '2027-01-11',
      freeSlots: 0,
      closed: true,
    });
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'see the bookings at both ends of a day in %s',
    async (timeZone) => {
      const { customer, shopId, serviceId, book } = await setUp({
        timeZone,
        blocks: everyDay('00:00', '24:00'),
      });
      const query = { shopId, serviceId, date: '2027-01-14' };
      const before = (await customer.api.listSlots(query)).items;
      await book(before[0]!.startAt);
      await book(before.at(-1)!.startAt);
      expect((await customer.api.listSlots(query)).items).toEqual(
        before.slice(2, -2),
      );
    },
  );

  test('are not listed for an inactive service', async () => {
    const { barber, serviceId, slotTimes, book } = await setUp();
    await barber.api.editService({ serviceId, active: false });
    expect((await refusal(slotTimes())).status).toBe(404);
    expect((await refusal(book(at(12, '09:00')))).status).toBe(404);
  });
});

describe("a customer's booking", () => {
  test('is a request that links both sides and tells the barber', async () => {
    const { barber, customer, shopId, book } = await setUp();
    const booked = await book(at(12, '09:00'), { note: ' Short sides ' });
    expect(booked).toMatchObject({
      status: 'requested',
      endAt: at(12, '09:30'),
      priceCents: 2000,
      points: 10,
      note: 'Short sides',
      customerName: 'Cam Customer',
    });
    expect((await customer.api.listMyShops({})).items).toMatchObject([
      { id: shopId, following: true },
    ]);
    expect((await barber.api.listCustomers({ shopId })).items).toMatchObject([
      { id: customer.id, source: 'follow' },
    ]);
    expect((await barber.api.collectNotices({})).items).toMatchObject([
      {
        kind: 'requested',
        appointmentId: booked.id,
        title: 'Cam Customer requested an appointment',
      },
    ]);
  });

  test('is confirmed at once with auto-confirm on', async () => {
    const { customer, book } = await setUp({ autoConfirm: true });
    expect((await book(at(12, '09:00'))).status).toBe('confirmed');
    expect((await customer.api.collectNotices({})).items).toMatchObject([
      { kind: 'confirmed', read: true },
    ]);
  });

  test('has one winner among 20 who race for a slot', async () => {
    const { shopId, serviceId } = await world.shop();
    const customers = await Promise.all(
      Array.from({ length: 20 }, () => world.customer()),
    );
    const outcomes = await Promise.all(
      customers.map(({ api }) =>
        api.requestAppointment({ serviceId, startAt: at(12, '09:00') }).then(
          () => 'booked',
          (error) => `${error.status} ${error.code} ${error.message}`,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(19).fill('409 slot_taken This time was just taken'),
      'booked',
    ]);
    expect(
      await world.sql('select 1 from appointments where shop_id = $1', [
        shopId,
      ]),
    ).toHaveLength(1);
  });

  test('cannot be overlapped even by direct SQL', async () => {
    const { book } = await setUp();
    await book(at(12, '09:00'));
    const { id } = await book(at(12, '10:00'));
    await expect(
      world.sql('update appointments set start_at = $2 where id = $1', [
        id,
        at(12, '09:15'),
      ]),
    ).rejects.toMatchObject({ constraint: 'appointments_no_overlap' });
  });

  test.each([
    ['off the grid', at(12, '09:10')],
    ['with stray seconds', at(12, '09:00:30')],
    ['running past closing', at(12, '16:45')],
    ['in the past', at(10, '09:00')],
    ['beyond 30 days', '2027-02-10T09:00:00Z'],
  ])('is refused %s', async (_, startAt) => {
    const { book } = await setUp();
    expect(await refusal(book(startAt))).toMatchObject({
      status: 422,
      code: 'slot_unavailable',
    });
  });

  test('needs exactly 30 minutes of notice', async () => {
    const { book } = await setUp();
    world.setClock(at(11, '08:30:01'));
    expect((await refusal(book(at(11, '09:00')))).code).toBe(
      'slot_unavailable',
    );
    world.setClock(at(11, '08:30'));
    expect((await book(at(11, '09:00'))).status).toBe('requested');
  });

  test('sent again with its id is the same appointment', async () => {
    const { barber, serviceId, book } = await setUp();
    const id = randomUUID();
    const copies = await Promise.all(
      [1, 2, 3].map(() => book(at(12, '09:00'), { id })),
    );
    expect(copies.map((copy) => copy.id)).toEqual([id, id, id]);
    expect((await barber.api.collectNotices({})).items).toHaveLength(1);

    const other = await world.customer();
    expect((await refusal(book(at(12, '11:00'), { id }))).code).toBe(
      'id_reused',
    );
    expect(
      (
        await refusal(
          other.api.requestAppointment({
            id,
            serviceId,
            startAt: at(12, '09:00'),
          }),
        )
      ).code,
    ).toBe('id_reused');
    const plain = await book(at(12, '12:00'));
    expect((await refusal(book(at(12, '13:00'), { id: plain.id }))).code).toBe(
      'id_reused',
    );
  });

  test('is asked again when the price changed meanwhile', async () => {
    const { barber, serviceId, book } = await setUp();
    await barber.api.editService({ serviceId, priceCents: 2500 });
    expect(
      (await refusal(book(at(12, '09:00'), { expectedPriceCents: 2000 }))).code,
    ).toBe('service_changed');
    expect(
      (await book(at(12, '09:00'), { expectedPriceCents: 2500 })).priceCents,
    ).toBe(2500);
  });

  test('keeps its terms when the service and the cutoff change', async () => {
    const { barber, customer, shopId, serviceId, book } = await setUp();
    const booked = await book(at(12, '09:00'));
    await barber.api.editService({
      serviceId,
      name: 'Fade',
      priceCents: 2500,
      durationMin: 60,
      points: 99,
    });
    await barber.api.editShop({ shopId, cancelCutoffHours: 48 });
    expect(
      await customer.api.readAppointment({ appointmentId: booked.id }),
    ).toEqual(booked);
  });

  test("is limited to five at a shop, not counting the barber's", async () => {
    const { barber, customer, serviceId, book } = await setUp();
    for (const day of [12, 13, 14, 15]) await book(at(day, '09:00'));
    await barber.api.requestAppointment({
      serviceId,
      startAt: at(16, '09:00'),
      customerId: customer.id,
    });
    await book(at(17, '09:00'));
    expect((await refusal(book(at(18, '09:00')))).code).toBe(
      'too_many_appointments',
    );
  });

  test('is warned of a clash elsewhere and of the cutoff', async () => {
    const { customer, book } = await setUp();
    const { shopId, serviceId } = await world.shop();
    await book(at(11, '09:00'));
    const warnings = async (startAt: string) =>
      (await customer.api.listBookingWarnings({ shopId, serviceId, startAt }))
        .items;
    expect(await warnings(at(11, '09:15'))).toEqual([
      'overlaps_own',
      'inside_cutoff',
    ]);
    expect(await warnings(at(11, '10:00'))).toEqual([]);
  });
});

describe("the barber's booking", () => {
  const guest = { fullName: 'Wes Walkin' };

  test('is confirmed, at any minute from 30 days back to a year ahead', async () => {
    const { api, serviceId } = await world.shop();
    const book = (startAt: string) =>
      api.requestAppointment({ serviceId, startAt, guest });
    expect(await book(at(11, '00:07:45'))).toMatchObject({
      status: 'confirmed',
      startAt: at(11, '00:07'),
      customerName: 'Wes Walkin',
    });
    expect((await book('2028-01-11T20:00:00Z')).status).toBe('confirmed');
    expect((await refusal(book('2026-12-11T23:00:00Z'))).code).toBe(
      'slot_unavailable',
    );
    expect((await refusal(book('2028-01-14T10:00:00Z'))).code).toBe(
      'slot_unavailable',
    );
  });

  test('may not overlap a request, and then adds no guest', async () => {
    const { barber, shopId, serviceId, book } = await setUp();
    await book(at(12, '10:00'));
    const clash = barber.api.requestAppointment({
      serviceId,
      startAt: at(12, '10:15'),
      guest,
    });
    expect(await refusal(clash)).toMatchObject({
      status: 409,
      code: 'slot_taken',
    });
    expect((await barber.api.listCustomers({ shopId })).items).toHaveLength(1);
  });

  test('is warned outside the hours', async () => {
    const { api, shopId, serviceId } = await world.shop();
    const warnings = async (startAt: string) =>
      (await api.listBookingWarnings({ shopId, serviceId, startAt })).items;
    expect(await warnings(at(12, '16:31'))).toEqual(['outside_hours']);
    expect(await warnings(at(12, '16:30'))).toEqual([]);
  });

  test("is only for the shop's own customers", async () => {
    const { barber, customer, serviceId, book } = await setUp();
    const startAt = at(12, '09:00');
    expect(
      (
        await refusal(
          barber.api.requestAppointment({
            serviceId,
            startAt,
            customerId: customer.id,
          }),
        )
      ).status,
    ).toBe(404);
    expect(
      (await refusal(barber.api.requestAppointment({ serviceId, startAt })))
        .fields,
    ).toHaveProperty('customerId');
    expect(
      (await refusal(book(startAt, { customerId: barber.id }))).status,
    ).toBe(403);
  });
});
