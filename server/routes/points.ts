import type { Posted } from '@barbershop/core/contract/points';
import { adjustmentRefusal, redemptionRefusal } from '@barbershop/core/points';
import { notFound } from '@barbershop/core/refusal';
import type { Link } from '../models/customers';
import { wholeList } from '../models/paging';
import { readEntries, readRedemption, type NewEntry } from '../models/points';
import {
  findCardAsBarber,
  findCardAsCustomer,
  readCardsOf,
} from '../models/points-cards';
import { once } from '../models/receipts';
import type { Turn } from './appointment-changes';
import { withCustomer } from './customers';
import { enterInLedger } from './points-award';
import type { Context, Routes } from './route';

/** Posts the entry that `decide` makes of the current balance, once however often it is sent. */
function postOnce(
  context: Context,
  input: Link & { id?: string | undefined },
  decide: (turn: Turn, balance: number) => NewEntry | Promise<NewEntry>,
): Promise<Posted> {
  return withCustomer(context, input, (turn, { id, balance }) =>
    once(turn.tx, context, input, async () =>
      enterInLedger(
        turn,
        { customerId: id, balance },
        await decide(turn, balance),
      ),
    ),
  );
}

export const pointsRoutes = {
  listPointsCards: async (_, { db, caller }) =>
    wholeList(await readCardsOf(db, { customerId: caller.id })),

  async readLedger({ shopId, customerId, ...page }, { db, caller }) {
    const link = { shopId, customerId };
    const isBarber = caller.shopId === shopId;
    const isCustomer = caller.role === 'customer' && caller.id === customerId;
    if (!isBarber && !isCustomer) throw notFound('Points card');
    const findCard = isBarber ? findCardAsBarber : findCardAsCustomer;
    const [card] = await findCard(db, link);
    if (!card) throw notFound('Points card');
    return { ...card, ...(await readEntries(db, link, page)) };
  },

  redeemReward: (input, context) =>
    postOnce(context, input, ({ shop }, balance) => {
      const refusal = redemptionRefusal(balance, shop.pointsRewardThreshold);
      if (refusal) throw refusal;
      return {
        reason: 'redeem',
        delta: -shop.pointsRewardThreshold,
        note: shop.rewardDescription,
      };
    }),

  adjustPoints: (input, context) =>
    postOnce(context, input, (_, balance) => {
      const refusal = adjustmentRefusal(balance, input.delta);
      if (refusal) throw refusal;
      return { reason: 'adjust', delta: input.delta, note: input.note };
    }),

  undoRedemption: (input, context) =>
    postOnce(context, input, async ({ tx }) => {
      const { delta } = await readRedemption(tx, input, input.transactionId);
      return {
        reason: 'adjust',
        delta: -delta,
        note: 'Redemption undone',
        undoesId: input.transactionId,
      };
    }),
} satisfies Partial<Routes>;
