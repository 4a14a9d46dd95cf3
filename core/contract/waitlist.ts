import * as z from 'zod';
import { booking } from './appointments';
import { clockTime, closingTime } from './availability';
import { type Call, listOf, nothing } from './call';
import { calendarDate, uuid } from './fields';
import { inShop } from './shops';

const wait = z.object({
  id: uuid,
  shopId: uuid,
  shopName: z.string(),
  customerId: uuid,
  customerName: z.string(),
  serviceIds: z.array(uuid),
  serviceName: z.string(),
  staffId: uuid.nullable(),
  date: z.string(),
  fromTime: z.string().nullable(),
  toTime: z.string().nullable(),
});
export type Wait = z.infer<typeof wait>;

export const waitlistCalls = {
  joinWaitlist: {
    method: 'POST',
    path: '/shops/:shopId/waitlist',
    access: 'customer',
    guests: true,
    summary:
      'Ask to be told if a time comes free on a date; it replaces your entry for that date',
    input: inShop.extend({
      ...booking.pick({ serviceId: true, serviceIds: true, staffId: true })
        .shape,
      date: calendarDate,
      fromTime: clockTime.optional().describe('The earliest start'),
      toTime: closingTime.optional().describe('The latest start'),
    }),
    output: z.object({ id: uuid }),
  },
  listWaits: {
    method: 'GET',
    path: '/waitlist',
    access: 'member',
    guests: true,
    summary: 'List what you wait for, or who waits at your shop',
    input: z.object({ date: calendarDate.optional() }),
    output: listOf(wait),
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: '/waitlist/:waitId',
    access: 'member',
    guests: true,
    summary: 'End an entry of the waitlist',
    input: z.object({ waitId: uuid, id: uuid.optional() }),
    output: nothing,
  },
} satisfies Record<string, Call>;
