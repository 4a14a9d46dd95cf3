import type { RoadClass } from '@barbershop/core/contract/places';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

/** Roads and houses as OpenStreetMap has them. Its ids make an import repeatable. */
export const streetParts = pgTable(
  'street_parts',
  {
    osmId: text().primaryKey(),
    /** The same for every part of one street name in one town. Null for a road without a name. */
    streetKey: text(),
    name: text(),
    town: text().notNull(),
    area: text().notNull(),
    roadClass: text().$type<RoadClass>(),
    houseNumber: text(),
    /** lat, lng, lat, lng… A house has one point. */
    path: jsonb().$type<number[]>().notNull(),
    south: doublePrecision().notNull(),
    west: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
  },
  (table) => [
    index().on(table.streetKey),
    index('street_parts_houses')
      .using('gist', sql`point(west, south)`)
      .where(sql`house_number is not null`),
    index('street_parts_extent')
      .using('gist', sql`box(point(west, south), point(east, north))`)
      .where(sql`road_class is not null`),
  ],
);

/** What the geocoder searches, gathered anew from the parts by each import. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    name: text().notNull(),
    town: text().notNull(),
    area: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    houses: jsonb().$type<Record<string, [number, number]>>().notNull(),
    terms: text().array().notNull(),
  },
  (table) => [index().using('gin', table.terms).with({ fastupdate: 'off' })],
);

export const postcodes = pgTable(
  'postcodes',
  {
    /** In capitals, with no space or dash. */
    code: text().notNull(),
    country: text().notNull(),
    town: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.code, table.country] })],
);
