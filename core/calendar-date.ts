/** `YYYY-MM-DD`, in no zone. Arithmetic runs in UTC, so the host's never matters. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcDateOf(instant: number): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function dateAfter(date: CalendarDate, days: number): CalendarDate {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function datesFrom(first: CalendarDate, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_, index) => dateAfter(first, index));
}
