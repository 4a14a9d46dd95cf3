import {
  postcodeValidator,
  postcodeValidatorExistsForCountry,
} from 'postcode-validator';
import type { postcodes } from '../../models/schema';
import {
  cell,
  onFirstUse,
  readNumbers,
  TextColumn,
  UNITS_PER_DEGREE,
} from './files';
import { NameIndex } from './name-index';

export type Postcode = typeof postcodes.$inferSelect;

/** What may be a postcode in a query. */
export interface TypedPostcode {
  text: string;
  /** By its shape, no house number could be mistaken for it. */
  isCertain: boolean;
  fits(country: string): boolean;
}

export function postcodeKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** The whole code, and the district that it opens with, since some lists hold only those. */
export function keysOf({ text }: TypedPostcode): string[] {
  const key = postcodeKey(text);
  return [
    key,
    /[A-Z]/.test(key)
      ? key.replace(/(?<=^\d{4})[A-Z]{2}$|(?<=^[A-Z].+)\d[A-Z][A-Z\d]$/, '')
      : (/^\d{4,5}(?=-)/.exec(text)?.[0] ?? key),
  ];
}

const LETTERED: [RegExp, string[]][] = [
  [
    /\b[A-Z]{1,2}\d[A-Z\d]? ?\d(?!(?<=1)ST\b ?(?:ST|AVE?|FL))[A-Z]{2}\b/i,
    ['GB', 'IM', 'JE', 'GG', 'GI'],
  ],
  [/\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/i, ['CA']],
  [/\b[AC-Y]\d[\dW] ?(?=\w*[A-Z])(?=[A-Z]*\d)[A-Z\d]{4}\b/i, ['IE']],
  [/\b[A-Z]\d{4}(?:[A-Z]{3})?\b(?= \p{L})(?<!^\w+)/u, ['AR']],
  // Not the "1200 NW" or "1200 El" that opens a street.
  [
    /\b[1-9]\d{3} ?(?![NS][EW]\b|ST|RD|TH|ND|AV|DR|EL|LA|LE|DE|US|MT|FM|SR|CL|JL)[A-Z]{2}\b(?![\p{L}.-]| \d)|^\d{4} ?[a-z]{2}$/u,
    ['NL'],
  ],
];
const NUMERIC =
  /(?<![\w#-]|# )(?:\d{2,5}-\d{3,4}|\d{3} \d\d(?= \p{L})|\d{4,7})(?![\w-])/gu;
const DISTRICT = /^[A-Z]{1,2}\d[A-Z\d]?$/i;

export function postcodesIn(query: string): TypedPostcode[] {
  for (const [shape, countries] of LETTERED) {
    const text = shape.exec(query)?.[0];
    if (text)
      return [
        {
          text,
          isCertain: true,
          fits: (country) => countries.includes(country),
        },
      ];
  }
  if (DISTRICT.test(query))
    return [{ text: query, isCertain: true, fits: () => true }];
  return (query.match(NUMERIC) ?? []).map((text) => ({
    text,
    isCertain: false,
    fits: (country) =>
      postcodeValidatorExistsForCountry(country) &&
      postcodeValidator(text, country),
  }));
}

const openBundled = onFirstUse(async () => ({
  index: new NameIndex(
    await TextColumn.read('postcode-keys'),
    await readNumbers('postcode-rows'),
  ),
  town: await TextColumn.read('postcode-town'),
  lat: await readNumbers('postcode-lat'),
  lng: await readNumbers('postcode-lng'),
}));

/** Those of the United States, and Canada's districts. */
export async function bundledPostcodes(keys: string[]): Promise<Postcode[]> {
  if (keys.length === 0) return [];
  const { index, town, lat, lng } = await openBundled();
  return keys.flatMap((code) =>
    index.exactly(code).map(({ townId: row }) => ({
      code,
      country: /^\d/.test(code) ? 'US' : 'CA',
      town: town.at(row),
      lat: cell(lat, row) / UNITS_PER_DEGREE,
      lng: cell(lng, row) / UNITS_PER_DEGREE,
    })),
  );
}
