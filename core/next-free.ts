import { narrowedTo, type Schedule } from './book/chairs';
import { doesAll } from './book/duties';
import { freeSlots } from './book/free-slots';
import { type CalendarDate, dateAfter } from './calendar-date';
import { type ClockTime, minuteOfDay } from './clock-time';
import { openSpans, type Reach, type ZonedHours } from './slots';
import type { Span } from './spans';
import { instantAt } from './zone';

export interface NextFree<Service> {
  service: Service;
  /** That service's free times on the first date that has any. */
  slots: [Span, ...Span[]];
}

export interface StartRange {
  fromTime?: ClockTime | null | undefined;
  toTime?: ClockTime | null | undefined;
}

/** The free slots of a date that start within a range of the shop's clock, both ends included. */
export function freeSlotsWithin(
  schedule: Schedule,
  date: CalendarDate,
  durationMin: number,
  reach: Reach,
  { fromTime, toTime }: StartRange,
): Span[] {
  const edge = (time: ClockTime): number =>
    instantAt(schedule.timeZone, date, minuteOfDay(time));
  const [first, last] = [
    fromTime ? edge(fromTime) : 0,
    toTime ? edge(toTime) : Infinity,
  ];
  return freeSlots(schedule, date, durationMin, reach).filter(
    ({ start }) => start >= first && start <= last,
  );
}

/** `today`, `tomorrow` or a date. */
export function dateMeant(day: string, { today }: Reach): CalendarDate {
  if (day === 'today') return today;
  return day === 'tomorrow' ? dateAfter(today, 1) : day;
}

/** The earliest slot of any of these services between two dates. A tie goes to the first service. */
export function nextFree<Service extends { id: string; durationMin: number }>(
  schedule: Schedule,
  services: readonly Service[],
  reach: Reach,
  [first, last]: [CalendarDate, CalendarDate] = [reach.today, reach.lastDate],
  within: StartRange = {},
): NextFree<Service> | null {
  // A service cannot beat an earlier one that is no longer and has every chair that it has.
  const contenders = services.filter(
    (service, index) =>
      !services
        .slice(0, index)
        .some(
          (other) =>
            other.durationMin <= service.durationMin &&
            schedule.chairs.every(
              (chair) =>
                doesAll(chair, [other.id]) || !doesAll(chair, [service.id]),
            ),
        ),
  );
  for (let date = first; date <= last; date = dateAfter(date, 1)) {
    let best: NextFree<Service> | null = null;
    for (const service of contenders) {
      const [slot, ...later] = freeSlotsWithin(
        narrowedTo(schedule, [service.id]),
        date,
        service.durationMin,
        reach,
        within,
      );
      if (slot && (!best || slot.start < best.slots[0].start))
        best = { service, slots: [slot, ...later] };
    }
    if (best) return best;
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
