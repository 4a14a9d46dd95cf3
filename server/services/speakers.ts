import {
  LANGUAGES,
  loadCatalogue,
  type Language,
} from '@barbershop/core/language/languages';
import { compileOnce, speaking } from '@barbershop/core/language/phrase';
import { setupI18n, type I18n } from '@lingui/core';

const speakers = {} as Record<Language, I18n>;
for (const locale of LANGUAGES) {
  const messages = { [locale]: await loadCatalogue(locale) };
  speakers[locale] = setupI18n({ locale, messages }).setMessagesCompiler(
    compileOnce,
  );
}

/** Whatever `work` words, by `worded` or through a schema, comes out in `language`. */
export function inLanguage<Result>(
  language: Language,
  work: Parameters<typeof speaking<Result>>[1],
): Result {
  return speaking<Result>(speakers[language], work);
}
