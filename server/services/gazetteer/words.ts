import anyAscii from 'any-ascii';
import { COMPOUND, MEANINGS, UNIT, type Sense } from './vocabulary';

export interface Word extends Sense {
  /** Lower-case ASCII, as it was written. */
  text: string;
  /** Words share a phrase until a comma or a number comes between them. */
  phrase: number;
}

const MOST_TYPOS = 2;
const FAR = MOST_TYPOS + 1;
const ORDINAL = /^(\d+)(?:st|nd|rd|th)$/;
const TOKEN = /[,;()]|\d+(?:[-/]\d+)+[a-z]?|[a-z\d]+/g;

/** A name without case, accents, script, spaces or punctuation. */
export function nameKey(name: string): string {
  return anyAscii(name.normalize('NFKC'))
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

export const EAST_ASIAN =
  /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}]/u;

/** A name in its own characters, since many that differ sound alike. */
export function nativeKey(name: string): string {
  return Buffer.from(name.normalize('NFKC'), 'utf16le').toString('hex');
}

function tokensOf(text: string): string[] {
  const spaced = text
    .normalize('NFKC')
    .replace(/\p{Extended_Pictographic}/gu, ' ')
    .replace(/\p{Script=Han}/gu, ' $& ');
  const plain = anyAscii(spaced)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/\b([a-z])\.([a-z])\b(?:\.([a-z])\b)?/g, '$1$2$3')
    .replace(/([a-z]{4})(\d)/g, '$1 $2')
    .replace(/(\d)[ -]([abd])(?= *(?:,|$))/g, '$1$2')
    .replace(
      /\b([nsew]|\d+) (\d{1,3}) (?=(?:st|street|ave?|avenue)\b)/g,
      '$1 $2th ',
    )
    .replace(UNIT, ',')
    .replace(
      /\bco(?:unty)?\b\.? (?=[a-z]{4,}(?:,| [a-z]\d|$))| - |(?<=[a-z]{2})\/(?=[a-z]{2})/g,
      ',',
    );
  return (plain.match(TOKEN) ?? []).flatMap(
    (token) => COMPOUND.exec(token)?.slice(1) ?? token,
  );
}

function meaningOf(token: string): Sense {
  const ordinal = ORDINAL.exec(token)?.[1];
  if (ordinal) return { stem: ordinal, kind: 'name' };
  if (/\d/.test(token)) return { stem: token, kind: 'number' };
  return MEANINGS.get(token) ?? { stem: token, kind: 'name' };
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let phrase = 0;
  for (const token of tokensOf(text)) {
    if (!/\w/.test(token)) {
      phrase += 1;
      continue;
    }
    const meaning = meaningOf(token);
    const step = meaning.kind === 'number' ? 1 : 0;
    words.push({ ...meaning, text: token, phrase: phrase + step });
    phrase += 2 * step;
  }
  return words;
}

export function joined(words: Word[]): string {
  return words.map((word) => word.text).join('');
}

export function isStreetType({ kind }: Word): boolean {
  return kind === 'leading' || kind === 'trailing' || kind === 'either';
}

/** Short words are too alike for a slip to be told from another word. */
export function typosAllowed(text: string): number {
  if (text.length < 4) return 0;
  return text.length < 9 ? 1 : MOST_TYPOS;
}

/**
 * One more letter of a candidate in the Damerau-Levenshtein table against `typed`.
 * `rows` holds a row for each letter so far, after the row for none.
 */
export function nextEditRow(
  typed: string,
  candidate: string,
  rows: number[][],
): number[] {
  const depth = candidate.length;
  const above = rows[depth - 1] ?? [];
  // Only cells near the diagonal can stay within the typos allowed.
  const last = Math.min(typed.length, depth + MOST_TYPOS);
  const first = Math.max(1, depth - MOST_TYPOS);
  const row = [depth];
  for (let at = 1; at < first; at += 1) row.push(FAR);
  for (let at = first; at <= last; at += 1) {
    const same = typed[at - 1] === candidate[depth - 1];
    const swapped =
      at > 1 &&
      depth > 1 &&
      typed[at - 1] === candidate[depth - 2] &&
      typed[at - 2] === candidate[depth - 1];
    row[at] = Math.min(
      (above[at] ?? FAR) + 1,
      (row[at - 1] ?? FAR) + 1,
      (above[at - 1] ?? FAR) + (same ? 0 : 1),
      swapped ? (rows[depth - 2]?.[at - 2] ?? FAR) + 1 : FAR,
    );
  }
  return row;
}

export function firstEditRow(typed: string): number[] {
  return Array.from({ length: typed.length + 1 }, (_, edits) => edits);
}

export function isTypoOf(typed: string, word: string): boolean {
  const allowed = typosAllowed(word.length > 4 ? typed : '');
  if (!allowed || Math.abs(typed.length - word.length) > allowed) return false;
  const rows = [firstEditRow(typed)];
  for (let depth = 1; depth <= word.length; depth += 1) {
    rows.push(nextEditRow(typed, word.slice(0, depth), rows));
  }
  return (rows.at(-1)?.[typed.length] ?? FAR) <= allowed;
}
