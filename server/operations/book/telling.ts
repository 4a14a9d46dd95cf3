import type { Appointment } from '@barbershop/core/contract/appointments';
import type { NoticeKind } from '@barbershop/core/notifier';
import { FINAL_STATUSES } from '@barbershop/core/status';
import { namesItsBarber } from '../../models/book/appointment-row';
import type { FreshRow } from '../../models/book/appointments';
import type { VisitFacts } from '../../models/notices/facts';
import { type News, storedNotifier } from '../../services/notices/notifier';
import type { Turn } from '../turn';

type Told = Pick<
  Appointment,
  | 'id'
  | 'shopId'
  | 'customerId'
  | 'staffId'
  | 'serviceName'
  | 'startAt'
  | 'endAt'
  | 'timeZone'
  | 'status'
  | 'shopHasTeam'
>;

export function newsOfVisit(
  kind: NoticeKind,
  visit: Told,
  more: Partial<VisitFacts> = {},
): News {
  const { id, shopId, customerId, serviceName, startAt, timeZone, status } =
    visit;
  return {
    kind,
    userId: customerId,
    appointmentId: id,
    shopId,
    customerId,
    facts: {
      about: 'visit',
      service: serviceName,
      startAt,
      timeZone,
      status,
      staffId: visit.shopHasTeam ? visit.staffId : undefined,
      ...more,
    },
  };
}

/** Tells the side whose turn it is not. Nobody is told of a change to a time that is already over. */
export async function tellOtherSide(
  turn: Turn,
  kind: NoticeKind,
  visit: Told,
  more: Partial<VisitFacts> = {},
): Promise<void> {
  const news = newsOfVisit(kind, visit, more);
  const { send } = storedNotifier(turn);
  if (turn.role === 'barber') {
    const isOver = [visit.endAt, more.fromStartAt].every(
      (at) => !at || Date.parse(at) <= turn.now.getTime(),
    );
    if (!isOver || FINAL_STATUSES.some((status) => status === kind))
      await send(news);
    return;
  }
  const wasAutoConfirmed = kind !== 'cancelled' && visit.status === 'confirmed';
  await send([
    { ...news, userId: turn.shop.ownerId, staffId: visit.staffId },
    // The customer is looking at the answer, so it is kept in the inbox without interrupting.
    ...(wasAutoConfirmed
      ? [{ ...newsOfVisit('confirmed', visit), read: true }]
      : []),
  ]);
}

/** Goes by the row alone, so that its notices are sent to the database along with it. */
export function tellOfBooking(turn: Turn, row: FreshRow): Promise<void> {
  const { timeZone, hasTeam } = turn.shop;
  return tellOtherSide(
    turn,
    row.status === 'requested' ? 'requested' : 'booked',
    {
      ...row,
      startAt: row.startAt.toISOString(),
      endAt: row.endAt.toISOString(),
      timeZone,
      shopHasTeam: namesItsBarber(row, hasTeam),
    },
  );
}
