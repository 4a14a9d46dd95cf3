import { appointmentNote } from '@barbershop/core/contract/appointments';
import { guestDetails } from '@barbershop/core/contract/customers';
import * as z from 'zod';

const withGuest = z.object({
  note: appointmentNote,
  guest: guestDetails.optional(),
});
const withoutGuest = withGuest.omit({ guest: true });

export type Typed = z.input<typeof withGuest>;
export type Clean = z.output<typeof withGuest>;

/** Who is being booked: a listed customer's id, a guest typed on the spot, or nobody yet. */
export type Who = { customerId: string } | 'guest' | null;

export function schemaFor(who: Who): z.ZodType<Clean, Typed> {
  return who === 'guest' ? withGuest : withoutGuest;
}

/** What was searched for goes into the field that it looks like. */
export function guestFrom(searched: string): Typed['guest'] {
  const text = searched.trim();
  return guestDetails.shape.phone.safeParse(text).success
    ? { fullName: '', phone: text }
    : { fullName: text, phone: '' };
}
