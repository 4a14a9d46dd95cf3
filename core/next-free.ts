import { dateAfter, type CalendarDate } from './calendar-date';
import {
  freeSlots,
  openSpans,
  type Reach,
  type Schedule,
  type ZonedHours,
} from './slots';
import type { Span } from './spans';

export interface NextFree<Service> {
  service: Service;
  slot: Span;
}

/** `today`, `tomorrow` or a date. */
export function dateMeant(day: string, { today }: Reach): CalendarDate {
  if (day === 'today') return today;
  return day === 'tomorrow' ? dateAfter(today, 1) : day;
}

/** The earliest slot between two dates, of the first service that has one. */
export function nextFree<Service extends { durationMin: number }>(
  schedule: Schedule,
  services: readonly Service[],
  reach: Reach,
  [first, last]: [CalendarDate, CalendarDate] = [reach.today, reach.lastDate],
): NextFree<Service> | null {
  for (const service of services) {
    for (let date = first; date <= last; date = dateAfter(date, 1)) {
      const [slot] = freeSlots(schedule, date, service.durationMin, reach);
      if (slot) return { service, slot };
    }
  }
  return null;
}

export function isOpenNow(
  hours: ZonedHours,
  { today }: Reach,
  now: Date,
): boolean {
  const instant = now.getTime();
  return openSpans(hours, today).some(
    ({ start, end }) => start <= instant && instant < end,
  );
}
