import type { ShopPin, ShopSearch } from '@barbershop/core/contract/discovery';
import { distanceKm } from '@barbershop/core/distance';
import { LIMITS } from '@barbershop/core/limits';
import { readPins } from '../models/discovery/discovery';
import { nearbyKey } from '../models/discovery/nearby';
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
): Promise<ShopPin[]> {
  if (!search.freeOn) return readPins(db, search, limit);
  return (await findShops(db, search, null, limit, now)).map(pinOf);
}

export const discoveryRoutes = {
  async discoverShops(search, { db, now }) {
    const limit = search.limit ?? PAGE_SIZE;
    const after = readCursor(search, nearbyKey);
    const found = await findShops(db, search, after, limit + 1, now);
    return pageOf(found, limit, keyOf, (each) => listingOf(each, now));
  },

  async surveyShops(search, context) {
    const widest = { ...search, radiusKm: LIMITS.radiusKm };
    const [nearest] = await nearestPins(context, widest, 1);
    if (!nearest) return { pins: [], complete: true, nearestKm: null };
    const most = search.freeOn ? MOST_PINS.oneDay : MOST_PINS.anyDay;
    const pins = await nearestPins(context, search, most + 1);
    return {
      pins: pins.slice(0, most),
      complete: pins.length <= most,
      nearestKm: pins.length > 0 ? null : distanceKm(search, nearest),
    };
  },
} satisfies Partial<Routes>;
