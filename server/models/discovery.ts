import type { CalendarDate } from '@barbershop/core/calendar-date';
import type {
  Listing,
  ShopPin,
  ShopSearch,
} from '@barbershop/core/contract/discovery';
import type { Schedule } from '@barbershop/core/slots';
import type { Span } from '@barbershop/core/spans';
import { sql } from 'drizzle-orm';
import { prepared, type Db } from './database';
import {
  boxesAround,
  nearbyParameters,
  nearestShops,
  type Area,
  type NearbyKey,
} from './nearby';
import { scheduleColumns, windowParameters } from './schedules';
import { shops } from './schema';
import { wordPatterns } from './search-text';
import { isFindable } from './shops';

type Offer = NonNullable<Listing['nextFreeService']>;

/** The day that is asked for, as it falls in one zone. */
export interface ZoneDay {
  timeZone: string;
  date: CalendarDate;
  /** No slot of that date starts before this minute on the wall clock. */
  fromMinute: number;
}

export interface Wanted extends ShopSearch {
  shopIds?: string[] | undefined;
  /** Leaves out shops that are closed all through their zone's day. */
  days?: ZoneDay[];
}

export interface Candidate extends Schedule, Omit<ShopPin, 'fromPriceCents'> {
  distanceKm: number;
  searchName: string;
  barberName: string;
  photoId: string | null;
  address: string;
  approximate: boolean;
  pointsRewardThreshold: number;
  rewardDescription: string;
  /** The services that pass the filters: those that the text names, then in the shop's order. */
  offers: Offer[];
}

const words = sql`${sql.placeholder('words')}::text[]`;
const maxPrice = sql`${sql.placeholder('maxPriceCents')}::int`;
const shopIds = sql`${sql.placeholder('shopIds')}::uuid[]`;
const zones = sql`${sql.placeholder('zones')}::text[]`;

const offered = sql`from services where shop_id = shops.id and active
  and (${maxPrice} is null or price_cents <= ${maxPrice})
  and (${words} is null or shops.search_name || ' ' || shops.barber_search_name || ' ' || search_name like all(${words}))`;

const date = sql`(${sql.placeholder('dates')}::date[])[array_position(${zones}, shops.time_zone)]`;
const fromMinute = sql`(${sql.placeholder('fromMinutes')}::int[])[array_position(${zones}, shops.time_zone)]`;
const leavesTime = sql`(date_part('epoch', end_time) / 60 > ${fromMinute}
  and date_part('epoch', end_time) / 60 >= ${fromMinute} + (select min(duration_min) ${offered}))`;

/** Only a sieve, which spares reading every schedule in town on a Sunday night. The slot rules decide. */
const mayHaveSlot = sql`coalesce(
  (select bool_or(not closed and ${leavesTime}) from availability_exceptions where shop_id = shops.id and date = ${date}),
  (select bool_or(${leavesTime}) from availability_blocks where shop_id = shops.id and weekday = date_part('dow', ${date})::smallint),
  false)`;

const matching =
  nearestShops(sql`(${shopIds} is null or shops.id = any(${shopIds}))
  and (${zones} is null or ${mayHaveSlot})
  and (${maxPrice} is null and ${words} is null or exists (select ${offered}))
  and ${isFindable}`);

function parameters(
  wanted: Wanted,
  after: NearbyKey | null,
  limit: number,
): Record<string, unknown> {
  const { q, maxPriceCents = null, shopIds = null, days } = wanted;
  return {
    ...nearbyParameters(wanted, after, limit),
    words: q ? wordPatterns(q) : null,
    maxPriceCents,
    shopIds,
    zones: days?.map((day) => day.timeZone) ?? null,
    dates: days?.map((day) => day.date) ?? null,
    fromMinutes: days?.map((day) => day.fromMinute) ?? null,
  };
}

const pinColumns = {
  id: sql<string>`shops.id`,
  name: sql<string>`shops.name`,
  lat: sql<number>`shops.lat`,
  lng: sql<number>`shops.lng`,
  currency: sql<string>`shops.currency`,
};

const pinsNear = prepared('pins_near', (db) =>
  db
    .select({
      ...pinColumns,
      fromPriceCents: sql<number>`(select min(price_cents) ${offered})`,
    })
    .from(matching),
);

export function readPins(
  db: Db,
  wanted: Wanted,
  limit: number,
): Promise<ShopPin[]> {
  return pinsNear(db).execute(parameters(wanted, null, limit));
}

const candidatesNear = prepared('candidates_near', (db) =>
  db
    .select({
      ...pinColumns,
      ...scheduleColumns,
      timeZone: sql<string>`shops.time_zone`,
      slotStepMin: sql<number>`shops.slot_step_min`,
      distanceKm: sql<number>`shops.distance_km`,
      searchName: sql<string>`shops.search_name`,
      barberName: sql<string>`(select full_name from profiles where id = shops.owner_id)`,
      photoId: sql<string | null>`shops.photo_id`,
      address: sql<string>`shops.address`,
      approximate: sql<boolean>`shops.approximate`,
      pointsRewardThreshold: sql<number>`shops.points_reward_threshold`,
      rewardDescription: sql<string>`shops.reward_description`,
      offers: sql<Offer[]>`(select json_agg(offer) from (
        select id, name, duration_min as "durationMin", price_cents as "priceCents" ${offered}
        order by search_name like all(${words}) desc, position) offer)`,
    })
    .from(matching),
);

/** The nearest shops after `after`, each with its schedule for `window`. */
export function readCandidates(
  db: Db,
  wanted: Wanted,
  after: NearbyKey | null,
  limit: number,
  window: Span,
): Promise<Candidate[]> {
  return candidatesNear(db).execute({
    ...parameters(wanted, after, limit),
    ...windowParameters(window),
  });
}

const schedulesOf = prepared('schedules_of', (db) =>
  db
    .select({ id: shops.id, ...scheduleColumns })
    .from(shops)
    .where(sql`${shops.id} = any(${shopIds})`),
);

export async function readSchedules(
  db: Db,
  ids: string[],
  window: Span,
): Promise<Map<string, Schedule>> {
  const rows = await schedulesOf(db).execute({
    shopIds: ids,
    ...windowParameters(window),
  });
  return new Map(rows.map((row) => [row.id, row]));
}

export async function readZonesIn(db: Db, area: Area): Promise<string[]> {
  const rows = await db
    .selectDistinct({ timeZone: shops.timeZone })
    .from(shops)
    .where(
      sql`point(lng, lat) <@ any(string_to_array(${boxesAround(area, area.radiusKm).join(';')}, ';')::box[])`,
    );
  return rows.map((row) => row.timeZone);
}
