import {
  datesFrom,
  MINUTE_MS,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Slot } from '@barbershop/core/contract/slots';
import { LIMITS } from '@barbershop/core/limits';
import {
  freeGaps,
  liesWithin,
  overlaps,
  spanOf,
  type Span,
} from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { spanOfDates } from '@/services/week';

export interface Booking extends Span {
  appointment: Appointment;
  outsideHours: boolean;
}

export interface DayPlan {
  date: CalendarDate;
  span: Span;
  /** Null while the hours are not known. */
  open: Span[] | null;
  /** All but the cancelled, earliest first, with any that runs in from the night before. */
  bookings: Booking[];
  cancelled: Appointment[];
  /** Open, unbooked and still ahead. */
  gaps: Span[];
  /** Closed between two open stretches, and not yet over. */
  breaks: Span[];
}

export interface Totals {
  count: number;
  bookedMin: number;
  takenCents: number;
  /** What is taken plus what is still booked. */
  expectedCents: number;
}

const SHORTEST_GAP_MS = LIMITS.durationMin.min * MINUTE_MS;

/** The next round five minutes, from which the rest of today is free. */
export function soonestStart(now: Date): number {
  return Math.ceil(now.getTime() / SHORTEST_GAP_MS) * SHORTEST_GAP_MS;
}

export function partWithin(span: Span, bounds: Span): Span {
  return {
    start: Math.max(span.start, bounds.start),
    end: Math.min(span.end, bounds.end),
  };
}

function breaksIn(open: Span[]): Span[] {
  return open.flatMap(({ end }, index) => {
    const next = open[index + 1];
    return next && next.start > end ? { start: end, end: next.start } : [];
  });
}

/** Seven days in the device's zone. */
export function planWeek(
  first: CalendarDate,
  appointments: Appointment[],
  openings: Slot[] | undefined,
  soonest: number,
): DayPlan[] {
  const hours = openings?.map(spanOf);
  const all = appointments.map((appointment) => {
    const span = spanOf(appointment);
    // Hours may have changed since a finished visit, so only live ones are judged by them.
    const outsideHours =
      isLive(appointment.status) &&
      hours !== undefined &&
      !liesWithin(span, hours);
    return { ...span, appointment, outsideHours };
  });
  return datesFrom(first, 7).map((date) => {
    const span = spanOfDates(date);
    const ofDay = all.filter((booking) => overlaps(booking, span));
    const open =
      hours
        ?.filter((stretch) => overlaps(stretch, span))
        .map((stretch) => partWithin(stretch, span)) ?? null;
    const busy = ofDay.filter(({ appointment }) => isLive(appointment.status));
    return {
      date,
      span,
      open,
      bookings: ofDay.filter(
        ({ appointment }) => appointment.status !== 'cancelled',
      ),
      cancelled: ofDay
        .map(({ appointment }) => appointment)
        .filter(({ status }) => status === 'cancelled'),
      breaks: breaksIn(open ?? []).filter(({ end }) => end > soonest),
      gaps: freeGaps(open ?? [], [
        { start: -Infinity, end: soonest },
        ...busy,
      ]).filter(({ start, end }) => end - start >= SHORTEST_GAP_MS),
    };
  });
}

/** Each appointment counts on the day that it starts. A no-show was booked, but brings nothing. */
export function totalsOf(days: DayPlan[]): Totals {
  const counted = days.flatMap(({ bookings, span }) =>
    bookings
      .filter(({ start }) => start >= span.start)
      .map(({ appointment }) => appointment),
  );
  const sum = (amountOf: (appointment: Appointment) => number): number =>
    counted.reduce((total, appointment) => total + amountOf(appointment), 0);
  return {
    count: counted.length,
    bookedMin: sum(({ durationMin }) => durationMin),
    takenCents: sum(({ status, priceCents }) =>
      status === 'completed' ? priceCents : 0,
    ),
    expectedCents: sum(({ status, priceCents }) =>
      status === 'no_show' ? 0 : priceCents,
    ),
  };
}
