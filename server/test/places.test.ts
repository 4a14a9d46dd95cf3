import { describe, expect, test } from 'vitest';
import { refusal, startWorld } from './world';

const world = await startWorld();
const { api } = await world.customer();
const find = async (q: string, near = {}) =>
  (await api.findPlaces({ q, ...near })).items;
const labels = async (q: string, near = {}) =>
  (await find(q, near)).map((place) => place.label);

describe('towns', () => {
  test.each([
    ['sao paulo', 'São Paulo, Brazil'],
    ['lodz', 'Łódź,'],
    ['TABUA', 'Tábua,'],
    ['München', 'Munich,'],
    ['Muenchen', 'Munich,'],
    ['Lisboa', 'Lisbon,'],
    ['Cologne', 'Köln,'],
    ['Bethlehem', 'Bethlehem,'],
    ['Москва', 'Moscow, Russia'],
    ['東京', 'Tokyo,'],
    ['القاهرة', 'Cairo, Egypt'],
    ['Londn', 'London, England'],
    ['san fransisco', 'San Francisco, California'],
    ['Philidelphya', 'Philadelphia, Pennsylvania'],
    ['Amsterd', 'Amsterdam, North Holland'],
    ['saint louis', 'St. Louis, Missouri'],
    ['Ft Worth', 'Fort Worth,'],
    ['75001 Paris', 'Paris, Île-de-France'],
    ['Bethlehem, PA', 'Bethlehem, Pennsylvania'],
    ['portland maine', 'Portland, Maine'],
    ['portlnd, mai', 'Portland, Maine'],
    ['Washington, D.C.', 'Washington, District of Columbia'],
    ['London ON', 'London, Ontario'],
    ['Valencia, España', 'Valencia, Spain'],
    ['Camden Town, London', 'Camden Town,'],
    ['Portugal', 'Lisbon,'],
  ])('%s is first %s', async (q, start) => {
    const [first] = await find(q);
    expect(first.label.slice(0, start.length)).toBe(start);
    expect(first).toMatchObject({ precision: 'city', partial: false });
  });

  test('namesakes are labelled, the larger first unless the other is near', async () => {
    const [oregon, maine] = ['Oregon', 'Maine'].map(
      (state) => `Portland, ${state}, United States`,
    );
    expect((await labels('Portland')).slice(0, 2)).toEqual([oregon, maine]);
    expect((await labels('Portland', { lat: 42.36, lng: -71.06 }))[0]).toBe(
      maine,
    );
    expect(await labels('portland maine')).toEqual([maine]);
  });
});

describe('addresses', () => {
  test.each([
    '1745 T St SE, Washington DC 20020',
    't street southeast 1745 washington',
    '1745 T St. S.E., Apt 4, Washington, DC 20020-1234, USA',
    '1745 t st',
  ])('%s is the house', async (q) => {
    const [first] = await find(q);
    expect(first.precision).toBe('house');
    expect([first.lat.toFixed(4), first.lng.toFixed(4)]).toEqual([
      '38.8670',
      '-76.9792',
    ]);
  });

  test('an unknown house gives its street, and says so', async () => {
    expect((await find('1 Applegate Ln, Louisville'))[0]).toMatchObject({
      name: 'Applegate Lane',
      precision: 'street',
      partial: true,
    });
  });

  test.each([
    ['12 Nowhere Lane, Leeds', 'Leeds'],
    ['12 London Road, Leeds LS1 4AP', 'Leeds'],
    ['1745 T St SE, Leeds', 'Leeds'],
    ['1745 T St NW, Washington DC', 'Washington'],
    ['12 Nowhere St, Mattituck, New York', 'Mattituck'],
    ['221B Baker St London', 'London'],
    ['12 Nowhere St Hartford CT', 'Hartford'],
    ['Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200', 'São Paulo'],
    ['Damrak 1, 1012 LG Amsterdam', 'Amsterdam'],
    ['Москва, Тверская 7', 'Moscow'],
  ])('%s gives the city, and says so', async (q, name) => {
    expect((await find(q))[0]).toMatchObject({
      name,
      precision: 'city',
      partial: true,
    });
  });

  test.each([
    'zzqqxx',
    '12 Nowhere Lane, Zzqq',
    'Via Roma 1',
    'Paris, Germany',
    '99999',
    '💈',
    '',
  ])('"%s" is not found', async (q) => expect(await find(q)).toEqual([]));
});

test.each([
  [{ q: 'a'.repeat(201) }, 'Search can have at most 200 characters'],
  [{ q: 'Leeds', lat: 91, lng: 0 }, 'Latitude must be between -90 and 90'],
  [{ q: 'Leeds', lat: 53 }, 'Give both latitude and longitude, or neither'],
])('a bad lookup is refused with its cause', async (input, message) => {
  expect(await refusal(api.findPlaces(input))).toMatchObject({
    status: 422,
    message,
  });
});

test.each([
  ['Washington', 38.9, -77.03, 'America/New_York', 'USD'],
  ['Tokyo', 35.68, 139.69, 'Asia/Tokyo', 'JPY'],
  ['Genève', 46.2044, 6.1432, 'Europe/Zurich', 'CHF'],
  ['Annemasse', 46.1934, 6.2342, 'Europe/Paris', 'EUR'],
  ['Tijuana', 32.51, -117.01, 'America/Tijuana', 'MXN'],
  [null, -25, 126, 'Australia/Perth', 'AUD'],
])(
  'a pin in %s has its zone and currency',
  async (town, lat, lng, timeZone, currency) => {
    const found = await api.readSurroundings({ lat, lng });
    expect(found).toMatchObject({ timeZone, currency });
    expect(found.town?.split(',')[0] ?? null).toBe(town);
  },
);

test.each([
  ['Lisbon', 38.73, -9.15, true],
  ['the Atlantic', 38.6, -9.8, false],
  ['Taveuni, west of longitude 180', -16.9, 179.95, true],
  ['Chukotka, seen from the west', 67, 183, true],
  ['Antarctica', -80, 10, true],
])('the base map tells land from sea in %s', async (_, lat, lng, onLand) => {
  const { land } = await api.readBaseMap({
    south: lat - 0.5,
    west: lng - 0.5,
    north: lat + 0.5,
    east: lng + 0.5,
    zoom: 10,
  });
  let inside = false;
  for (const ring of land) {
    for (let at = 0; at < ring.length; at += 2) {
      const [y1, x1, y2, x2] = [0, 1, 2, 3].map(
        (step) => ring[(at + step) % ring.length],
      );
      if (
        y1 > lat !== y2 > lat &&
        lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)
      )
        inside = !inside;
    }
  }
  expect(inside).toBe(onLand);
  expect(land.flat().length).toBeLessThan(4000);
});
