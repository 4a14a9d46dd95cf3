import {
  dateAfter,
  daysBetween,
  weekdayOf,
  type CalendarDate,
} from './calendar-date';
import { joinRanges, type ClockRange } from './clock-time';

export interface WeeklyBlock extends ClockRange {
  weekday: number;
}

export interface DateException {
  date: CalendarDate;
  closed: boolean;
  ranges: ClockRange[];
}

export interface Hours {
  blocks: readonly WeeklyBlock[];
  exceptions: readonly DateException[];
}

/** A date's exception replaces its weekday's blocks, and closed wins. */
export function hoursOn(hours: Hours, date: CalendarDate): ClockRange[] {
  const exception = hours.exceptions.find((each) => each.date === date);
  if (exception) return exception.closed ? [] : joinRanges(exception.ranges);
  const weekday = weekdayOf(date);
  return joinRanges(hours.blocks.filter((block) => block.weekday === weekday));
}

/** The same ranges on each of several weekdays. */
export function blocksOn(
  weekdays: readonly number[],
  ranges: readonly ClockRange[],
): WeeklyBlock[] {
  return weekdays.flatMap((weekday) =>
    ranges.map((range) => ({ ...range, weekday })),
  );
}

/** A day's hours as typed. What passes midnight is a block of the next day. */
export interface TypedDay {
  ranges: ClockRange[];
  nextDay: ClockRange[];
}

/** A week in which each of `weekdays` has these hours. */
export function withWeekdays(
  blocks: readonly WeeklyBlock[],
  weekdays: readonly number[],
  { ranges, nextDay }: TypedDay,
): WeeklyBlock[] {
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
    const own = weekdays.includes(weekday)
      ? ranges
      : blocks.filter((block) => block.weekday === weekday);
    const night = weekdays.includes((weekday + 6) % 7) ? nextDay : [];
    return blocksOn(
      [weekday],
      night.length > 0 ? joinRanges([...night, ...own]) : own,
    );
  });
}

/** One exception, or a run of closed dates. */
export interface SpecialDates extends DateException {
  until: CalendarDate;
}

/** In date order, with a holiday's closed dates as one entry. */
export function specialDatesOf({ exceptions }: Hours): SpecialDates[] {
  const entries: SpecialDates[] = [];
  const sorted = [...exceptions].sort((a, b) => daysBetween(b.date, a.date));
  for (const exception of sorted) {
    const last = entries.at(-1);
    const follows = last?.closed && dateAfter(last.until, 1) === exception.date;
    if (follows && exception.closed) last.until = exception.date;
    else entries.push({ ...exception, until: exception.date });
  }
  return entries;
}

export function datesChangedBy({
  resetDates = [],
  exceptions = [],
}: {
  resetDates?: readonly CalendarDate[];
  exceptions?: readonly Pick<DateException, 'date'>[];
}): CalendarDate[] {
  return [...resetDates, ...exceptions.map(({ date }) => date)];
}
