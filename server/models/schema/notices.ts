import { NOTICE_KINDS } from '@barbershop/core/notifier';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts';
import { instant } from './columns';

export const notices = pgTable(
  'notices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    appointmentId: uuid(),
    shopId: uuid(),
    customerId: uuid(),
    /** `{shop}` and `{customer}` are filled in on reading, so no name outlives its account. */
    title: text().notNull(),
    body: text().notNull(),
    silent: boolean().notNull(),
    read: boolean().notNull().default(false),
    /** Neither collected by an app nor dealt with by mail yet. */
    pending: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index('notices_pending')
      .on(table.createdAt)
      .where(sql`pending`),
  ],
);
