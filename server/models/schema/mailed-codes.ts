import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    codeHash: text().primaryKey(),
    purpose: text({ enum: ['sign_in', 'confirm'] }).notNull(),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);
