import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { type Call, listOf } from './call';
import { calendarDate, instant, queryNumber, uuid } from './fields';
import { inShop } from './shops';

export const BOOKING_WINDOW_DAYS = 30;
export const SERVICES_PER_VISIT = 6;
export const ANYONE = 'anyone';

const serviceCount = fault('Choose 1 to {most} services', {
  most: SERVICES_PER_VISIT,
});
export const serviceIdList = z
  .array(uuid, serviceCount)
  .min(1, serviceCount)
  .max(SERVICES_PER_VISIT, serviceCount);

export const staffChoice = z.union(
  [uuid, z.literal(ANYONE)],
  fault('This is not a valid id'),
);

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
  serviceId: uuid.optional(),
  serviceIds: z
    .union(
      [z.string().transform((text) => text.split(',')), z.array(z.string())],
      serviceCount,
    )
    .pipe(serviceIdList)
    .optional()
    .describe('In place of `serviceId`, with commas between them'),
  staffId: staffChoice
    .optional()
    .describe("Anyone unless given; when moving, the appointment's barber"),
  durationMin: queryNumber(
    phrase('Length'),
    LIMITS.durationMin.min,
    LIMITS.durationMin.max,
  )
    .optional()
    .describe("A length of the barber's own choosing"),
  appointmentId: uuid
    .optional()
    .describe('When moving: fit its duration and ignore its own time'),
});

const slotQuery = whatToFit.extend({
  view: z
    .enum(['customer', 'barber'])
    .default('customer')
    .describe(
      "`barber`, for the shop's team, needs no notice and reaches a year ahead",
    ),
});

export const BOOKING_WARNINGS = [
  'outside_hours',
  'overlaps_own',
  'inside_cutoff',
] as const;
export type BookingWarning = (typeof BOOKING_WARNINGS)[number];

const bookingWarnings = listOf(z.enum(BOOKING_WARNINGS)).extend({
  fitsMin: z
    .number()
    .nullable()
    .describe(
      'For the barber, where another visit is in the way: the length that would fit, or 0',
    ),
});

export const timeOff = z.object({
  id: uuid,
  staffId: uuid,
  startAt: z.string(),
  endAt: z.string(),
  startOffsetMin: z.number().describe("The shop's, at startAt"),
  endOffsetMin: z.number(),
  note: z.string().nullable(),
});
export type TimeOff = z.infer<typeof timeOff>;

export const slotCalls = {
  listDays: {
    method: 'GET',
    path: '/shops/:shopId/days',
    access: 'anyone',
    guests: true,
    summary: "Count the free slots on each of 30 dates in the shop's zone",
    input: slotQuery.extend({
      from: calendarDate.optional().describe("The shop's today unless given"),
    }),
    output: listOf(day),
  },
  listSlots: {
    method: 'GET',
    path: '/shops/:shopId/slots',
    access: 'anyone',
    guests: true,
    summary: "List the free slots of a date in the shop's zone",
    input: slotQuery.extend({ date: calendarDate }),
    output: listOf(slot),
  },
  listBookingWarnings: {
    method: 'GET',
    path: '/shops/:shopId/booking-warnings',
    access: 'anyone',
    guests: true,
    summary:
      'List what is worth knowing before booking a time; none of it refuses the booking',
    input: whatToFit.extend({ startAt: instant }),
    output: bookingWarnings,
  },
  listOpenings: {
    method: 'GET',
    path: '/shops/:shopId/openings',
    access: 'staff',
    summary: 'List the stretches in which the shop is open, as instants',
    input: inShop.extend({ from: instant, to: instant }),
    output: listOf(slot).extend({
      chairs: z
        .array(z.object({ staffId: uuid, working: z.array(slot) }))
        .describe(
          'When each barber who takes bookings works, less their time off',
        ),
      timeOff: z.array(timeOff),
    }),
  },
} satisfies Record<string, Call>;
