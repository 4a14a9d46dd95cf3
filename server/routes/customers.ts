import { phrase } from '@barbershop/core/language/phrase';
import { conflict, notFound } from '@barbershop/core/refusal';
import { endSessionsOf } from '../models/accounts/credentials';
import { issuePrivateLink } from '../models/accounts/sessions';
import { listAll } from '../models/book/appointment-views';
import {
  findCustomer,
  findSamePhone,
  findSuccessor,
  readCustomer,
  searchCustomers,
} from '../models/customers/customers';
import { insertGuest } from '../models/customers/guests';
import { changeLink } from '../models/customers/links';
import { once } from '../models/receipts';
import { readStaff } from '../models/team/staff';
import {
  assertGuest,
  editCustomer,
  eraseGuest,
  mergeGuest,
} from '../operations/customers/guests';
import { takeTurn, withCustomer } from '../operations/turn';
import type { Routes } from './route';

export const customerRoutes = {
  listCustomers: ({ shopId, q, ...page }, { db }) =>
    searchCustomers(db, shopId, q, page),

  addGuest: (input, context) =>
    takeTurn(context, input.shopId, async ({ tx, now }) => {
      const { shopId, fullName, phone, email } = input;
      const { customerId } = await once(tx, context, input, async () => ({
        customerId: await insertGuest(
          tx,
          shopId,
          { fullName, phone, email },
          now,
        ),
      }));
      return readCustomer(tx, { shopId, customerId });
    }),

  async readCustomer(link, { db }) {
    const customer =
      (await findCustomer(db, link)) ?? (await findSuccessor(db, link));
    if (!customer) throw notFound('Customer');
    return {
      ...customer,
      samePhone: await findSamePhone(db, link.shopId, customer),
    };
  },

  editCustomer: (edit, context) =>
    withCustomer(context, edit, async (turn, customer) => {
      await editCustomer(turn, customer, edit);
      return readCustomer(turn.tx, edit);
    }),

  removeCustomer: (link, context) =>
    withCustomer(context, link, async ({ tx, now }) => {
      if ((await listAll(tx, link, now)).length > 0)
        throw conflict(
          'has_future_appointments',
          phrase('This customer has an upcoming appointment. Cancel it first'),
        );
      await changeLink(tx, link, { listed: false });
    }),

  async eraseGuest(input, context) {
    await takeTurn(context, input.shopId, (turn) =>
      once(turn.tx, context, input, async () => {
        assertGuest(await readCustomer(turn.tx, input));
        await eraseGuest(turn, input.customerId);
      }),
    );
  },

  mergeGuest: ({ guestId, ...link }, context) =>
    withCustomer(context, link, async (turn, heir) => {
      const guest = { ...link, customerId: guestId };
      const isDone = (await findSuccessor(turn.tx, guest))?.id === heir.id;
      if (!isDone)
        await mergeGuest(turn, await readCustomer(turn.tx, guest), heir);
      return readCustomer(turn.tx, link);
    }),

  makePrivateLink: (link, context) =>
    withCustomer(context, link, async ({ tx, now }, customer) => {
      const { backend, caller } = context;
      assertGuest(customer);
      // A barber who left while this call waited would leave a link that nothing ends.
      if (
        (await readStaff(tx, link.shopId, caller.staffId)).profileId !==
        caller.id
      )
        throw notFound('Shop');
      return issuePrivateLink(
        tx,
        backend.settings.publicUrl,
        link,
        caller.staffId,
        now,
      );
    }),

  endPrivateLinks: (link, context) =>
    withCustomer(context, link, ({ tx }, customer) => {
      assertGuest(customer);
      return endSessionsOf(tx, customer.id);
    }),
} satisfies Partial<Routes>;
