import type { CalendarDate } from '../calendar-date';
import type { Appointment } from '../contract/appointments';
import { ANYONE } from '../contract/slots';
import type { WeeklyBlock } from '../hours';
import { notFound } from '../refusal';
import { datesTouched, openSpans, type ZonedHours } from '../slots';
import {
  commonSpans,
  freeGaps,
  liesWithin,
  type Span,
  touching,
} from '../spans';
import type { Role } from '../status';
import { doesAll } from './duties';
import { serviceIdsOf } from './terms';

export interface Chair {
  id: string;
  /** Null for all of the shop's. A barber who has left does none. */
  serviceIds: readonly string[] | null;
  /** The barber's own weekly hours; null for the shop's. */
  blocks: readonly WeeklyBlock[] | null;
  timeOff: readonly Span[];
  /** The live appointments, in order. */
  busy: readonly Span[];
}

export interface Schedule extends ZonedHours {
  slotStepMin: number;
  /** In the team's order. */
  chairs: readonly Chair[];
}

/** With only the chairs that do every one of these services, and are `staffId` if one is named. */
export function narrowedTo<Whole extends Schedule>(
  schedule: Whole,
  serviceIds: readonly string[],
  staffId?: string | null,
): Whole {
  const chairs = schedule.chairs.filter(
    (chair) => chair.id === (staffId ?? chair.id) && doesAll(chair, serviceIds),
  );
  return { ...schedule, chairs };
}

/** The chairs that a call means: anyone unless it names one, or for a move the one that it has. */
export function chairsMeant<Whole extends Schedule>(
  schedule: Whole,
  serviceIds: readonly string[],
  named: string | undefined,
  current?: string,
): Whole {
  const staffId = named ?? current ?? ANYONE;
  if (staffId === ANYONE) return narrowedTo(schedule, serviceIds);
  if (!schedule.chairs.some(({ id }) => id === staffId))
    throw notFound('Barber');
  return narrowedTo(schedule, serviceIds, staffId);
}

/** The barber may move a visit within its chair whatever that chair does by now. */
export function chairsForMove<Whole extends Schedule>(
  schedule: Whole,
  visit: Pick<Appointment, 'services' | 'staffId'>,
  named: string | undefined,
  role: Role,
): Whole {
  const stays = role === 'barber' && (named ?? visit.staffId) === visit.staffId;
  return chairsMeant(
    schedule,
    stays ? [] : serviceIdsOf(visit),
    named,
    visit.staffId,
  );
}

/** A barber works when the shop is `open`, within their own hours, less their time off. */
export function workingSpans(
  shop: ZonedHours,
  { blocks, timeOff }: Chair,
  date: CalendarDate,
  open: readonly Span[] = openSpans(shop, date),
): Span[] {
  const own =
    blocks &&
    openSpans({ timeZone: shop.timeZone, blocks, exceptions: [] }, date);
  return freeGaps(own ? commonSpans(open, own) : open, timeOff);
}

/** A barber's working stretches on every date that `span` touches. */
export function workingSpansAround(
  shop: ZonedHours,
  chair: Chair,
  span: Span,
): Span[] {
  return datesTouched(shop.timeZone, span).flatMap((date) =>
    workingSpans(shop, chair, date),
  );
}

export function worksThrough(
  shop: ZonedHours,
  chair: Chair,
  span: Span,
): boolean {
  return liesWithin(span, workingSpansAround(shop, chair, span));
}

export function isTaken(chair: Chair, span: Span): boolean {
  return touching(chair.busy, span).length > 0;
}

function withBusy<Whole extends Schedule>(
  schedule: Whole,
  busyOf: (chair: Chair) => readonly Span[],
): Whole {
  const chairs = schedule.chairs.map((chair) => ({
    ...chair,
    busy: busyOf(chair),
  }));
  return { ...schedule, chairs };
}

export function unbooked<Whole extends Schedule>(schedule: Whole): Whole {
  return withBusy(schedule, () => []);
}

/** With a free time of one chair taken. */
export function holding<Whole extends Schedule>(
  schedule: Whole,
  staffId: string,
  span: Span,
): Whole {
  return withBusy(schedule, ({ id, busy }) => {
    if (id !== staffId) return busy;
    const later = busy.findIndex(({ start }) => start > span.start);
    const index = later < 0 ? busy.length : later;
    return busy.slice(0, index).concat(span, busy.slice(index));
  });
}
