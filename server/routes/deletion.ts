import { endSessionsOf, readAccount } from '../models/credentials';
import { closeShop, findLinkedShopIds } from '../models/erasure';
import { dropCodesOf } from '../models/mailed-codes';
import { changeProfile } from '../models/profiles';
import { lockShop } from '../models/shops';
import { cancelUpcoming } from './appointment-changes';
import type { Routes } from './route';

export const deletionRoutes = {
  /** What others see changes at once. The purge job erases the data. */
  deleteAccount: (_, { transaction, caller, now }) =>
    transaction(async (tx) => {
      for (const shopId of await findLinkedShopIds(tx, caller.id)) {
        await cancelUpcoming(
          { tx, shop: await lockShop(tx, shopId), role: 'customer', now },
          caller.id,
        );
      }
      if (caller.shopId) {
        await cancelUpcoming({
          tx,
          shop: await lockShop(tx, caller.shopId),
          role: 'barber',
          now,
        });
        await closeShop(tx, caller.shopId, now);
      }
      await changeProfile(tx, caller.id, {
        deletionRequestedAt: now,
        passwordHash: null,
        pushToken: null,
      });
      await endSessionsOf(tx, caller.id);
      const { email } = await readAccount(tx, caller.id);
      if (email) await dropCodesOf(tx, email);
    }),
} satisfies Partial<Routes>;
