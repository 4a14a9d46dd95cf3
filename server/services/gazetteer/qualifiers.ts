import { distanceKm } from '@barbershop/core/distance';
import { onFirstUse, readJson } from './files';
import { openNameIndex, type NameIndex } from './name-index';
import { countryOf, openTowns, type Town, type Towns } from './towns';
import { isTypoOf, joined, nameKey, type Word } from './words';

const LONGEST_QUALIFIER = 5;
export const SUBURB_KM = 30;

export interface Atlas {
  towns: Towns;
  names: NameIndex;
  /** Countries and states, which rule out any town that lies elsewhere. */
  decisiveAreas: Set<string>;
  /** Local names of regions, and the countries that have one of that name. */
  subdivisions: Map<string, string[]>;
}

export const openAtlas = onFirstUse(async (): Promise<Atlas> => {
  const towns = await openTowns();
  return {
    towns,
    names: await openNameIndex(),
    subdivisions: new Map(await readJson<[string, string[]][]>('subdivisions')),
    decisiveAreas: new Set(await readJson<string[]>('decisive-areas')),
  };
});

/** "London" in "Camden Town, London". */
function namesCityAround(atlas: Atlas, key: string, town: Town): boolean {
  return atlas.names
    .exactly(key)
    .some(
      ({ townId }) =>
        atlas.towns.populationOf(townId) > 3 * town.population &&
        townId !== town.id &&
        distanceKm(town, atlas.towns.pointOf(townId)) < SUBURB_KM,
    );
}

type Fit = 'sure' | 'country' | 'guessed' | null;

function fitOf(
  atlas: Atlas,
  key: string,
  town: Town,
  stillTyping: boolean,
): Fit {
  const { names, codes } = town.area;
  if (names.includes(key) || codes.includes(key)) return 'sure';
  if (key === town.countyCode) return 'sure';
  // "Oder" in "Frankfurt (Oder)".
  if (key === nameKey(/[ (/]([^ (/]+)$/.exec(town.name)?.[1] ?? ''))
    return 'sure';
  if (key.length > 2 && namesCityAround(atlas, key, town)) return 'sure';
  if (atlas.decisiveAreas.has(key)) return null;
  const county = nameKey(town.county);
  if (key === county || `${key}county` === county) return 'sure';
  const isCity = (): boolean =>
    atlas.names
      .exactly(key)
      .some(
        ({ townId }) =>
          atlas.towns.populationOf(townId) > town.population &&
          atlas.towns.get(townId).area.codes[0] === codes[0] &&
          atlas.towns.get(townId).area.region !== town.area.region,
      );
  if (atlas.subdivisions.get(key)?.includes(countryOf(town)) && !isCity())
    return 'country';
  const resembles = (name: string): boolean =>
    (stillTyping && name.startsWith(key)) ||
    (key.length > 4 && isTypoOf(key, name));
  return names.some(resembles) ? 'guessed' : null;
}

export interface Qualifiers {
  end: number;
  /** How many of them name the town's surroundings, which a postcode does not. */
  named: number;
  /** One is a region of the town's country, by a name that is not known to be its own region's. */
  inCountry: boolean;
  /** One was unfinished or misspelt. */
  guessed: boolean;
}

/** Reads the regions, countries and postcodes that follow a town's name. */
export function qualifiersFrom(
  atlas: Atlas,
  words: Word[],
  start: number,
  town: Town,
): Qualifiers {
  if (words[start]?.kind === 'number') {
    return qualifiersFrom(atlas, words, start + 1, town);
  }
  const longest = Math.min(words.length, start + LONGEST_QUALIFIER);
  for (let end = longest; end > start; end -= 1) {
    if (words[end - 1]?.phrase !== words[start]?.phrase) continue;
    const key = joined(words.slice(start, end));
    const fit = fitOf(atlas, key, town, end === words.length);
    if (!fit) continue;
    const further = qualifiersFrom(atlas, words, end, town);
    return {
      end: further.end,
      named: further.named + Number(fit !== 'country'),
      inCountry: further.inCountry || fit === 'country',
      guessed: further.guessed || fit === 'guessed',
    };
  }
  return { end: start, named: 0, inCountry: false, guessed: false };
}
