import { describe, expect, test } from 'vitest';
import { at, everyDay, refusal, startWorld } from './world';

const world = await startWorld();
const { api } = await world.customer();

/** Each test has a town of its own, far from every other. */
let towns = 0;
function town() {
  const centre = { lat: 10, lng: towns++ * 2 };
  return {
    centre,
    shop: (
      name: string,
      km: number,
      options: Parameters<typeof world.shop>[0] = {},
    ) =>
      world.shop({ name, lat: 10 + km / 111.195, lng: centre.lng, ...options }),
    list: async (filters = {}) =>
      (await api.discoverShops({ ...centre, ...filters })).items,
    names: async (filters = {}) =>
      (await api.discoverShops({ ...centre, ...filters })).items.map(
        ({ name }) => name,
      ),
  };
}

type Barber = Awaited<ReturnType<typeof world.shop>>;

async function occupy(barber: Barber, startAt: string) {
  return barber.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt,
    guest: { fullName: 'Guest' },
  });
}

function offer(
  barber: Barber,
  name: string,
  durationMin: number,
  priceCents: number,
) {
  return barber.api.offerService({
    shopId: barber.shopId,
    name,
    durationMin,
    priceCents,
    points: 0,
  });
}

describe('distance', () => {
  test("a search at a shop's exact coordinates lists it first, at 0 km", async () => {
    const { shop, list } = town();
    await shop('A near one', 0.01);
    await shop('Zero', 0);
    expect((await list())[0]).toMatchObject({ name: 'Zero', distanceKm: 0 });
  });

  test('reaches across longitude 180', async () => {
    await world.shop({ lat: -16.8, lng: -179.98 });
    const { items } = await api.discoverShops({ lat: -16.8, lng: 179.98 });
    expect(items.map((item) => item.distanceKm.toFixed(2))).toEqual(['4.26']);
  });

  test('the radius is 10 km unless given, and includes its edge', async () => {
    const here = { lat: 38.9, lng: -77.03 };
    await world.shop({ ...here, lat: 38.989 });
    await world.shop({ ...here, lat: 38.991 });
    const distances = async (radiusKm?: number) =>
      (await api.discoverShops({ ...here, radiusKm })).items.map(
        (item) => item.distanceKm,
      );
    expect((await distances()).map((km) => km.toFixed(2))).toEqual(['9.90']);
    const [, edge] = await distances(11);
    expect(edge!.toFixed(2)).toBe('10.12');
    expect(await distances(edge)).toHaveLength(2);
    expect(await distances(edge! - 0.00001)).toHaveLength(1);
  });

  test('equally distant shops sort by name, and a page may end between them', async () => {
    const { centre, shop, names } = town();
    await shop('Cuts', 1);
    await shop('ábc', -1);
    await shop('Blades', 1);
    expect(await names()).toEqual(['ábc', 'Blades', 'Cuts']);
    const { next } = await api.discoverShops({ ...centre, limit: 2 });
    expect(await names({ cursor: next })).toEqual(['Cuts']);
    expect((await api.surveyShops(centre)).pins).toHaveLength(3);
  });

  test('with nothing in range, the overview gives the nearest match within 50 km', async () => {
    const { centre, shop } = town();
    await shop('Near', 23);
    await shop('Far', 40);
    await shop('Too far', 51);
    expect(await api.surveyShops(centre)).toEqual({
      pins: [],
      complete: true,
      nearestKm: expect.closeTo(23),
    });
    expect(
      (await api.surveyShops({ ...centre, q: 'far', freeOn: 'today' }))
        .nearestKm,
    ).toBeCloseTo(40);
    expect(
      (await api.surveyShops({ ...centre, q: 'too' })).nearestKm,
    ).toBeNull();
  });
});

test('a shop that is hidden, or has no active service or no hours, is not listed', async () => {
  const { centre, shop, names } = town();
  await shop('Hidden', 1, { discoverable: false });
  await shop('No hours', 1, { blocks: [] });
  const idle = await shop('No service', 1);
  expect(await names()).toEqual(['No service']);
  await idle.api.editService({ serviceId: idle.serviceId, active: false });
  expect(await names()).toEqual([]);
  expect((await api.surveyShops(centre)).pins).toEqual([]);
});

