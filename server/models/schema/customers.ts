import { LINK_SOURCES } from '@barbershop/core/contract/customers';
import { LIMITS } from '@barbershop/core/limits';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts';
import { instant } from './columns';
import { shops } from './shops';

export const linkSource = pgEnum('link_source', LINK_SOURCES);

export const shopCustomers = pgTable(
  'shop_customers',
  {
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    customerId: uuid()
      .notNull()
      .references(() => profiles.id),
    source: linkSource().notNull(),
    notes: text(),
    /** What the shop had before the customer joined. It stands until they give a new one. */
    phone: text(),
    /** A guest's. */
    email: text(),
    blocked: boolean().notNull().default(false),
    /** Invited or added by the shop, and so let in when it is closed to newcomers. */
    admitted: boolean().notNull().default(false),
    /** Set on a guest who typed their own details: `new` until a barber confirms a visit. */
    visitor: text({ enum: ['new', 'confirmed'] }),
    /** The guests who became this customer. */
    formerIds: uuid().array(),
    /** The customer's own bookings, moves and cancellations in the day that began then. */
    changes: integer().notNull().default(0),
    changesSince: instant(),
    /** The profile's search name and phone, copied by triggers, so that a list reads one table. */
    searchKey: text().notNull().default(''),
    /** Under the customer's "My barbers". */
    followed: boolean().notNull().default(true),
    /** On the barber's list. */
    listed: boolean().notNull().default(true),
    /** Written only by the ledger's triggers. */
    balance: integer().notNull().default(0),
    visits: integer().notNull().default(0),
    noShows: integer().notNull().default(0),
    lastVisitAt: instant(),
    /** What the customer's recent visits most often earned. */
    usualPoints: integer(),
    /** When a regular's usual gap between visits has passed. */
    dueAt: instant(),
    nudgedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shopId, table.customerId] }),
    index().on(table.customerId),
    index('shop_customers_by_name').on(
      table.shopId,
      sql`search_key collate "C"`,
      table.customerId,
    ),
    check('shop_customers_balance', sql`balance >= 0`),
    // Two balances at the limit still add up within an integer.
    check(
      'shop_customers_balance_limit',
      sql.raw(`balance <= ${LIMITS.balance}`),
    ),
  ],
);

/** Ties a row to the link between its shop and its customer. */
export function customerKey(
  name: string,
  table: Record<'shopId' | 'customerId', AnyPgColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.shopId, table.customerId],
    foreignColumns: [shopCustomers.shopId, shopCustomers.customerId],
  });
}

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    /** Set on a personal code. It outlives the guest, who is deleted on joining. */
    guestId: uuid(),
    /** Set on a code that gives a chair. */
    staffId: uuid(),
    /** Set on a customer's link for friends. */
    referrerId: uuid(),
    redeemedBy: uuid().references(() => profiles.id),
    uses: integer().notNull().default(0),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.shopId), index().on(table.redeemedBy)],
);
