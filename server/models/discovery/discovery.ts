import type { Schedule } from '@barbershop/core/book/chairs';
import type { Listing, ShopPin } from '@barbershop/core/contract/discovery';
import type { Span } from '@barbershop/core/spans';
import { sql } from 'drizzle-orm';
import {
  scheduleColumns,
  windowParameters,
  withChairs,
} from '../book/schedules';
import { type Db, prepared } from '../database';
import { listings, shops } from '../schema';
import {
  filteredListings,
  filterParameters,
  offeredFromPrice,
  offeredIds,
  type Wanted,
} from './listing-filters';
import {
  type Area,
  boxesAround,
  type NearbyKey,
  nearbyParameters,
  nearestListings,
} from './nearby';

type Offer = NonNullable<Listing['nextFreeService']>;

/** As the `relist` function of the database writes it. */
interface Card
  extends
    Pick<
      Listing,
      | 'barberName'
      | 'address'
      | 'approximate'
      | 'pointsRewardThreshold'
      | 'rewardDescription'
    >,
    Pick<Schedule, 'slotStepMin' | 'blocks'> {
  photoId?: string;
  offers: Offer[];
}

/** A shop with its schedule. Its `offers` are those that pass the filters. */
export interface Candidate
  extends Card, Schedule, Omit<ShopPin, 'fromPriceCents'> {
  distanceKm: number;
  searchName: string;
}

const pinColumns = {
  id: sql<string>`shops.id`,
  name: sql<string>`shops.name`,
  lat: sql<number>`shops.lat`,
  lng: sql<number>`shops.lng`,
  currency: sql<string>`shops.currency`,
};

const distanceKm = sql<number>`shops.distance_km`;

export interface PlacedPin {
  pin: ShopPin;
  distanceKm: number;
}

const pinsNear = prepared('pins_near', (db) =>
  db
    .select({
      pin: { ...pinColumns, fromPriceCents: offeredFromPrice },
      distanceKm,
    })
    .from(filteredListings),
);

export function readPins(
  db: Db,
  wanted: Wanted,
  limit: number,
): Promise<PlacedPin[]> {
  return pinsNear(db).execute({
    ...nearbyParameters(wanted, null, limit),
    ...filterParameters(wanted),
  });
}

const candidateColumns = {
  ...pinColumns,
  distanceKm,
  searchName: sql<string>`shops.search_name`,
  timeZone: sql<string>`shops.time_zone`,
  card: sql<Card>`shops.card`,
  exceptions: scheduleColumns.exceptions,
  team: scheduleColumns.team,
  away: scheduleColumns.away,
  busy: scheduleColumns.busy,
};

// Two statements, since the filters' subqueries cost time to set up even when they never run.
const allNear = prepared('all_near', (db) =>
  db
    .select({ ...candidateColumns, offeredIds: sql<string[] | null>`null` })
    .from(nearestListings()),
);
const filteredNear = prepared('filtered_near', (db) =>
  db.select({ ...candidateColumns, offeredIds }).from(filteredListings),
);

/** The nearest shops after `after`, each with its schedule for `window`. */
export async function readCandidates(
  db: Db,
  wanted: Wanted,
  after: NearbyKey | null,
  limit: number,
  window: Span,
): Promise<Candidate[]> {
  const filters = filterParameters(wanted);
  const statement = Object.values(filters).some((value) => value !== null)
    ? filteredNear
    : allNear;
  const rows = await statement(db).execute({
    ...nearbyParameters(wanted, after, limit),
    ...filters,
    ...windowParameters(window),
  });
  return rows.map((row) => {
    const { card, offeredIds } = row;
    const offers = offeredIds?.flatMap((id) =>
      card.offers.filter((offer) => offer.id === id),
    );
    return Object.assign(withChairs(row), card, {
      offers: offers ?? card.offers,
    });
  });
}

const schedulesOf = prepared('schedules_of', (db) =>
  db
    .select({ id: shops.id, ...scheduleColumns })
    .from(shops)
    .where(sql`${shops.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

export async function readSchedules(
  db: Db,
  ids: string[],
  window: Span,
): Promise<Map<string, Schedule>> {
  const rows = await schedulesOf(db).execute({
    ids,
    ...windowParameters(window),
  });
  return new Map(rows.map((row) => [row.id, withChairs(row)]));
}

export async function readZonesIn(db: Db, area: Area): Promise<string[]> {
  const boxes = boxesAround(area, area.radiusKm).join(';');
  const rows = await db
    .selectDistinct({ timeZone: listings.timeZone })
    .from(listings)
    .where(sql`point(lng, lat) <@ any(string_to_array(${boxes}, ';')::box[])`);
  return rows.map((row) => row.timeZone);
}
