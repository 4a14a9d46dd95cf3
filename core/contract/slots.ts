import * as z from 'zod';
import { listOf, type Call } from './call';
import { calendarDate, instant, uuid } from './fields';
import { inShop } from './shops';

export const slot = z.object({
  startAt: z.string(),
  endAt: z.string(),
  shopOffsetMin: z
    .number()
    .describe("The shop's minutes east of UTC at the start"),
});
export type Slot = z.infer<typeof slot>;

const day = z.object({
  date: z.string(),
  freeSlots: z.number(),
  closed: z
    .boolean()
    .describe('It has no hours, or it is today and too late to book'),
});
export type Day = z.infer<typeof day>;

const whatToFit = inShop.extend({
  serviceId: uuid,
  appointmentId: uuid
    .optional()
    .describe('When moving: fit its duration and ignore its own time'),
});

const slotQuery = whatToFit.extend({
  view: z
    .enum(['customer', 'barber'])
    .default('customer')
    .describe(
      "`barber`, for the shop's owner, needs no notice and reaches a year ahead",
    ),
});

export const BOOKING_WARNINGS = [
  'outside_hours',
  'overlaps_own',
  'inside_cutoff',
] as const;
export type BookingWarning = (typeof BOOKING_WARNINGS)[number];

export const slotCalls = {
  listDays: {
    method: 'GET',
    path: '/shops/:shopId/days',
    access: 'member',
    summary: "Count the free slots on each of 30 dates in the shop's zone",
    input: slotQuery.extend({
      from: calendarDate.optional().describe("The shop's today unless given"),
    }),
    output: listOf(day),
  },
  listSlots: {
    method: 'GET',
    path: '/shops/:shopId/slots',
    access: 'member',
    summary: "List the free slots of a date in the shop's zone",
    input: slotQuery.extend({ date: calendarDate }),
    output: listOf(slot),
  },
  listBookingWarnings: {
    method: 'GET',
    path: '/shops/:shopId/booking-warnings',
    access: 'member',
    summary:
      'List what is worth knowing before booking a time; none of it refuses the booking',
    input: whatToFit.extend({ startAt: instant }),
    output: listOf(z.enum(BOOKING_WARNINGS)),
  },
  listOpenings: {
    method: 'GET',
    path: '/shops/:shopId/openings',
    access: 'owner',
    summary: 'List the stretches in which the shop is open, as instants',
    input: inShop.extend({ from: instant, to: instant }),
    output: listOf(slot),
  },
} satisfies Record<string, Call>;
