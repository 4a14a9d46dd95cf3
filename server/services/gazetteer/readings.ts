import { distanceKm, type Point } from '@barbershop/core/distance';
import type { NameHit } from './name-index';
import { qualifiersFrom, type Atlas } from './qualifiers';
import { spansOf, type Span } from './spans';
import type { Town } from './towns';
import { joined, nameKey, type Word } from './words';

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
  /** A region or a country follows the name, spelt in full or as its code. */
  narrowed: boolean;
  /** Narrowed, and clearly set off from the words before it. */
  firm: boolean;
  score: number;
}

interface Query {
  atlas: Atlas;
  words: Word[];
  near: Point | undefined;
}

/** Scores are powers of ten of population: a cost of 1 needs a town ten times as large. */
const COST = {
  alternateName: Math.log10(50),
  typo: 4,
  guessedQualifier: 1.5,
  wordsLeft: 4,
  wordsLeftAfter: 2.5,
  ragged: 1.5,
  wholeArea: 1.5,
  alsoRegion: 0.5,
};
const GAIN = { extraWord: 0.7, qualifier: 2, nextDoor: 3 };
const HALF_GAIN_KM = 150;

/** A town of 10,000 under its own name: no need to suspect a typo. */
const CONVINCING = 4;
/** Many ordinary words are also villages, so amid other words a town must be larger. */
const LEAST_AMID_WORDS = { raggedStart: 3.3, raggedEnd: 4.3 };
const HITS_PER_SPAN = { last: 24, qualified: 400 };
const SPANS_TO_RESPELL = 6;
/** A shorter word is a typo away from many names, airport codes among them. */
const SURE_TYPO_LETTERS = 6;
/** Smaller towns are suggested from the fourth letter on, or when near. */
const EARLY_SUGGESTION = { letters: 4, population: 20_000, degrees: 1 };

export function nearnessGain(near: Point | undefined, point: Point): number {
  if (!near) return 0;
  return GAIN.nextDoor / (1 + distanceKm(near, point) / HALF_GAIN_KM);
}

function standing({ atlas, near }: Query, townId: number): number {
  return (
    Math.log10(atlas.towns.populationOf(townId) + 500) +
    nearnessGain(near, atlas.towns.pointOf(townId))
  );
}

/** The more letters were typed, the likelier it is that they are a whole name. */
function unfinishedCost(key: string): number {
  return Math.min(3.2, 1.2 + 0.3 * key.length);
}

function readHit(
  { atlas, words }: Query,
  span: Span,
  hit: NameHit,
  prominence: number,
): Reading | null {
  const town = atlas.towns.get(hit.townId);
  const { end, named, guessed } = qualifiersFrom(atlas, words, span.end, town);
  const isWord = (word: Word): boolean => word.kind !== 'number';
  const after = words.slice(end).filter(isWord);
  const whole = !after.length && !words.slice(0, span.start).some(isWord);
  const narrowed = named > 0 && !guessed;
  let score =
    prominence +
    (narrowed && !after.length ? GAIN.qualifier : 0) +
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
    const doubtful =
      span.streetLike ||
      (hit.alternate && span.key.length < 4) ||
      (inexact && (raggedEnd || (span.raggedStart && span.key.length < 5))) ||
      (span.raggedStart && prominence < LEAST_AMID_WORDS.raggedStart) ||
      (raggedEnd && prominence < LEAST_AMID_WORDS.raggedEnd);
    if (elsewhere || (doubtful && !vouchedFor)) return null;
    score -=
      COST.wordsLeft +
      (after.length ? COST.wordsLeftAfter : 0) +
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
    narrowed,
    firm:
      narrowed &&
      !span.raggedStart &&
      (whole || !span.streetLike) &&
      (hit.typos === 0 || span.key.length >= SURE_TYPO_LETTERS),
    score: score - COST.typo * Math.sqrt(hit.typos),
  };
}

function readHits(query: Query, span: Span, hits: NameHit[]): Reading[] {
  const isLast = span.end === query.words.length;
  return hits
    .map((hit) => ({
      hit,
      prominence:
        standing(query, hit.townId) - (hit.alternate ? COST.alternateName : 0),
    }))
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, isLast ? HITS_PER_SPAN.last : HITS_PER_SPAN.qualified)
    .flatMap(
      ({ hit, prominence }) => readHit(query, span, hit, prominence) ?? [],
    );
}

function suggestionsFor(query: Query, span: Span): Reading[] {
  const { atlas, words, near } = query;
  if (span.end < words.length || span.key.length < 2) return [];
  const { letters, population, degrees } = EARLY_SUGGESTION;
  const hits = atlas.names.continuing(
    span.key,
    (id) =>
      span.key.length >= letters ||
      atlas.towns.populationOf(id) >= population ||
      (!!near && Math.abs(atlas.towns.pointOf(id).lat - near.lat) < degrees),
  );
  return readHits(query, span, hits);
}

/** A country or a region alone stands for its largest towns. */
function readArea(query: Query): Reading[] {
  const key = joined(query.words);
  const end = query.words.length;
  const largest = query.atlas.towns.largestIn(
    (area) => area.names.includes(key),
    5,
  );
  if (largest.some((town) => nameKey(town.name) === key)) return [];
  return largest.map((town) => ({
    town,
    start: 0,
    nameEnd: end,
    end,
    whole: true,
    misspelt: false,
    unfinished: false,
    narrowed: false,
    firm: false,
    score: standing(query, town.id) - COST.wholeArea,
  }));
}

function namesItsRegion(
  { town, start, nameEnd }: Reading,
  words: Word[],
): boolean {
  return town.area.names.includes(joined(words.slice(start, nameEnd)));
}

/** In "Mattituck, New York" the village comes first, however large the city. */
function withRegionsSecond(readings: Reading[]): Reading[] {
  const firm = readings.filter((reading) => reading.firm);
  return readings.map((reading) => {
    const outer = firm.filter(
      ({ nameEnd, end }) => nameEnd <= reading.start && end >= reading.end,
    );
    if (outer.length === 0) return reading;
    const ceiling =
      Math.max(...outer.map(({ score }) => score)) - COST.alsoRegion;
    return { ...reading, score: Math.min(reading.score, ceiling) };
  });
}

/** Every town that the query may name, likeliest first. */
export function readingsOf(
  atlas: Atlas,
  words: Word[],
  near: Point | undefined,
): Reading[] {
  const query = { atlas, words, near };
  const spans = spansOf(words);
  const readings = [
    ...spans.flatMap((span) => [
      ...readHits(query, span, atlas.names.exactly(span.key)),
      ...suggestionsFor(query, span),
    ]),
    ...readArea(query),
  ];
  const convinced = readings.some(
    (reading) =>
      reading.score + (reading.whole ? 0 : COST.wordsLeft) >= CONVINCING &&
      (reading.whole ||
        !(reading.unfinished || namesItsRegion(reading, words))),
  );
  if (!convinced) {
    const suspects = spans
      .filter((span) => !span.streetLike && span.key.length > 3)
      .filter((span) => !atlas.decisiveAreas.has(span.key))
      .filter((span) => !span.raggedStart || !span.raggedEnd)
      .slice(0, SPANS_TO_RESPELL);
    for (const span of suspects) {
      const hits = atlas.names
        .misspelt(span.key)
        .filter(
          (hit) => !hit.alternate || span.key.length >= SURE_TYPO_LETTERS,
        );
      readings.push(...readHits(query, span, hits));
    }
  }
  return withRegionsSecond(readings).sort((a, b) => b.score - a.score);
}
