import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import { type ClockRange, joinRanges } from '@barbershop/core/clock-time';
import {
  datesChangedBy,
  type Hours,
  hoursOn,
  type TypedDay,
} from '@barbershop/core/hours';
import type { HoursEdit } from '@/hooks/hours-change';

export function sameHours(
  a: readonly ClockRange[],
  b: readonly ClockRange[],
): boolean {
  return JSON.stringify(joinRanges(a)) === JSON.stringify(joinRanges(b));
}

/** Gives a date these hours. Its usual ones need no exception, and then follow the week again. */
export function openingOn(
  hours: Hours,
  first: CalendarDate,
  typed: TypedDay,
): HoursEdit {
  const next = dateAfter(first, 1);
  const days = [
    { date: first, ranges: typed.ranges },
    ...(typed.nextDay.length > 0
      ? [
          {
            date: next,
            ranges: joinRanges([...typed.nextDay, ...hoursOn(hours, next)]),
          },
        ]
      : []),
  ];
  const usual = days.filter(({ date, ranges }) =>
    sameHours(hoursOn({ ...hours, exceptions: [] }, date), ranges),
  );
  return {
    resetDates: usual.map(({ date }) => date),
    exceptions: days
      .filter((day) => !usual.includes(day))
      .map((day) => ({ ...day, closed: false })),
  };
}

/** Has the edit refused if its dates no longer are as in `seen`. */
export function guarded(edit: HoursEdit, seen: Hours): HoursEdit {
  const dates = datesChangedBy(edit);
  return {
    ...edit,
    expectedExceptions: seen.exceptions.filter(({ date }) =>
      dates.includes(date),
    ),
  };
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
