import * as z from 'zod';
import { LIMITS } from '../limits';

type Text = z.ZodType<string, string>;
type OptionalText = z.ZodType<string | null, string | null>;

const UNSTORABLE = /(?![\t\n\r])\p{Cc}|\p{Cs}/u;
const VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;

export function characterCount(text: string): number {
  return Array.from(text).length;
}

function anyText(
  label: string,
  maxChars: number,
  tidy: (text: string) => string,
): Text {
  return z
    .string(`${label} is required`)
    .overwrite((text) => tidy(text.normalize('NFC')).trim())
    .refine(
      (text) => !UNSTORABLE.test(text),
      `${label} contains a character that cannot be saved`,
    )
    .refine(
      (text) => characterCount(text) <= maxChars,
      `${label} can have at most ${maxChars} characters`,
    );
}

/** One line, possibly empty. */
export function line(label: string, maxChars: number): Text {
  return anyText(label, maxChars, (text) => text.replace(/\s+/g, ' '));
}

export function requiredLine(label: string, maxChars: number): Text {
  return line(label, maxChars).refine(
    (text) => VISIBLE.test(text),
    `${label} is required`,
  );
}

function blankAsNull(text: Text): OptionalText {
  return text.nullable().transform((value) => value || null);
}

export function paragraph(label: string, maxChars: number): OptionalText {
  return blankAsNull(
    anyText(label, maxChars, (text) => text.replace(/\r\n?/g, '\n')),
  );
}

export function wholeNumber(label: string, min: number, max: number): z.ZodInt {
  const range = `${label} must be between ${min} and ${max.toLocaleString('en-US')}`;
  return z
    .int(`${label} must be a whole number`)
    .min(min, range)
    .max(max, range);
}

function boundedNumber(label: string, min: number, max: number): z.ZodNumber {
  const range = `${label} must be between ${min} and ${max}`;
  return z.number(`${label} must be a number`).min(min, range).max(max, range);
}

/** A number that may arrive as text, as all of a query string does. */
export function queryNumber(
  label: string,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return z
    .union(
      [z.number(), z.string().trim().min(1).transform(Number)],
      `${label} must be a number`,
    )
    .pipe(boundedNumber(label, min, max));
}

export const uuid = z.guid('This is not a valid id').toLowerCase();
export const name = requiredLine('Name', LIMITS.nameChars);
export const searchText = line('Search', LIMITS.searchChars);
export const toggle = z.boolean('This must be true or false');

/** PostgreSQL raises an error when the square of a vanishing angle underflows. */
const flushToZero = (degrees: number): number =>
  Math.abs(degrees) < 1e-12 ? 0 : degrees;
export const latitude = boundedNumber('Latitude', -90, 90).overwrite(
  flushToZero,
);
export const longitude = boundedNumber('Longitude', -180, 180).overwrite(
  flushToZero,
);

/** Digits with an optional leading +, however they were spaced or bracketed. */
export const phone = blankAsNull(
  z
    .string('Enter a phone number')
    .overwrite((text) =>
      text
        .normalize('NFKC')
        .replace(/[\s\p{Cf}]/gu, '')
        // In "+44 (0)20…" the bracketed zero is not dialled.
        .replace(/^(\+\d+)\(0\)/, '$1')
        .replace(/[\p{Pd}.()/[\]]/gu, ''),
    )
    .regex(
      /^(\+?\d{5,15})?$/,
      'A phone number has 5 to 15 digits, and may start with +',
    ),
);

const isInRange = (text: string): boolean => text >= '1970' && text < '3000';
const YEAR_RANGE = 'The year must be between 1970 and 2999';

export const calendarDate = z.iso
  .date('Enter a real date as YYYY-MM-DD')
  .refine(isInRange, YEAR_RANGE);

export const instant = z.iso
  .datetime({
    offset: true,
    error: 'Enter a real date and time, such as 2027-01-12T14:00:00Z',
  })
  .refine(isInRange, YEAR_RANGE)
  .transform((text) => new Date(text).toISOString());

/** A JPEG or PNG in base64. The server checks what it really is. */
export const photoUpload = z.string('Choose a photo').min(1, 'Choose a photo');
