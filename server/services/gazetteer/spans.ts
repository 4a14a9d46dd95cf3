import { isStreetType, joined, type Word } from './words';

const LONGEST_NAME = 7;
const MOST_WORDS_AFTER = 7;

/** A run of a query's words that might be a town's name. */
export interface Run {
  start: number;
  end: number;
  key: string;
  /** Nothing marks its start off from the word before. */
  raggedStart: boolean;
  raggedEnd: boolean;
  /** It sits where a street's name would: "Rua de Lisboa", "London Road". */
  streetLike: boolean;
}

function spanOf(words: Word[], start: number, end: number): Run {
  const own = words.slice(start, end);
  const inPhrase = (word: Word): boolean => word.phrase === own[0]?.phrase;
  const before = words.slice(0, start).filter(inPhrase);
  const [next] = words.slice(end).filter(inPhrase);
  const previous = before.at(-1);
  const closesStreet =
    previous !== undefined &&
    before.length > 1 &&
    ['trailing', 'either', 'direction'].includes(previous.kind);
  const onlyOpensStreet =
    before.some(isStreetType) &&
    before.every((word) => word.kind !== 'name') &&
    !closesStreet;
  // "Milán 44, Juárez": a street with no word for its type.
  const opensWithHouse =
    start === 0 &&
    /^\d{1,4}[a-z]?$/.test(words[end]?.text ?? '') &&
    words.slice(end).some(({ kind }) => kind === 'name');
  return {
    start,
    end,
    key: joined(own),
    raggedStart: previous !== undefined && !closesStreet,
    raggedEnd: next !== undefined,
    streetLike:
      onlyOpensStreet ||
      opensWithHouse ||
      (previous?.kind === 'link' && before.some(isStreetType)) ||
      next?.kind === 'trailing' ||
      next?.kind === 'either' ||
      own.every((word) => word.kind !== 'name'),
  };
}

/** Every run of words within one phrase, the last in the query first. */
export function spansOf(words: Word[]): Run[] {
  // "Av. San Martín 1143": between a street's type and its house.
  const isStreet = (start: number, end: number): boolean =>
    start === 1 &&
    words.slice(0, 1).some(isStreetType) &&
    words[end]?.kind === 'number';
  const spans: Run[] = [];
  for (let end = words.length; end > 0; end -= 1) {
    const last = words[end - 1];
    if (last?.kind === 'number') continue;
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start += 1) {
      if (words[start]?.phrase === last?.phrase && !isStreet(start, end)) {
        spans.push(spanOf(words, start, end));
      }
    }
  }
  // A name buried in a long run of words would not be believed, and is dear to look up.
  return spans.filter(
    ({ raggedStart, raggedEnd, end }) =>
      !(raggedStart && raggedEnd) || words.length - end <= MOST_WORDS_AFTER,
  );
}
