import { distanceKm, type Point } from '@barbershop/core/distance';
import type { NameHit } from './name-index';
import { qualifiersFrom, type Atlas } from './qualifiers';
import type { Run } from './spans';
import { countryOf, type Town } from './towns';
import { joined, type Word } from './words';

/** One way to find a town in a query. */
export interface Reading {
  town: Town;
  /** The words that the town and its qualifiers account for. */
  start: number;
  end: number;
  nameEnd: number;
  /** Nothing but numbers is left over. */
  whole: boolean;
  misspelt: boolean;
  unfinished: boolean;
  alternate: boolean;
  /** A region or a country follows the name, spelt in full or as its code. */
  narrowed: boolean;
  /** Narrowed, and clearly set off from the words before it. */
  firm: boolean;
  score: number;
}

export interface Query {
  atlas: Atlas;
  words: Word[];
  near: Point | undefined;
}

/** Scores are powers of ten of population: a cost of 1 needs a town ten times as large. */
export const COST = {
  alternateName: Math.log10(50),
  typo: 4,
  guessedQualifier: 1.5,
  wordsLeft: 4,
  wordsLeftAfter: 2.5,
  ragged: 1.5,
  wholeArea: 1.5,
  alsoRegion: 0.5,
};
const GAIN = { extraWord: 0.7, qualifier: 2, localRegion: 1, nextDoor: 3 };
const HALF_GAIN_KM = 150;

/** Many ordinary words are also villages, so amid other words a town must be larger. */
const LEAST_AMID_WORDS = { raggedStart: 3.3, raggedEnd: 4.3 };
/** A shorter word is a typo away from many names, airport codes among them. */
export const SURE_TYPO_LETTERS = 6;

export function nearnessGain(near: Point | undefined, point: Point): number {
  if (!near) return 0;
  return GAIN.nextDoor / (1 + distanceKm(near, point) / HALF_GAIN_KM);
}

export function standing({ atlas, near }: Query, townId: number): number {
  return (
    Math.log10(atlas.towns.populationOf(townId) + 500) +
    nearnessGain(near, atlas.towns.pointOf(townId))
  );
}

/** The more letters were typed, the likelier it is that they are a whole name. */
function unfinishedCost(key: string): number {
  return Math.min(3.2, 1.2 + 0.3 * key.length);
}

export function readHit(
  { atlas, words }: Query,
  span: Run,
  hit: NameHit,
  prominence: number,
): Reading | null {
  const town = atlas.towns.get(hit.townId);
  const { end, named, guessed, inCountry } = qualifiersFrom(
    atlas,
    words,
    span.end,
    town,
  );
  const isWord = (word: Word): boolean => word.kind !== 'number';
  const after = words.slice(end).filter(isWord);
  const whole = !after.length && !words.slice(0, span.start).some(isWord);
  // Beside a number, so short an alternate name is an airport's code or a region's.
  if (hit.alternate && span.key.length < 4 && words.length > 1 && named === 0)
    return null;
  // "Queensferry St" is a street, not a slip for Queensferry.
  if (
    hit.typos > 0 &&
    span.end > span.start + 1 &&
    words[span.end - 1]?.kind === 'trailing'
  )
    return null;
  const narrowed = named > 0 && !guessed;
  let score =
    prominence +
    (narrowed && !after.length ? GAIN.qualifier : 0) +
    (inCountry && !narrowed && !after.length ? GAIN.localRegion : 0) +
    GAIN.extraWord * (span.end - span.start - 1) -
    (hit.unfinished ? unfinishedCost(span.key) : 0) -
    (guessed ? COST.guessedQualifier : 0);

  if (!whole) {
    const vouchedFor = narrowed && !after.length;
    const raggedEnd = span.raggedEnd && end === span.end;
    const inexact = hit.typos > 0 || hit.unfinished;
    const elsewhere = after.some((_, from) =>
      atlas.decisiveAreas.has(joined(after.slice(from))),
    );
    const regionIsAbroad =
      atlas.subdivisions.get(joined(after))?.includes(countryOf(town)) ===
      false;
    const doubtful =
      span.streetLike ||
      (hit.alternate && span.key.length < 4) ||
      (inexact && (raggedEnd || (span.raggedStart && span.key.length < 5))) ||
      (span.raggedStart && prominence < LEAST_AMID_WORDS.raggedStart) ||
      ((raggedEnd || regionIsAbroad) &&
        prominence < LEAST_AMID_WORDS.raggedEnd);
    if (elsewhere || (doubtful && !vouchedFor)) return null;
    score -=
      COST.wordsLeft +
      (after.length ? COST.wordsLeftAfter : 0) +
      (hit.unfinished ? COST.ragged : 0) +
      (span.raggedStart ? COST.ragged : 0) +
      (raggedEnd ? COST.ragged : 0);
  }
  return {
    town,
    start: span.start,
    nameEnd: span.end,
    end,
    whole,
    misspelt: hit.typos > 0,
    unfinished: hit.unfinished,
    alternate: hit.alternate,
    narrowed,
    firm:
      narrowed &&
      !span.raggedStart &&
      (whole || !(span.streetLike || hit.alternate)) &&
      (whole || hit.typos === 0 || span.key.length >= SURE_TYPO_LETTERS),
    score: score - COST.typo * Math.sqrt(hit.typos),
  };
}
