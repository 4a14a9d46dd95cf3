import type { Customer } from '@barbershop/core/contract/customers';
import { conflict } from '@barbershop/core/refusal';
import { listUpcoming } from '../models/appointment-views';
import {
  changeLink,
  insertGuest,
  readCustomer,
  searchCustomers,
  type Link,
} from '../models/customers';
import { blankProfiles } from '../models/erasure';
import { changeProfile } from '../models/profiles';
import { once } from '../models/receipts';
import { lockShop } from '../models/shops';
import { cancelUpcoming, type Turn } from './appointment-changes';
import type { Context, Routes } from './route';

/** Runs the barber's `work` on one of their customers, holding the shop's lock. */
export function withCustomer<Result>(
  { transaction, now }: Context,
  link: Link,
  work: (turn: Turn, customer: Customer) => Promise<Result>,
): Promise<Result> {
  return transaction(async (tx) => {
    const shop = await lockShop(tx, link.shopId);
    return work(
      { tx, shop, role: 'barber', now },
      await readCustomer(tx, link),
    );
  });
}

export function assertGuest(customer: Customer): void {
  if (!customer.guest)
    throw conflict(
      'not_a_guest',
      'This customer has their own account, and manages it themselves',
    );
}

export const customerRoutes = {
  listCustomers: ({ shopId, q, ...page }, { db }) =>
    searchCustomers(db, shopId, q, page),

  addGuest: (input, context) =>
    context.transaction(async (tx) => {
      const { shopId, fullName, phone } = input;
      await lockShop(tx, shopId);
      const { customerId } = await once(tx, context, input, async () => ({
        customerId: await insertGuest(
          tx,
          shopId,
          { fullName, phone },
          context.now,
        ),
      }));
      return readCustomer(tx, { shopId, customerId });
    }),

  readCustomer: (link, { db }) => readCustomer(db, link),

  editCustomer: ({ notes, fullName, phone, ...link }, context) =>
    withCustomer(context, link, async ({ tx }, customer) => {
      if (fullName !== undefined || phone !== undefined) {
        assertGuest(customer);
        await changeProfile(tx, customer.id, { fullName, phone });
      }
      if (notes !== undefined) await changeLink(tx, link, { notes });
      return readCustomer(tx, link);
    }),

  removeCustomer: (link, context) =>
    withCustomer(context, link, async ({ tx, now }) => {
      if ((await listUpcoming(tx, link, now)).length > 0) {
        throw conflict(
          'has_future_appointments',
          'This customer has an upcoming appointment. Cancel it first',
        );
      }
      await changeLink(tx, link, { listed: false });
    }),

  eraseGuest: (link, context) =>
    withCustomer(context, link, async (turn, customer) => {
      assertGuest(customer);
      await cancelUpcoming(turn, customer.id);
      await blankProfiles(turn.tx, [customer.id], turn.now);
    }),
} satisfies Partial<Routes>;
