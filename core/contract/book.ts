import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { FINAL_STATUSES } from '../status';
import {
  amountPaid,
  appointment,
  appointmentNote,
  cancelReason,
  oneAppointment,
  statusChange,
  visitLength,
  visitPrice,
} from './appointments';
import { type Call, listOf } from './call';
import { guestDetails, namedCustomer } from './customers';
import { calendarDate, toggle, uuid, wholeNumber } from './fields';
import { inShop } from './shops';
import { serviceIdList } from './slots';

export const BOOK_LIMITS = {
  everyWeeks: 8,
  repeats: 52,
  overrunMin: 240,
  atOnce: 500,
} as const;

const SKIP_CODES = ['slot_taken', 'slot_unavailable'] as const;

const repeatDate = z.object({
  startAt: z.string(),
  shopOffsetMin: z.number(),
});
const repeats = z.object({
  booked: z.array(
    repeatDate.extend({ id: uuid.nullable().describe('Null in a dry run') }),
  ),
  skipped: z.array(
    repeatDate.extend({
      code: z
        .enum(SKIP_CODES)
        .describe('`slot_unavailable` is outside working hours, or past'),
    }),
  ),
});
export type Repeats = z.infer<typeof repeats>;

const pushed = appointment.extend({ previousStartAt: z.string() });
export type Pushed = z.infer<typeof pushed>;

const brief = z.object({
  notes: z.string().nullable().describe("The shop's private notes"),
  samePhone: z.array(namedCustomer).describe('Other customers with this phone'),
  lastVisit: appointment.nullable().describe('Completed, before this one'),
});

const sums = z.object({ takenCents: z.number(), visits: z.number() });

const takings = sums.extend({
  noShows: z.number(),
  bookedMin: z.number().describe('The length of the completed visits'),
  workingMin: z
    .number()
    .describe('Over all chairs, by the hours as they are now'),
  days: z.array(sums.extend({ date: z.string() })),
  barbers: z.array(sums.extend({ staffId: uuid })),
  services: z
    .array(sums.extend({ name: z.string() }))
    .describe("A visit's amount is shared by its services' prices"),
});
export type Takings = z.infer<typeof takings>;

const identified = oneAppointment.extend({ id: uuid.optional() });
const dryRun = toggle.optional().describe('Answer, and change nothing');

function several<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  const most = BOOK_LIMITS.atOnce;
  const range = fault('Choose 1 to {most} appointments', { most });
  return z.array(item, range).min(1, range).max(most, range);
}

function oneOf<const Statuses extends readonly string[]>(
  statuses: Statuses,
): z.ZodEnum<{ [Status in Statuses[number]]: Status }> {
  return z.enum(
    statuses,
    fault('Status must be one of {statuses}', {
      statuses: statuses.join(', '),
    }),
  );
}

/** What the team does to keep the book true to the day. */
export const bookCalls = {
  readAppointmentBrief: {
    method: 'GET',
    path: '/appointments/:appointmentId/brief',
    access: 'staff',
    summary:
      "Read the private notes on a visit's customer, and what they had last time",
    input: oneAppointment,
    output: brief,
  },
  editAppointment: {
    method: 'PATCH',
    path: '/appointments/:appointmentId',
    access: 'staff',
    summary: 'Change a live visit; of a completed one, only `paidCents`',
    input: identified.extend({
      serviceIds: serviceIdList
        .optional()
        .describe('Length and price follow by the difference, unless given'),
      durationMin: visitLength.optional(),
      priceCents: visitPrice.optional(),
      customerId: uuid.optional(),
      guest: guestDetails.optional().describe('In place of `customerId`'),
      note: appointmentNote.optional(),
      paidCents: amountPaid.optional(),
      push: toggle
        .optional()
        .describe(
          'Push later visits that are in the way, as running late does',
        ),
    }),
    output: appointment,
  },
  correctAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/correction',
    access: 'staff',
    summary: 'Replace an appointment whose final status is wrong',
    input: statusChange.omit({ expectedStartAt: true }).extend({
      id: uuid.optional(),
      status: oneOf(['confirmed', ...FINAL_STATUSES]),
    }),
    output: appointment,
  },
  repeatAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/repeat',
    access: 'staff',
    summary: 'Book a visit again every few weeks, at the same time of day',
    input: identified.extend({
      everyWeeks: wholeNumber(
        phrase('The number of weeks'),
        1,
        BOOK_LIMITS.everyWeeks,
      ),
      count: wholeNumber(
        phrase('The number of visits'),
        1,
        BOOK_LIMITS.repeats,
      ),
      dryRun,
    }),
    output: repeats,
  },
  overrunAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/overrun',
    access: 'staff',
    summary: 'Lengthen a visit, and list the later ones that this pushes',
    input: identified.extend({
      minutes: wholeNumber(
        phrase('The number of minutes'),
        1,
        BOOK_LIMITS.overrunMin,
      ),
      dryRun,
    }),
    output: listOf(pushed),
  },
  declineRequests: {
    method: 'POST',
    path: '/shops/:shopId/declines',
    access: 'staff',
    summary:
      'Cancel those of some appointments that are still requests, and list the cancelled',
    input: inShop.extend({
      appointmentIds: several(uuid),
      reason: cancelReason.optional(),
    }),
    output: listOf(appointment),
  },
  readTakings: {
    method: 'GET',
    path: '/shops/:shopId/takings',
    access: 'staff',
    summary:
      "Sum up what was paid between two of the shop's dates. Staff get only their own",
    input: inShop.extend({
      from: calendarDate,
      to: calendarDate,
      staffId: uuid.optional(),
    }),
    output: takings,
  },
  closeDay: {
    method: 'POST',
    path: '/shops/:shopId/closings',
    access: 'staff',
    summary: 'Give several visits their final status: all of them, or none',
    input: inShop.extend({
      visits: several(statusChange.extend({ status: oneOf(FINAL_STATUSES) })),
    }),
    output: listOf(appointment),
  },
} satisfies Record<string, Call>;
