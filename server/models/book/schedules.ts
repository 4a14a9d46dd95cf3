import type { Chair, Schedule } from '@barbershop/core/book/chairs';
import {
  type CalendarDate,
  DAY_MS,
  HOUR_MS,
} from '@barbershop/core/calendar-date';
import type { BookedService } from '@barbershop/core/contract/appointments';
import type { HoursChange } from '@barbershop/core/contract/availability';
import {
  type DateException,
  datesChangedBy,
  type WeeklyBlock,
} from '@barbershop/core/hours';
import { LIMITS } from '@barbershop/core/limits';
import { notFound } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { type Db, epochMs, prepared } from '../database';
import {
  availabilityBlocks,
  availabilityExceptions,
  IS_LIVE,
  shops,
} from '../schema';
import { isOpenTo } from '../shops/shops';
import { packedSpans, type PackedSpans, spansOfChair } from './packed-spans';

/** Which part of a schedule to read. */
export interface ScheduleWindow extends Span {
  /** An appointment that is being moved, and so is in nobody's way. */
  ignoring?: string | undefined;
}

type Absence = [staffId: string, start: number, end: number];

const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
const clockRange = sql`'startTime', left(start_time::text, 5), 'endTime', left(end_time::text, 5)`;

/** Select these from `shops`, execute with `windowParameters`, and pass each row to `withChairs`. */
export const scheduleColumns = {
  timeZone: shops.timeZone,
  slotStepMin: shops.slotStepMin,
  blocks: sql<
    WeeklyBlock[]
  >`(select coalesce(json_agg(json_build_object('weekday', weekday, ${clockRange})
      order by weekday, start_time), '[]')
    from availability_blocks where shop_id = shops.id)`,
  exceptions: sql<
    DateException[]
  >`(select coalesce(json_agg(day order by date), '[]') from (
    select date, bool_or(closed) as closed,
      coalesce(json_agg(json_build_object(${clockRange}) order by start_time) filter (where not closed), '[]') as ranges
    from availability_exceptions
    where shop_id = shops.id and date between ${from}::timestamptz::date - 2 and ${to}::timestamptz::date + 2
    group by date) day)`,
  team: sql<Pick<Chair, 'id' | 'serviceIds' | 'blocks'>[]>`to_json(array(
    select json_build_object('id', id, 'serviceIds', case when active then service_ids else '{}' end, 'blocks', blocks)
    from staff where shop_id = shops.id order by position))`,
  away: sql<Absence[]>`to_json(array(
    select json_build_array(staff_id, ${epochMs(sql`start_at`)}, ${epochMs(sql`end_at`)})
    from time_off where shop_id = shops.id and end_at > ${from} and start_at < ${to}))`,
  busy: packedSpans(sql`appointments
    where shop_id = shops.id and ${IS_LIVE}
      and start_at < ${to} and start_at > ${from}::timestamptz - interval '8 hours'
      and id is distinct from ${sql.placeholder('ignoring')}`),
};

interface ChairColumns {
  team: Pick<Chair, 'id' | 'serviceIds' | 'blocks'>[];
  away: Absence[];
  busy: PackedSpans;
}

export function withChairs<Row extends ChairColumns>(
  row: Row,
): Row & { chairs: Chair[] } {
  const chairs = row.team.map((barber) => ({
    ...barber,
    timeOff: row.away
      .filter(([staffId]) => staffId === barber.id)
      .map(([, start, end]) => ({ start, end }))
      .sort((a, b) => a.start - b.start),
    busy: spansOfChair(row.busy, barber.id),
  }));
  // Emptied, since a schedule may be kept in memory.
  return Object.assign(row, { chairs, busy: null });
}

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
  const widestOffset = 14 * HOUR_MS;
  return {
    start: Date.parse(first) - widestOffset,
    end: Date.parse(last) + DAY_MS + widestOffset,
  };
}

/** From the start of today, wherever the shop is, to beyond all that can be booked. */
export function comingWindow(now: Date): Span {
  return {
    start: now.getTime() - 2 * DAY_MS,
    end: now.getTime() + 2 * LIMITS.barberWindowDays * DAY_MS,
  };
}

const isTheShop = and(
  eq(shops.id, sql.placeholder('shopId')),
  isOpenTo(sql.placeholder('callerId')),
);

const scheduleOfShop = prepared('schedule_of_shop', (db) =>
  db
    .select({
      ...scheduleColumns,
      cancelCutoffHours: shops.cancelCutoffHours,
      offered: sql<BookedService[]>`to_json(array(
        select json_build_object('serviceId', id, 'name', name, 'durationMin', duration_min, 'priceCents', price_cents, 'points', points)
        from services where shop_id = shops.id and active
          and coalesce(id = any(${sql.placeholder('serviceIds')}::uuid[]), true)))`,
    })
    .from(shops)
    .where(isTheShop),
);

export interface ShopSchedule extends Schedule {
  blocks: WeeklyBlock[];
  exceptions: DateException[];
  cancelCutoffHours: number;
  /** Those of `serviceIds` that are active services of the shop. */
  offered: BookedService[];
}

export interface WantedSchedule {
  shopId: string;
  callerId: string | null;
  /** Null for all of the shop's. */
  serviceIds?: readonly string[] | null;
}

/** All that the slot rules need, in one query. */
export async function readSchedule(
  db: Db,
  wanted: WantedSchedule,
  window: ScheduleWindow,
): Promise<ShopSchedule> {
  const [row] = await scheduleOfShop(db).execute({
    serviceIds: [],
    ...wanted,
    ...windowParameters(window),
  });
  if (!row) throw notFound('Shop');
  return withChairs(row);
}

const hoursOfShop = prepared('hours_of_shop', (db) => {
  const { timeZone, blocks, exceptions } = scheduleColumns;
  return db
    .select({ timeZone, blocks, exceptions })
    .from(shops)
    .where(isTheShop);
});

export async function readHours(
  db: Db,
  wanted: { shopId: string; callerId: string | null },
  window: Span,
): Promise<Pick<ShopSchedule, 'timeZone' | 'blocks' | 'exceptions'>> {
  const [hours] = await hoursOfShop(db).execute({
    ...wanted,
    ...windowParameters(window),
  });
  if (!hours) throw notFound('Shop');
  return hours;
}

export async function writeHours(
  tx: Db,
  { shopId, blocks, exceptions, resetDates }: HoursChange,
): Promise<void> {
  if (blocks)
    await tx
      .delete(availabilityBlocks)
      .where(eq(availabilityBlocks.shopId, shopId));
  if (blocks?.length) {
    await tx
      .insert(availabilityBlocks)
      .values(blocks.map((block) => ({ ...block, shopId })));
    await tx.update(shops).set({ setUp: true }).where(eq(shops.id, shopId));
  }
  const dates = datesChangedBy({ resetDates, exceptions });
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
