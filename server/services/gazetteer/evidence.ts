import { distanceKm } from '@barbershop/core/distance';
import type { Postcode, TypedPostcode } from './postcodes';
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
  postcodeShape: 1.2,
  rarePostcodeShape: 1.8,
  language: 1.5,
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
function isWrittenAsIn(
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

/** How much speaks for a reading; null if the evidence contradicts it. */
function supportFor(reading: Reading, evidence: Evidence): number | null {
  const { town, start, end, whole, misspelt, unfinished, narrowed } = reading;
  const country = countryOf(town);
  if (evidence.postcodes.some((code) => code.isCertain && !code.fits(country)))
    return null;

  // A bare number is taken for a postcode only beside the town's name.
  const beside = joined(
    evidence.words
      .slice(Math.max(0, start - 2), end + 1)
      .filter(({ kind }) => kind === 'number'),
  );
  const codes = evidence.postcodes.filter(
    ({ text, isCertain }) =>
      isCertain || beside.includes(text.replace(' ', '')),
  );
  const hasShape = codes.some((code) => code.fits(country));
  const isNearby = evidence.located.some(
    (code) =>
      code.country === country && distanceKm(code, town) < POSTCODE_REACH_KM,
  );
  const isLocal = isWrittenAsIn(country, evidence);
  const isGuess = (misspelt || unfinished) && !narrowed;
  if (
    isGuess &&
    ((isLocal === false && !whole) || (codes.length > 0 && !hasShape))
  )
    return null;
  return (
    WEIGHT.postcodeNearby * Number(isNearby) +
    WEIGHT.postcodeShape * Number(hasShape) +
    WEIGHT.rarePostcodeShape *
      Number(
        codes.some((code) => code.text.includes('-') && code.fits(country)),
      ) +
    WEIGHT.language * Number(isLocal ?? false)
  );
}

/** Drops what the evidence contradicts, and ranks the rest by it. */
export function weighed(readings: Reading[], evidence: Evidence): Reading[] {
  const isHome = ({ town }: Reading): boolean =>
    countryOf(town) === evidence.deviceCountry;
  const ranked = readings
    .flatMap((reading) => {
      const support = supportFor(reading, evidence);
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
