import * as z from 'zod';
import { LIMITS } from '../limits';
import { listOf, nothing, paging, type Call } from './call';
import { name, paragraph, phone, searchText, uuid } from './fields';
import { inShop } from './shops';

export const LINK_SOURCES = ['invite', 'follow', 'walkin'] as const;
export type LinkSource = (typeof LINK_SOURCES)[number];

export const customer = z.object({
  id: uuid,
  fullName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  guest: z.boolean(),
  source: z.enum(LINK_SOURCES),
  notes: z
    .string()
    .nullable()
    .describe("The barber's own; never sent to the customer"),
  balance: z.number(),
  visits: z.number(),
  noShows: z.number(),
  lastVisitAt: z.string().nullable(),
});
export type Customer = z.infer<typeof customer>;

export const guestDetails = z.object({
  fullName: name,
  phone: phone.optional(),
});
export const privateNotes = paragraph('Notes', LIMITS.privateNotesChars);
export const oneCustomer = inShop.extend({ customerId: uuid });

export const customerCalls = {
  listCustomers: {
    method: 'GET',
    path: '/shops/:shopId/customers',
    access: 'owner',
    summary: 'List customers by name; `q` matches name or phone',
    input: inShop.extend({ q: searchText.default(''), ...paging }),
    output: listOf(customer),
  },
  addGuest: {
    method: 'POST',
    path: '/shops/:shopId/customers',
    access: 'owner',
    summary: 'Add a customer who has no account',
    input: inShop.extend({ ...guestDetails.shape, id: uuid.optional() }),
    output: customer,
  },
  readCustomer: {
    method: 'GET',
    path: '/shops/:shopId/customers/:customerId',
    access: 'owner',
    summary: 'Read a customer',
    input: oneCustomer,
    output: customer,
  },
  editCustomer: {
    method: 'PATCH',
    path: '/shops/:shopId/customers/:customerId',
    access: 'owner',
    summary: "Change your private notes, or a guest's name and phone",
    input: oneCustomer.extend({
      ...guestDetails.partial().shape,
      notes: privateNotes.optional(),
    }),
    output: customer,
  },
  removeCustomer: {
    method: 'DELETE',
    path: '/shops/:shopId/customers/:customerId',
    access: 'owner',
    summary:
      'Take a customer with no future appointment off the list; history stays',
    input: oneCustomer,
    output: nothing,
  },
  eraseGuest: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/erase',
    access: 'owner',
    summary:
      "Erase a guest's name, phone and notes, and cancel their future appointments",
    input: oneCustomer,
    output: nothing,
  },
} satisfies Record<string, Call>;
