import { POINTS_REASONS } from '@barbershop/core/contract/points';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from './appointments';
import { instant } from './columns';
import { customerKey } from './customers';

export const pointsReason = pgEnum('points_reason', POINTS_REASONS);

export type Cause =
  | 'correction'
  | 'undo'
  | 'import'
  | 'progress_kept'
  | 'progress_undone'
  | 'friend_brought'
  | 'friend_came'
  | 'friend_undone';

export const pointsTransactions = pgTable(
  'points_transactions',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' })
      .notNull()
      .generatedByDefaultAsIdentity(),
    shopId: uuid().notNull(),
    customerId: uuid().notNull(),
    appointmentId: uuid().references(() => appointments.id),
    delta: integer().notNull(),
    reason: pointsReason().notNull(),
    note: text(),
    /** The redemption that this adjustment gives back. */
    undoesId: uuid(),
    /** Why the app itself made an adjustment. It is worded when read. */
    cause: text().$type<Cause>(),
    /** The change of threshold or the referral that it belongs to; for an import, the shop. */
    causeId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    customerKey('points_transactions_customer', table),
    index().on(table.shopId, table.customerId, table.position),
    index()
      .on(table.causeId)
      .where(sql`cause_id is not null`),
    uniqueIndex('points_one_visit_per_appointment')
      .on(table.appointmentId)
      .where(sql`reason = 'visit'`),
    uniqueIndex('points_one_undo_per_redemption')
      .on(table.undoesId)
      .where(sql`undoes_id is not null`),
    check(
      'points_transactions_sign',
      sql`case reason when 'visit' then delta >= 0 when 'redeem' then delta < 0 else delta <> 0 end`,
    ),
  ],
);

/**
 * The chart's totals, kept by the ledger's trigger. A period is a whole month, except that
 * the hours in which some zone's month turns go by quarter hours, so it suits every zone.
 */
export const pointsPeriods = pgTable(
  'points_periods',
  {
    shopId: uuid().notNull(),
    startAt: instant().notNull(),
    earned: bigint({ mode: 'number' }).notNull(),
    redeemed: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.startAt] })],
);

export const thresholdChanges = pgTable(
  'threshold_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Among the ledger's positions, which tells the redemptions before it from those after. */
    position: bigint({ mode: 'number' }).notNull(),
    shopId: uuid().notNull(),
    from: integer().notNull(),
    to: integer().notNull(),
    keptProgress: boolean().notNull(),
    undone: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.shopId, table.position)],
);

/** A customer who came by another's link. */
export const referrals = pgTable(
  'referrals',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    customerId: uuid().notNull(),
    referrerId: uuid().notNull(),
    /** What each of them gets; fixed at the friend's first completed visit. */
    points: integer(),
  },
  (table) => [
    customerKey('referrals_friend', table),
    unique('referrals_one_per_friend').on(table.shopId, table.customerId),
  ],
);
