import { type CalendarDate, MINUTE_MS } from '@barbershop/core/calendar-date';
import type { OutputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { TimeOff } from '@barbershop/core/contract/slots';
import { LIMITS } from '@barbershop/core/limits';
import {
  commonSpans,
  freeGaps,
  liesWithin,
  overlaps,
  type Span,
  spanOf,
} from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { spanOfDates } from '@/services/format/week';

export type Openings = OutputOf<'listOpenings'>;

export interface Booking extends Span {
  appointment: Appointment;
  outsideHours: boolean;
}

export interface DayPlan {
  date: CalendarDate;
  span: Span;
  /** Whose day it is; undefined for the whole shop's. */
  staffId: string | undefined;
  /** The shop's hours. Null while they are not known. */
  open: Span[] | null;
  /** All but the cancelled, earliest first, with any that runs in from the night before. */
  bookings: Booking[];
  /** Worked, unbooked and still ahead. A day of several chairs has none of its own. */
  gaps: Span[];
  /** Closed between two open stretches, and not yet over. */
  breaks: Span[];
  timeOff: (Span & { absence: TimeOff })[];
  /** Time off leaves its one barber no hours at all. */
  isOff: boolean;
}

export interface DaySums {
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

export type Planner = (
  date: CalendarDate,
  staffId: string | undefined,
) => DayPlan;

/** Reads a week's answers once, and gives any barber's day of it, in the device's zone. */
export function plannerOf(
  appointments: Appointment[],
  openings: Openings | undefined,
  soonest: number,
): Planner {
  const hours = openings?.items.map(spanOf);
  const working = new Map(
    openings?.chairs.map((chair) => [chair.staffId, chair.working.map(spanOf)]),
  );
  const all = appointments.map((appointment) => {
    const span = spanOf(appointment);
    const worked = working.get(appointment.staffId) ?? hours;
    // Hours may have changed since a finished visit, so only live ones are judged by them.
    const outsideHours =
      isLive(appointment.status) &&
      worked !== undefined &&
      !liesWithin(span, worked);
    return { ...span, appointment, outsideHours };
  });

  return (date, staffId) => {
    const span = spanOfDates(date);
    const isTheirs = (id: string): boolean => id === (staffId ?? id);
    const bookings = all.filter(
      (booking) =>
        overlaps(booking, span) && isTheirs(booking.appointment.staffId),
    );
    const open = hours ? commonSpans(hours, [span]) : null;
    const [chair, ...otherChairs] = [...working].filter(([id]) => isTheirs(id));
    const worked =
      chair && otherChairs.length === 0 ? commonSpans(chair[1], [span]) : null;
    const timeOff = (openings?.timeOff ?? [])
      .filter(
        (absence) =>
          isTheirs(absence.staffId) && overlaps(spanOf(absence), span),
      )
      .map((absence) => ({ ...partWithin(spanOf(absence), span), absence }));
    const busy = bookings.filter(({ appointment }) =>
      isLive(appointment.status),
    );
    return {
      date,
      span,
      staffId,
      open,
      bookings,
      breaks: breaksIn(open ?? []).filter(({ end }) => end > soonest),
      gaps: freeGaps(worked ?? [], [
        { start: -Infinity, end: soonest },
        ...busy,
      ]).filter(({ start, end }) => end - start >= SHORTEST_GAP_MS),
      timeOff,
      isOff: timeOff.length > 0 && worked?.length === 0,
    };
  };
}

/** Each appointment counts on the day that it starts. A no-show was booked, but brings nothing. */
export function sumsOf(days: DayPlan[]): DaySums {
  const visits = days.flatMap(({ bookings, span }) =>
    bookings
      .filter(({ start }) => start >= span.start)
      .map(({ appointment }) => appointment),
  );
  const sum = (amountOf: (appointment: Appointment) => number): number =>
    visits.reduce((total, visit) => total + amountOf(visit), 0);
  return {
    count: visits.length,
    bookedMin: sum(({ durationMin }) => durationMin),
    takenCents: sum(({ paidCents }) => paidCents ?? 0),
    expectedCents: sum(({ status, paidCents, priceCents }) =>
      isLive(status) ? priceCents : (paidCents ?? 0),
    ),
  };
}
