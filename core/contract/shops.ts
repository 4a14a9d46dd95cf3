import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { listOf, nothing, paging, type Call } from './call';
import {
  latitude,
  longitude,
  name,
  paragraph,
  phone,
  requiredLine,
  searchText,
  toggle,
  uuid,
  wholeNumber,
} from './fields';

const ABOUT_CHARS = 600;
const DOOR_NOTE_CHARS = 200;

export const shop = z.object({
  id: uuid,
  name: z.string(),
  slug: z.string(),
  url: z.string().describe('The public page, which survives a rename'),
  about: z.string().nullable(),
  barberName: z.string(),
  photoUrl: z.string().nullable(),
  gallery: z.array(z.object({ id: uuid, url: z.string() })),
  phone: z.string().nullable(),
  address: z.string(),
  doorNote: z.string().nullable().describe('How to find the door'),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean().describe('The pin may not be on the door'),
  country: z.string().describe('ISO 3166, two letters'),
  timeZone: z.string(),
  shopOffsetMin: z.number().describe('Minutes east of UTC, now'),
  today: z.string().describe("The date in the shop's zone"),
  currency: z.string(),
  currencyLocked: z.boolean(),
  discoverable: z.boolean(),
  newCustomers: z.boolean().describe('Whether a newcomer may book'),
  cancelCutoffHours: z.number(),
  slotStepMin: z.number(),
  autoConfirm: z.boolean(),
  pointsRewardThreshold: z.number(),
  rewardDescription: z.string(),
  rewardValueCents: z
    .number()
    .nullable()
    .describe(
      "Taken off a visit: 0 for a gift, null for the visit's dearest service",
    ),
  referralPoints: z.number().describe('0 while Bring a friend is off'),
  fromPriceCents: z
    .number()
    .nullable()
    .describe('Null when no service is active'),
  hasHours: z.boolean(),
  setUp: z
    .boolean()
    .describe('Weekly hours, the last step of setup, were once saved'),
  mayBook: z
    .boolean()
    .describe('False for a caller who must contact the shop to book'),
  confirmsAtOnce: z
    .boolean()
    .describe("Whether the caller's request needs no answer"),
  following: z.boolean(),
  balance: z.number().describe("The caller's points at this shop"),
  staffId: uuid.nullable().describe("The caller's chair at this shop"),
  isOwner: z.boolean(),
});
export type Shop = z.infer<typeof shop>;

export function takesBookings(
  which: Shop,
): which is Shop & { fromPriceCents: number } {
  return which.hasHours && which.fromPriceCents !== null;
}

export const inShop = z.object({ shopId: uuid });

const COUNTRY_HINT = fault('Enter a country code such as US');
const CURRENCY_HINT = fault('Enter a currency code such as USD');

export const shopDetails = z.object({
  name,
  address: requiredLine(phrase('Address'), LIMITS.addressChars),
  lat: latitude,
  lng: longitude,
  approximate: toggle.optional(),
  country: z
    .string(COUNTRY_HINT)
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, COUNTRY_HINT)
    .optional(),
  timeZone: requiredLine(phrase('Time zone'), 64).optional(),
  currency: z
    .string(CURRENCY_HINT)
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, CURRENCY_HINT)
    .optional(),
  phone: phone.optional(),
  about: paragraph(phrase('About the shop'), ABOUT_CHARS).optional(),
  doorNote: paragraph(phrase('Finding the door'), DOOR_NOTE_CHARS).optional(),
});

export const shopSettings = z.object({
  discoverable: toggle,
  newCustomers: toggle,
  cancelCutoffHours: wholeNumber(
    phrase('Cancellation cutoff'),
    0,
    LIMITS.cutoffHours,
  ),
  slotStepMin: wholeNumber(
    phrase('Slot step'),
    LIMITS.slotStepMin.min,
    LIMITS.slotStepMin.max,
  ),
  autoConfirm: toggle,
  pointsRewardThreshold: wholeNumber(
    phrase('Points per reward'),
    1,
    LIMITS.points,
  ),
  rewardDescription: requiredLine(phrase('Reward'), LIMITS.nameChars),
  rewardValueCents: wholeNumber(
    phrase('Reward value'),
    0,
    LIMITS.priceCents,
  ).nullable(),
  referralPoints: wholeNumber(phrase('Points for a friend'), 0, LIMITS.points),
});

export const shopCalls = {
  openShop: {
    method: 'POST',
    path: '/shops',
    access: 'barber',
    summary:
      'Open your shop; country, zone and currency follow from the place unless given',
    input: shopDetails.extend({
      ...shopSettings.partial().shape,
      id: uuid.optional(),
    }),
    output: shop,
  },
  searchShops: {
    method: 'GET',
    path: '/shops',
    access: 'anyone',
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
    access: 'anyone',
    guests: true,
    summary: 'Read a shop',
    input: inShop,
    output: shop,
  },
  readPublicShop: {
    method: 'GET',
    path: '/public/shops/:slug',
    access: 'anyone',
    guests: true,
    summary: 'Read a shop by the last part of its public address',
    input: z.object({
      // A link that ends a sentence takes the full stop along. The lookbehind keeps this linear.
      slug: searchText.overwrite((slug) =>
        slug.replace(/(?<!\p{P})\p{P}+$/u, ''),
      ),
    }),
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
      undoLast: toggle
        .optional()
        .describe('With a threshold, undo the last change of it first'),
      expectedThreshold: z
        .number()
        .optional()
        .describe('Refused with `changed_elsewhere` if the saved one differs'),
      id: uuid.optional(),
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
