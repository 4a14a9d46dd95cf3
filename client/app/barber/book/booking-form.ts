import { appointmentNote } from '@barbershop/core/contract/appointments';
import { guestDetails } from '@barbershop/core/contract/customers';
import * as z from 'zod';
import { ownTerms, type TypedOwnTerms } from './own-terms';

type Guest = typeof guestDetails;
export type Typed = TypedOwnTerms & {
  note: string | null;
  guest?: z.input<Guest>;
};
export type Clean = Partial<Record<keyof TypedOwnTerms, number>> & {
  note: string | null;
  guest?: z.output<Guest>;
};

/** Who is being booked: a listed customer's id, a guest typed on the spot, or nobody yet. */
export type Who = { customerId: string } | 'guest' | null;

export function schemaFor(who: Who, currency: string): z.ZodType<Clean, Typed> {
  const terms = z.object({ note: appointmentNote, ...ownTerms(currency) });
  return who === 'guest'
    ? terms.extend({ guest: guestDetails.optional() })
    : terms;
}

/** What was searched for goes into the field that it looks like. */
export function guestFrom(searched: string): Typed['guest'] {
  const text = searched.trim();
  return guestDetails.shape.phone.safeParse(text).success
    ? { fullName: '', phone: text }
    : { fullName: text, phone: '' };
}
