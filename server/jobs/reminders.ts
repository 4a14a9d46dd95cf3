import { dateAfter } from '@barbershop/core/calendar-date';
import { MINUTES_PER_DAY } from '@barbershop/core/clock-time';
import { nextSummaryTime } from '@barbershop/core/reminders';
import { isLive } from '@barbershop/core/status';
import { dateIn, instantAt } from '@barbershop/core/zone';
import { setImmediate } from 'node:timers/promises';
import type { Backend } from '../backend';
import { listUpcoming, readAppointment } from '../models/appointment-views';
import { claimDueReminders } from '../models/appointments';
import type { Db } from '../models/database';
import { changeShop, type ShopRow } from '../models/shops';
import { lockShopsDueSummary } from '../models/summaries';
import { shopTimeOf, tellCustomer } from '../services/appointment-notices';
import { storedNotifier } from '../services/notifier';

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
    await tellCustomer(tx, 'reminder', appointment, now);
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

  const edge = (minute: number): string =>
    new Date(instantAt(timeZone, dateAfter(today, 1), minute)).toISOString();
  const tomorrow = { from: edge(0), to: edge(MINUTES_PER_DAY) };
  const items = await listUpcoming(tx, { shopId }, now, tomorrow);
  if (!items[0]) return;
  const title = `${items.length} ${items.length === 1 ? 'appointment' : 'appointments'} tomorrow`;
  await storedNotifier(tx, now).send(
    shop.ownerId,
    title,
    `The first is on ${shopTimeOf(items[0])}`,
    {
      kind: 'summary',
      shopId,
    },
  );
}

export async function sendDueReminders(backend: Backend): Promise<void> {
  await inBatches(backend, claimDueReminders, remind);
  await inBatches(backend, lockShopsDueSummary, summarise);
}
