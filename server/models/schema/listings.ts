import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { shops } from './shops';

/**
 * One row for each shop that strangers can find, so that Discover reads one row where it
 * would read twenty. Only triggers write it, in the transaction that changes the shop.
 */
export const listings = pgTable(
  'listings',
  {
    id: uuid()
      .primaryKey()
      .references(() => shops.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    fromPriceCents: integer().notNull(),
    shortestMin: integer().notNull(),
    name: text().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    searchName: text().notNull(),
    /** The search keys of the shop and its barber. */
    nameWords: text().notNull(),
    /** The same, and those of every active service. */
    allWords: text().notNull(),
    /** The minute at which each weekday's last block ends, from Sunday on. */
    closingMinutes: smallint().array().notNull(),
    /** The rest of the card, with the weekly hours and the active services. */
    card: json().notNull(),
  },
  () => [index('listings_position').using('gist', sql`point(lng, lat)`)],
);
