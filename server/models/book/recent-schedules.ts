import { DAY_MS } from '@barbershop/core/calendar-date';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { notFound } from '@barbershop/core/refusal';
import { liesWithin, type Span } from '@barbershop/core/spans';
import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { type Db, memoized, preparedRaw, rawQuery } from '../database';
import { isOpenTo } from '../shops/shops';
import {
  readSchedule,
  type ScheduleWindow,
  type ShopSchedule,
  type WantedSchedule,
} from './schedules';

/** Counted in appointments, at about 100 bytes each; a shop itself counts as 100 of them. */
const MOST_KEPT = 300_000;
const SHOP_SIZE = 100;

interface Kept extends Span {
  revision: number;
  schedule: ShopSchedule;
}

const revisionsSeen = preparedRaw<{ revision: number | null }>(
  'revisions_seen',
  () =>
    rawQuery(sql`
    select (select revision::float8 from shops where id = "shopId" and ${isOpenTo(sql`"callerId"`)}) as revision
    from rows from (json_to_recordset(${sql.placeholder('asked')}) as ("shopId" uuid, "callerId" uuid)) with ordinality
    order by ordinality`),
);

const memoryOf = memoized((db: Db) => ({
  // Calls that arrive together share one query.
  revisions: new DataLoader(
    async (asked: readonly WantedSchedule[]) =>
      (await revisionsSeen(db).execute({ asked: JSON.stringify(asked) })).rows,
    { cache: false, maxBatchSize: 100 },
  ),
  kept: new LRUCache<string, Kept>({
    maxSize: MOST_KEPT,
    sizeCalculation: ({ schedule }) =>
      schedule.chairs.reduce((size, { busy }) => size + busy.length, SHOP_SIZE),
  }),
}));

/**
 * As `readSchedule`, outside a transaction. The weeks that customers can book are kept in memory,
 * and used only if the database says that the shop has not changed since.
 */
export async function readRecentSchedule(
  db: Db,
  wanted: WantedSchedule,
  window: ScheduleWindow,
  now: Date,
): Promise<ShopSchedule> {
  const bookable = {
    start: now.getTime() - 3 * DAY_MS,
    end: now.getTime() + (BOOKING_WINDOW_DAYS + 3) * DAY_MS,
  };
  if (window.ignoring || !liesWithin(window, [bookable]))
    return readSchedule(db, wanted, window);

  const { revisions, kept } = memoryOf(db);
  const { revision } = await revisions.load(wanted);
  if (revision === null) throw notFound('Shop');
  const known = kept.get(wanted.shopId);
  if (known?.revision === revision && liesWithin(window, [known]))
    return known.schedule;

  // A shop that changes between every two calls should not have its month read for one day's slots.
  const isFirstGlance =
    known?.revision !== revision && window.end - window.start < 7 * DAY_MS;
  const { start, end } = isFirstGlance ? window : bookable;
  // Read after its revision, so it is never older than that says.
  const schedule = await readSchedule(
    db,
    { ...wanted, serviceIds: null },
    { start, end },
  );
  kept.set(wanted.shopId, { start, end, revision, schedule });
  return schedule;
}
