import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    codeHash: text().primaryKey(),
    purpose: text({ enum: ['sign_in', 'confirm', 'unsubscribe'] }).notNull(),
    email: text().notNull(),
    /** Whom it is for, since an address can pass to another account. */
    profileId: uuid(),
    /** The hashed id of the call that used a sign-in link, which alone may repeat. */
    spentBy: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);
