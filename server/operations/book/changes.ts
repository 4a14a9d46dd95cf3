import { chairsForMove } from '@barbershop/core/book/chairs';
import {
  type CalendarDate,
  dateAfter,
  daysBetween,
} from '@barbershop/core/calendar-date';
import type {
  Appointment,
  StatusChange,
} from '@barbershop/core/contract/appointments';
import { phrase } from '@barbershop/core/language/phrase';
import { conflict, invalid, Refusal } from '@barbershop/core/refusal';
import { lasting } from '@barbershop/core/spans';
import { isLive, type Status, statusRefusal } from '@barbershop/core/status';
import { dateIn, sameTimeOn, wordShopTime } from '@barbershop/core/zone';
import { listAll } from '../../models/book/appointment-views';
import { changeAppointment, timeColumns } from '../../models/book/appointments';
import { isLink } from '../../models/customers/customers';
import { changeLink, recountVisits } from '../../models/customers/links';
import { shopTimeOf } from '../../services/notices/visit-words';
import { settleReferral } from '../points/friends';
import { settleVisitPoints } from '../points/visits';
import { readFromBook, scheduleIn, type Turn } from '../turn';
import { admitCustomer, countChange } from './admission';
import { claimChair, startOf } from './seating';
import { tellOtherSide } from './telling';

export function assertUnmoved(
  appointment: Appointment,
  expectedStartAt: string | undefined,
): void {
  if (expectedStartAt && expectedStartAt !== appointment.startAt)
    throw conflict(
      'appointment_moved',
      phrase('This appointment was moved to {time}', {
        time: () => shopTimeOf(appointment, appointment.shopCountry),
      }),
    );
}

export type Closing = Pick<
  StatusChange,
  'paidCents' | 'useReward' | 'expectedThreshold' | 'reason'
>;
type NewStatus = Exclude<Status, 'requested'>;

/** Gives a visit its status, with the points and figures that follow. True if a notice of points has told of it. */
export async function recordStatus(
  turn: Turn,
  visit: Appointment,
  status: NewStatus,
  closing: Closing = {},
): Promise<boolean> {
  const { tx, role, now } = turn;
  if (
    status !== 'completed' &&
    (closing.useReward || closing.paidCents !== undefined)
  )
    throw invalid({
      status: phrase('An amount or a reward goes only with a completed visit'),
    });
  const touchesPoints = status === 'completed' || visit.correctsId !== null;
  const { rewardCents, earned } = touchesPoints
    ? await settleVisitPoints(turn, visit, status === 'completed', closing)
    : { rewardCents: null, earned: 0 };
  await changeAppointment(tx, visit.id, {
    status,
    ...(status !== 'confirmed' && { remindAt: null, closedAt: now }),
    ...(status === 'cancelled' && {
      cancelledBy: role,
      cancelReason: closing.reason ?? null,
    }),
    ...(status === 'completed' && {
      rewardCents,
      paidCents: closing.paidCents ?? visit.priceCents - (rewardCents ?? 0),
    }),
  });
  if (
    visit.customerVisitor &&
    (status === 'confirmed' || status === 'completed')
  )
    await changeLink(tx, visit, { visitor: 'confirmed' });
  if (touchesPoints || status === 'no_show')
    await recountVisits(tx, isLink(visit));
  if (touchesPoints) await settleReferral(turn, visit.customerId);
  return earned > 0;
}

export async function applyStatus(
  turn: Turn,
  visit: Appointment,
  status: NewStatus,
  closing: Closing = {},
  more = 0,
): Promise<void> {
  if (!(await recordStatus(turn, visit, status, closing)))
    await tellOtherSide(turn, status, visit, {
      more,
      ...(status === 'cancelled' ? { reason: closing.reason } : { status }),
    });
}

/** The live visits of its series that come after this one. */
async function visitsAfter(
  { tx, now }: Turn,
  { shopId, customerId, seriesId, startAt }: Appointment,
): Promise<Appointment[]> {
  if (!seriesId) return [];
  const series = await listAll(tx, { shopId, customerId }, now, {
    view: 'live',
    seriesId,
  });
  return series.filter((visit) => visit.startAt > startAt);
}

/** A status that the appointment already has succeeds, and does nothing. */
export async function changeStatus(
  turn: Turn,
  current: Appointment,
  change: StatusChange & { following?: boolean | undefined },
): Promise<void> {
  const { status } = change;
  if (isLive(current.status)) assertUnmoved(current, change.expectedStartAt);
  if (status === current.status) return;
  const refusal = statusRefusal(current, status, turn.role, turn.now);
  if (refusal || status === 'requested') throw refusal;
  if (turn.role === 'customer') await countChange(turn, current.customerId);
  const later =
    change.following && status === 'cancelled'
      ? await visitsAfter(turn, current)
      : [];
  for (const visit of later) await recordStatus(turn, visit, status, change);
  await applyStatus(turn, current, status, change, later.length);
}

export interface Move {
  startAt: string;
  staffId?: string | undefined;
  following?: boolean | undefined;
}

async function reseat(
  turn: Turn,
  visit: Appointment,
  start: number,
  named: string | undefined,
  status = visit.status,
): Promise<void> {
  const wanted = lasting(start, visit.durationMin);
  const schedule = await scheduleIn(turn, { ...wanted, ignoring: visit.id });
  const staffId = await claimChair(
    turn,
    chairsForMove(schedule, visit, named, turn.role),
    wanted,
    visit.customerId,
  );
  const keepsTime = start === Date.parse(visit.startAt);
  await changeAppointment(turn.tx, visit.id, {
    ...(!keepsTime && timeColumns(wanted, turn.now)),
    staffId,
    status,
  });
}

/** Moves a visit, and with `following` the rest of its series by as many days, to the same time of day. */
export async function applyMove(
  turn: Turn,
  visit: Appointment,
  move: Move,
): Promise<Appointment> {
  const { timeZone } = turn.shop;
  const status =
    turn.role === 'customer'
      ? (await admitCustomer(turn, visit.customerId)).status
      : undefined;
  const start = startOf(turn, move.startAt);
  const dateOf = ({ startAt }: Appointment): CalendarDate =>
    dateIn(timeZone, Date.parse(startAt));
  const days = daysBetween(dateOf(visit), dateIn(timeZone, start));
  const later = move.following ? await visitsAfter(turn, visit) : [];
  // Each moves into room that the one before it has left.
  for (const each of days > 0
    ? [visit, ...later].reverse()
    : [visit, ...later]) {
    const to =
      each === visit
        ? start
        : sameTimeOn(timeZone, start, dateAfter(dateOf(each), days));
    await reseat(turn, each, to, move.staffId, status).catch(
      (error: unknown) => {
        if (each === visit || !(error instanceof Refusal)) throw error;
        throw new Refusal(
          error.status,
          error.code,
          phrase(
            '{time} is not free, so nothing was moved. Choose another time, or move only this visit',
            { time: () => wordShopTime(timeZone, to, visit.shopCountry) },
          ),
        );
      },
    );
  }
  const moved = await readFromBook(turn, visit.id);
  await tellOtherSide(turn, 'moved', moved, {
    fromStartAt: visit.startAt,
    more: later.length,
  });
  return moved;
}

/** Cancels a shop's upcoming appointments, or one customer's, with notice and whatever the cutoff. */
export async function cancelUpcoming(
  turn: Turn,
  customerId?: string,
): Promise<void> {
  for (const appointment of await listAll(
    turn.tx,
    { shopId: turn.shop.id, customerId },
    turn.now,
  ))
    await applyStatus(turn, appointment, 'cancelled');
}
