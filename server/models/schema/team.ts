import type { WeeklyBlock } from '@barbershop/core/hours';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { photos, profiles } from './accounts';
import { instant } from './columns';
import { shops } from './shops';

/** A chair. The owner's is made with the shop, by a trigger, and has the shop's id. */
export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    /** The account that signs in as this barber, if any. */
    profileId: uuid()
      .unique('staff_one_chair_per_account')
      .references(() => profiles.id),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    searchName: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    /** Null for all of the shop's services. */
    serviceIds: uuid().array(),
    /** The barber's own weekly hours; null for the shop's. */
    blocks: jsonb().$type<WeeklyBlock[]>(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.shopId, table.position),
    index()
      .on(table.photoId)
      .where(sql`photo_id is not null`),
  ],
);

export const timeOff = pgTable(
  'time_off',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    note: text(),
  },
  (table) => [
    index().on(table.shopId, table.endAt),
    check('time_off_range', sql`end_at > start_at`),
  ],
);
