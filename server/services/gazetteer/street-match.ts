import { distanceKm, type Point } from '@barbershop/core/distance';
import type { Reading } from './reading';
import { tellingWords } from './street-terms';
import { reachKm } from './towns';
import { isStreetType, isTypoOf, nameKey, wordsOf, type Word } from './words';

export interface Street extends Point {
  name: string;
  town: string;
  area: string;
  /** Positions by lower-case house number. */
  houses: Record<string, [lat: number, lng: number]>;
}

export interface StreetMatch {
  street: Street;
  /** What may be the house number, likeliest first. */
  numbers: Word[];
  numberLeads: boolean;
  /** The query's street type or direction is another: a Road for a Lane. */
  differs: boolean;
  /** Every telling word of the name was typed in full. */
  complete: boolean;
  /** The query names the street's own town. */
  inNamedTown: boolean;
  score: number;
}

const LIKENESS = { same: 1, unfinished: 0.8, misspelt: 0.7 };
const LEAST_SHARE_OF_NAME = 0.3;
/** People give the nearest big town as their own. */
const OUTSKIRTS_KM = 1.5;
/** Wide enough for a village with a famous namesake. */
const RIVAL_TOWN_SPREAD = 2.9;

function likeness(typed: Word, word: Word, mayBeUnfinished: boolean): number {
  if (typed.kind === 'number' || word.kind === 'number') {
    return typed.text === word.text ? LIKENESS.same : 0;
  }
  if (typed.stem === word.stem) return LIKENESS.same;
  if (mayBeUnfinished && word.text.startsWith(typed.text)) {
    return LIKENESS.unfinished;
  }
  const bothGeneric = typed.kind !== 'name' && word.kind !== 'name';
  return !bothGeneric && isTypoOf(typed.text, word.text)
    ? LIKENESS.misspelt
    : 0;
}

/** Pairs each word of a name with the free typed word most like it. */
function pairUp(typed: Word[], name: Word[]): Map<Word, [Word, number]> {
  const pairs = new Map<Word, [Word, number]>();
  const taken = new Set<Word>();
  for (const least of Object.values(LIKENESS)) {
    for (const word of name.filter((each) => !pairs.has(each))) {
      const twin = typed.find(
        (each, at) =>
          !taken.has(each) &&
          likeness(each, word, typed[at + 1]?.phrase !== each.phrase) >= least,
      );
      if (!twin) continue;
      pairs.set(word, [twin, least]);
      taken.add(twin);
    }
  }
  return pairs;
}

function isIn(street: Street, { town }: Reading): boolean {
  return distanceKm(street, town) <= OUTSKIRTS_KM + 1.3 * reachKm(town);
}

/** Null unless the query can mean this street. */
export function matchStreet(
  street: Street,
  words: Word[],
  readings: Reading[],
): StreetMatch | null {
  const name = wordsOf(street.name);
  const telling = tellingWords(name);
  const pairs = pairUp(words, name);
  const share =
    telling.reduce((sum, word) => sum + (pairs.get(word)?.[1] ?? 0), 0) /
    telling.length;
  if (!(share >= LEAST_SHARE_OF_NAME)) return null;

  const twinsOf = (own: Word[]): Word[] =>
    own.flatMap((word) => pairs.get(word)?.[0] ?? []);
  const [used, anchors] = [twinsOf(name), twinsOf(telling)];
  const places = used.map((word) => words.indexOf(word));
  const typedAsOne =
    used.length > 1 && Math.max(...places) - Math.min(...places) < name.length;
  // "Rua 13" is not to be found in a house number.
  if (
    anchors.every((word) => word.kind !== 'name') &&
    !(typedAsOne && share === 1)
  )
    return null;
  const wordsOfReading = ({ start, end }: Reading): Word[] =>
    words.slice(start, end).filter((word) => word.kind !== 'number');
  const possible = readings.filter((each) =>
    wordsOfReading(each).every((word) => !anchors.includes(word)),
  );
  const least = (possible[0]?.score ?? 0) - RIVAL_TOWN_SPREAD;
  const apart = possible.filter(({ score }) => score >= least);
  const isOwnTown = ({ town }: Reading): boolean =>
    nameKey(town.name) === nameKey(street.town) &&
    distanceKm(street, town) < 60;
  const reading =
    apart.find(isOwnTown) ?? apart.find((each) => isIn(street, each));

  const spare = words.filter((word) => !used.includes(word));
  const ownTown = wordsOf(street.town);
  const townPairs = pairUp(spare, ownTown);
  const namesTown = townPairs.size === ownTown.length;
  const areaWords = wordsOf(street.area).map((word) => word.text);
  const pointsElsewhere = ({ narrowed, nameEnd, end }: Reading): boolean =>
    narrowed &&
    words
      .slice(nameEnd, end)
      .some((word) => word.kind !== 'number' && !areaWords.includes(word.text));
  // The gazetteer may lack the street's village, and know only namesakes of it.
  const elsewhere = namesTown ? apart.some(pointsElsewhere) : apart.length > 0;
  if (!reading && elsewhere) return null;

  const placed = reading
    ? wordsOfReading(reading)
    : [...townPairs.values()].map(([twin]) => twin);
  const left = spare.filter((word) => !placed.includes(word));
  const beside = left.filter((word) =>
    anchors.some((anchor) => anchor.phrase === word.phrase),
  );
  if (beside.some((word) => word.kind === 'name')) return null;

  const untyped = name.filter((word) => !pairs.has(word));
  const clash = (kind: (word: Word) => boolean): boolean =>
    beside.some(kind) && untyped.some(kind);
  const differs =
    clash(isStreetType) || clash((word) => word.kind === 'direction');
  const inNamedTown = reading ? isOwnTown(reading) : namesTown;
  const at = Math.min(...anchors.map((word) => words.indexOf(word)));
  const phrasesAway = (word: Word): number =>
    Math.min(...anchors.map(({ phrase }) => Math.abs(phrase - word.phrase)));
  const numbers = left
    .filter((word) => word.kind === 'number' && phrasesAway(word) <= 2)
    .sort((a, b) => phrasesAway(a) - phrasesAway(b));
  return {
    street,
    numbers,
    numberLeads: !!numbers[0] && words.indexOf(numbers[0]) < at,
    differs,
    complete: share === 1,
    inNamedTown,
    score:
      10 * share +
      (inNamedTown ? 4 : 0) -
      (differs ? 4 : 0) -
      0.3 * untyped.length -
      0.5 * left.filter((word) => word.kind !== 'number').length -
      (reading ? distanceKm(street, reading.town) / 10 : 0),
  };
}
