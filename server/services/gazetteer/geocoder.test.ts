import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NOTHING_IMPORTED, scoreAddresses } from '../../test/addresses/score';
import { openBundledStreets } from './bundled-streets';
import { geocode } from './geocoder';
import { openTowns } from './towns';

const bundledOnly = (q: string) => geocode(q, {}, NOTHING_IMPORTED);

test('any town is found by its name and region, and most despite a slip', async () => {
  const towns = await openTowns();
  const ids = fc.sample(fc.noBias(fc.nat(150_000)), {
    seed: 5,
    numRuns: 300,
  });
  const missed = { clean: [] as string[], slipped: [] as string[] };
  for (const { name, lat, lng, area } of ids.map((id) => towns.get(id))) {
    const slip = name.length > 5 ? name.slice(0, 3) + name.slice(4) : name;
    for (const [kind, typed] of [
      ['clean', name],
      ['slipped', slip],
    ] as const) {
      const q = `${typed}, ${area.region}, ${area.country}`;
      const found = await bundledOnly(q);
      const crowdedOut =
        found.filter((place) => place.name === name).length > 5;
      if (
        !crowdedOut &&
        !found.some((place) => place.lat === lat && place.lng === lng)
      )
        missed[kind].push(q);
    }
  }
  expect(missed.clean).toEqual([]);
  expect(missed.slipped.length, missed.slipped.join('\n')).toBeLessThan(15);
});

test('bundled addresses are found as they are written', async () => {
  const streets = (await openBundledStreets()).filter((_, at) => at % 5 === 0);
  const missed = [];
  for (const { name, town, area, houses } of streets) {
    const [number, [lat]] = Object.entries(houses)[0];
    const q = `${number} ${name}, ${town}, ${area}`;
    if ((await bundledOnly(q))[0]?.lat !== lat) missed.push(q);
  }
  expect(missed).toEqual([]);
});

test.each(['tuning', 'held-out'] as const)(
  'the %s addresses find their town, and never a wrong country',
  async (set) => {
    const { total, missed, wrongCountry } = await scoreAddresses(set);
    expect(wrongCountry).toEqual([]);
    expect(missed.length / total, missed.join('\n')).toBeLessThanOrEqual(0.03);
  },
);

test.each([
  ['1 High Street, Boston PE21 8SH', 'Boston, England'],
  ['1 High Street, Perth, PH1 5TJ', 'Perth, Scotland'],
  ['12 Grey St, Newcastle NE1 6AE', 'Newcastle upon Tyne'],
  ['NSW 2042', 'New South Wales'],
  ['20020', 'Washington 20020'],
  ['M5V 2T6', 'Toronto'],
  ['Queensferry St, Edinburgh', 'Edinburgh'],
  ['Richmond, Surrey', 'England'],
  ['Swords, Co. Dublin', 'Swords'],
  ['Milán 44, Juárez, CDMX', 'Mexico City'],
  ['123 Via Roma, Naples, FL', 'Florida'],
  ['Guayaquil 877, C1424 CABA', 'Buenos Aires'],
])('%s is in %s', async (q, where) => {
  expect((await bundledOnly(q))[0]?.label).toContain(where);
});

test.each(['大阪', '大阪府大阪市中央区難波3-5-1'])(
  '%s is Osaka, and nowhere else',
  async (q) => {
    expect(await bundledOnly(q)).toMatchObject([
      { name: 'Osaka', country: 'JP' },
    ]);
  },
);

test("a postcode that is not known is not found, rather than another country's", async () => {
  expect(await bundledOnly('1012 AB')).toEqual([]);
  expect(await geocode('10115', { country: 'DE' }, NOTHING_IMPORTED)).toEqual(
    [],
  );
});

test("the device's country outranks size, but not a region", async () => {
  const countryOfFirst = async (q: string) =>
    (await geocode(q, { country: 'GB' }, NOTHING_IMPORTED))[0]?.country;
  expect([
    await countryOfFirst('Perth'),
    await countryOfFirst('Boston'),
    await countryOfFirst('Boston, MA'),
  ]).toEqual(['GB', 'GB', 'US']);
});

test.each([
  '51.5074, -0.1278',
  `51°30'26.6"N 0°07'40.1"W`,
  'geo:51.5074,-0.1278',
  'geo:0,0?q=51.5074,-0.1278',
  '51,5074; -0,1278',
  'https://www.google.com/maps/place/X/@51.5,-0.13,17z/data=!3d51.5074!4d-0.1278',
  'https://maps.apple.com/?ll=51.5074%2C-0.1278&q=Shop',
  'https://www.openstreetmap.org/?mlat=51.5074&mlon=-0.1278#map=17/51.5/-0.13',
])('%s is that point', async (q) => {
  expect(await bundledOnly(q)).toMatchObject([
    {
      lat: expect.closeTo(51.5074, 4),
      lng: expect.closeTo(-0.1278, 4),
      country: 'GB',
      precision: 'house',
    },
  ]);
});

test('a short link says what to paste', async () => {
  await expect(bundledOnly('https://maps.app.goo.gl/abc')).rejects.toThrow(
    'paste the full address',
  );
});
