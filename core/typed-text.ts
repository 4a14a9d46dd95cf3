/** Direction marks, soft hyphens, zero-width spaces and byte-order marks, which a paste brings along. */
const PASTED_MARKS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGIT = /(?![0-9])\p{Nd}/gu;

/** For names and notes. Joiners stay, since Persian, Indic scripts and emoji are spelled with them. */
export function withoutMarks(text: string): string {
  return text.replace(PASTED_MARKS, '').normalize('NFC');
}

/** Unicode lays out every script's digits from 0 to 9, and some scripts back to back. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/**
 * For whatever is read and not just kept, such as a price, time, phone, address, code or search:
 * ASCII digits, no full-width forms, nothing invisible, and single spaces.
 */
export function plainText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(FOREIGN_DIGIT, valueOfDigit)
    .replaceAll('٫', '.')
    .replaceAll('٬', ',')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Without case or accents. */
export function folded(text: string): string {
  return plainText(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function holdsEveryWord(text: string, search: string): boolean {
  const whole = folded(text);
  return folded(search)
    .split(' ')
    .every((word) => whole.includes(word));
}