describe('next free time', () => {
  test('is the first slot on offer, and follows each booking at once', async () => {
    const { shop, list } = town();
    const barber = await shop('Corner', 1, { rewardDescription: 'Free cut' });
    await offer(barber, 'Beard trim', 15, 900);
    expect((await list())[0]).toMatchObject({
      barberName: 'Bo Barber',
      openNow: false,
      fromPriceCents: 900,
      rewardDescription: 'Free cut',
      nextFreeAt: at(11, '09:00'),
      nextFreeService: { id: barber.serviceId, priceCents: 2000 },
    });
    await occupy(barber, at(11, '09:00'));
    expect((await list())[0]?.nextFreeAt).toBe(at(11, '09:30'));
    world.setClock(at(11, '16:01'));
    expect((await list())[0]).toMatchObject({
      openNow: true,
      nextFreeAt: at(11, '16:45'),
      nextFreeService: { name: 'Beard trim' },
    });
    world.setClock(at(11, '17:00'));
    expect((await list())[0]?.openNow).toBe(false);
  });

  test('names a service that the text names, within the hours asked for, with the next three times', async () => {
    const { shop, list } = town();
    const barber = await shop('Fade Room', 1);
    await offer(barber, 'Skin fade', 45, 3000);
    expect(
      await list({ q: 'fade', freeOn: 'today', freeFrom: '15:00' }),
    ).toMatchObject([
      {
        fromPriceCents: 3000,
        nextFreeService: { name: 'Skin fade' },
        nextFreeTimes: [at(11, '15:00'), at(11, '15:15'), at(11, '15:30')],
      },
    ]);
    expect(await list({ freeOn: 'today', freeFrom: '17:00' })).toEqual([]);
  });

  test('covers every chair', async () => {
    const { shop, list } = town();
    const barber = await shop('Two Chairs', 1);
    await occupy(barber, at(11, '09:00'));
    await barber.api.addStaff({ shopId: barber.shopId, name: 'Ben' });
    expect((await list())[0]?.nextFreeAt).toBe(at(11, '09:00'));
  });

  test('heeds bookings and closed days weeks ahead, and is null when 30 days hold none', async () => {
    const { shop, list } = town();
    const barber = await shop('Saturdays', 1, {
      blocks: [{ weekday: 6, startTime: '09:00', endTime: '09:30' }],
    });
    await occupy(barber, at(16, '09:00'));
    await barber.api.setException({
      shopId: barber.shopId,
      date: '2027-01-23',
      closed: true,
    });
    expect((await list())[0]?.nextFreeAt).toBe(at(30, '09:00'));
    await occupy(barber, at(30, '09:00'));
    await occupy(barber, '2027-02-06T09:00:00Z');
    expect((await list())[0]).toMatchObject({
      nextFreeAt: null,
      nextFreeService: null,
    });
    await offer(barber, 'Long cut', 60, 1000);
    expect((await list())[0]?.nextFreeAt).toBeNull();
  });

  test('passes to the next service when the first never fits', async () => {
    const { shop, list } = town();
    const barber = await shop('Short hours', 1, {
      blocks: everyDay('09:00', '09:20'),
    });
    await offer(barber, 'Line-up', 15, 1000);
    expect((await list())[0]).toMatchObject({
      nextFreeAt: at(11, '09:00'),
      nextFreeService: { name: 'Line-up' },
    });
  });
});

