import { i18n, type I18n } from '@lingui/core';
import {
  compileMessage,
  type CompiledMessage,
} from '@lingui/message-utils/compileMessage';

/** What to say, in no language yet: an English ICU message, which is its code, and its values. */
export interface Phrase {
  id: string;
  /** A function gives a value that depends on the language, such as a date. */
  values?:
    Record<string, string | number | Phrase | (() => string)> | undefined;
}

export const SOURCE_LANGUAGE = 'en';

/** The extractor reads these calls, so `id` must be a literal. */
export const phrase = (id: string, values?: Phrase['values']): Phrase => ({
  id,
  values,
});

const compiled = new Map<string, CompiledMessage>();

/** English stays in the source, so it is compiled on first use and needs no catalogue. */
export function compileOnce(message: string): CompiledMessage {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
}

i18n.setMessagesCompiler(compileOnce);
i18n.loadAndActivate({ locale: SOURCE_LANGUAGE, messages: {} });

let speaker: I18n = i18n;

/** In the app's language; on the server in English, except inside `speaking`. */
export function worded(text: Phrase | string): string {
  if (typeof text === 'string') return text;
  const values = Object.entries(text.values ?? {}).map(([name, value]) => [
    name,
    typeof value === 'object'
      ? worded(value)
      : typeof value === 'function'
        ? value()
        : value,
  ]);
  return speaker._(text.id, Object.fromEntries(values));
}

/** `work` cannot wait for anything, which is what keeps two callers' languages apart. */
export function speaking<Result>(
  language: I18n,
  work: () => Result extends PromiseLike<unknown> ? never : Result,
): Result {
  const before = speaker;
  speaker = language;
  try {
    return work();
  } finally {
    speaker = before;
  }
}

/** The tag of the language that `worded` uses now, for dates and numbers. */
export function spokenLanguage(): string {
  return speaker.locale;
}

/** A zod message, worded when a value fails and not when the schema is made. */
export const fault = (
  id: string,
  values?: Phrase['values'],
): { error: () => string } => ({ error: () => worded({ id, values }) });
