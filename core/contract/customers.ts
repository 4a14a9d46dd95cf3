import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { email } from './accounts';
import { type Call, listOf, nothing, paging } from './call';
import { name, paragraph, phone, searchText, toggle, uuid } from './fields';
import { inShop } from './shops';

export const LINK_SOURCES = ['invite', 'follow', 'walkin'] as const;
export type LinkSource = (typeof LINK_SOURCES)[number];

export const customer = z.object({
  id: uuid,
  fullName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  guest: z.boolean(),
  email: z.string().nullable().describe("A guest's"),
  mailed: z.boolean().describe('A guest whose notices go to that address'),
  visitor: z
    .boolean()
    .describe('A guest who typed their own details on the public page'),
  blocked: z.boolean(),
  listed: z.boolean().describe('False once removed; only a search finds them'),
  nudgedAt: z
    .string()
    .nullable()
    .describe('When they were last asked to come back'),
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

export const namedCustomer = customer.pick({
  id: true,
  fullName: true,
  guest: true,
});

const guestEmail = z
  .string(fault('Enter an email address such as name@example.com'))
  .nullable()
  .transform((text) => text?.trim() || null)
  .pipe(email.nullable());

export const guestDetails = z.object({
  fullName: name,
  phone: phone.optional(),
  email: guestEmail.optional(),
});

export const privateLink = z.object({ token: z.string(), url: z.string() });
export const privateNotes = paragraph(
  phrase('Notes'),
  LIMITS.privateNotesChars,
);
export const oneCustomer = inShop.extend({ customerId: uuid });

export const customerCalls = {
  listCustomers: {
    method: 'GET',
    path: '/shops/:shopId/customers',
    access: 'staff',
    summary: 'List customers by name; `q` matches name or phone',
    input: inShop.extend({ q: searchText.default(''), ...paging }),
    output: listOf(customer),
  },
  addGuest: {
    method: 'POST',
    path: '/shops/:shopId/customers',
    access: 'staff',
    summary: 'Add a customer who has no account',
    input: inShop.extend({ ...guestDetails.shape, id: uuid.optional() }),
    output: customer,
  },
  readCustomer: {
    method: 'GET',
    path: '/shops/:shopId/customers/:customerId',
    access: 'staff',
    summary:
      "Read a customer. A guest's id gives the customer whom they have joined",
    input: oneCustomer,
    output: customer.extend({ samePhone: z.array(namedCustomer) }),
  },
  editCustomer: {
    method: 'PATCH',
    path: '/shops/:shopId/customers/:customerId',
    access: 'staff',
    summary:
      "Change the private notes or a guest's details, or block a customer",
    input: oneCustomer.extend({
      ...guestDetails.partial().shape,
      notes: privateNotes.optional(),
      blocked: toggle.optional(),
      cancelUpcoming: toggle.optional().describe('When blocking'),
      nudged: toggle
        .optional()
        .describe('Records that they were just asked to come back'),
    }),
    output: customer,
  },
  removeCustomer: {
    method: 'DELETE',
    path: '/shops/:shopId/customers/:customerId',
    access: 'staff',
    summary:
      'Take a customer with no future appointment off the list; history stays',
    input: oneCustomer,
    output: nothing,
  },
  mergeGuest: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/merge',
    access: 'owner',
    summary:
      "Add a guest's visits, points and notes to another customer, and drop the guest",
    input: oneCustomer.extend({ guestId: uuid }),
    output: customer,
  },
  makePrivateLink: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/link',
    access: 'staff',
    summary: 'Make a link with which a guest sees and books their visits',
    input: oneCustomer,
    output: privateLink,
  },
  endPrivateLinks: {
    method: 'DELETE',
    path: '/shops/:shopId/customers/:customerId/link',
    access: 'staff',
    summary: "End all of a guest's links",
    input: oneCustomer,
    output: nothing,
  },
  eraseGuest: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/erase',
    access: 'owner',
    summary:
      "Erase a guest's name, phone and notes, and cancel their future appointments",
    input: oneCustomer.extend({ id: uuid.optional() }),
    output: nothing,
  },
} satisfies Record<string, Call>;
