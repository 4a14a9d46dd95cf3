import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  time,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { photos, profiles } from './accounts';
import { instant } from './columns';

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique('shops_one_per_barber')
      .references(() => profiles.id),
    name: text().notNull(),
    searchName: text().notNull(),
    /** Those of its barbers, copied by a trigger so that a name search reads one table. */
    barberSearchName: text().notNull(),
    /** Made from the name by a trigger when the shop opens, and never changed. */
    slug: text().notNull().default(''),
    /** More than one barber works here. Kept by a trigger. */
    hasTeam: boolean().notNull().default(false),
    about: text(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    phone: text(),
    address: text().notNull(),
    doorNote: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
    country: text().notNull().default('US'),
    timeZone: text().notNull(),
    currency: text().notNull(),
    discoverable: boolean().notNull().default(true),
    newCustomers: boolean().notNull().default(true),
    cancelCutoffHours: integer().notNull().default(2),
    slotStepMin: integer().notNull().default(15),
    autoConfirm: boolean().notNull().default(false),
    pointsRewardThreshold: integer().notNull().default(100),
    rewardDescription: text().notNull().default('Loyalty reward'),
    rewardValueCents: integer(),
    referralPoints: integer().notNull().default(0),
    /** Rises whenever the shop's lock is taken, which tells its other devices to look again. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    setUp: boolean().notNull().default(false),
    nextSummaryAt: instant().notNull(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.nextSummaryAt),
    uniqueIndex('shops_slug')
      .on(table.slug)
      .where(sql`slug <> ''`),
    index('shops_by_name').on(sql`search_name collate "C"`, table.id),
    index()
      .on(table.photoId)
      .where(sql`photo_id is not null`),
    check(
      'shops_settings',
      sql`slot_step_min > 0 and cancel_cutoff_hours >= 0 and points_reward_threshold >= 1`,
    ),
  ],
);

export const gallery = pgTable(
  'gallery',
  {
    photoId: uuid()
      .primaryKey()
      .references(() => photos.id, { onDelete: 'cascade' }),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    position: integer().notNull().generatedByDefaultAsIdentity(),
  },
  (table) => [index().on(table.shopId)],
);

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    searchName: text().notNull(),
    category: text(),
    description: text(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    priceFrom: boolean().notNull().default(false),
    points: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.shopId),
    check(
      'services_terms',
      sql`duration_min between 5 and 480 and price_cents >= 0 and points >= 0`,
    ),
  ],
);

export const availabilityBlocks = pgTable(
  'availability_blocks',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    weekday: smallint().notNull(),
    startTime: time().notNull(),
    endTime: time().notNull(),
  },
  (table) => [
    index().on(table.shopId),
    check(
      'availability_blocks_range',
      sql`weekday between 0 and 6 and end_time > start_time`,
    ),
  ],
);

/** One row per range of a date, or a single closed row. */
export const availabilityExceptions = pgTable(
  'availability_exceptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    date: date().notNull(),
    closed: boolean().notNull(),
    startTime: time(),
    endTime: time(),
  },
  (table) => [
    index().on(table.shopId, table.date),
    check(
      'availability_exceptions_range',
      sql`closed or (end_time > start_time) is true`,
    ),
  ],
);
