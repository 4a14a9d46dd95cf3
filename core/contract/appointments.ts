import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { ROLES, STATUSES } from '../status';
import { listOf, noInput, paging, type Call } from './call';
import { guestDetails } from './customers';
import { instant, paragraph, toggle, uuid, wholeNumber } from './fields';
import { serviceIdList, staffChoice } from './slots';

/** A service's terms as they were when it was booked. */
const bookedService = z.object({
  serviceId: uuid,
  name: z.string(),
  durationMin: z.number(),
  priceCents: z.number(),
  points: z.number(),
});
export type BookedService = z.infer<typeof bookedService>;

/** Lists carry the whole detail, so that it opens from the cache when offline. */
export const appointment = z.object({
  id: uuid,
  shopId: uuid,
  customerId: uuid,
  staffId: uuid,
  serviceId: uuid.describe('The first of `services`'),
  services: z.array(bookedService),
  status: z.enum(STATUSES),
  startAt: z.string(),
  endAt: z.string(),
  shopOffsetMin: z
    .number()
    .describe("The shop's minutes east of UTC at the start"),
  timeZone: z.string(),
  serviceName: z.string().describe('The names of all its services'),
  durationMin: z.number(),
  priceCents: z.number(),
  paidCents: z.number().nullable().describe('Null unless it is completed'),
  currency: z.string(),
  points: z.number(),
  cancelCutoffHours: z.number(),
  cancelledBy: z.enum(ROLES).nullable(),
  cancelReason: z.string().nullable(),
  closedAt: z.string().nullable().describe('When it got its final status'),
  wantsReward: z.boolean().describe('The customer asks to use their reward'),
  rewardCents: z
    .number()
    .nullable()
    .describe('What a reward took off the price; null if none was used'),
  seriesId: uuid.nullable().describe('Shared by a visit and its repeats'),
  correctsId: uuid.nullable(),
  correctedById: uuid.nullable(),
  sequence: z.number().describe('Rises with every change'),
  note: z.string().nullable(),
  remindAt: z.string().nullable(),
  createdAt: z.string(),
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  customerPhotoUrl: z.string().nullable(),
  customerGuest: z.boolean().describe('Has no account, and so gets no notices'),
  customerVisitor: z
    .boolean()
    .describe('Booked from the public page, and no barber has confirmed them'),
  customerMailed: z
    .boolean()
    .describe('A guest whose notices go to their email address'),
  customerGone: z
    .boolean()
    .describe('The account was deleted or the guest erased'),
  customerVisits: z.number(),
  customerNoShows: z.number(),
  balance: z.number().describe("The customer's points at this shop, now"),
  pointsRewardThreshold: z.number(),
  rewardDescription: z.string(),
  rewardValueCents: z.number().nullable(),
  staffName: z.string(),
  staffGone: z.boolean().describe('The barber deleted their account'),
  shopHasTeam: z.boolean().describe('Whether the barber is worth naming'),
  shopName: z.string(),
  shopCountry: z.string(),
  shopAddress: z.string(),
  shopPhone: z.string().nullable(),
  shopPhotoUrl: z.string().nullable(),
  shopClosed: z.boolean(),
});
export type Appointment = z.infer<typeof appointment>;

export const APPOINTMENT_VIEWS = [
  'upcoming',
  'past',
  'history',
  'needs_answer',
  'needs_closing',
  'live',
  'uncancelled',
  'completed',
  'cancelled',
] as const;
export type AppointmentView = (typeof APPOINTMENT_VIEWS)[number];

export const appointmentNote = paragraph(phrase('Note'), LIMITS.noteChars);
export const cancelReason = paragraph(phrase('Reason'), LIMITS.reasonChars);
export const visitLength = wholeNumber(
  phrase('Length'),
  LIMITS.durationMin.min,
  LIMITS.durationMin.max,
);
export const visitPrice = wholeNumber(phrase('Price'), 0, LIMITS.priceCents);
export const amountPaid = wholeNumber(phrase('Amount'), 0, LIMITS.priceCents);
export const oneAppointment = z.object({ appointmentId: uuid });

