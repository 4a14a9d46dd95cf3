import { POINTS_REASONS } from '@barbershop/core/contract/points';
import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from './appointments';
import { instant } from './columns';
import { shopCustomers } from './customers';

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
    createdAt: instant().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'points_transactions_customer',
      columns: [table.shopId, table.customerId],
      foreignColumns: [shopCustomers.shopId, shopCustomers.customerId],
    }),
    index().on(table.shopId, table.customerId, table.position),
    uniqueIndex('points_one_visit_per_appointment')
      .on(table.appointmentId)
      .where(sql`reason = 'visit'`),
  ],
);
