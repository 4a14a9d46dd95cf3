import type { Language } from '@barbershop/core/language/languages';
import { NOTICE_KINDS } from '@barbershop/core/notifier';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Facts } from '../notices/facts';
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
    /** Worded when read. It holds no names, so none outlives its account. */
    facts: jsonb().$type<Facts>(),
    /** Only where there are no facts: English, with `{shop}` and `{customer}` to fill in. */
    title: text().notNull().default(''),
    body: text().notNull().default(''),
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

/** What is to be mailed. A letter is written as it leaves, so the queue holds no secret and no stale news. */
export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({
      enum: ['sign_in', 'confirm', 'address_changed', 'news'],
    }).notNull(),
    address: text().notNull(),
    profileId: uuid(),
    language: text().$type<Language>().notNull(),
    createdAt: instant().notNull(),
    /** When to try next; whoever is sending it keeps putting this off. Null once it is sent. */
    dueAt: instant(),
    /** When it was, or began to be, handed to the mail server. */
    handedAt: instant(),
  },
  (table) => [
    index().on(table.address),
    index('mails_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    uniqueIndex('mails_one_digest')
      .on(table.profileId)
      .where(sql`kind = 'news' and due_at is not null`),
  ],
);
