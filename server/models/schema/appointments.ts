import type { BookedService } from '@barbershop/core/contract/appointments';
import { STATUSES } from '@barbershop/core/status';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { role } from './accounts';
import { instant } from './columns';
import { customerKey } from './customers';
import { services } from './shops';
import { staff } from './team';

export const status = pgEnum('status', STATUSES);

/** Spelled as literals, so that a prepared query can use the partial indexes. */
export const IS_LIVE = sql`status in ('requested', 'confirmed')`;

/** A corrected appointment leaves the agenda, the counts and the takings. */
export const STANDS = sql`corrected_by_id is null`;

export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    customerId: uuid().notNull(),
    serviceId: uuid()
      .notNull()
      .references(() => services.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    /** Null for one service at its own length and price, which the other columns then describe. */
    services: jsonb().$type<BookedService[]>(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** How much of its length came from running late, which its repeats do not inherit. */
    lateMin: integer().notNull().default(0),
    serviceName: text().notNull(),
    priceCents: integer().notNull(),
    points: integer().notNull(),
    cancelCutoffHours: integer().notNull(),
    status: status().notNull(),
    bookedBy: role().notNull(),
    cancelledBy: role(),
    cancelReason: text(),
    closedAt: instant(),
    paidCents: integer(),
    wantsReward: boolean().notNull().default(false),
    rewardCents: integer(),
    seriesId: uuid(),
    correctsId: uuid(),
    correctedById: uuid(),
    sequence: integer().notNull().default(0),
    note: text(),
    remindAt: instant(),
    reminded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    customerKey('appointments_customer', table),
    index().on(table.shopId, table.startAt, table.id),
    index('appointments_live')
      .on(table.shopId, table.startAt, table.id, table.endAt, table.staffId)
      .where(IS_LIVE),
    index('appointments_cancelled')
      .on(table.shopId, table.startAt, table.id)
      .where(sql`status = 'cancelled'`),
    index().on(table.customerId, table.startAt),
    index().on(table.serviceId),
    uniqueIndex('appointments_one_correction')
      .on(table.correctsId)
      .where(sql`corrects_id is not null`),
    index('appointments_to_remind')
      .on(table.remindAt)
      .where(sql`remind_at is not null and not reminded`),
    check(
      'appointments_length',
      sql`end_at > start_at and end_at - start_at <= interval '8 hours'`,
    ),
  ],
);
