import { dateAfter, DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Listing, ShopPin } from '@barbershop/core/contract/discovery';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { phrase } from '@barbershop/core/language/phrase';
import {
  dateMeant,
  isOpenNow,
  type NextFree,
  nextFree,
} from '@barbershop/core/next-free';
import { invalid, rangeRunsBackwards } from '@barbershop/core/refusal';
import { type Reach, reachOf } from '@barbershop/core/slots';
import { dateIn, instantAt, offsetAt } from '@barbershop/core/zone';
import type { Db } from '../models/database';
import {
  type Candidate,
  readCandidates,
  readSchedules,
  readZonesIn,
} from '../models/discovery/discovery';
import type { Wanted, ZoneDay } from '../models/discovery/listing-filters';
import type { NearbyKey } from '../models/discovery/nearby';
import { photoUrlOf } from '../models/shops/photos';

export interface Found {
  shop: Candidate;
  reach: Reach;
  next: NextFree<Candidate['offers'][number]> | null;
}

/** Most shops have a free time this soon, so their later appointments are never read. */
const FIRST_LOOK_MS = 3 * DAY_MS;
const WHOLE_WINDOW_MS = (BOOKING_WINDOW_DAYS + 1) * DAY_MS;

const TIMES_ON_A_CARD = 3;

export function keyOf({ shop }: Pick<Found, 'shop'>): NearbyKey {
  return [shop.distanceKm, shop.searchName, shop.id];
}

/** Two queries at most, however many shops. */
async function findAnyDay(
  db: Db,
  wanted: Wanted,
  after: NearbyKey | null,
  limit: number,
  now: Date,
): Promise<Found[]> {
  const start = now.getTime();
  const end = start + FIRST_LOOK_MS;
  const shops = await readCandidates(db, wanted, after, limit, { start, end });
  const found = shops.map((shop): Found => {
    const reach = reachOf('customer', shop.timeZone, now);
    const lastRead = dateAfter(dateIn(shop.timeZone, end), -1);
    return {
      shop,
      reach,
      next: nextFree(shop, shop.offers, reach, [reach.today, lastRead]),
    };
  });

  const unsure = found.filter(({ next }) => !next);
  if (unsure.length === 0) return found;
  const schedules = await readSchedules(
    db,
    unsure.map(({ shop }) => shop.id),
    { start, end: start + WHOLE_WINDOW_MS },
  );
  for (const each of unsure) {
    const schedule = schedules.get(each.shop.id);
    each.next = schedule
      ? nextFree(schedule, each.shop.offers, each.reach)
      : null;
  }
  return found;
}

/** None where the day is past, or beyond the booking window. */
function dayIn(timeZone: string, freeOn: string, now: Date): ZoneDay[] {
  const reach = reachOf('customer', timeZone, now);
  const date = dateMeant(freeOn, reach);
  if (date < reach.today || date > reach.lastDate) return [];
  // Around a clock change, the earlier reading is the one that loses no slot.
  const offset = Math.min(
    offsetAt(timeZone, reach.earliest - DAY_MS),
    offsetAt(timeZone, reach.earliest + DAY_MS),
  );
  const fromMinute = Math.floor(
    (reach.earliest - Date.parse(date)) / MINUTE_MS + offset,
  );
  return [{ timeZone, date, fromMinute }];
}

/** Reads on, in growing batches, until enough shops have a slot or none is left. */
async function findOnDay(
  db: Db,
  wanted: Wanted & { freeOn: string },
  after: NearbyKey | null,
  limit: number,
  now: Date,
): Promise<Found[]> {
  const days = (await readZonesIn(db, wanted)).flatMap((zone) =>
    dayIn(zone, wanted.freeOn, now),
  );
  if (days.length === 0) return [];
  const midnights = days.map(({ timeZone, date }) =>
    instantAt(timeZone, date, 0),
  );
  const window = {
    start: Math.min(...midnights),
    end: Math.max(...midnights) + 1.1 * DAY_MS,
  };

  const found: Found[] = [];
  for (let from = after, growth = 2; ; growth *= 2) {
    const size = Math.ceil((limit - found.length) * growth * 0.6);
    const shops = await readCandidates(
      db,
      { ...wanted, days },
      from,
      size,
      window,
    );
    for (const shop of shops) {
      const reach = reachOf('customer', shop.timeZone, now);
      const date = dateMeant(wanted.freeOn, reach);
      const next = nextFree(shop, shop.offers, reach, [date, date], {
        fromTime: wanted.freeFrom,
        toTime: wanted.freeTo,
      });
      if (next && found.push({ shop, reach, next }) === limit) return found;
      from = keyOf({ shop });
    }
    if (shops.length < size) return found;
  }
}

/** The nearest `limit` shops that pass every filter, each with its next free time. */
export function findShops(
  db: Db,
  wanted: Wanted,
  after: NearbyKey | null,
  limit: number,
  now: Date,
): Promise<Found[]> {
  const { freeOn, freeFrom, freeTo } = wanted;
  if (!freeOn && (freeFrom ?? freeTo))
    throw invalid({
      freeOn: phrase('Choose a day to go with the time of day'),
    });
  if (freeFrom && freeTo && freeTo < freeFrom)
    throw rangeRunsBackwards('freeTo');
  return freeOn
    ? findOnDay(db, { ...wanted, freeOn }, after, limit, now)
    : findAnyDay(db, wanted, after, limit, now);
}

export function pinOf({ shop }: Found): ShopPin {
  const { id, name, lat, lng, currency, offers } = shop;
  return {
    id,
    name,
    lat,
    lng,
    currency,
    fromPriceCents: Math.min(...offers.map((offer) => offer.priceCents)),
  };
}

export function listingOf(found: Found, now: Date): Listing {
  const { shop, reach, next } = found;
  const times =
    next?.slots
      .slice(0, TIMES_ON_A_CARD)
      .map(({ start }) => new Date(start).toISOString()) ?? [];
  return Object.assign(pinOf(found), {
    barberName: shop.barberName,
    photoUrl: photoUrlOf(shop.photoId ?? null),
    address: shop.address,
    approximate: shop.approximate,
    pointsRewardThreshold: shop.pointsRewardThreshold,
    rewardDescription: shop.rewardDescription,
    distanceKm: shop.distanceKm,
    openNow: isOpenNow(shop, reach, now),
    nextFreeAt: times[0] ?? null,
    nextFreeTimes: times,
    nextFreeService: next && next.service,
    shopOffsetMin: offsetAt(
      shop.timeZone,
      next?.slots[0].start ?? now.getTime(),
    ),
  });
}
