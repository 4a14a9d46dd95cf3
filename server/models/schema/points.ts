import { POINTS_REASONS } from '@barbershop/core/contract/points';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from './appointments';
import { instant } from './columns';
import { customerKey } from './customers';

export const pointsReason = pgEnum('points_reason', POINTS_REASONS);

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
    createdAt: instant().notNull(),
  },
  (table) => [
    customerKey('points_transactions_customer', table),
    index().on(table.shopId, table.customerId, table.position),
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
