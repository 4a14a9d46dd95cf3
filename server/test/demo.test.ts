import { STATUSES } from '@barbershop/core/status';
import { expect, test, vi } from 'vitest';
import { fillDemo } from '../demo/fill-demo';
import { CUSTOMER_EMAIL, SAMPLE_PASSWORD } from '../demo/samples';
import { startWorld } from './world';

const world = await startWorld();

test('the demo is filled once, with every status and a reward ready', async () => {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  await fillDemo(world.backend);
  await fillDemo(world.backend);
  expect(print).toHaveBeenLastCalledWith(
    expect.stringContaining(CUSTOMER_EMAIL),
  );

  const { token } = await world.nobody.signIn({
    email: CUSTOMER_EMAIL,
    password: SAMPLE_PASSWORD,
  });
  const api = world.as(token);
  expect(
    (await api.discoverShops({ lat: 38.9, lng: -77.03 })).items,
  ).toHaveLength(12);
  const { items } = await api.listMyShops({});
  expect(
    items.filter((shop) => shop.balance >= shop.pointsRewardThreshold),
  ).toHaveLength(1);
  expect((await api.readInbox({})).unread).toBe(2);
  const statuses = await world.sql('select distinct status from appointments');
  expect(statuses.map((row) => row.status).sort()).toEqual(
    [...STATUSES].sort(),
  );
}, 120_000);
