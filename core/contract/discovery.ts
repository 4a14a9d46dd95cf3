import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { clockTime, closingTime } from './availability';
import { type Call, listOf, paging } from './call';
import { calendarDate, queryNumber, searchText, uuid } from './fields';
import { queryPoint } from './places';
import { service } from './services';
import { shop } from './shops';

export const DEFAULT_RADIUS_KM = 10;
export const MOST_CHOSEN_SHOPS = 50;

const pin = shop
  .pick({ id: true, name: true, lat: true, lng: true, currency: true })
  .extend({
    fromPriceCents: z
      .number()
      .describe('The lowest price among the services that pass the filters'),
  });
export type ShopPin = z.infer<typeof pin>;

const listing = shop
  .pick({
    barberName: true,
    photoUrl: true,
    address: true,
    approximate: true,
    pointsRewardThreshold: true,
    rewardDescription: true,
  })
  .extend({
    ...pin.shape,
    distanceKm: z.number(),
    openNow: z.boolean(),
    nextFreeAt: z
      .string()
      .nullable()
      .describe('On the day asked for, or else in the next 30 days'),
    nextFreeTimes: z
      .array(z.string())
      .describe("`nextFreeAt` and up to two more of that service's"),
    nextFreeService: service
      .pick({ id: true, name: true, durationMin: true, priceCents: true })
      .nullable(),
    shopOffsetMin: z
      .number()
      .describe("The shop's minutes east of UTC at `nextFreeAt`"),
  });
export type Listing = z.infer<typeof listing>;

const DAY_HINT = fault('Give today, tomorrow or a real date as YYYY-MM-DD');

const search = queryPoint.extend({
  radiusKm: queryNumber(phrase('Radius in km'), 0.001, LIMITS.radiusKm).default(
    DEFAULT_RADIUS_KM,
  ),
  q: searchText
    .default('')
    .describe("Words of a service's, shop's or barber's name"),
  freeOn: z
    .string(DAY_HINT)
    .refine(
      (day) =>
        day === 'today' ||
        day === 'tomorrow' ||
        calendarDate.safeParse(day).success,
      DAY_HINT,
    )
    .optional()
    .describe(
      "Only shops with a free slot `today`, `tomorrow` or on a date, in the shop's zone",
    ),
  freeFrom: clockTime
    .optional()
    .describe("With `freeOn`, the earliest start on the shop's clock"),
  freeTo: closingTime.optional().describe('With `freeOn`, the latest start'),
  maxPriceCents: queryNumber(phrase('Highest price'), 0, LIMITS.priceCents)
    .pipe(z.int(fault('Highest price must be a whole number')))
    .optional(),
});
export type ShopSearch = z.output<typeof search>;

const shopIds = z
  .string(fault('Give shop ids, separated by commas'))
  .transform((text) => text.split(','))
  .pipe(
    z
      .array(uuid)
      .max(
        MOST_CHOSEN_SHOPS,
        fault('Give at most {most} shops', { most: MOST_CHOSEN_SHOPS }),
      ),
  );

const overview = z.object({
  pins: z.array(pin).describe('Nearest first'),
  complete: z
    .boolean()
    .describe('False when more shops match than there are pins'),
  nearestKm: z
    .number()
    .nullable()
    .describe('With no pins, how far the nearest match within 50 km is'),
});
export type Overview = z.infer<typeof overview>;

export const discoveryCalls = {
  discoverShops: {
    method: 'GET',
    path: '/discover',
    access: 'anyone',
    guests: true,
    summary:
      'List the shops around a point, nearest first, each with its next free time',
    input: search.extend({
      shopIds: shopIds.optional().describe('Only these, separated by commas'),
      ...paging,
    }),
    output: listOf(listing),
  },
  surveyShops: {
    method: 'GET',
    path: '/discover/overview',
    access: 'anyone',
    guests: true,
    summary:
      'Get the pins of a search, or the distance to the nearest shop beyond it',
    input: search,
    output: overview,
  },
} satisfies Record<string, Call>;
