import {
  type CalendarDate,
  dateAfter,
  datesThrough,
  MINUTE_MS,
} from './calendar-date';
import { minuteOfDay } from './clock-time';
import { BOOKING_WINDOW_DAYS, type Slot } from './contract/slots';
import { type Hours, hoursOn } from './hours';
import { LIMITS } from './limits';
import { type Span, timesOf } from './spans';
import type { Role } from './status';
import { dateIn, instantAt, offsetAt } from './zone';

const MINIMUM_NOTICE_MS = 30 * MINUTE_MS;

export interface ZonedHours extends Hours {
  timeZone: string;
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

export function datesTouched(timeZone: string, span: Span): CalendarDate[] {
  return datesThrough(dateIn(timeZone, span.start), dateIn(timeZone, span.end));
}

/** The open stretches of every date that `span` touches. */
export function openSpansAround(hours: ZonedHours, span: Span): Span[] {
  return datesTouched(hours.timeZone, span).flatMap((date) =>
    openSpans(hours, date),
  );
}

export function slotOf(span: Span, timeZone: string): Slot {
  const { startAt, endAt } = timesOf(span);
  return { startAt, endAt, shopOffsetMin: offsetAt(timeZone, span.start) };
}
