import { HOUR_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { skipToken, useQuery } from '@tanstack/react-query';
import { UNTOLD_GUESTS } from '@/services/api/offline-cache';
import { useNow } from './clock';
import { queryClient } from './query-client';

export type GuestNews =
  | 'confirmed'
  | 'moved'
  | 'changed'
  | 'handed_over'
  | 'cancelled'
  | 'repeated'
  | 'reminder';

export interface GuestNote {
  news: GuestNews;
  visit: Appointment;
}

export interface UntoldGuest extends GuestNote {
  notedAt: number;
}

// Kept with the saved answers, since a phone may close the app while its barber is in WhatsApp.
const queryKey = [UNTOLD_GUESTS];

const isAhead = ({ visit }: UntoldGuest, now: Date): boolean =>
  Date.parse(visit.endAt) > now.getTime();

function keep(change: (untold: UntoldGuest[]) => UntoldGuest[]): void {
  queryClient.setQueryData<UntoldGuest[]>(queryKey, (untold = []) =>
    change(untold).filter((each) => isAhead(each, new Date())),
  );
}

/** The changes made on this device that only the barber's own message will tell of. */
export function useUntoldGuests(): UntoldGuest[] {
  const now = useNow();
  const { data = [] } = useQuery<UntoldGuest[]>({
    queryKey,
    queryFn: skipToken,
  });
  return data.filter((each) => isAhead(each, now));
}

export function dropFromUntold(visits: Appointment[]): void {
  keep((untold) =>
    untold.filter(
      ({ visit }) =>
        !visits.some(
          ({ id, customerId }) =>
            id === visit.id && customerId === visit.customerId,
        ),
    ),
  );
}

export function hearsNothing(visit: Appointment): boolean {
  return visit.customerGuest && !visit.customerMailed && !visit.customerGone;
}

export function noteForGuests(news: GuestNews, visits: Appointment[]): void {
  const affected = visits.filter(
    (visit) =>
      hearsNothing(visit) &&
      Date.parse(visit.startAt) > Date.now() - (news === 'moved' ? HOUR_MS : 0),
  );
  dropFromUntold(visits);
  keep((untold) => [
    ...untold,
    ...affected.map((visit) => ({ news, visit, notedAt: Date.now() })),
  ]);
}
