import * as z from 'zod';
import { LIMITS } from '../limits';
import { listOf, nothing, paging, type Call } from './call';
import {
  latitude,
  longitude,
  name,
  phone,
  requiredLine,
  searchText,
  toggle,
  uuid,
  wholeNumber,
} from './fields';

export const shop = z.object({
  id: uuid,
  name: z.string(),
  barberName: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean().describe("The pin is still at its city's centre"),
  timeZone: z.string(),
  shopOffsetMin: z.number().describe('Minutes east of UTC, now'),
  today: z.string().describe("The date in the shop's zone"),
  currency: z.string(),
  currencyLocked: z.boolean(),
  discoverable: z.boolean(),
  cancelCutoffHours: z.number(),
  slotStepMin: z.number(),
  autoConfirm: z.boolean(),
  pointsRewardThreshold: z.number(),
  rewardDescription: z.string(),
  fromPriceCents: z
    .number()
    .nullable()
    .describe('Null when no service is active'),
  hasHours: z.boolean(),
  setUp: z
    .boolean()
    .describe('Weekly hours, the last step of setup, were once saved'),
  following: z.boolean(),
  balance: z.number().describe("The caller's points at this shop"),
});
export type Shop = z.infer<typeof shop>;

export function takesBookings(
  which: Shop,
): which is Shop & { fromPriceCents: number } {
  return which.hasHours && which.fromPriceCents !== null;
}

export const inShop = z.object({ shopId: uuid });

export const shopDetails = z.object({
  name,
  address: requiredLine('Address', LIMITS.addressChars),
  lat: latitude,
  lng: longitude,
  approximate: toggle.optional(),
  timeZone: requiredLine('Time zone', 64).optional(),
  currency: z
    .string('Enter a currency code such as USD')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a currency code such as USD')
    .optional(),
  phone: phone.optional(),
});

export const shopSettings = z.object({
  discoverable: toggle,
  cancelCutoffHours: wholeNumber('Cancellation cutoff', 0, LIMITS.cutoffHours),
  slotStepMin: wholeNumber(
    'Slot step',
    LIMITS.slotStepMin.min,
    LIMITS.slotStepMin.max,
  ),
  autoConfirm: toggle,
  pointsRewardThreshold: wholeNumber('Points per reward', 1, LIMITS.points),
  rewardDescription: requiredLine('Reward', LIMITS.nameChars),
});

export const shopCalls = {
  openShop: {
    method: 'POST',
    path: '/shops',
    access: 'barber',
    summary:
      'Open your shop; zone and currency follow from the place unless given',
    input: shopDetails.extend(shopSettings.partial().shape),
    output: shop,
  },
  searchShops: {
    method: 'GET',
    path: '/shops',
    access: 'member',
    summary: 'Find shops by shop or barber name',
    input: z.object({ q: searchText.default(''), ...paging }),
    output: listOf(shop),
  },
  listMyShops: {
    method: 'GET',
    path: '/me/shops',
    access: 'account',
    summary: 'List your own shop, or the shops you follow',
    input: z.object(paging),
    output: listOf(shop),
  },
  readShop: {
    method: 'GET',
    path: '/shops/:shopId',
    access: 'member',
    summary: 'Read a shop',
    input: inShop,
    output: shop,
  },
  editShop: {
    method: 'PATCH',
    path: '/shops/:shopId',
    access: 'owner',
    summary: "Change your shop's details or settings",
    input: inShop.extend({
      ...shopDetails.partial().shape,
      ...shopSettings.partial().shape,
      keepProgress: toggle
        .optional()
        .describe('With a higher threshold, scale every balance to match'),
    }),
    output: shop,
  },
  followShop: {
    method: 'PUT',
    path: '/shops/:shopId/follow',
    access: 'customer',
    summary: 'Add a shop to My barbers',
    input: inShop,
    output: nothing,
  },
  unfollowShop: {
    method: 'DELETE',
    path: '/shops/:shopId/follow',
    access: 'customer',
    summary: 'Hide a shop from My barbers, keeping history and points',
    input: inShop,
    output: nothing,
  },
} satisfies Record<string, Call>;
