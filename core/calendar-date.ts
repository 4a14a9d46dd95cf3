/** `YYYY-MM-DD`, in no zone. Arithmetic runs in UTC, so the host's never matters. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MOST_REMEMBERED = 4000;

/** The slot rules read and write the same few dates over and over, which `Date` does slowly. */
function remembering<Key, Value>(
  convert: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const found = known.get(key);
    if (found !== undefined) return found;
    if (known.size >= MOST_REMEMBERED) known.clear();
    const value = convert(key);
    known.set(key, value);
    return value;
  };
}

const dateOfDay = remembering((day: number): CalendarDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export const utcMidnightOf: (date: CalendarDate) => number = remembering(
  Date.parse,
);

export function utcDateOf(instant: number): CalendarDate {
  return dateOfDay(Math.floor(instant / DAY_MS));
}

const timeOfDay = remembering((ms: number): string =>
  new Date(ms).toISOString().slice(10),
);

/** As `toISOString`, and several times as quick for the round times of a book. */
export function instantText(instant: number): string {
  return utcDateOf(instant) + timeOfDay(instant % DAY_MS);
}

export function dateAfter(date: CalendarDate, days: number): CalendarDate {
  return utcDateOf(utcMidnightOf(date) + days * DAY_MS);
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(utcMidnightOf(date)).getUTCDay();
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (utcMidnightOf(to) - utcMidnightOf(from)) / DAY_MS;
}

export function datesFrom(first: CalendarDate, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => dateAfter(first, index));
}

export function datesThrough(
  first: CalendarDate,
  last: CalendarDate,
): CalendarDate[] {
  return datesFrom(first, daysBetween(first, last) + 1);
}
