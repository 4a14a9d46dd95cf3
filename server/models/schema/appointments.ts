import { STATUSES } from '@barbershop/core/status';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { role } from './accounts';
import { instant } from './columns';
import { customerKey } from './customers';
import { services } from './shops';

export const status = pgEnum('status', STATUSES);

/** Spelled as literals, so that a prepared query can use the partial indexes. */
export const IS_LIVE = sql`status in ('requested', 'confirmed')`;

export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    customerId: uuid().notNull(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    serviceName: text().notNull(),
    priceCents: integer().notNull(),
    points: integer().notNull(),
    cancelCutoffHours: integer().notNull(),
    status: status().notNull(),
    bookedBy: role().notNull(),
    cancelledBy: role(),
    note: text(),
    remindAt: instant(),
    reminded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    customerKey('appointments_customer', table),
    index().on(table.shopId, table.startAt, table.id),
    index('appointments_live')
      .on(table.shopId, table.startAt, table.id, table.endAt)
      .where(IS_LIVE),
    index().on(table.customerId, table.startAt),
    index().on(table.serviceId),
    index('appointments_to_remind')
      .on(table.remindAt)
      .where(sql`remind_at is not null and not reminded`),
    check(
      'appointments_length',
      sql`end_at > start_at and end_at - start_at <= interval '8 hours'`,
    ),
  ],
);
