import { CATALOGUES } from './compiled';
import { SOURCE_LANGUAGE } from './phrase';

export type Language = keyof typeof CATALOGUES;
export const LANGUAGES = Object.keys(CATALOGUES) as Language[];

/** As its own speakers write it. */
export function nameOfLanguage(language: Language): string {
  return CATALOGUES[language].name;
}

export async function loadCatalogue(
  language: Language,
): Promise<Record<string, string>> {
  return (await CATALOGUES[language].load()).messages;
}

const baseOf = (tag: string): string => tag.toLowerCase().replace(/-.*/, '');

/** The first of the wanted tags that we speak, in that region's form or another's. */
export function nearestLanguage(wanted: readonly string[]): Language {
  for (const tag of wanted) {
    const match =
      LANGUAGES.find((ours) => ours.toLowerCase() === tag.toLowerCase()) ??
      LANGUAGES.find((ours) => baseOf(ours) === baseOf(tag));
    if (match) return match;
  }
  return SOURCE_LANGUAGE;
}
