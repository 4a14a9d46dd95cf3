import {
  datesFrom,
  daysBetween,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import { joinRanges, type ClockRange } from '@barbershop/core/clock-time';
import { hoursOn, type Hours } from '@barbershop/core/hours';
import type { HoursEdit } from '@/hooks/hours-change';

export function datesThrough(
  first: CalendarDate,
  last: CalendarDate,
): CalendarDate[] {
  return datesFrom(first, daysBetween(first, last) + 1);
}

export function sameHours(
  a: readonly ClockRange[],
  b: readonly ClockRange[],
): boolean {
  return JSON.stringify(joinRanges(a)) === JSON.stringify(joinRanges(b));
}

/** Gives a date these hours. Its usual ones need no exception, and then follow the week again. */
export function openingOn(
  hours: Hours,
  date: CalendarDate,
  ranges: ClockRange[],
): HoursEdit {
  const usual = hoursOn({ ...hours, exceptions: [] }, date);
  if (sameHours(usual, ranges)) return { resetDates: [date] };
  return { exceptions: [{ date, closed: ranges.length === 0, ranges }] };
}

/** Closes `dates`, in place of the closure that is being edited. */
export function closing(
  dates: CalendarDate[],
  replaced: CalendarDate[],
): HoursEdit {
  return {
    exceptions: dates.map((date) => ({ date, closed: true, ranges: [] })),
    resetDates: replaced.filter((date) => !dates.includes(date)),
  };
}
