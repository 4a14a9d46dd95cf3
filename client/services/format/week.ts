import {
  dateAfter,
  weekdayOf,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import { minuteOfDay, type ClockTime } from '@barbershop/core/clock-time';
import type { Span } from '@barbershop/core/spans';
import { parseISO } from 'date-fns/parseISO';
import { FIRST_WEEKDAY } from './index';

/** The first date of the week, as the device's calendar counts weeks. */
export function firstOfWeek(date: CalendarDate): CalendarDate {
  return dateAfter(date, -((weekdayOf(date) - FIRST_WEEKDAY + 7) % 7));
}

/** When the device's clock reads `time` on `date`. */
export function deviceInstant(date: CalendarDate, time: ClockTime): number {
  return parseISO(date).setHours(0, minuteOfDay(time));
}

/** From the device's midnight on `first` to its midnight `days` later. */
export function spanOfDates(first: CalendarDate, days = 1): Span {
  return {
    start: deviceInstant(first, '00:00'),
    end: deviceInstant(dateAfter(first, days), '00:00'),
  };
}

export function firstOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}