describe('filters', () => {
  test('text matches a service, shop or barber, whatever its case and accents', async () => {
    const { shop, names, list } = town();
    await offer(await shop('Corner', 1), 'Skin fade', 45, 4000);
    await shop('Fade Room', 2);
    await shop('Sol', 3, { barberName: 'José Núñez' });
    expect(await names({ q: ' FADE ' })).toEqual(['Corner', 'Fade Room']);
    expect(await names({ q: 'nunez haircut' })).toEqual(['Sol']);
    expect(await names({ q: '%' })).toEqual([]);
    expect((await list({ q: 'skin' }))[0]).toMatchObject({
      fromPriceCents: 4000,
      nextFreeService: { name: 'Skin fade' },
    });
  });

  test('one and the same service must pass the text and the price', async () => {
    const { shop, names } = town();
    await offer(await shop('Corner', 1), 'Shave', 30, 3000);
    expect(await names({ maxPriceCents: 2000 })).toEqual(['Corner']);
    expect(await names({ maxPriceCents: 1999 })).toEqual([]);
    expect(await names({ q: 'shave', maxPriceCents: 2000 })).toEqual([]);
  });

  test('a day filter looks past the full shops nearby', async () => {
    const { centre, shop, names, list } = town();
    for (let index = 0; index < 8; index++) {
      await occupy(
        await shop('Full', 1, { blocks: everyDay('09:00', '09:30') }),
        at(11, '09:00'),
      );
    }
    await shop('Free', 8);
    await shop('Free too', 9);
    const first = await api.discoverShops({
      ...centre,
      freeOn: 'today',
      limit: 1,
    });
    expect(first.items.map(({ name }) => name)).toEqual(['Free']);
    expect(await names({ freeOn: 'today', cursor: first.next })).toEqual([
      'Free too',
    ]);
    expect(
      (await api.surveyShops({ ...centre, freeOn: 'today' })).pins,
    ).toHaveLength(2);
    expect(
      (await list({ freeOn: 'tomorrow' })).map((item) => item.nextFreeAt),
    ).toEqual(Array(10).fill(at(12, '09:00')));
  });

  test('a date heeds exceptions and the booking window', async () => {
    const { shop, names } = town();
    const closing = await shop('Closing', 1);
    const extra = await shop('Extra', 2, {
      blocks: everyDay('09:00', '17:00').slice(0, 1),
    });
    const date = '2027-01-20';
    await closing.api.setException({
      shopId: closing.shopId,
      date,
      closed: true,
    });
    await extra.api.setException({
      shopId: extra.shopId,
      date,
      ranges: [{ startTime: '19:00', endTime: '20:00' }],
    });
    expect(await names({ freeOn: date })).toEqual(['Extra']);
    expect(await names({ freeOn: '2027-02-09' })).toEqual(['Closing']);
    expect(await names({ freeOn: '2027-02-10' })).toEqual([]);
    expect(await names({ freeOn: '2027-01-10' })).toEqual([]);
  });

  test("today is each shop's own, down to its last slot", async () => {
    const { shop, list } = town();
    await shop('Honolulu', 1, {
      timeZone: 'Pacific/Honolulu',
      blocks: everyDay('20:00', '23:00'),
    });
    await shop('Tokyo', 2, { timeZone: 'Asia/Tokyo' });
    await shop('London', 3);
    expect(
      (await list({ freeOn: 'today' })).map((item) => [
        item.name,
        item.nextFreeAt,
        item.shopOffsetMin,
      ]),
    ).toEqual([
      ['Honolulu', at(11, '08:30'), -600],
      ['London', at(11, '09:00'), 0],
    ]);
  });

  test('chosen shops keep their distance from the searcher', async () => {
    const { shop, list } = town();
    await shop('Other', 1);
    const { shopId } = await shop('Chosen', 5);
    expect(await list({ shopIds: shopId })).toMatchObject([
      { id: shopId, distanceKm: expect.closeTo(5) },
    ]);
  });
});

test.each([
  [{ lat: 91 }, 'Latitude must be between -90 and 90'],
  [{ lng: -180.5 }, 'Longitude must be between -180 and 180'],
  [{ lat: 'north' }, 'Latitude must be a number'],
  [{ radiusKm: 50.1 }, 'Radius in km must be between 0.001 and 50'],
  [{ q: 'x'.repeat(201) }, 'Search can have at most 200 characters'],
  [{ freeOn: 'someday' }, 'Give today, tomorrow or a real date as YYYY-MM-DD'],
  [{ maxPriceCents: 12.5 }, 'Highest price must be a whole number'],
  [{ shopIds: 'first' }, 'This is not a valid id'],
  [{ cursor: 'next' }, 'This cursor is not valid'],
])('%j is refused with its cause', async (input, message) => {
  const { status, fields } = await refusal(
    api.discoverShops({ lat: 0, lng: 0, ...input }),
  );
  expect([status, Object.values(fields ?? {})]).toEqual([422, [message]]);
});

test('a listing follows every change to its shop at once', async () => {
  const { shop, list, names } = town();
  const {
    api: barber,
    shopId,
    serviceId,
  } = await shop('Before', 1, { barberName: 'Jose' });
  await barber.editProfile({ fullName: 'José' });
  expect((await list())[0]?.barberName).toBe('José');
  await barber.editShop({
    shopId,
    name: 'After',
    lat: 10,
    pointsRewardThreshold: 50,
  });
  await barber.editService({ serviceId, name: 'Shave', priceCents: 1500 });
  await barber.setHours({ shopId, blocks: everyDay('11:00', '12:00') });
  expect(
    await list({ q: 'after shave', maxPriceCents: 1500, freeOn: 'today' }),
  ).toMatchObject([
    {
      name: 'After',
      distanceKm: 0,
      fromPriceCents: 1500,
      pointsRewardThreshold: 50,
      nextFreeAt: at(11, '11:00'),
    },
  ]);
  await barber.editShop({ shopId, discoverable: false });
  expect(await names()).toEqual([]);
  await barber.editShop({ shopId, discoverable: true });
  expect(await names()).toEqual(['After']);
  await barber.withdrawService({ serviceId });
  expect(await names()).toEqual([]);
  await barber.offerService({
    shopId,
    name: 'Cut',
    durationMin: 30,
    priceCents: 100,
    points: 0,
  });
  expect(await names()).toEqual(['After']);
  await barber.deleteAccount({});
  expect(await names()).toEqual([]);
});
