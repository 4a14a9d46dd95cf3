import { wordsOf, type Word } from './words';

/**
 * Streets are indexed by terms. Two words a typo apart share one of their
 * one-letter deletions, and an unfinished word shares its opening ("flo*").
 * Exact words ("=flores") and the town's ("@porto") only rank what those find.
 */
const OPENINGS = [5, 3];

/** What tells a street from others: "Flores", or "North" for want of a name. */
export function tellingWords(words: Word[]): Word[] {
  const names = words.filter(
    ({ kind }) => kind === 'name' || kind === 'number',
  );
  if (names.length > 0) return names;
  return words[0]?.kind === 'leading' ? words.slice(1) : words.slice(0, 1);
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
      ...wordsOf(name).map((word) => `=${word.stem}`),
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
      ...own.map(({ word }) => [`=${word.stem}`]),
      ...townWords.map((word) => [word.stem, `@${word.text}`]),
    ],
  };
}
