import { expect, test } from 'vitest';
import { announceOpenings } from '../jobs/waitlist';
import { at } from './seeding';
import { codeOf, outcomesOf, teamShop } from './team-world';
import { startWorld } from './world';

const world = await startWorld();
const date = '2027-01-16';

async function fullSaturday() {
  const shop = await teamShop(world, [], {
    blocks: [{ weekday: 6, startTime: '10:00', endTime: '11:00' }],
  });
  const visits = [
    await shop.book(at(16, '10:00')),
    await shop.book(at(16, '10:30')),
  ];
  async function waiter(wish = {}) {
    const client = await shop.client();
    await client.api.joinWaitlist({
      shopId: shop.shopId,
      serviceId: shop.serviceId,
      date,
      ...wish,
    });
    return {
      ...client,
      told: async () => (await announceOpenings(world.backend), client.news()),
    };
  }
  const cancel = (index: number) =>
    shop.api.setAppointmentStatus({
      appointmentId: visits[index].id,
      status: 'cancelled',
    });
  return { ...shop, waiter, cancel };
}

test('all who wait are told; the first to book has it, and the other goes on waiting', async () => {
  const { serviceId, waiter, cancel, api } = await fullSaturday();
  const both = [await waiter(), await waiter()];
  expect(await both[0].told()).toEqual([]);
  await cancel(0);
  for (const { told } of both)
    expect(await told()).toMatchObject([
      { kind: 'slot_opened', opening: { startAt: at(16, '10:00') } },
    ]);
  expect(
    await outcomesOf(
      both.map(({ api }) =>
        api.requestAppointment({ serviceId, startAt: at(16, '10:00') }),
      ),
    ),
  ).toEqual(['done', 'slot_taken']);
  expect((await api.listWaits({ date })).items).toHaveLength(1);
});

test('a time that is too short, or outside the hours asked for, is no news', async () => {
  const { serviceId, waiter, cancel } = await fullSaturday();
  const [long, late] = [
    await waiter({ serviceIds: [serviceId, serviceId] }),
    await waiter({ fromTime: '10:30' }),
  ];
  await cancel(0);
  expect([await long.told(), await late.told()]).toEqual([[], []]);
});

test('added hours count, and nobody is told more than once an hour', async () => {
  const { api, shopId, waiter, cancel } = await fullSaturday();
  const { told } = await waiter();
  await api.setException({
    shopId,
    date,
    ranges: [{ startTime: '10:00', endTime: '11:30' }],
  });
  expect(await told()).toHaveLength(1);
  await cancel(0);
  expect(await told()).toEqual([]);
  world.setClock(at(11, '09:00'));
  expect(await told()).toHaveLength(1);
});

test('a customer waits for at most 5 dates', async () => {
  const { shopId, serviceId, client } = await teamShop(world);
  const { api } = await client();
  for (const day of [12, 13, 14, 15, 16, 16])
    await api.joinWaitlist({ shopId, serviceId, date: `2027-01-${day}` });
  expect(
    await codeOf(api.joinWaitlist({ shopId, serviceId, date: '2027-01-17' })),
  ).toBe('too_many_waits');
});
