import anyAscii from 'any-ascii';
import { and, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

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

/** Whether a column of search keys holds every word of `query`. No words match everything. */
export function hasEveryWord(keys: SQLWrapper, query: string): SQL {
  const words = searchKey(query).split(' ').filter(Boolean);
  return (
    and(...words.map((word) => like(sql`${keys}`, `%${word}%`))) ??
    sql`${query === ''}`
  );
}
