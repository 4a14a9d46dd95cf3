import { weekdayOf, type CalendarDate } from '@barbershop/core/calendar-date';
import type { ShopSearch } from '@barbershop/core/contract/discovery';
import { sql } from 'drizzle-orm';
import { nearestListings } from './nearby';
import { wordPatterns } from '../search-text';

/** The day that is asked for, as it falls in one zone. */
export interface ZoneDay {
  timeZone: string;
  date: CalendarDate;
  /** No slot of that date starts before this minute on the wall clock. */
  fromMinute: number;
}

export interface Wanted extends ShopSearch {
  shopIds?: string[] | undefined;
  /** Leaves out shops that close too early for a slot on their zone's day. */
  days?: ZoneDay[];
}

const words = sql`${sql.placeholder('words')}::text[]`;
const maxPrice = sql`${sql.placeholder('maxPriceCents')}::int`;
const shopIds = sql`${sql.placeholder('shopIds')}::uuid[]`;
const zones = sql`${sql.placeholder('zones')}::text[]`;

/** The services of `shops` that pass the price and the text. If the text names some, only those do. */
const offered = sql`from services where shop_id = shops.id and active
  and (${maxPrice} is null or price_cents <= ${maxPrice})
  and (${words} is null or search_name like all(${words})
    or (shops.name_words || ' ' || search_name like all(${words}) and not exists (
      select from services named where named.shop_id = shops.id and named.active and named.search_name like all(${words}))))`;

export const offeredIds = sql<
  string[] | null
>`case when ${words} is not null or ${maxPrice} is not null then
  (select coalesce(json_agg(id order by position), '[]') ${offered}) end`;

export const offeredFromPrice = sql<number>`case when ${words} is null then from_price_cents
  else (select min(price_cents) ${offered}) end`;

const ofZone = sql`[array_position(${zones}, time_zone)]`;
const date = sql`(${sql.placeholder('dates')}::date[])${ofZone}`;
const weekday = sql`(${sql.placeholder('weekdays')}::int[])${ofZone}`;
const fromMinute = sql`(${sql.placeholder('fromMinutes')}::int[])${ofZone}`;
const closingMinute = sql`coalesce(
  (select max(case when closed then 0 else date_part('epoch', end_time) / 60 end)
    from availability_exceptions where shop_id = shops.id and date = ${date}),
  closing_minutes[${weekday} + 1], 0)`;
const shortestMin = sql`case when ${words} is null and ${maxPrice} is null then shortest_min
  else (select min(duration_min) ${offered}) end`;

/** Only a sieve, which spares reading every schedule in town on a Sunday night. The slot rules decide. */
const mayHaveSlot = sql`(select minutes_left >= shortest_min and minutes_left >= ${shortestMin}
  from (select ${closingMinute} - greatest(0, ${fromMinute}) as minutes_left offset 0) day)`;

/** Execute with `filterParameters` too. */
export const filteredListings = nearestListings(
  sql`(${shopIds} is null or id = any(${shopIds}))
    and (${maxPrice} is null or from_price_cents <= ${maxPrice})
    and (${words} is null or all_words like all(${words}))`,
  sql`case when ${zones} is not null then ${mayHaveSlot}
    else ${words} is null or (select true ${offered} limit 1) end`,
);

export function filterParameters({
  q,
  maxPriceCents,
  shopIds,
  days,
}: Wanted): Record<string, unknown> {
  return {
    words: q ? wordPatterns(q) : null,
    maxPriceCents: maxPriceCents ?? null,
    shopIds: shopIds ?? null,
    zones: days?.map((day) => day.timeZone) ?? null,
    dates: days?.map((day) => day.date) ?? null,
    weekdays: days?.map((day) => weekdayOf(day.date)) ?? null,
    fromMinutes: days?.map((day) => day.fromMinute) ?? null,
  };
}
