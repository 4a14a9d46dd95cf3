/** Gives screen readers their voice, and keeps the browser from offering a translation. */
export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
