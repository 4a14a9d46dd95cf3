import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { plainText } from '../typed-text';
import { type Call, listOf } from './call';
import {
  characterCount,
  latitude,
  line,
  longitude,
  queryNumber,
} from './fields';
import { shopDetails } from './shops';

export const queryPoint = z.object({
  lat: queryNumber(phrase('Latitude'), -90, 90).pipe(latitude),
  lng: queryNumber(phrase('Longitude'), -180, 180).pipe(longitude),
});

export const place = z.object({
  label: z.string().describe('The name, then the area'),
  name: z.string().describe('A town, a street, or a house on a street'),
  area: z.string(),
  country: z
    .string()
    .nullable()
    .describe('ISO 3166, two letters. Null on the open sea'),
  pasted: z
    .boolean()
    .optional()
    .describe('The query was coordinates or a map link'),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['house', 'street', 'city']),
  partial: z
    .boolean()
    .describe('The query named a street or a house that is not known here'),
});
export type Place = z.infer<typeof place>;

const surroundings = z.object({
  town: z.string().nullable().describe('Null far from every town'),
  country: z
    .string()
    .nullable()
    .describe('ISO 3166, two letters. Null on the open sea'),
  timeZone: z.string(),
  currency: z.string(),
});
export type Surroundings = z.infer<typeof surroundings>;

const path = z.array(z.number()).describe('lat, lng, lat, lng…');
const mapLabel = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export const ROAD_CLASSES = ['major', 'minor', 'local'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

const baseMap = z.object({
  land: z.array(path).describe('Rings, filled even-odd'),
  lakes: z.array(path).describe('Rings, filled even-odd'),
  borders: z.array(path),
  towns: z.array(mapLabel.extend({ population: z.number() })),
  roads: z.array(
    z.object({
      name: z.string().nullable(),
      roadClass: z.enum(ROAD_CLASSES),
      path,
    }),
  ),
  houses: z.array(mapLabel),
});
export type BaseMap = z.infer<typeof baseMap>;

export const MAP_ZOOM = { min: 2, max: 19 } as const;

/** Longitudes run past 180, so that a view across that meridian stays one box. */
const viewport = z.object({
  south: queryNumber(phrase('South'), -90, 90),
  west: queryNumber(phrase('West'), -540, 540),
  north: queryNumber(phrase('North'), -90, 90),
  east: queryNumber(phrase('East'), -540, 540),
  zoom: queryNumber(phrase('Zoom'), MAP_ZOOM.min, MAP_ZOOM.max),
});
export type Viewport = z.output<typeof viewport>;

export const placeCalls = {
  findPlaces: {
    method: 'GET',
    path: '/places',
    access: 'anyone',
    guests: true,
    summary:
      'Look up an address, a town, a postcode, coordinates or a map link; give lat and lng to prefer nearby',
    input: queryPoint.partial().extend({
      q: line(phrase('Search'), LIMITS.linkChars)
        .overwrite(plainText)
        .refine(
          (text) =>
            /https?:/i.test(text) || characterCount(text) <= LIMITS.searchChars,
          fault('{field} can have at most {maxChars} characters', {
            field: phrase('Search'),
            maxChars: LIMITS.searchChars,
          }),
        ),
      country: shopDetails.shape.country.describe(
        "The device's, which decides between towns of one name",
      ),
    }),
    output: listOf(place),
  },
  readSurroundings: {
    method: 'GET',
    path: '/places/surroundings',
    access: 'anyone',
    guests: true,
    summary: 'Read the town, time zone and currency at a point',
    input: queryPoint.extend({
      country: shopDetails.shape.country.describe(
        'Of the address, which decides near a border',
      ),
    }),
    output: surroundings,
  },
  readBaseMap: {
    method: 'GET',
    path: '/places/map',
    access: 'anyone',
    guests: true,
    summary: 'Read the outlines, towns and streets to draw in a viewport',
    input: viewport,
    output: baseMap,
  },
} satisfies Record<string, Call>;
