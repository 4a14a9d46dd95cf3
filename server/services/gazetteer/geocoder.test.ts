import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openBundledStreets } from './bundled-streets';
import { geocode } from './geocoder';
import { openTowns } from './towns';

const bundledOnly = (q: string) => geocode(q, undefined, async () => []);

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
