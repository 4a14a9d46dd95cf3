import type { Language } from '@barbershop/core/language/languages';
import { ROLES } from '@barbershop/core/status';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

export const role = pgEnum('role', ROLES);

export const photos = pgTable('photos', {
  id: uuid().primaryKey().defaultRandom(),
  full: bytes().notNull(),
  thumbnail: bytes().notNull(),
});

/** Accounts, and guests, who have no email and belong to the one shop that lists them. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: role(),
    guest: boolean().notNull().default(false),
    fullName: text().notNull(),
    searchName: text().notNull(),
    phone: text(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    pushToken: text(),
    email: text().unique(),
    emailConfirmed: boolean().notNull().default(false),
    pendingEmail: text(),
    passwordHash: text(),
    feedHash: text(),
    notifyBookings: boolean().notNull().default(true),
    notifyReminders: boolean().notNull().default(true),
    notifyPoints: boolean().notNull().default(true),
    notifyByEmail: boolean().notNull().default(true),
    /** For notices and mail; null until an app or its user has said. */
    language: text().$type<Language>(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
    purgedAt: instant(),
  },
  (table) => [
    index()
      .on(table.photoId)
      .where(sql`photo_id is not null`),
    uniqueIndex('profiles_feed')
      .on(table.feedHash)
      .where(sql`feed_hash is not null`),
    index('profiles_deleted')
      .on(table.id)
      .where(sql`deletion_requested_at is not null`),
    index('profiles_to_purge')
      .on(table.id)
      .where(sql`deletion_requested_at is not null and purged_at is null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id),
    lastUsedAt: instant().notNull(),
    /** Set by a mailed link: until then, a new password needs no old one. */
    mayResetUntil: instant(),
    /** Set on a guest's private link: the one shop that it opens. */
    guestOf: uuid(),
    /** The chair whose barber made that link, which ends when they leave. */
    madeBy: uuid(),
  },
  (table) => [
    index().on(table.profileId),
    index()
      .on(table.madeBy)
      .where(sql`made_by is not null`),
  ],
);

/** What a call with a caller-made id came to, so that a retry does nothing more. */
export const receipts = pgTable('receipts', {
  id: uuid().primaryKey(),
  fingerprint: text().notNull(),
  result: jsonb(),
  createdAt: instant().notNull(),
});

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