/** Receipts are made from the fields in this order, so a new one must not reorder the rest. */
export const booking = z.object({
  id: uuid.optional(),
  serviceId: uuid.optional(),
  serviceIds: serviceIdList.optional().describe('In place of `serviceId`'),
  staffId: staffChoice.optional().describe('Anyone unless given'),
  startAt: instant,
  note: appointmentNote.optional(),
  customerId: uuid.optional(),
  guest: guestDetails.optional(),
  expectedPriceCents: z
    .number()
    .optional()
    .describe("Refused with `service_changed` if the services' total differs"),
  expectedDurationMin: z
    .number()
    .optional()
    .describe("Refused with `service_changed` if the services' total differs"),
  wantsReward: toggle.optional(),
  durationMin: visitLength.optional().describe('Only from the barber'),
  priceCents: visitPrice.optional().describe('Only from the barber'),
});
export type Booking = z.infer<typeof booking>;

export const statusChange = oneAppointment.extend({
  status: z.enum(
    STATUSES,
    fault('Status must be one of {statuses}', {
      statuses: STATUSES.join(', '),
    }),
  ),
  expectedStartAt: instant
    .optional()
    .describe('Refused with `appointment_moved` if it has moved since'),
  paidCents: amountPaid
    .optional()
    .describe('When completing: the price, less any reward, unless given'),
  useReward: toggle.optional().describe('When completing'),
  expectedThreshold: z
    .number()
    .optional()
    .describe('With `useReward`: refused if the reward now costs other points'),
  reason: cancelReason.optional().describe('When cancelling'),
});
export type StatusChange = z.infer<typeof statusChange>;

const following = toggle
  .optional()
  .describe('Also the later visits of its series');

export const appointmentCalls = {
  requestAppointment: {
    method: 'POST',
    path: '/appointments',
    access: 'member',
    guests: true,
    summary:
      'Book a time. The barber adds `customerId`, or `guest` for someone new',
    input: booking,
    output: appointment,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    access: 'account',
    guests: true,
    summary:
      'List your appointments, earliest first; `past`, `completed` and `history` are latest first. Corrected ones are left out',
    input: z.object({
      from: instant.optional(),
      to: instant.optional(),
      view: z.enum(APPOINTMENT_VIEWS).optional(),
      customerId: uuid.optional(),
      staffId: uuid.optional(),
      seriesId: uuid.optional(),
      ...paging,
    }),
    output: listOf(appointment),
  },
  countAppointments: {
    method: 'GET',
    path: '/me/appointment-counts',
    access: 'customer',
    guests: true,
    summary: 'Count your upcoming and past appointments',
    input: noInput,
    output: z.object({ upcoming: z.number(), past: z.number() }),
  },
  readAppointment: {
    method: 'GET',
    path: '/appointments/:appointmentId',
    access: 'member',
    guests: true,
    summary: 'Read an appointment',
    input: oneAppointment,
    output: appointment,
  },
  setAppointmentStatus: {
    method: 'POST',
    path: '/appointments/:appointmentId/status',
    access: 'member',
    guests: true,
    summary: 'Confirm, complete, cancel or mark as a no-show',
    input: statusChange.extend({ following }),
    output: appointment,
  },
  moveAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/move',
    access: 'member',
    guests: true,
    summary: 'Move to another time or barber, keeping its terms',
    input: oneAppointment.extend({
      id: uuid.optional(),
      startAt: instant,
      staffId: staffChoice.optional().describe('The same barber unless given'),
      following,
    }),
    output: appointment,
  },
  askForReward: {
    method: 'PUT',
    path: '/appointments/:appointmentId/reward',
    access: 'customer',
    guests: true,
    summary:
      'Ask to use your reward on a visit, or stop asking. Nothing is taken until it is completed',
    input: oneAppointment.extend({ wantsReward: toggle }),
    output: appointment,
  },
  exportAppointment: {
    method: 'GET',
    path: '/appointments/:appointmentId/calendar',
    access: 'member',
    guests: true,
    summary: 'Get an appointment as iCalendar text',
    input: oneAppointment,
    output: z.object({ ics: z.string() }),
  },
} satisfies Record<string, Call>;
