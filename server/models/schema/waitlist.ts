import { date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { customerKey } from './customers';
import { staff } from './team';

/** A trigger on appointments removes an entry when its customer books its date. */
export const waitlist = pgTable(
  'waitlist',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid().notNull(),
    customerId: uuid().notNull(),
    date: date().notNull(),
    /** The date as instants, since the database may not convert a shop's times. */
    dayStartAt: instant().notNull(),
    dayEndAt: instant().notNull(),
    serviceIds: uuid().array().notNull(),
    staffId: uuid().references(() => staff.id),
    fromTime: text(),
    toTime: text(),
    /** Free times that the customer has been shown or told of, and that are no news. */
    knownStarts: instant().array().notNull(),
    toldAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    customerKey('waitlist_customer', table).onDelete('cascade'),
    unique('waitlist_one_per_date').on(
      table.customerId,
      table.shopId,
      table.date,
    ),
    index().on(table.shopId, table.date),
  ],
);
