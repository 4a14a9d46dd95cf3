import type { Point } from '@barbershop/core/distance';
import type { NameHit } from './name-index';
import type { Atlas } from './qualifiers';
import {
  COST,
  type Query,
  readHit,
  type Reading,
  standing,
  SURE_TYPO_LETTERS,
} from './reading';
import { type Run, spansOf } from './spans';
import { countryOf } from './towns';
import { joined, nameKey, typosAllowed, type Word } from './words';

/** A town of 10,000 under its own name: no need to suspect a typo. */
const CONVINCING = 4;
const HITS_PER_SPAN = { last: 24, qualified: 400 };
const SPANS_TO_RESPELL = 6;
/** Smaller towns are suggested from the fourth letter on, or when near. */
const EARLY_SUGGESTION = { letters: 4, population: 20_000, degrees: 1 };

function readHits(query: Query, span: Run, hits: NameHit[]): Reading[] {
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

function suggestionsFor(query: Query, span: Run): Reading[] {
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
  const key = joined(query.words.filter(({ kind }) => kind !== 'number'));
  const isCode = key.length === 3 && query.words.length === 2;
  const end = query.words.length;
  const largest = query.atlas.towns.largestIn(
    (area) =>
      area.names.includes(key) ||
      (isCode &&
        area.codes.includes(key) &&
        query.atlas.decisiveAreas.has(area.names[0] ?? '')),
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
    alternate: false,
    narrowed: false,
    firm: false,
    score: standing(query, town.id) - COST.wholeArea,
  }));
}

/** The spans worth trying as misspelt, which is the dearest search. */
function suspectSpans(
  { atlas }: Query,
  spans: Run[],
  readings: Reading[],
): Run[] {
  const convincing = readings.filter(
    ({ score, whole }) => score + (whole ? 0 : COST.wordsLeft) >= CONVINCING,
  );
  if (convincing.some(({ whole }) => whole)) return [];
  const raggedEdgesAllowed = convincing.length > 0 ? 0 : 1;
  return spans
    .filter(
      ({ key, streetLike, raggedStart, raggedEnd }) =>
        !streetLike &&
        typosAllowed(key) > 0 &&
        !atlas.decisiveAreas.has(key) &&
        Number(raggedStart) + Number(raggedEnd) <= raggedEdgesAllowed,
    )
    .sort(
      (a, b) =>
        Number(a.raggedStart || a.raggedEnd) -
        Number(b.raggedStart || b.raggedEnd),
    )
    .slice(0, SPANS_TO_RESPELL);
}

/** In "Mattituck, New York" the village comes first, however large the city. */
function withRegionsSecond(readings: Reading[]): Reading[] {
  const narrowed = readings.filter((reading) => reading.narrowed);
  return readings.map((reading) => {
    // An alternate name is too weak to outrank its own region's city, but it does settle the country.
    const outer = narrowed.filter(
      ({ nameEnd, end, firm, alternate, misspelt, town }) =>
        nameEnd <= reading.start &&
        end >= reading.end &&
        (firm ||
          (alternate &&
            !misspelt &&
            countryOf(town) !== countryOf(reading.town))),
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
  for (const span of suspectSpans(query, spans, readings)) {
    const hits = atlas.names
      .misspelt(span.key)
      .filter((hit) => !hit.alternate || span.key.length >= SURE_TYPO_LETTERS);
    readings.push(...readHits(query, span, hits));
  }
  return withRegionsSecond(readings).sort((a, b) => b.score - a.score);
}
