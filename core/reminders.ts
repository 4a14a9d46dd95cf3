import { dateAfter, DAY_MS } from './calendar-date';
import { dateIn, instantAt } from './zone';

const SUMMARY_MINUTE = 18 * 60;

/** Null for a time booked 24 hours ahead or less, which needs no reminder. */
export function reminderTime(start: number, now: Date): Date | null {
  return start - now.getTime() > DAY_MS ? new Date(start - DAY_MS) : null;
}

/** The barber's summary of tomorrow goes out at 18:00 in the shop's zone. */
export function nextSummaryTime(timeZone: string, now: Date): Date {
  const today = dateIn(timeZone, now.getTime());
  const tonight = instantAt(timeZone, today, SUMMARY_MINUTE);
  return new Date(
    tonight > now.getTime()
      ? tonight
      : instantAt(timeZone, dateAfter(today, 1), SUMMARY_MINUTE),
  );
}
