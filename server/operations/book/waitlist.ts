import { chairsMeant, narrowedTo } from '@barbershop/core/book/chairs';
import {
  chosenServiceIds,
  snapshotsOf,
  totalsOf,
  visitName,
} from '@barbershop/core/book/terms';
import { HOUR_MS } from '@barbershop/core/calendar-date';
import type { CleanInputOf } from '@barbershop/core/contract';
import { ANYONE, BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { freeSlotsWithin } from '@barbershop/core/next-free';
import {
  conflict,
  invalid,
  notFound,
  rangeRunsBackwards,
} from '@barbershop/core/refusal';
import { reachOf } from '@barbershop/core/slots';
import { spanOfDates } from '@barbershop/core/zone';
import type { ShopSchedule } from '../../models/book/schedules';
import { linkCustomer, mayBookAt } from '../../models/customers/links';
import { onlyRow } from '../../models/database';
import type { Facts } from '../../models/notices/facts';
import { assertOpenTo } from '../../models/shops/shops';
import {
  changeWait,
  countOtherWaits,
  readWaitsAt,
  saveWait,
  type WaitRow,
} from '../../models/waitlist/entries';
import { storedNotifier } from '../../services/notices/notifier';
import { scheduleIn, type Turn } from '../turn';
import { contactShop } from './admission';

type Wish = Pick<
  WaitRow,
  'date' | 'serviceIds' | 'staffId' | 'fromTime' | 'toTime'
>;

/** The starts that would suit a wait now. Null if one of its services is not on offer. */
function fittingStarts(
  schedule: ShopSchedule,
  wish: Wish,
  now: Date,
): number[] | null {
  const services = snapshotsOf(wish.serviceIds, schedule.offered);
  if (!services) return null;
  const able = narrowedTo(schedule, wish.serviceIds, wish.staffId);
  const reach = reachOf('customer', schedule.timeZone, now);
  return freeSlotsWithin(
    able,
    wish.date,
    totalsOf(services).durationMin,
    reach,
    wish,
  ).map(({ start }) => start);
}

export async function joinWaitlist(
  turn: Turn,
  customerId: string,
  input: CleanInputOf<'joinWaitlist'>,
): Promise<string> {
  const { tx, shop, now } = turn;
  const { date, fromTime = null, toTime = null, staffId = ANYONE } = input;
  const link = { shopId: shop.id, customerId };
  const { today, lastDate } = reachOf('customer', shop.timeZone, now);
  await assertOpenTo(tx, customerId, shop.id);
  if (date < today || date > lastDate)
    throw invalid({
      date: phrase('Choose a date in the next {days} days', {
        days: BOOKING_WINDOW_DAYS,
      }),
    });
  if (fromTime && toTime && toTime < fromTime)
    throw rangeRunsBackwards('toTime');
  await linkCustomer(tx, link, 'follow', now);
  if (!(await mayBookAt(tx, shop, customerId))) throw contactShop();
  if (
    (await countOtherWaits(tx, { ...link, date }, now)) >= LIMITS.waitsPerShop
  )
    throw conflict(
      'too_many_waits',
      phrase('You can wait for at most {most} dates at one shop', {
        most: LIMITS.waitsPerShop,
      }),
    );

  const wish = {
    date,
    fromTime,
    toTime,
    serviceIds: chosenServiceIds(input),
    staffId: staffId === ANYONE ? null : staffId,
  };
  const day = spanOfDates(shop.timeZone, date);
  const schedule = chairsMeant(
    await scheduleIn(turn, day, wish.serviceIds),
    [],
    staffId,
  );
  const starts = fittingStarts(schedule, wish, now);
  if (!starts) throw notFound('Service');
  return saveWait(tx, {
    ...link,
    ...wish,
    dayStartAt: new Date(day.start),
    dayEndAt: new Date(day.end),
    knownStarts: starts.map((start) => new Date(start)),
    createdAt: now,
  });
}

interface Update {
  wait: WaitRow;
  knownStarts: number[];
  opening: Extract<Facts, { about: 'opening' }> | null;
}

/** Compares each wait with what is free now, so whatever freed a time counts. */
export async function findWaitUpdates(turn: Turn): Promise<Update[]> {
  const { tx, shop, now } = turn;
  const waits = await readWaitsAt(tx, shop.id);
  if (waits.length === 0) return [];
  const dates = waits.map(({ date }) => date).sort();
  const schedule = await scheduleIn(
    turn,
    spanOfDates(shop.timeZone, onlyRow(dates), dates.at(-1)),
    [...new Set(waits.flatMap(({ serviceIds }) => serviceIds))],
  );
  return waits.flatMap((wait): Update[] => {
    const { date, serviceIds, staffId, toldAt } = wait;
    const known = new Set(wait.knownStarts.map(Number));
    const starts = fittingStarts(schedule, wait, now) ?? [];
    const fresh = starts.find((start) => !known.has(start));
    if (
      fresh === undefined ||
      (toldAt && Math.abs(now.getTime() - toldAt.getTime()) < HOUR_MS)
    ) {
      const knownStarts = starts.filter((start) => known.has(start));
      return knownStarts.length < known.size
        ? [{ wait, knownStarts, opening: null }]
        : [];
    }
    const service = visitName(snapshotsOf(serviceIds, schedule.offered) ?? []);
    return [
      {
        wait,
        knownStarts: starts,
        opening: {
          about: 'opening',
          date,
          service,
          serviceIds,
          staffId,
          startAt: new Date(fresh).toISOString(),
          timeZone: shop.timeZone,
        },
      },
    ];
  });
}

export async function tellOfOpenings(turn: Turn): Promise<void> {
  for (const { wait, knownStarts, opening } of await findWaitUpdates(turn)) {
    const { id, shopId, customerId } = wait;
    await changeWait(turn.tx, id, {
      knownStarts: knownStarts.map((start) => new Date(start)),
      ...(opening && { toldAt: turn.now }),
    });
    if (opening)
      await storedNotifier(turn).send({
        kind: 'slot_opened',
        userId: customerId,
        shopId,
        customerId,
        facts: opening,
      });
  }
}
