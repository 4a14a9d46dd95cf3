import { notFound } from '@barbershop/core/refusal';
import { wholeList } from '../models/paging';
import { hasReceipt, once } from '../models/receipts';
import { dropWaits, listWaits, type Whose } from '../models/waitlist/entries';
import { joinWaitlist } from '../operations/book/waitlist';
import { takeTurn } from '../operations/turn';
import type { Member, Routes } from './route';

function waitsOpenTo({ id, role, shopId }: Member): Whose {
  return role === 'barber' && shopId ? { shopId } : { customerId: id };
}

export const waitlistRoutes = {
  joinWaitlist: (input, context) =>
    takeTurn(context, input.shopId, async (turn) => ({
      id: await joinWaitlist(turn, context.caller.id, input),
    })),

  listWaits: async ({ date }, { db, caller, now }) =>
    wholeList(await listWaits(db, waitsOpenTo(caller), now, date)),

  async leaveWaitlist(input, context) {
    const { db, caller, now } = context;
    const whose = { ...waitsOpenTo(caller), waitId: input.waitId };
    if (await hasReceipt(db, context, input)) return;
    const [wait] = await listWaits(db, whose, now);
    if (!wait) throw notFound('Item');
    await takeTurn(context, wait.shopId, ({ tx }) =>
      once(tx, context, input, () => dropWaits(tx, whose)),
    );
  },
} satisfies Partial<Routes>;
