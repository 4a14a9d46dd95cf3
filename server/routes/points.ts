import type { Posted } from '@barbershop/core/contract/points';
import { adjustmentRefusal } from '@barbershop/core/points';
import { notFound } from '@barbershop/core/refusal';
import type { Link } from '../models/customers/customers';
import { wholeList } from '../models/paging';
import {
  findCardAsBarber,
  findCardAsCustomer,
  readCardsOf,
} from '../models/points/cards';
import { readEntries, readRedemption } from '../models/points/ledger';
import { once } from '../models/receipts';
import {
  enterInLedger,
  giveBack,
  type Purse,
  redeem,
} from '../operations/points/ledger';
import { type Turn, withCustomer } from '../operations/turn';
import { wordedEntry } from '../services/notices/points-words';
import { inLanguage } from '../services/speakers';
import type { Context, Routes } from './route';

/** Runs `post` on the customer's current balance, once however often the call is sent. */
function postOnce(
  context: Context,
  input: Link & { id?: string | undefined },
  post: (turn: Turn, purse: Purse) => Promise<string>,
): Promise<Posted> {
  return withCustomer(context, input, (turn, { id, balance }) =>
    once(turn.tx, context, input, async () => {
      const purse = { customerId: id, balance };
      const transactionId = await post(turn, purse);
      return { balance: purse.balance, transactionId };
    }),
  );
}

export const pointsRoutes = {
  listPointsCards: async (_, { db, caller, now }) =>
    wholeList(await readCardsOf(db, { customerId: caller.id, now })),

  async readLedger(
    { shopId, customerId, ...page },
    { db, caller, language, now },
  ) {
    const link = { shopId, customerId };
    const isBarber = caller.shopId === shopId;
    const isCustomer = caller.role === 'customer' && caller.id === customerId;
    if (!isBarber && !isCustomer) throw notFound('Points card');
    const findCard = isBarber ? findCardAsBarber : findCardAsCustomer;
    const [card] = await findCard(db, { ...link, now });
    if (!card) throw notFound('Points card');
    const { items, next } = await readEntries(db, link, page);
    return {
      ...card,
      items: inLanguage(language, () => items.map(wordedEntry)),
      next,
    };
  },

  redeemReward: (input, context) =>
    postOnce(context, input, (turn, purse) =>
      redeem(turn, purse, input.expectedThreshold),
    ),

  adjustPoints: (input, context) =>
    postOnce(context, input, (turn, purse) => {
      const refusal = adjustmentRefusal(purse.balance, input.delta);
      if (refusal) throw refusal;
      return enterInLedger(turn, purse, {
        reason: 'adjust',
        delta: input.delta,
        note: input.note,
      });
    }),

  undoRedemption: (input, context) =>
    postOnce(context, input, async (turn, purse) =>
      giveBack(
        turn,
        purse,
        await readRedemption(turn.tx, input, input.transactionId),
      ),
    ),
} satisfies Partial<Routes>;
