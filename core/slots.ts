import {
  dateAfter,
  datesFrom,
  daysBetween,
  MINUTE_MS,
  type CalendarDate,
} from './calendar-date';
import { minuteOfDay } from './clock-time';
import { hoursOn, type Hours } from './hours';
import { LIMITS } from './limits';
import { conflict, Refusal } from './refusal';
import { overlaps, type Span } from './spans';
import type { Role } from './status';
import { dateIn, instantAt } from './zone';

export const BOOKING_WINDOW_DAYS = 30;
const MINIMUM_NOTICE_MS = 30 * MINUTE_MS;

export interface ZonedHours extends Hours {
  timeZone: string;
}

export interface Schedule extends ZonedHours {
  slotStepMin: number;
  /** The live appointments. */
  busy: readonly Span[];
}

/** How soon and how far ahead slots are offered. */
export interface Reach {
  today: CalendarDate;
  earliest: number;
  lastDate: CalendarDate;
}

export function reachOf(role: Role, timeZone: string, now: Date): Reach {
  const today = dateIn(timeZone, now.getTime());
  return role === 'barber'
    ? {
        today,
        earliest: now.getTime(),
        lastDate: dateAfter(today, LIMITS.barberWindowDays),
      }
    : {
        today,
        earliest: now.getTime() + MINIMUM_NOTICE_MS,
        lastDate: dateAfter(today, BOOKING_WINDOW_DAYS - 1),
      };
}

/** Only a stretch's edges are converted, so slots step in elapsed time across a clock change. */
export function openSpans(hours: ZonedHours, date: CalendarDate): Span[] {
  return hoursOn(hours, date)
    .map(({ startTime, endTime }) => ({
      start: instantAt(hours.timeZone, date, minuteOfDay(startTime)),
      end: instantAt(hours.timeZone, date, minuteOfDay(endTime)),
    }))
    .filter((span) => span.start < span.end);
}

/** The open stretches of every date that `span` touches. */
export function openSpansAround(hours: ZonedHours, span: Span): Span[] {
  const first = dateIn(hours.timeZone, span.start);
  const count = daysBetween(first, dateIn(hours.timeZone, span.end)) + 1;
  return datesFrom(first, count).flatMap((date) => openSpans(hours, date));
}

export function freeSlots(
  schedule: Schedule,
  date: CalendarDate,
  durationMin: number,
  reach: Reach,
): Span[] {
  if (date < reach.today || date > reach.lastDate) return [];
  const duration = durationMin * MINUTE_MS;
  const step = schedule.slotStepMin * MINUTE_MS;
  const slots: Span[] = [];
  // An edge that a clock change skips moves forward, and can pass the next stretch's start.
  let earliest = reach.earliest;
  for (const open of openSpans(schedule, date)) {
    const busy = schedule.busy.filter((taken) => overlaps(taken, open));
    for (let start = open.start; start + duration <= open.end; start += step) {
      const slot = { start, end: start + duration };
      if (start < earliest || busy.some((taken) => overlaps(taken, slot)))
        continue;
      slots.push(slot);
      earliest = start + 1;
    }
  }
  return slots;
}

export function slotTaken(): Refusal {
  return conflict('slot_taken', 'This time was just taken');
}

/** Why `role` may not book `wanted`, or null. The barber is bound by neither hours nor grid. */
export function bookingRefusal(
  schedule: Schedule,
  wanted: Span,
  role: Role,
  now: Date,
): Refusal | null {
  if (schedule.busy.some((taken) => overlaps(taken, wanted)))
    return slotTaken();

  const reach = reachOf(role, schedule.timeZone, now);
  const date = dateIn(schedule.timeZone, wanted.start);
  const unavailable = (message: string): Refusal =>
    new Refusal(422, 'slot_unavailable', message, { startAt: message });
  if (role === 'barber') {
    const inReach = date >= reach.today && date <= reach.lastDate;
    return inReach
      ? null
      : unavailable(
          'Choose a time between the start of today and a year ahead',
        );
  }
  const slots = freeSlots(
    schedule,
    date,
    (wanted.end - wanted.start) / MINUTE_MS,
    reach,
  );
  const offered = slots.some((slot) => slot.start === wanted.start);
  return offered
    ? null
    : unavailable('This time is not available. Please choose another');
}
