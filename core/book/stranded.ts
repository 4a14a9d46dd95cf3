import { dateAfter, HOUR_MS } from '../calendar-date';
import { minuteOfDay } from '../clock-time';
import type { Absence, HoursChange } from '../contract/availability';
import { datesChangedBy, type Hours } from '../hours';
import { reachOf } from '../slots';
import { freeGaps, lasting, minutesOf, overlaps, type Span } from '../spans';
import { dateIn, instantAt, spanOfDates } from '../zone';
import {
  holding,
  isTaken,
  narrowedTo,
  type Schedule,
  workingSpansAround,
  worksThrough,
} from './chairs';
import { freeSlots } from './free-slots';

/** What a shop's hours, one barber's hours, time off or a leaving barber do to a schedule. */
export function withChange(
  schedule: Schedule,
  change: Omit<HoursChange, 'shopId'>,
): Schedule {
  const { staffHours, timeOff, leavingStaffId } = change;
  const replaced = new Set(datesChangedBy(change));
  return {
    ...schedule,
    blocks: change.blocks ?? schedule.blocks,
    exceptions: [
      ...schedule.exceptions.filter(({ date }) => !replaced.has(date)),
      ...change.exceptions,
    ],
    chairs: schedule.chairs
      .filter(({ id }) => id !== leavingStaffId)
      .map((chair) => ({
        ...chair,
        ...(staffHours?.staffId === chair.id && { blocks: staffHours.blocks }),
        ...(timeOff?.staffId === chair.id && {
          timeOff: [
            ...chair.timeOff,
            spanOfAbsence(schedule.timeZone, timeOff),
          ],
        }),
      })),
  };
}

export function spanOfAbsence(timeZone: string, absence: Absence): Span {
  return {
    start: instantAt(timeZone, absence.fromDate, minuteOfDay(absence.fromTime)),
    end: instantAt(timeZone, absence.toDate, minuteOfDay(absence.toTime)),
  };
}

/** The times outside which a change can strand nothing. */
export function spansTouchedBy(change: HoursChange, timeZone: string): Span[] {
  if (change.blocks || change.staffHours || change.leavingStaffId)
    return [{ start: -Infinity, end: Infinity }];
  return [
    ...datesChangedBy(change).map((date) => spanOfDates(timeZone, date)),
    ...(change.timeOff ? [spanOfAbsence(timeZone, change.timeOff)] : []),
  ];
}

interface Seat extends Span {
  staffId: string;
}

/** One that was booked outside the hours on purpose is stranded only by a closed day or time off. */
export function isStranded(
  booked: Seat,
  before: Schedule,
  after: Schedule,
): boolean {
  const [was, is] = [before, after].map(({ chairs }) =>
    chairs.find(({ id }) => id === booked.staffId),
  );
  if (!was || !is) return true;
  const date = dateIn(before.timeZone, booked.start);
  const isClosed = (hours: Hours): boolean =>
    hours.exceptions.some(
      (exception) => exception.date === date && exception.closed,
    );
  const lost = [
    ...freeGaps(
      workingSpansAround(before, was, booked),
      workingSpansAround(after, is, booked),
    ),
    ...is.timeOff.slice(was.timeOff.length),
  ];
  return (
    (isClosed(after) && !isClosed(before)) ||
    lost.some((span) => overlaps(span, booked))
  );
}

export interface StrandedVisit extends Seat {
  serviceIds: string[];
  cancelCutoffHours: number;
}

/**
 * For each visit, in order of start: a colleague at the same time, or else the first later slot
 * that the customer could still cancel. They are clear of one another, and of all that stay.
 */
export function proposeSeats(
  after: Schedule,
  stranded: readonly StrandedVisit[],
  now: Date,
): (Seat | null)[] {
  const reach = reachOf('barber', after.timeZone, now);
  const soonest = reachOf('customer', after.timeZone, now).earliest;
  let schedule = after;
  // Times only fill up, so a search for the same kind of visit goes on from where the last ended.
  const lastFound = new Map<string, number>();
  const exhausted = new Set<string>();

  function seatAt(visit: StrandedVisit, span: Span): Seat | null {
    const { chairs } = narrowedTo(schedule, visit.serviceIds);
    const own = chairs.filter(({ id }) => id === visit.staffId);
    const chair = [...own, ...chairs].find(
      (each) => !isTaken(each, span) && worksThrough(schedule, each, span),
    );
    return chair
      ? { start: span.start, end: span.end, staffId: chair.id }
      : null;
  }

  function laterSeat(visit: StrandedVisit): Seat | null {
    const able = narrowedTo(schedule, visit.serviceIds);
    const kind = [
      minutesOf(visit),
      visit.cancelCutoffHours,
      ...able.chairs.map(({ id }) => id),
    ].join();
    if (exhausted.has(kind)) return null;
    const earliest = Math.max(
      visit.start,
      soonest,
      now.getTime() + visit.cancelCutoffHours * HOUR_MS,
      lastFound.get(kind) ?? 0,
    );
    // Another chair is most often free at the time that was found last.
    const beside =
      earliest === lastFound.get(kind) &&
      seatAt(visit, lasting(earliest, minutesOf(visit)));
    if (beside) return beside;
    for (
      let date = dateIn(able.timeZone, earliest);
      date <= reach.lastDate;
      date = dateAfter(date, 1)
    ) {
      const [slot] = freeSlots(able, date, minutesOf(visit), {
        ...reach,
        earliest,
      });
      if (!slot) continue;
      lastFound.set(kind, slot.start);
      return seatAt(visit, slot);
    }
    exhausted.add(kind);
    return null;
  }

  function held(seat: Seat | null): Seat | null {
    if (seat) schedule = holding(schedule, seat.staffId, seat);
    return seat;
  }

  // Everyone who can keep their time does, before a later slot can take it from them.
  const sameTime = stranded.map((visit) =>
    held(visit.end > now.getTime() ? seatAt(visit, visit) : null),
  );
  return stranded.map(
    (visit, index) => sameTime[index] ?? held(laterSeat(visit)),
  );
}
