import * as z from 'zod';
import { LIMITS } from '../limits';
import { CHART_MONTHS, LAPSED_DAYS } from '../points';
import { listOf, noInput, paging, type Call } from './call';
import { customer, oneCustomer } from './customers';
import { queryNumber, requiredLine, uuid, wholeNumber } from './fields';
import { inShop, shopSettings } from './shops';

export const POINTS_REASONS = ['visit', 'redeem', 'adjust'] as const;
export const POINTS_GROUPS = ['ready', 'close', 'lapsed'] as const;
export type PointsGroup = (typeof POINTS_GROUPS)[number];

const ledgerEntry = z.object({
  id: uuid,
  delta: z.number(),
  reason: z.enum(POINTS_REASONS),
  note: z
    .string()
    .nullable()
    .describe("An adjustment's reason, or the reward that was redeemed"),
  appointmentId: uuid.nullable(),
  serviceName: z.string().nullable(),
  undoesId: uuid.nullable().describe('The redemption that this gives back'),
  undone: z.boolean(),
  balanceAfter: z.number(),
  createdAt: z.string(),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const pointsCard = z.object({
  shopId: uuid,
  shopName: z.string(),
  shopPhotoUrl: z.string().nullable(),
  shopClosed: z.boolean(),
  customerId: uuid,
  customerName: z.string(),
  customerGone: z.boolean(),
  balance: z.number(),
  pointsRewardThreshold: z.number(),
  rewardDescription: z.string(),
  visitsToGo: z
    .number()
    .nullable()
    .describe('At what this customer usually earns; null if that is nothing'),
});
export type PointsCard = z.infer<typeof pointsCard>;

const pointsMonth = z.object({
  month: z.string().describe("YYYY-MM, in the shop's zone"),
  earned: z.number().describe('From visits'),
  redeemed: z.number().describe('Less the redemptions that were undone'),
});
export type PointsMonth = z.infer<typeof pointsMonth>;

export const adjustment = z.object({
  delta: wholeNumber('Points', -LIMITS.points, LIMITS.points).refine(
    (delta) => delta !== 0,
    'An adjustment of 0 points would change nothing',
  ),
  note: requiredLine('A reason', LIMITS.reasonChars),
});

const posting = oneCustomer.extend({ id: uuid.optional() });
const posted = z.object({ balance: z.number(), transactionId: uuid });
export type Posted = z.infer<typeof posted>;

export const pointsCalls = {
  listPointsCards: {
    method: 'GET',
    path: '/me/points',
    access: 'customer',
    summary: 'List your points at each shop, nearest to a reward first',
    input: noInput,
    output: listOf(pointsCard),
  },
  readLedger: {
    method: 'GET',
    path: '/shops/:shopId/customers/:customerId/points',
    access: 'member',
    summary: 'Read a balance and its transactions, newest first',
    input: oneCustomer.extend(paging),
    output: listOf(ledgerEntry).extend(pointsCard.shape),
  },
  redeemReward: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/redeem',
    access: 'owner',
    summary: "Trade a threshold's worth of points for the reward",
    input: posting,
    output: posted,
  },
  adjustPoints: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/adjust',
    access: 'owner',
    summary: 'Add or take points, with a reason that the customer sees',
    input: posting.extend(adjustment.shape),
    output: posted,
  },
  undoRedemption: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/undo',
    access: 'owner',
    summary: 'Give back the points of a mistaken redemption, once',
    input: posting.extend({ transactionId: uuid }),
    output: posted,
  },
  readPointsOverview: {
    method: 'GET',
    path: '/shops/:shopId/points',
    access: 'owner',
    summary: `Sum up the points program, with its last ${CHART_MONTHS} months`,
    input: inShop,
    output: z.object({
      outstanding: z.number().describe('Points that customers hold'),
      holders: z.number().describe('Customers who hold any'),
      rewardsReady: z.number().describe('Rewards that those points could buy'),
      groups: z.record(z.enum(POINTS_GROUPS), z.number()),
      months: z.array(pointsMonth),
    }),
  },
  listPointsGroup: {
    method: 'GET',
    path: '/shops/:shopId/points/customers',
    access: 'owner',
    summary: `List who has a reward ready, is one visit away, or holds points and has not come for ${LAPSED_DAYS} days`,
    input: inShop.extend({
      group: z.enum(
        POINTS_GROUPS,
        `Group must be one of ${POINTS_GROUPS.join(', ')}`,
      ),
      ...paging,
    }),
    output: listOf(customer),
  },
  previewThreshold: {
    method: 'GET',
    path: '/shops/:shopId/points/threshold-preview',
    access: 'owner',
    summary: 'List who would lose a ready reward at a higher threshold',
    input: inShop.extend({
      threshold: queryNumber('Points per reward', 1, LIMITS.points).pipe(
        shopSettings.shape.pointsRewardThreshold,
      ),
      ...paging,
    }),
    output: listOf(customer).extend({
      losing: z.number().describe('How many the whole list holds'),
      holders: z.number().describe('Balances that `keepProgress` would scale'),
      pointsAdded: z.number().describe('What `keepProgress` would add in all'),
    }),
  },
} satisfies Record<string, Call>;
