import type { List } from '@barbershop/core/contract/call';
import { line, uuid } from '@barbershop/core/contract/fields';
import { phrase } from '@barbershop/core/language/phrase';
import { invalid } from '@barbershop/core/refusal';
import { type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

export interface PageRequest {
  cursor?: string | undefined;
  limit?: number | undefined;
}

/** The sort key of a list in name order. */
export const nameKey = z.tuple([
  z
    .string()
    .refine((text) => line(phrase('Search'), 2000).safeParse(text).success),
  uuid,
]);

/** The sort key of the last row already seen, or null on the first page. */
export function readCursor<Key>(
  { cursor }: PageRequest,
  key: z.ZodType<Key>,
): Key | null {
  if (!cursor) return null;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: phrase('This cursor is not valid') });
  }
}

/** Keeps the rows past the cursor of a list that is sorted by `nameAndId`. */
export function afterNameCursor(
  nameAndId: SQL,
  page: PageRequest,
): SQL | undefined {
  const after = readCursor(page, nameKey);
  return after
    ? sql`(${nameAndId}) > (${after[0]}, ${after[1]}::uuid)`
    : undefined;
}

/** Makes a page of rows fetched with `limit + 1`; the extra row only shows that more follow. */
export function pageOf<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  itemOf: (row: Row) => Item,
): List<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(itemOf),
    next:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

/** A page that holds everything. */
export const UNPAGED = { limit: Number.MAX_SAFE_INTEGER - 1 };

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, next: null };
}
