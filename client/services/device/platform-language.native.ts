// Hermes has no plural rules of its own.
import 'intl-pluralrules';

/** A phone has no document to mark. */
export function declareLanguage(): void {}
