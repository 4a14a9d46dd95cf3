import { setImmediate } from 'node:timers/promises';
import { dateAfter } from '@barbershop/core/calendar-date';
import { nextSummaryTime } from '@barbershop/core/reminders';
import { rangeOf } from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { dateIn, spanOfDates } from '@barbershop/core/zone';
import type { Backend } from '../backend';
import { listAll, readAppointment } from '../models/book/appointment-views';
import { claimDueReminders } from '../models/book/appointments';
import type { Db } from '../models/database';
import { lockShopsDueSummary } from '../models/notices/summaries';
import { changeShop, type ShopRow } from '../models/shops/shops';
import { listStaff } from '../models/team/staff';
import { newsOfVisit } from '../operations/book/telling';
import { storedNotifier } from '../services/notices/notifier';

const BATCH = 20;

/** Works through what is due in short transactions, so that calls get their turn in between. */
async function inBatches<Item>(
  { database, clock }: Backend,
  claim: (tx: Db, now: Date, limit: number) => Promise<Item[]>,
  send: (tx: Db, item: Item, now: Date) => Promise<void>,
): Promise<void> {
  const now = clock();
  for (let claimed = BATCH; claimed === BATCH; await setImmediate()) {
    claimed = await database.transaction(async (tx) => {
      const items = await claim(tx, now, BATCH);
      for (const item of items) await send(tx, item, now);
      return items.length;
    });
  }
}

async function remind(
  tx: Db,
  due: { id: string; customerId: string },
  now: Date,
): Promise<void> {
  const appointment = await readAppointment(
    tx,
    { id: due.customerId, shopId: null },
    due.id,
  );
  if (
    isLive(appointment.status) &&
    Date.parse(appointment.startAt) > now.getTime()
  ) {
    await storedNotifier({ tx, now }).send(
      newsOfVisit('reminder', appointment),
    );
  }
}

async function summarise(tx: Db, shop: ShopRow, now: Date): Promise<void> {
  const { id: shopId, timeZone } = shop;
  await changeShop(tx, shopId, {
    nextSummaryAt: nextSummaryTime(timeZone, now),
  });
  const today = dateIn(timeZone, now.getTime());
  // A summary missed while the server was down would be about the wrong day.
  if (today !== dateIn(timeZone, shop.nextSummaryAt.getTime())) return;

  const date = dateAfter(today, 1);
  const visits = await listAll(
    tx,
    { shopId },
    now,
    rangeOf(spanOfDates(timeZone, date)),
  );
  if (visits.length === 0) return;
  // The owner's is of the whole shop, and each barber's of their own chair.
  for (const { id, profileId } of await listStaff(tx, shopId)) {
    const theirs = visits.filter(
      ({ staffId }) => id === shopId || id === staffId,
    );
    if (!profileId || !theirs[0]) continue;
    const facts = {
      about: 'day',
      date,
      count: theirs.length,
      startAt: theirs[0].startAt,
      timeZone,
    } as const;
    await storedNotifier({ tx, now }).send({
      kind: 'summary',
      userId: profileId,
      shopId,
      facts,
    });
  }
}

export async function sendDueReminders(backend: Backend): Promise<void> {
  await inBatches(backend, claimDueReminders, remind);
  await inBatches(backend, lockShopsDueSummary, summarise);
}
