import type { ShopSearch } from '@barbershop/core/contract/discovery';
import { LIMITS } from '@barbershop/core/limits';
import { type PlacedPin, readPins } from '../models/discovery/discovery';
import { edgeOf, nearbyKey } from '../models/discovery/nearby';
import { pageOf, readCursor } from '../models/paging';
import { findShops, keyOf, listingOf, pinOf } from '../services/listings';
import type { Context, Routes } from './route';

const PAGE_SIZE = 20;
/** A day filter reads each shop's schedule, and so affords fewer pins. */
const MOST_PINS = { anyDay: 1000, oneDay: 150 };

async function nearestPins(
  { db, now }: Context<unknown>,
  search: ShopSearch,
  limit: number,
): Promise<PlacedPin[]> {
  if (!search.freeOn) return readPins(db, search, limit);
  return (await findShops(db, search, null, limit, now)).map((found) => ({
    pin: pinOf(found),
    distanceKm: found.shop.distanceKm,
  }));
}

export const discoveryRoutes = {
  async discoverShops(search, { db, now }) {
    const limit = search.limit ?? PAGE_SIZE;
    const after = readCursor(search, nearbyKey);
    const found = await findShops(db, search, after, limit + 1, now);
    return pageOf(found, limit, keyOf, (each) => listingOf(each, now));
  },

  async surveyShops(search, context) {
    const most = search.freeOn ? MOST_PINS.oneDay : MOST_PINS.anyDay;
    // The widest search also says how far the nearest shop is, where the radius holds none.
    const widest = { ...search, radiusKm: LIMITS.radiusKm };
    const nearest = await nearestPins(context, widest, most + 1);
    const within = nearest.filter(
      ({ distanceKm }) => distanceKm <= edgeOf(search),
    );
    return {
      pins: within.slice(0, most).map(({ pin }) => pin),
      complete: within.length <= most,
      nearestKm: within.length > 0 ? null : (nearest[0]?.distanceKm ?? null),
    };
  },
} satisfies Partial<Routes>;
