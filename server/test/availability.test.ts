import { describe, expect, test } from 'vitest';
import { at, everyDay, refusal, startWorld } from './world';

const world = await startWorld();
const friday = '2027-01-15';
const closeFriday = { exceptions: [{ date: friday, closed: true }] };

async function shopWithBookings(...times: string[]) {
  const barber = await world.shop();
  const customer = await world.customer();
  const { api, shopId, serviceId } = barber;
  await customer.api.followShop({ shopId });
  const ids: string[] = [];
  for (const startAt of times)
    ids.push(
      (
        await api.requestAppointment({
          serviceId,
          startAt,
          customerId: customer.id,
        })
      ).id,
    );
  return { ...barber, customer, ids };
}

test('hours and exceptions are read back in their clean form', async () => {
  const { api, shopId } = await world.shop({
    blocks: [{ weekday: 1, startTime: '9', endTime: 'midnight' }],
  });
  await api.setException({
    shopId,
    date: friday,
    ranges: [
      { startTime: '7pm', endTime: '21' },
      { startTime: '0900', endTime: '12.30' },
    ],
  });
  await api.setException({
    shopId,
    date: '2027-01-16',
    closed: true,
    ranges: [{ startTime: '9', endTime: '10' }],
  });
  await api.setException({ shopId, date: '2027-01-17', closed: true });
  await api.clearException({ shopId, date: '2027-01-17' });
  expect(await api.readHours({ shopId })).toEqual({
    blocks: [{ weekday: 1, startTime: '09:00', endTime: '24:00' }],
    exceptions: [
      {
        date: friday,
        closed: false,
        ranges: [
          { startTime: '09:00', endTime: '12:30' },
          { startTime: '19:00', endTime: '21:00' },
        ],
      },
      { date: '2027-01-16', closed: true, ranges: [] },
    ],
  });
  expect(
    (
      await api.listOpenings({
        shopId,
        from: at(15, '00:00'),
        to: at(18, '00:00'),
      })
    ).items,
  ).toMatchObject([
    { startAt: at(15, '09:00'), endAt: at(15, '12:30') },
    { startAt: at(15, '19:00'), endAt: at(15, '21:00') },
  ]);
});

test('refused hours name the block and change nothing', async () => {
  const { api, shopId } = await world.shop();
  const blocks = [{ weekday: 1, startTime: '22:00', endTime: '02:00' }];
  expect((await refusal(api.setHours({ shopId, blocks }))).fields).toEqual({
    'blocks.0.endTime': expect.stringMatching(/after the start/),
  });
  expect((await api.readHours({ shopId })).blocks).toEqual(
    everyDay('09:00', '17:00'),
  );
  await expect(
    world.sql(
      `insert into availability_blocks (shop_id, weekday, start_time, end_time) values ($1, 1, '16:00', '18:00')`,
      [shopId],
    ),
  ).rejects.toMatchObject({ constraint: 'availability_blocks_no_overlap' });
});

test('closing a day keeps its booking and offers no new slots', async () => {
  const { api, shopId, serviceId, ids } = await shopWithBookings(
    at(15, '10:00'),
  );
  await api.setException({ shopId, date: friday, closed: true });
  expect((await api.listAppointments({})).items).toMatchObject([
    { id: ids[0], status: 'confirmed' },
  ]);
  expect(
    (await api.listSlots({ shopId, serviceId, date: friday })).items,
  ).toEqual([]);
});

describe('stranded appointments', () => {
  test('each get the first later slot, no two the same', async () => {
    const { api, shopId } = await shopWithBookings(
      at(15, '09:00'),
      at(15, '09:30'),
      at(15, '16:00'),
      at(16, '09:00'),
    );
    const { items } = await api.previewHoursChange({ shopId, ...closeFriday });
    expect(items.map(({ proposed }) => proposed?.startAt)).toEqual([
      at(16, '09:30'),
      at(16, '10:00'),
      at(16, '10:30'),
    ]);
    expect((await api.readHours({ shopId })).exceptions).toEqual([]);
  });

  test('do not include an after-hours booking unless its day closes', async () => {
    const { api, shopId, ids } = await shopWithBookings(
      at(15, '16:15'),
      at(15, '19:00'),
    );
    const earlier = await api.previewHoursChange({
      shopId,
      blocks: everyDay('09:00', '16:30'),
    });
    expect(earlier.items).toMatchObject([
      { appointment: { id: ids[0] }, proposed: { startAt: at(16, '09:00') } },
    ]);
    expect(
      (await api.previewHoursChange({ shopId, ...closeFriday })).items,
    ).toHaveLength(2);
  });

  test('have no proposal when no time is left', async () => {
    const { api, shopId } = await shopWithBookings(at(15, '10:00'));
    expect(
      (await api.previewHoursChange({ shopId, blocks: [] })).items,
    ).toMatchObject([{ proposed: null }]);
  });

  test('are moved, kept and cancelled in one step', async () => {
    const { api, shopId, customer, ids } = await shopWithBookings(
      at(15, '09:00'),
      at(15, '10:00'),
      at(15, '11:00'),
    );
    await api.applyHoursChange({
      shopId,
      ...closeFriday,
      decisions: [
        { appointmentId: ids[0]!, action: 'move', startAt: at(16, '09:00') },
        { appointmentId: ids[1]!, action: 'keep' },
        { appointmentId: ids[2]!, action: 'cancel' },
      ],
    });
    expect((await api.listAppointments({})).items).toMatchObject([
      { id: ids[1], status: 'confirmed' },
      { id: ids[2], status: 'cancelled', cancelledBy: 'barber' },
      { id: ids[0], status: 'confirmed', startAt: at(16, '09:00') },
    ]);
    expect(
      (await customer.api.collectNotices({})).items.slice(3),
    ).toMatchObject([{ kind: 'cancelled' }, { kind: 'moved' }]);
  });

  test('stop the whole change if one is undecided or its new time is taken', async () => {
    const { api, shopId, ids } = await shopWithBookings(
      at(15, '09:00'),
      at(15, '10:00'),
      at(16, '09:00'),
    );
    const before = await api.listAppointments({});
    const cancel = { appointmentId: ids[0]!, action: 'cancel' } as const;
    const clash = {
      appointmentId: ids[1]!,
      action: 'move',
      startAt: at(16, '09:15'),
    } as const;
    expect(
      (
        await refusal(
          api.applyHoursChange({ shopId, ...closeFriday, decisions: [cancel] }),
        )
      ).code,
    ).toBe('stranded_changed');
    expect(
      (
        await refusal(
          api.applyHoursChange({
            shopId,
            ...closeFriday,
            decisions: [cancel, clash],
          }),
        )
      ).code,
    ).toBe('slot_taken');
    expect(await api.listAppointments({})).toEqual(before);
    expect((await api.readHours({ shopId })).exceptions).toEqual([]);
  });
});
