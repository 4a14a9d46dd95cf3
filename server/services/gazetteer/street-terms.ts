import { wordsOf, type Word } from './words';

/**
 * Streets are indexed by terms. Two words a typo apart share one of their
 * one-letter deletions, and an unfinished word shares its opening.
 */
const OPENINGS = [5, 3];

/** What tells a street from others: "Flores", or all of "North Street". */
export function tellingWords(words: Word[]): Word[] {
  const names = words.filter(
    ({ kind }) => kind === 'name' || kind === 'number',
  );
  if (names.length > 0) return names;
  const rest = words.filter(({ kind }) => kind !== 'link');
  return rest.length > 1 && rest[0]?.kind !== 'leading'
    ? rest.slice(0, 1)
    : rest;
}

function spellings({ stem, text, kind }: Word): string[] {
  if (kind !== 'name' || text.length < 5) return [stem];
  const deletions = Array.from(
    text,
    (_, at) => text.slice(0, at) + text.slice(at + 1),
  );
  return [stem, text, ...deletions];
}

function openings({ text }: Word): string[] {
  return OPENINGS.filter((length) => text.length >= length).map(
    (length) => `${text.slice(0, length)}*`,
  );
}

export function termsOfStreet(name: string, town: string): string[] {
  return [
    ...new Set([
      ...tellingWords(wordsOf(name)).flatMap((word) => [
        ...spellings(word),
        ...openings(word),
      ]),
      ...wordsOf(town).map((word) => `@${word.text}`),
    ]),
  ];
}

export interface StreetQuery {
  /** A street must have one of these. */
  anyOf: string[];
  /** The more of these groups it has a term from, the better. */
  groups: string[][];
}

export function streetQuery(words: Word[], townWords: Word[]): StreetQuery {
  const unfinished = words.findLast((word) => word.kind === 'name');
  const own = words
    .filter((word) => word.kind !== 'link')
    .map((word) => ({
      word,
      terms: [
        ...spellings(word),
        ...(word === unfinished ? openings(word).slice(0, 1) : []),
      ],
    }));
  return {
    anyOf: own.flatMap(({ terms }) => terms),
    groups: [
      ...own.map(({ word, terms }) => [...terms, `@${word.text}`]),
      // An exact word counts twice, to rank above its look-alikes.
      ...own.map(({ word }) => [word.stem]),
      ...townWords.map((word) => [word.stem, `@${word.text}`]),
    ],
  };
}
