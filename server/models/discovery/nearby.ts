import {
  boxAround,
  EARTH_RADIUS_KM,
  splitAtAntimeridian,
  type Point,
} from '@barbershop/core/distance';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { nameKey } from '../paging';

/** Where a shop stands in the list: by distance, then name, then id. */
export const nearbyKey = z.tuple([z.number().min(0), ...nameKey.def.items]);
export type NearbyKey = [distanceKm: number, searchName: string, id: string];

export interface Area extends Point {
  radiusKm: number;
}

const RING_WIDTHS_KM = [0.75, 1.5, 3, 6];
const MILLIMETRE = 1e-6;
const BEFORE_ALL: NearbyKey = [-1, '', '00000000-0000-0000-0000-000000000000'];

const lat = sql`${sql.placeholder('lat')}::float8`;
const lng = sql`${sql.placeholder('lng')}::float8`;

/** To the millimetre, so that equal distances tie whatever their rounding error. */
const haversineKm = sql`round(${sql.raw(String(2e6 * EARTH_RADIUS_KM))}::float8 * asin(sqrt(least(1,
  sin(radians(lat - ${lat}) / 2) ^ 2 + cos(radians(${lat})) * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2
)))) / 1e6::float8`;

/**
 * The first `limit` listings that pass both tests, nearest first, as `shops` with a `distance_km`.
 * Widening rings are read from the index one after another, so a page in a crowded city sorts a
 * few dozen shops, not thousands. `quick` runs on a whole ring, and `dear` only until the page is
 * full. Each `offset 0` holds the planner to that order. Execute with `nearbyParameters`.
 */
export function nearestListings(quick = sql`true`, dear = sql`true`): SQL {
  return sql`(
    select shops.*
    from json_to_recordset(${sql.placeholder('rings')}) ring(beyond float8, within float8, boxes box[]),
    lateral (
      select * from (
        select *, ${haversineKm} as distance_km from listings
        where point(lng, lat) <@ any(ring.boxes) and ${quick} offset 0
      ) boxed
      where distance_km > ring.beyond and distance_km <= ring.within
        and (distance_km, search_name collate "C", id) >
          (${sql.placeholder('afterKm')}, ${sql.placeholder('afterName')}, ${sql.placeholder('afterId')})
      order by distance_km, search_name collate "C", id offset 0
    ) shops
    where ${dear}
    limit ${sql.placeholder('limit')}
  ) shops`;
}

/** In PostgreSQL's notation. */
export function boxesAround(centre: Point, radiusKm: number): string[] {
  return splitAtAntimeridian(boxAround(centre, radiusKm + MILLIMETRE)).map(
    ({ south, west, north, east }) => `${west},${south},${east},${north}`,
  );
}

/** The radius is inclusive, and distances are rounded. */
export function edgeOf({ radiusKm }: Area): number {
  return radiusKm + MILLIMETRE / 2;
}

export function nearbyParameters(
  area: Area,
  after: NearbyKey | null,
  limit: number,
): Record<string, unknown> {
  const [afterKm, afterName, afterId] = after ?? BEFORE_ALL;
  const edge = edgeOf(area);
  const edges = RING_WIDTHS_KM.map(
    (width) => Math.max(0, afterKm) + width,
  ).filter((within) => within < edge);
  const rings = [...edges, edge].map((within, index) => ({
    beyond: edges[index - 1] ?? -1,
    within,
    boxes: boxesAround(area, within),
  }));
  return {
    lat: area.lat,
    lng: area.lng,
    rings: JSON.stringify(rings),
    afterKm,
    afterName,
    afterId,
    limit,
  };
}
