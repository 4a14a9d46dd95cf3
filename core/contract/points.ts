import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { CHART_MONTHS, LAPSED_DAYS, THRESHOLD_UNDO_DAYS } from '../points';
import { type Call, listOf, noInput, paging } from './call';
import { customer, oneCustomer } from './customers';
import { queryNumber, requiredLine, uuid, wholeNumber } from './fields';
import { inShop, shop, shopSettings } from './shops';

export const POINTS_REASONS = ['visit', 'redeem', 'adjust'] as const;
export const POINTS_GROUPS = ['ready', 'close', 'due', 'lapsed'] as const;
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
  referralPoints: z.number().describe('0 while Bring a friend is off'),
  dueBack: z
    .boolean()
    .describe('Past their usual gap between visits, with nothing booked'),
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
  delta: wholeNumber(phrase('Points'), -LIMITS.points, LIMITS.points).refine(
    (delta) => delta !== 0,
    fault('An adjustment of 0 points would change nothing'),
  ),
  note: requiredLine(phrase('A reason'), LIMITS.reasonChars),
});

const thresholdChange = z
  .object({ from: z.number(), to: z.number() })
  .describe('The last change of the threshold, while it can be undone');

const posting = oneCustomer.extend({ id: uuid.optional() });
const posted = z.object({ balance: z.number(), transactionId: uuid });
export type Posted = z.infer<typeof posted>;

export const pointsCalls = {
  listPointsCards: {
    method: 'GET',
    path: '/me/points',
    access: 'customer',
    guests: true,
    summary: 'List your points at each shop, nearest to a reward first',
    input: noInput,
    output: listOf(pointsCard),
  },
  readLedger: {
    method: 'GET',
    path: '/shops/:shopId/customers/:customerId/points',
    access: 'member',
    guests: true,
    summary: 'Read a balance and its transactions, newest first',
    input: oneCustomer.extend(paging),
    output: listOf(ledgerEntry).extend(pointsCard.shape),
  },
  redeemReward: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/redeem',
    access: 'staff',
    summary: "Trade a threshold's worth of points for the reward",
    input: posting.extend({
      expectedThreshold: z
        .number()
        .optional()
        .describe('Refused with `threshold_changed` if it differs'),
    }),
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
      rewardsCostCents: z
        .number()
        .describe("What rewards took off this month's visits"),
      friendsBrought: z
        .number()
        .describe('Who came by a link and completed a visit'),
      lastChange: thresholdChange.nullable(),
      groups: z.record(z.enum(POINTS_GROUPS), z.number()),
      months: z.array(pointsMonth),
    }),
  },
  listPointsGroup: {
    method: 'GET',
    path: '/shops/:shopId/points/customers',
    access: 'owner',
    summary: `List who has a reward ready, is one visit away, is due back, or holds points and has not come for ${LAPSED_DAYS} days`,
    input: inShop.extend({
      group: z.enum(
        POINTS_GROUPS,
        fault('Group must be one of {groups}', {
          groups: POINTS_GROUPS.join(', '),
        }),
      ),
      ...paging,
    }),
    output: listOf(customer),
  },
  undoThreshold: {
    method: 'POST',
    path: '/shops/:shopId/points/threshold/undo',
    access: 'owner',
    summary: `Undo the last change of the threshold and its adjustments, within ${THRESHOLD_UNDO_DAYS} days`,
    input: inShop.extend({ id: uuid.optional() }),
    output: shop,
  },
  previewThreshold: {
    method: 'GET',
    path: '/shops/:shopId/points/threshold-preview',
    access: 'owner',
    summary:
      'See what another threshold would do, and who would lose a ready reward',
    input: inShop.extend({
      threshold: queryNumber(
        phrase('Points per reward'),
        1,
        LIMITS.points,
      ).pipe(shopSettings.shape.pointsRewardThreshold),
      undoLast: z
        .enum(['true', 'false'])
        .optional()
        .describe('If `true`, after undoing the last change'),
      ...paging,
    }),
    output: listOf(customer).extend({
      rewardsBefore: z.number().describe('Rewards that are ready now'),
      rewardsAfter: z.number(),
      rewardsKeepingProgress: z.number(),
      losing: z.number().describe('How many the whole list holds'),
      holders: z.number().describe('Balances that `keepProgress` would scale'),
      pointsAdded: z.number().describe('What `keepProgress` would add in all'),
    }),
  },
} satisfies Record<string, Call>;
