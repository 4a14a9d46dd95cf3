import { phrase, worded } from '@barbershop/core/language/phrase';
import { knownZone } from '@barbershop/core/zone';
import { lockAccount } from '../models/accounts/profiles';
import { changeLink, linkCustomer } from '../models/customers/links';
import { wholeList } from '../models/paging';
import { once } from '../models/receipts';
import {
  assertOpenTo,
  insertShop,
  readFollowedShops,
  readShop,
  readShopBySlug,
  searchShops,
} from '../models/shops/shops';
import {
  assertRegion,
  editShop,
  zoneSettings,
} from '../operations/shops/settings';
import { takeTurn } from '../operations/turn';
import { surroundingsOf } from '../services/gazetteer/surroundings';
import { inLanguage } from '../services/speakers';
import type { Routes } from './route';

export const shopRoutes = {
  async openShop(details, context) {
    const { db, transaction, caller, language, now } = context;
    assertRegion(details);
    const region = await surroundingsOf(
      details.lat,
      details.lng,
      details.country,
    );
    const { id } = await transaction((tx) =>
      once(tx, context, details, async () => ({
        id: await insertShop(tx, {
          rewardDescription: inLanguage(language, () =>
            worded(phrase('Loyalty reward')),
          ),
          ...details,
          ...zoneSettings(
            details.timeZone ?? knownZone(region.timeZone) ?? 'UTC',
            now,
          ),
          id: undefined,
          country: details.country ?? region.country ?? undefined,
          currency: details.currency ?? region.currency,
          ownerId: (await lockAccount(tx, caller.id)).id,
          createdAt: now,
        }),
      })),
    );
    return readShop(
      db,
      { ...context, caller: { ...caller, shopId: id, staffId: id } },
      id,
    );
  },

  searchShops: ({ q, ...page }, context) =>
    searchShops(context.db, context, q, page),

  async listMyShops(page, context) {
    const { db, caller } = context;
    if (caller.role !== 'barber') return readFollowedShops(db, context, page);
    return wholeList(
      caller.shopId ? [await readShop(db, context, caller.shopId)] : [],
    );
  },

  readShop: ({ shopId }, context) => readShop(context.db, context, shopId),

  readPublicShop: ({ slug }, context) =>
    readShopBySlug(context.db, context, slug),

  editShop: (edit, context) =>
    takeTurn(context, edit.shopId, async (turn) => {
      await once(turn.tx, context, edit, async () =>
        editShop(turn, await readShop(turn.tx, context, edit.shopId), edit),
      );
      return readShop(turn.tx, context, edit.shopId);
    }),

  followShop: ({ shopId }, context) =>
    takeTurn(context, shopId, async ({ tx, now }) => {
      await assertOpenTo(tx, context.caller.id, shopId);
      await linkCustomer(
        tx,
        { shopId, customerId: context.caller.id },
        'follow',
        now,
      );
    }),

  async unfollowShop({ shopId }, { db, caller }) {
    await assertOpenTo(db, caller.id, shopId);
    await changeLink(
      db,
      { shopId, customerId: caller.id },
      { followed: false },
    );
  },
} satisfies Partial<Routes>;
