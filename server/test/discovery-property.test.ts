import { clockTimeAt } from '@barbershop/core/clock-time';
import {
  distanceKm,
  wrapLongitude,
  type Point,
} from '@barbershop/core/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { everyDay, startWorld } from './world';

const world = await startWorld();
const { api } = await world.customer();

/** Each with the degrees of longitude to scatter over. */
const REGIONS = [
  { lat: 38.9, lng: -77.03, spread: 0.5 },
  { lat: 0, lng: 0, spread: 0.4 },
  { lat: -16.8, lng: 180, spread: 0.4 },
  { lat: 89.7, lng: 0, spread: 180 },
  { lat: -89.7, lng: 180, spread: 180 },
  { lat: 88.9, lng: -180, spread: 25 },
];

const point = fc
  .tuple(
    fc.constantFrom(...REGIONS),
    fc.integer({ min: -40, max: 40 }),
    fc.integer({ min: -40, max: 40 }),
  )
  .map(([{ lat, lng, spread }, north, east]): Point => ({
    lat: Math.max(-90, Math.min(90, lat + north / 100)),
    lng: wrapLongitude(lng + (east / 40) * spread),
  }));

const shops: (Point & { id: string; name: string })[] = [];
for (const [index, place] of fc
  .sample(point, { seed: 1, numRuns: 150 })
  .entries()) {
  const name = `Shop ${index % 7}`;
  shops.push({
    ...place,
    name,
    id: (await world.shop({ ...place, name })).shopId,
  });
}

function byPlainHaversine(centre: Point, radiusKm: number) {
  return shops
    .map((shop) => ({
      ...shop,
      km: Math.round(distanceKm(centre, shop) * 1e6) / 1e6,
    }))
    .filter(({ km }) => km <= radiusKm)
    .sort((a, b) => a.km - b.km || (a.name + a.id < b.name + b.id ? -1 : 1))
    .map(({ id, km }) => [id, km]);
}

test('the indexed search, page by page, equals haversine over all shops', async () => {
  let listed = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(point, fc.constantFrom(...shops)),
      fc.integer({ min: 1, max: 500 }),
      fc.integer({ min: 2, max: 20 }),
      async ({ lat, lng }, hectometres, limit) => {
        const search = { lat, lng, radiusKm: hectometres / 10 };
        const found = [];
        let cursor: string | undefined;
        do {
          const page = await api.discoverShops({ ...search, limit, cursor });
          found.push(...page.items.map((item) => [item.id, item.distanceKm]));
          cursor = page.next ?? undefined;
        } while (cursor);
        expect(found).toEqual(byPlainHaversine(search, search.radiusKm));
        const { pins } = await api.surveyShops(search);
        expect(pins.map(({ id }) => id)).toEqual(found.map(([id]) => id));
        listed += found.length;
      },
    ),
    { seed: 2, numRuns: 200 },
  );
  expect(listed).toBeGreaterThan(1000);
});

test('a day filter agrees with the slot list, across clock changes too', async () => {
  const here = { lat: 20, lng: 20 };
  const { api, shopId, serviceId } = await world.shop({
    ...here,
    timeZone: 'America/New_York',
  });
  const quarters = (min: number, max: number) =>
    fc.integer({ min, max }).map((count) => count * 15);
  const outcomes = new Set<boolean>();
  const { id: staffId } = await api.addStaff({ shopId, name: 'Ben' });
  for (const [date, midnight] of [
    ['2027-01-12', '2027-01-12T05:00Z'],
    ['2027-03-14', '2027-03-14T05:00Z'],
    ['2027-11-07', '2027-11-07T04:00Z'],
  ] as const) {
    // The barber's sign-in would otherwise lapse on the way to these dates.
    await world.sql('update sessions set last_used_at = $1', [midnight]);
    await fc.assert(
      fc.asyncProperty(
        quarters(0, 12),
        quarters(1, 10),
        quarters(1, 8),
        quarters(-4, 14),
        async (opens, length, durationMin, minute) => {
          world.setClock(Date.parse(midnight) + minute * 60_000);
          await api.setHours({
            shopId,
            blocks: everyDay(clockTimeAt(opens), clockTimeAt(opens + length)),
          });
          await api.editService({ serviceId, durationMin });
          // The sieve knows nothing of chairs, so it must hold whichever of them work.
          await api.editStaff({ staffId: shopId, active: length % 30 === 0 });
          await api.setStaffHours({
            staffId,
            blocks: everyDay(clockTimeAt(durationMin), '09:00'),
          });
          const [slot] = (await api.listSlots({ shopId, serviceId, date }))
            .items;
          const [listing] = (await api.discoverShops({ ...here, freeOn: date }))
            .items;
          expect(listing?.nextFreeAt).toBe(slot?.startAt);
          outcomes.add(Boolean(slot));
        },
      ),
      { seed: 3, numRuns: 60 },
    );
  }
  expect(outcomes.size).toBe(2);
});
