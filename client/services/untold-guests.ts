import { HOUR_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { storeOf } from './store';

export type GuestNews =
  | 'confirmed'
  | 'moved'
  | 'changed'
  | 'handed_over'
  | 'cancelled'
  | 'repeated'
  | 'reminder';

export interface UntoldGuest {
  news: GuestNews;
  visit: Appointment;
}

/** The changes made on this device that only the barber's own message will tell of. */
export const untoldGuests = storeOf<UntoldGuest[]>([]);

export function hearsNothing(visit: Appointment): boolean {
  return visit.customerGuest && !visit.customerMailed && !visit.customerGone;
}

export function noteForGuests(news: GuestNews, visits: Appointment[]): void {
  const affected = visits.filter(
    (visit) =>
      hearsNothing(visit) &&
      Date.parse(visit.startAt) > Date.now() - (news === 'moved' ? HOUR_MS : 0),
  );
  const earlier = untoldGuests
    .get()
    .filter(
      ({ visit }) =>
        !visits.some(
          ({ id, customerId }) =>
            id === visit.id && customerId === visit.customerId,
        ),
    );
  untoldGuests.set([...earlier, ...affected.map((visit) => ({ news, visit }))]);
}
