import { distanceKm } from '@barbershop/core/distance';
import type { Postcode, TypedPostcode } from './postcodes';
import { SUBURB_KM } from './qualifiers';
import type { Reading } from './reading';
import { countryOf } from './towns';
import { STREET_LANGUAGES } from './vocabulary';
import { joined, type Word } from './words';

/** What a query says of its country, apart from the names in it. */
export interface Evidence {
  words: Word[];
  postcodes: TypedPostcode[];
  /** Where those postcodes are, if that is known. */
  located: Postcode[];
  deviceCountry: string | undefined;
  text: string;
}

/** In powers of ten of population, like every score. */
const WEIGHT = {
  postcodeNearby: 3,
  postcodeShape: 1.8,
  rarePostcodeShape: 1.2,
  language: 3,
  suburb: 1,
  deviceCountry: 0.5,
};
export const POSTCODE_REACH_KM = 30;
const SCRIPTS = ['Cyrl', 'Grek', 'Arab', 'Hebr', 'Thai', 'Deva'].map(
  (script) => [script, new RegExp(`\\p{sc=${script}}`, 'u')] as const,
);
const SECOND_LANGUAGES: Record<string, string> = {
  CA: 'fr',
  BE: 'fr de',
  CH: 'fr it',
  LU: 'de',
  MA: 'fr',
  DZ: 'fr',
  TN: 'fr',
  FI: 'sv',
  ZA: 'nl',
  AD: 'es',
  ES: 'ca',
  PY: 'es',
};
const locales = new Map<string, Intl.Locale>();

function localeOf(region: string): Intl.Locale {
  const locale =
    locales.get(region) ?? new Intl.Locale('und', { region }).maximize();
  locales.set(region, locale);
  return locale;
}

/** Whether the query is written as that country writes; undefined if nothing tells. */
export function isWrittenAsIn(
  country: string,
  { text, words }: Evidence,
): boolean | undefined {
  const { language, script } = localeOf(country);
  const typedScript = SCRIPTS.find(([, letters]) => letters.test(text))?.[0];
  if (typedScript) return typedScript === script;
  const languages = words.flatMap(
    (word) => STREET_LANGUAGES.get(word.text) ?? [],
  );
  return languages.length === 0
    ? undefined
    : languages.some(
        (each) =>
          each === language || SECOND_LANGUAGES[country]?.includes(each),
      );
}

/** The query's postcodes, if its town is where `reading` finds it. */
function postcodesOf(
  { start, end }: Reading,
  { words, postcodes }: Evidence,
): TypedPostcode[] {
  const isNumber = ({ kind }: Word): boolean => kind === 'number';
  const from =
    words.slice(0, start).findLastIndex((word) => !isNumber(word)) + 1;
  // In "Barros Arana 1068, Concepción" the first number is the house's.
  const isHouse = ({ text }: Word, at: number): boolean =>
    at > 0 && at < start && at === words.findIndex(isNumber) && text.length < 5;
  const beside = joined(
    words.filter(
      (word, at) =>
        at >= from && at <= end && isNumber(word) && !isHouse(word, at),
    ),
  );
  return postcodes.filter(
    ({ text, isCertain }) =>
      isCertain || beside.includes(text.replace(' ', '')),
  );
}

/** Whether an earlier part of the query names a place close by, as "Russafa" does for "València". */
function followsSuburb(reading: Reading, all: Reading[]): boolean {
  return all.some(
    (other) =>
      other.nameEnd <= reading.start &&
      !other.misspelt &&
      other.town.id !== reading.town.id &&
      distanceKm(other.town, reading.town) < SUBURB_KM,
  );
}

/** How much speaks for a reading; null if the evidence contradicts it. */
function supportFor(
  reading: Reading,
  all: Reading[],
  evidence: Evidence,
): number | null {
  const { town, whole, misspelt, unfinished, narrowed } = reading;
  const country = countryOf(town);
  if (evidence.postcodes.some((code) => code.isCertain && !code.fits(country)))
    return null;

  const codes = postcodesOf(reading, evidence);
  const fitting = codes.filter((code) => code.fits(country));
  const isLocal = isWrittenAsIn(country, evidence);
  const isGuess = (misspelt || unfinished) && !narrowed;
  if (
    isGuess &&
    ((isLocal === false && !whole) || codes.length > fitting.length)
  )
    return null;

  const holds = {
    postcodeNearby:
      evidence.located.some(
        (code) =>
          code.country === country &&
          distanceKm(code, town) < POSTCODE_REACH_KM,
      ) || fitting.some(({ text }) => text.slice(0, 2) === town.countyCode),
    postcodeShape: fitting.length > 0,
    rarePostcodeShape: fitting.some(({ text }) => text.includes('-')),
    // "Via Roma, Naples, FL": a region that is named outweighs the street's language.
    language: isLocal !== undefined && (isLocal || reading.firm),
    suburb: followsSuburb(reading, all),
  };
  return Object.entries(holds).reduce(
    (sum, [kind, isSo]) =>
      sum + Number(isSo) * WEIGHT[kind as keyof typeof holds],
    0,
  );
}

/** Drops what the evidence contradicts, and ranks the rest by it. */
export function weighed(readings: Reading[], evidence: Evidence): Reading[] {
  const isHome = ({ town }: Reading): boolean =>
    countryOf(town) === evidence.deviceCountry;
  const ranked = readings
    .flatMap((reading) => {
      const support = supportFor(reading, readings, evidence);
      return support === null
        ? []
        : {
            ...reading,
            support,
            score:
              reading.score +
              support +
              WEIGHT.deviceCountry * Number(isHome(reading)),
          };
    })
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best || isHome(best)) return ranked;
  // Where nothing else tells towns of the very name apart, the device's country outranks size.
  const home = ranked.find(
    (each) =>
      isHome(each) &&
      !(each.misspelt || each.unfinished || each.alternate) &&
      each.start === best.start &&
      each.end === best.end &&
      each.narrowed === best.narrowed &&
      each.support >= best.support,
  );
  return home
    ? [
        { ...home, score: best.score },
        ...ranked.filter((each) => each !== home),
      ]
    : ranked;
}
