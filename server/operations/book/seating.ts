import { randomUUID } from 'node:crypto';
import type { Schedule } from '@barbershop/core/book/chairs';
import { freeChairs } from '@barbershop/core/book/claims';
import type { Terms } from '@barbershop/core/book/terms';
import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Booking } from '@barbershop/core/contract/appointments';
import { phrase } from '@barbershop/core/language/phrase';
import { invalid } from '@barbershop/core/refusal';
import { lasting, type Span } from '@barbershop/core/spans';
import { dateIn, spanOfDates } from '@barbershop/core/zone';
import {
  chooseChair,
  type FreshRow,
  termColumns,
  timeColumns,
} from '../../models/book/appointments';
import { readCustomer } from '../../models/customers/customers';
import { insertGuest } from '../../models/customers/guests';
import { changeLink } from '../../models/customers/links';
import type { Turn } from '../turn';

/** The barber books on the minute; a customer's time must be a slot's exactly. */
export function startOf({ role }: Turn, startAt: string): number {
  const typed = Date.parse(startAt);
  return role === 'barber' ? typed - (typed % MINUTE_MS) : typed;
}

/** The chair that a visit gets among those of `schedule`, once the slot rules allow it. */
export async function claimChair(
  { tx, shop, role, now }: Turn,
  schedule: Schedule,
  wanted: Span,
  customerId: string,
): Promise<string> {
  const free = freeChairs(schedule, wanted, role, now);
  if (free.length === 1) return free[0].id;
  const day = spanOfDates(shop.timeZone, dateIn(shop.timeZone, wanted.start));
  return chooseChair(
    tx,
    { shopId: shop.id, customerId },
    free.map(({ id }) => id),
    day,
    now,
  );
}

/** The row of a visit that the barber books. */
export function freshRow(
  { shop, now }: Turn,
  visit: Terms & { customerId: string; staffId: string },
  start: number,
): FreshRow {
  return {
    ...termColumns(visit),
    ...timeColumns(lasting(start, visit.durationMin), now),
    id: randomUUID(),
    shopId: shop.id,
    customerId: visit.customerId,
    staffId: visit.staffId,
    lateMin: 0,
    cancelCutoffHours: shop.cancelCutoffHours,
    status: 'confirmed',
    bookedBy: 'barber',
    note: null,
    wantsReward: false,
    seriesId: null,
    correctsId: null,
    createdAt: now,
  };
}

export async function listChosenCustomer(
  { tx, shop, now }: Turn,
  { customerId, guest }: Pick<Booking, 'customerId' | 'guest'>,
): Promise<string> {
  if (guest && !customerId) return insertGuest(tx, shop.id, guest, now);
  if (guest || !customerId)
    throw invalid({
      customerId: phrase('Choose either a listed customer or a new guest'),
    });
  const link = { shopId: shop.id, customerId };
  if (!(await readCustomer(tx, link)).listed)
    await changeLink(tx, link, { listed: true });
  return customerId;
}
