import type { Place } from '@barbershop/core/contract/places';
import { distanceKm, type Point } from '@barbershop/core/distance';
import { bundledStreetsFor } from './bundled-streets';
import { eastAsianTowns } from './east-asian';
import { type Evidence, isWrittenAsIn, weighed } from './evidence';
import type { Postcode } from './postcodes';
import { openAtlas } from './qualifiers';
import { nearnessGain, type Reading } from './reading';
import { matchStreet, type Street, type StreetMatch } from './street-match';
import { type StreetQuery, streetQuery } from './street-terms';
import { readingsOf } from './town-search';
import { areaLabel, countryOf, type Town, type Towns } from './towns';
import { EAST_ASIAN, type Word, wordsOf } from './words';

export interface PlaceSource {
  /** Imported streets, preferring those around a point. */
  streets(query: StreetQuery, around: Point | undefined): Promise<Street[]>;
  postcodes(keys: string[]): Promise<Postcode[]>;
}

const MOST_PLACES = 8;
const MOST_OF_FIRST_KIND = 6;
/** How far below the best a candidate may score and still be offered. */
const SPREAD = { wholeQuery: 5, partOfQuery: 2, street: 6 };
const KNOWN_HOUSE_GAIN = 3;

export function labelled(place: Omit<Place, 'label'>): Place {
  return { label: `${place.name}, ${place.area}`, ...place };
}

function townPlaces(readings: Reading[]): Place[] {
  const [best] = readings;
  if (!best) return [];
  const spread = best.whole ? SPREAD.wholeQuery : SPREAD.partOfQuery;
  const offered = readings.filter(
    ({ whole, misspelt, narrowed, score }) =>
      whole === best.whole &&
      (narrowed || !best.narrowed) &&
      score >= best.score - (misspelt ? SPREAD.partOfQuery : spread),
  );
  return placesOfTowns(
    [...new Map(offered.map(({ town }) => [town.id, town])).values()],
    best.whole,
  );
}

function placesOfTowns(towns: Town[], whole: boolean): Place[] {
  return towns.slice(0, MOST_PLACES).map((town) => {
    const hasNamesake = towns.some(
      ({ id, name, area }) =>
        id !== town.id && name === town.name && area === town.area,
    );
    const county = hasNamesake && town.county ? `${town.county}, ` : '';
    return labelled({
      name: town.name,
      area: county + areaLabel(town),
      lat: town.lat,
      lng: town.lng,
      precision: 'city',
      partial: !whole,
      country: countryOf(town),
    });
  });
}

function houseOf({ street, numbers }: StreetMatch): string | undefined {
  return numbers
    .map((word) => word.text)
    .find((number) => Object.hasOwn(street.houses, number));
}

function countryOfStreet(street: Street, { areas }: Towns): string | null {
  const area = areas.find(
    ({ country }) =>
      street.area === country || street.area.endsWith(`, ${country}`),
  );
  return area ? countryOf({ area }) : null;
}

/** A postcode rules a street out. So does a foreign word for its type: a Rua is no Road in Georgia. */
function fitsCountry(
  evidence: Evidence,
  country: string | null,
  typeDiffers: boolean,
): boolean {
  return (
    evidence.postcodes.every(
      (code) => !code.isCertain || code.fits(country ?? ''),
    ) &&
    (!typeDiffers || !country || isWrittenAsIn(country, evidence) !== false)
  );
}

function streetPlace(match: StreetMatch, towns: Towns): Place {
  const { street, numbers, numberLeads } = match;
  const house = houseOf(match);
  const [lat, lng] = (house && street.houses[house]) || [
    street.lat,
    street.lng,
  ];
  const parts = house ? [house.toUpperCase(), street.name] : [street.name];
  return labelled({
    name: (numberLeads ? parts : parts.reverse()).join(' '),
    area: [street.town, street.area].filter(Boolean).join(', '),
    lat,
    lng,
    country: countryOfStreet(street, towns),
    precision: house ? 'house' : 'street',
    partial: !house && numbers.length > 0,
  });
}

async function streetMatches(
  words: Word[],
  readings: Reading[],
  near: Point | undefined,
  imported: PlaceSource,
): Promise<StreetMatch[]> {
  if (readings[0]?.whole && readings[0].narrowed && !readings[0].misspelt)
    return [];
  const setting = readings[0]?.whole ? undefined : readings[0];
  const query = setting
    ? streetQuery(
        words.filter(
          (word, at) =>
            at < setting.start || at >= setting.end || word.kind === 'number',
        ),
        words.slice(setting.start, setting.nameEnd),
      )
    : streetQuery(words, []);
  const streets = [
    ...(await bundledStreetsFor(query)),
    ...(await imported.streets(query, setting?.town ?? near)),
  ];
  const matches = streets
    .flatMap((street) => matchStreet(street, words, readings) ?? [])
    .map((match) => ({
      ...match,
      score:
        match.score +
        nearnessGain(near, match.street) +
        (houseOf(match) ? KNOWN_HOUSE_GAIN : 0),
    }))
    .sort((a, b) => b.score - a.score);
  const least = (matches[0]?.score ?? 0) - SPREAD.street;
  return matches.filter((match) => match.score >= least);
}

function streetsLead(
  match: StreetMatch,
  reading: Reading | undefined,
): boolean {
  if (!reading) return true;
  if (match.differs) return false;
  if (!reading.whole) return true;
  return (
    houseOf(match) !== undefined ||
    (match.complete && (reading.misspelt || reading.unfinished))
  );
}

/** A street may be both bundled and imported, or be cut in two by a square. */
function withoutRepeats(places: Place[]): Place[] {
  return places.filter(
    (place, at) =>
      !places
        .slice(0, at)
        .some(
          (earlier) =>
            earlier.label === place.label && distanceKm(earlier, place) < 1,
        ),
  );
}

/** The streets and towns that a query's words name, likeliest first. */
export async function namedPlaces(
  evidence: Evidence,
  near: Point | undefined,
  imported: PlaceSource,
): Promise<Place[]> {
  const { text, words, deviceCountry } = evidence;
  if (words.every((word) => word.kind === 'number')) return [];
  const atlas = await openAtlas();
  // Such names are never matched by their sound, which they share with towns all over the world.
  const native = EAST_ASIAN.test(text)
    ? await eastAsianTowns(text, deviceCountry)
    : null;
  const spelt = native
    ? wordsOf(text.replace(new RegExp(EAST_ASIAN, 'gu'), ','))
    : words;
  const readings =
    native?.towns.length ||
    (native && !spelt.some(({ text }) => /[a-z]{4}/.test(text)))
      ? []
      : weighed(readingsOf(atlas, spelt, near), { ...evidence, words: spelt });
  const matches = (
    await streetMatches(words, native ? [] : readings, near, imported)
  ).filter(
    ({ street, differs }) =>
      (!native || EAST_ASIAN.test(street.name)) &&
      fitsCountry(evidence, countryOfStreet(street, atlas.towns), differs),
  );
  const towns = native?.towns.length
    ? placesOfTowns(native.towns, native.whole)
    : townPlaces(readings);
  const streets = withoutRepeats(
    matches.map((match) => streetPlace(match, atlas.towns)),
  );
  const [first, second] =
    matches[0] && streetsLead(matches[0], readings[0])
      ? [
          streets,
          houseOf(matches[0])
            ? []
            : towns.slice(0, towns[0]?.partial ? 1 : undefined),
        ]
      : [towns, streets];
  const lead = Math.max(MOST_OF_FIRST_KIND, MOST_PLACES - second.length);
  return [...first.slice(0, lead), ...second].slice(0, MOST_PLACES);
}
