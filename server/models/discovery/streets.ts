import type { BaseMap, RoadClass } from '@barbershop/core/contract/places';
import type { Box, Point } from '@barbershop/core/distance';
import {
  and,
  arrayOverlaps,
  desc,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  sql,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type Db, insertRows } from '../database';
import { streetParts, streets } from '../schema/streets';

export type StreetPart = typeof streetParts.$inferSelect;
export type IndexedStreet = Omit<typeof streets.$inferSelect, 'id'>;

const MOST_CANDIDATES = 40;
const MOST_ROADS = 4000;
const KEYS_PER_PAGE = 500;

/** Lets searches go on, and makes a second import wait its turn. */
export async function lockStreets(tx: Db): Promise<void> {
  await tx.execute(sql`lock table ${streetParts} in exclusive mode`);
}

export async function saveStreetParts(
  tx: Db,
  parts: StreetPart[],
): Promise<void> {
  const keys = Object.keys(getTableColumns(streetParts));
  const names = keys.map(toSnakeCase);
  const kept = sql.raw(names.map((name) => `street_parts.${name}`).join());
  const given = sql.raw(names.map((name) => `excluded.${name}`).join());
  await tx.execute(sql`${insertRows(streetParts, keys, parts)}
    on conflict (osm_id) do update set (${sql.raw(names.join())}) = (${given})
    where (${kept}) is distinct from (${given})`);
}

/** Yields the parts of every street name, a page of names at a time. */
export async function* namesakeParts(tx: Db): AsyncGenerator<StreetPart[][]> {
  await tx.execute(sql`analyze ${streetParts}`);
  for (let after = ''; ;) {
    const keys = tx
      .selectDistinct({ key: streetParts.streetKey })
      .from(streetParts)
      .where(gt(streetParts.streetKey, after))
      .orderBy(streetParts.streetKey)
      .limit(KEYS_PER_PAGE);
    const parts = await tx
      .select()
      .from(streetParts)
      .where(inArray(streetParts.streetKey, keys))
      .orderBy(streetParts.streetKey, streetParts.osmId);
    if (parts.length === 0) return;
    const groups: StreetPart[][] = [];
    for (const part of parts) {
      if (part.streetKey !== after) groups.push([]);
      groups.at(-1)?.push(part);
      after = part.streetKey ?? after;
    }
    yield groups;
  }
}

export async function replaceStreets(
  tx: Db,
  pages: AsyncIterable<IndexedStreet[]>,
): Promise<void> {
  const keys = Object.keys(getTableColumns(streets)).filter(
    (key) => key !== 'id',
  );
  await tx.delete(streets);
  for await (const page of pages)
    await tx.execute(insertRows(streets, keys, page));
  await tx.execute(sql`analyze ${streets}`);
}

/** The streets with one of `anyOf`, those that meet most `groups` first, then the nearest. */
export async function streetsWithTerms(
  db: Db,
  { anyOf, groups }: { anyOf: string[]; groups: string[][] },
  around: Point | undefined,
): Promise<Omit<IndexedStreet, 'terms'>[]> {
  if (anyOf.length === 0) return [];
  const { name, town, area, lat, lng, houses, terms } = streets;
  const met = groups.map((group) => sql`(${arrayOverlaps(terms, group)})::int`);
  const distance = around
    ? sql`point(${lat}, ${lng}) <-> point(${around.lat}, ${around.lng})`
    : streets.id;
  // Shown a long list, the planner would scan the table, which is ten times slower than the index.
  const hasTerm = sql`${terms} && (select ${sql.param(anyOf)}::text[])`;
  return db
    .select({ name, town, area, lat, lng, houses })
    .from(streets)
    .where(hasTerm)
    .orderBy(desc(sql.join(met, sql` + `)), distance)
    .limit(MOST_CANDIDATES);
}

/** Where there are too many to draw, the larger roads. */
export function roadsIn(
  db: Db,
  box: Box,
  classes: RoadClass[],
): Promise<BaseMap['roads']> {
  const { name, path, roadClass } = streetParts;
  return db
    .select({ name, path, roadClass: sql<RoadClass>`${roadClass}` })
    .from(streetParts)
    .where(
      and(
        isNotNull(roadClass),
        inArray(roadClass, classes),
        sql`box(point(west, south), point(east, north)) &&
          box(point(${box.west}, ${box.south}), point(${box.east}, ${box.north}))`,
      ),
    )
    .orderBy(
      sql`array_position(${sql.param(classes)}::text[], ${roadClass})`,
      desc(sql`north - south + east - west`),
    )
    .limit(MOST_ROADS);
}

export function houseNumbersIn(db: Db, box: Box): Promise<BaseMap['houses']> {
  return db
    .select({
      name: sql<string>`house_number`,
      lat: sql<number>`(south + north) / 2`,
      lng: sql<number>`(west + east) / 2`,
    })
    .from(streetParts)
    .where(
      sql`house_number is not null and point(west, south) <@ box(point(${box.west}, ${box.south}), point(${box.east}, ${box.north}))`,
    )
    .limit(MOST_ROADS);
}
