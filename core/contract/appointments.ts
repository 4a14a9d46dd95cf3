import * as z from 'zod';
import { LIMITS } from '../limits';
import { ROLES, STATUSES } from '../status';
import { listOf, noInput, paging, type Call } from './call';
import { guestDetails } from './customers';
import { instant, paragraph, uuid } from './fields';

/** Lists carry the whole detail, so that it opens from the cache when offline. */
export const appointment = z.object({
  id: uuid,
  shopId: uuid,
  customerId: uuid,
  serviceId: uuid,
  status: z.enum(STATUSES),
  startAt: z.string(),
  endAt: z.string(),
  shopOffsetMin: z
    .number()
    .describe("The shop's minutes east of UTC at the start"),
  timeZone: z.string(),
  serviceName: z.string(),
  durationMin: z.number(),
  priceCents: z.number(),
  currency: z.string(),
  points: z.number(),
  cancelCutoffHours: z.number(),
  cancelledBy: z.enum(ROLES).nullable(),
  note: z.string().nullable(),
  remindAt: z.string().nullable(),
  createdAt: z.string(),
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  customerPhotoUrl: z.string().nullable(),
  customerGuest: z.boolean().describe('Has no account, and so gets no notices'),
  customerGone: z
    .boolean()
    .describe('The account was deleted or the guest erased'),
  customerVisits: z.number(),
  customerNoShows: z.number(),
  balance: z.number().describe("The customer's points at this shop, now"),
  pointsRewardThreshold: z.number(),
  shopName: z.string(),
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
] as const;
export type AppointmentView = (typeof APPOINTMENT_VIEWS)[number];

export const appointmentNote = paragraph('Note', LIMITS.noteChars);
const oneAppointment = z.object({ appointmentId: uuid });
const expectedStartAt = instant
  .optional()
  .describe('Refused with `appointment_moved` if it has moved since');

export const appointmentCalls = {
  requestAppointment: {
    method: 'POST',
    path: '/appointments',
    access: 'member',
    summary:
      'Book a time. The barber adds `customerId`, or `guest` for someone new',
    input: z.object({
      id: uuid.optional(),
      serviceId: uuid,
      startAt: instant,
      note: appointmentNote.optional(),
      customerId: uuid.optional(),
      guest: guestDetails.optional(),
      expectedPriceCents: z
        .number()
        .optional()
        .describe('Refused with `service_changed` if it differs'),
      expectedDurationMin: z
        .number()
        .optional()
        .describe('Refused with `service_changed` if it differs'),
    }),
    output: appointment,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    access: 'account',
    summary:
      'List your appointments, earliest first; `past` and `history` are latest first',
    input: z.object({
      from: instant.optional(),
      to: instant.optional(),
      view: z.enum(APPOINTMENT_VIEWS).optional(),
      customerId: uuid.optional(),
      ...paging,
    }),
    output: listOf(appointment),
  },
  countAppointments: {
    method: 'GET',
    path: '/me/appointment-counts',
    access: 'customer',
    summary: 'Count your upcoming and past appointments',
    input: noInput,
    output: z.object({ upcoming: z.number(), past: z.number() }),
  },
  readAppointment: {
    method: 'GET',
    path: '/appointments/:appointmentId',
    access: 'member',
    summary: 'Read an appointment',
    input: oneAppointment,
    output: appointment,
  },
  setAppointmentStatus: {
    method: 'POST',
    path: '/appointments/:appointmentId/status',
    access: 'member',
    summary: 'Confirm, complete, cancel or mark as a no-show',
    input: oneAppointment.extend({
      status: z.enum(STATUSES, `Status must be one of ${STATUSES.join(', ')}`),
      expectedStartAt,
    }),
    output: appointment,
  },
  moveAppointment: {
    method: 'POST',
    path: '/appointments/:appointmentId/move',
    access: 'member',
    summary: 'Move to another time, keeping its terms',
    input: oneAppointment.extend({ startAt: instant }),
    output: appointment,
  },
  exportAppointment: {
    method: 'GET',
    path: '/appointments/:appointmentId/calendar',
    access: 'member',
    summary: 'Get an appointment as iCalendar text',
    input: oneAppointment,
    output: z.object({ ics: z.string() }),
  },
} satisfies Record<string, Call>;
