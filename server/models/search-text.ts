import anyAscii from 'any-ascii';
import { like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const MAX_KEY_CHARS = 400;

/** Lower-case ASCII words, so that case, accents and apostrophes never matter. */
export function searchKey(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .slice(0, MAX_KEY_CHARS);
}

/** A `like` pattern for each word. Punctuation alone gives one that no search key matches. */
export function wordPatterns(query: string): string[] {
  const key = searchKey(query);
  return key || !query ? key.split(' ').map((word) => `%${word}%`) : ['?'];
}

/** Whether a column of search keys holds every word of `query`. No words match everything. */
export function hasEveryWord(keys: SQLWrapper, query: string): SQL {
  const tests = wordPatterns(query).map((word) => like(sql`${keys}`, word));
  return sql`(${sql.join(tests, sql` and `)})`;
}
