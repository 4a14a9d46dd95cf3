import * as z from 'zod';
import { fault, phrase, type Phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { plainText, withoutMarks } from '../typed-text';

/** A field's name. Translations quote it, so it needs no gender or case. */
type Label = Phrase;
type Text = z.ZodType<string, string>;
type Fault = ReturnType<typeof fault>;
type OptionalText = z.ZodType<string | null, string | null>;

const UNSTORABLE = /(?![\t\n\r])\p{Cc}|\p{Cs}/u;
const VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;

export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** For a figure that is typed into a form: `50`, `+50`, `1,000` or `1 000`. */
export function typedCount(field: Label): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) => plainText(text).replace(/^\+ ?/, ''))
    .min(1, { ...fault('{field} is required', { field }), abort: true })
    .regex(/^[^-−]/, {
      ...fault('{field} cannot be negative', { field }),
      abort: true,
    })
    .regex(
      /^(\d+|[1-9]\d{0,2}([,.' ]\d{3})+)$/,
      fault('{field} must be a whole number', { field }),
    )
    .transform((text) => Number(text.replace(/\D/g, '')));
}

const required = (field: Label): Fault =>
  fault('{field} is required', { field });

function anyText(
  field: Label,
  maxChars: number,
  tidy: (text: string) => string,
): Text {
  return z
    .string(required(field))
    .overwrite((text) => tidy(withoutMarks(text)).trim())
    .refine(
      (text) => !UNSTORABLE.test(text),
      fault('{field} contains a character that cannot be saved', { field }),
    )
    .refine(
      (text) => characterCount(text) <= maxChars,
      fault('{field} can have at most {maxChars} characters', {
        field,
        maxChars,
      }),
    );
}

/** One line, possibly empty. */
export function line(field: Label, maxChars: number): Text {
  return anyText(field, maxChars, (text) => text.replace(/\s+/g, ' '));
}

export function requiredLine(field: Label, maxChars: number): Text {
  return line(field, maxChars).refine(
    (text) => VISIBLE.test(text),
    required(field),
  );
}

function blankAsNull(text: Text): OptionalText {
  return text.nullable().transform((value) => value || null);
}

export function paragraph(field: Label, maxChars: number): OptionalText {
  return blankAsNull(
    anyText(field, maxChars, (text) => text.replace(/\r\n?/g, '\n')),
  );
}

const outOfRange = (field: Label, min: number, max: number): Fault =>
  fault('{field} must be between {min, number} and {max, number}', {
    field,
    min,
    max,
  });
const notANumber = (field: Label): Fault =>
  fault('{field} must be a number', { field });

export function wholeNumber(field: Label, min: number, max: number): z.ZodInt {
  const range = outOfRange(field, min, max);
  return z
    .int(fault('{field} must be a whole number', { field }))
    .min(min, range)
    .max(max, range);
}

function boundedNumber(field: Label, min: number, max: number): z.ZodNumber {
  const range = outOfRange(field, min, max);
  return z.number(notANumber(field)).min(min, range).max(max, range);
}

/** A number that may arrive as text, as all of a query string does. */
export function queryNumber(
  field: Label,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return z
    .union(
      [z.number(), z.string().trim().min(1).transform(Number)],
      notANumber(field),
    )
    .pipe(boundedNumber(field, min, max));
}

export const uuid = z.guid(fault('This is not a valid id')).toLowerCase();
export const name = requiredLine(phrase('Name'), LIMITS.nameChars);
export const searchText = anyText(
  phrase('Search'),
  LIMITS.searchChars,
  plainText,
);
export const toggle = z.boolean(fault('This must be true or false'));

/** PostgreSQL raises an error when the square of a vanishing angle underflows. */
const flushToZero = (degrees: number): number =>
  Math.abs(degrees) < 1e-12 ? 0 : degrees;
export const latitude = boundedNumber(phrase('Latitude'), -90, 90).overwrite(
  flushToZero,
);
export const longitude = boundedNumber(
  phrase('Longitude'),
  -180,
  180,
).overwrite(flushToZero);

const EXTENSION = /[,;]?(?:ext(?:ension)?|x|ramal|r|#)[.:=]?(\d{1,6})$/i;
/** A slash may follow an area code. After a whole number it offers a second one. */
const TWO_NUMBERS = /^(?:\+\d\d)?\d{7,}[/,;]\+?\d/;

/**
 * Digits with an optional leading +, however they were spaced or bracketed, and any extension as
 * a `tel:` link has it. The server passes it through `savedPhone`.
 */
export const phone = blankAsNull(
  z
    .string(fault('Enter a phone number'))
    .overwrite((text) =>
      plainText(text)
        .replace(/[\s\p{Pd}]/gu, '')
        // In "+44 (0)20…" the bracketed zero is not dialled.
        .replace(/^(\(?\+\d+\)?)\(0\)/, '$1')
        .replace(/[.()[\]]/g, '')
        .replace(EXTENSION, ';ext=$1'),
    )
    .refine((text) => !TWO_NUMBERS.test(text), {
      ...fault('This looks like two phone numbers. Enter only one'),
      abort: true,
    })
    .overwrite((text) => text.replaceAll('/', ''))
    .regex(
      /^(\+?\d{5,15}(;ext=\d+)?)?$/,
      fault('A phone number has 5 to 15 digits, and may start with +'),
    ),
);

const isInRange = (text: string): boolean => text >= '1970' && text < '3000';
const YEAR_RANGE = fault('The year must be between 1970 and 2999');

export const calendarDate = z.iso
  .date(fault('Enter a real date as YYYY-MM-DD'))
  .refine(isInRange, YEAR_RANGE);

export const instant = z.iso
  .datetime({
    offset: true,
    ...fault('Enter a real date and time, such as 2027-01-12T14:00:00Z'),
  })
  .refine(isInRange, YEAR_RANGE)
  .transform((text) => new Date(text).toISOString());

/** A JPEG or PNG in base64. The server checks what it really is. */
export const photoUpload = z
  .string(fault('Choose a photo'))
  .min(1, fault('Choose a photo'));
