import { dateAfter, MINUTE_MS } from './calendar-date';
import type { HoursChange } from './contract/availability';
import type { Hours } from './hours';
import { LIMITS } from './limits';
import {
  freeSlots,
  openSpansAround,
  reachOf,
  type Schedule,
  type ZonedHours,
} from './slots';
import { freeGaps, overlaps, type Span } from './spans';
import { dateIn } from './zone';

export function withChange<Current extends Hours>(
  hours: Current,
  change: Omit<HoursChange, 'shopId'>,
): Current {
  const replaced = new Set([
    ...change.resetDates,
    ...change.exceptions.map(({ date }) => date),
  ]);
  return {
    ...hours,
    blocks: change.blocks ?? hours.blocks,
    exceptions: [
      ...hours.exceptions.filter(({ date }) => !replaced.has(date)),
      ...change.exceptions,
    ],
  };
}

/** One that was booked outside the hours on purpose is stranded only by closing its day. */
export function isStranded(
  booked: Span,
  before: ZonedHours,
  after: ZonedHours,
): boolean {
  const date = dateIn(before.timeZone, booked.start);
  const isClosed = (hours: Hours): boolean =>
    hours.exceptions.some(
      (exception) => exception.date === date && exception.closed,
    );
  const lost = freeGaps(
    openSpansAround(before, booked),
    openSpansAround(after, booked),
  );
  return (
    (isClosed(after) && !isClosed(before)) ||
    lost.some((span) => overlaps(span, booked))
  );
}

function nearestSlot(schedule: Schedule, booked: Span, now: Date): Span | null {
  const { timeZone } = schedule;
  // The customer needs their usual notice, but the barber may look a year ahead.
  const reach = {
    ...reachOf('barber', timeZone, now),
    earliest: reachOf('customer', timeZone, now).earliest,
  };
  const date = dateIn(timeZone, booked.start);
  const durationMin = (booked.end - booked.start) / MINUTE_MS;
  const slotsAt = (days: number): Span[] =>
    [-days, days].flatMap((shift) =>
      freeSlots(schedule, dateAfter(date, shift), durationMin, reach),
    );
  const distance = (slot: Span): number => Math.abs(slot.start - booked.start);

  for (let days = 0; days <= LIMITS.barberWindowDays; days++) {
    const found = slotsAt(days);
    if (found.length === 0) continue;
    // A slot one date further out can still be nearer in hours.
    return [...found, ...slotsAt(days + 1)].reduce((best, slot) =>
      distance(slot) < distance(best) ? slot : best,
    );
  }
  return null;
}

/** The nearest free slot for each, clear of one another and of any that is kept in place. */
export function proposeSlots(
  schedule: Schedule,
  stranded: readonly Span[],
  now: Date,
): (Span | null)[] {
  const taken = [...schedule.busy];
  return stranded.map((booked) => {
    const busy = taken.filter((span) => span.start !== booked.start);
    const slot = nearestSlot({ ...schedule, busy }, booked, now);
    if (slot) taken.push(slot);
    return slot;
  });
}
