import * as z from 'zod';
import { LIMITS } from '../limits';
import { listOf, paging, type Call } from './call';
import { oneCustomer } from './customers';
import { requiredLine, uuid, wholeNumber } from './fields';

export const POINTS_REASONS = ['visit', 'redeem', 'adjust'] as const;

const ledgerEntry = z.object({
  id: uuid,
  delta: z.number(),
  reason: z.enum(POINTS_REASONS),
  note: z.string().nullable(),
  appointmentId: uuid.nullable(),
  balanceAfter: z.number(),
  createdAt: z.string(),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const adjustment = z.object({
  delta: wholeNumber('Points', -LIMITS.points, LIMITS.points).refine(
    (delta) => delta !== 0,
    'An adjustment of 0 points would change nothing',
  ),
  note: requiredLine('A reason', LIMITS.reasonChars),
});

const balance = z.object({ balance: z.number() });

export const pointsCalls = {
  readLedger: {
    method: 'GET',
    path: '/shops/:shopId/customers/:customerId/points',
    access: 'member',
    summary: 'Read a balance and its transactions, newest first',
    input: oneCustomer.extend(paging),
    output: listOf(ledgerEntry).extend(balance.shape),
  },
  redeemReward: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/redeem',
    access: 'owner',
    summary: "Trade a threshold's worth of points for the reward",
    input: oneCustomer.extend({ id: uuid.optional() }),
    output: balance,
  },
  adjustPoints: {
    method: 'POST',
    path: '/shops/:shopId/customers/:customerId/points/adjust',
    access: 'owner',
    summary: 'Add or take points, with a reason that the customer sees',
    input: oneCustomer.extend({ ...adjustment.shape, id: uuid.optional() }),
    output: balance,
  },
} satisfies Record<string, Call>;
