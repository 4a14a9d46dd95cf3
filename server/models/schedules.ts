import { DAY_MS, type CalendarDate } from '@barbershop/core/calendar-date';
import type { HoursChange } from '@barbershop/core/contract/availability';
import type { DateException, WeeklyBlock } from '@barbershop/core/hours';
import { notFound } from '@barbershop/core/refusal';
import type { Schedule } from '@barbershop/core/slots';
import type { Span } from '@barbershop/core/spans';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { prepared, type Db } from './database';
import {
  availabilityBlocks,
  availabilityExceptions,
  IS_LIVE,
  shops,
} from './schema';
import { isOpenTo } from './shops';

/** Which part of a schedule to read. */
export interface ScheduleWindow extends Span {
  /** An appointment that is being moved, and so is in nobody's way. */
  ignoring?: string | undefined;
}

const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
const clockRange = sql`'startTime', left(start_time::text, 5), 'endTime', left(end_time::text, 5)`;

/** Select these from `shops`, and execute with `windowParameters`, to get each shop's `Schedule`. */
export const scheduleColumns = {
  timeZone: shops.timeZone,
  slotStepMin: shops.slotStepMin,
  blocks: sql<WeeklyBlock[]>`(
    select coalesce(json_agg(json_build_object('weekday', weekday, ${clockRange}) order by weekday, start_time), '[]')
    from availability_blocks where shop_id = shops.id)`,
  exceptions: sql<DateException[]>`(
    select coalesce(json_agg(day order by date), '[]') from (
      select date, bool_or(closed) as closed,
        coalesce(json_agg(json_build_object(${clockRange}) order by start_time) filter (where not closed), '[]') as ranges
      from availability_exceptions
      where shop_id = shops.id and date between ${from}::timestamptz::date - 2 and ${to}::timestamptz::date + 2
      group by date) day)`,
  busy: sql<Span[]>`(
    select coalesce(json_agg(span), '[]') from (
      select (date_part('epoch', start_at) * 1000)::bigint as start, (date_part('epoch', end_at) * 1000)::bigint as end
      from appointments
      where shop_id = shops.id and ${IS_LIVE} and start_at < ${to} and start_at > ${from}::timestamptz - interval '8 hours'
        and id is distinct from ${sql.placeholder('ignoring')}) span)`,
};

export function windowParameters({
  start,
  end,
  ignoring,
}: ScheduleWindow): Record<string, string | null> {
  return {
    from: new Date(start).toISOString(),
    to: new Date(end).toISOString(),
    ignoring: ignoring ?? null,
  };
}

/** Wide enough to hold these dates in any zone, since the shop's is not known yet. */
export function windowOfDates(first: CalendarDate, last: CalendarDate): Span {
  const widestOffset = DAY_MS * (14 / 24);
  return {
    start: Date.parse(first) - widestOffset,
    end: Date.parse(last) + DAY_MS + widestOffset,
  };
}

const scheduleOfShop = prepared('schedule_of_shop', (db) =>
  db
    .select({
      ...scheduleColumns,
      cancelCutoffHours: shops.cancelCutoffHours,
      serviceDurationMin: sql<number | null>`(select duration_min from services
        where id = ${sql.placeholder('serviceId')} and shop_id = shops.id and active)`,
    })
    .from(shops)
    .where(
      and(
        eq(shops.id, sql.placeholder('shopId')),
        isOpenTo(sql.placeholder('callerId')),
      ),
    ),
);

export interface ShopSchedule extends Schedule {
  blocks: WeeklyBlock[];
  exceptions: DateException[];
  cancelCutoffHours: number;
  /** Null unless `serviceId` names an active service of the shop. */
  serviceDurationMin: number | null;
}

/** All that the slot rules need, in one query. */
export async function readSchedule(
  db: Db,
  wanted: { shopId: string; callerId: string; serviceId?: string },
  window: ScheduleWindow,
): Promise<ShopSchedule> {
  const [schedule] = await scheduleOfShop(db).execute({
    serviceId: null,
    ...wanted,
    ...windowParameters(window),
  });
  if (!schedule) throw notFound('Shop');
  return schedule;
}

export async function writeHours(
  tx: Db,
  { shopId, blocks, exceptions, resetDates }: HoursChange,
): Promise<void> {
  if (blocks) {
    await tx
      .delete(availabilityBlocks)
      .where(eq(availabilityBlocks.shopId, shopId));
  }
  if (blocks?.length) {
    await tx
      .insert(availabilityBlocks)
      .values(blocks.map((block) => ({ ...block, shopId })));
    await tx.update(shops).set({ setUp: true }).where(eq(shops.id, shopId));
  }
  const dates = [...resetDates, ...exceptions.map(({ date }) => date)];
  await tx
    .delete(availabilityExceptions)
    .where(
      and(
        eq(availabilityExceptions.shopId, shopId),
        inArray(availabilityExceptions.date, dates),
      ),
    );
  const rows = exceptions.flatMap(({ date, closed, ranges }) =>
    (closed ? [{}] : ranges).map((range) => ({
      shopId,
      date,
      closed,
      ...range,
    })),
  );
  if (rows.length > 0) await tx.insert(availabilityExceptions).values(rows);
}
