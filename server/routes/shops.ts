import { invalid, Refusal } from '@barbershop/core/refusal';
import { nextSummaryTime } from '@barbershop/core/reminders';
import { knownZone } from '@barbershop/core/zone';
import { changeLink, linkCustomer } from '../models/customers';
import { wholeList } from '../models/paging';
import {
  assertOpenTo,
  changeShop,
  insertShop,
  lockShop,
  readFollowedShops,
  readShop,
  searchShops,
} from '../models/shops';
import { surroundingsOf } from '../services/gazetteer/surroundings';
import { applyThreshold } from './points-program';
import type { Routes } from './route';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function zoneSettings(
  typed: string,
  now: Date,
): { timeZone: string; nextSummaryAt: Date } {
  const timeZone = knownZone(typed.replaceAll(' ', '_'));
  if (!timeZone)
    throw invalid({ timeZone: 'Enter a time zone such as America/New_York' });
  return { timeZone, nextSummaryAt: nextSummaryTime(timeZone, now) };
}

function assertCurrency(code: string | undefined): void {
  if (code && !CURRENCIES.has(code))
    throw invalid({ currency: `${code} is not a known currency` });
}

export const shopRoutes = {
  async openShop(details, context) {
    const { db, caller, now } = context;
    assertCurrency(details.currency);
    const region = await surroundingsOf(details.lat, details.lng);
    const id = await insertShop(db, {
      ...details,
      ...zoneSettings(details.timeZone ?? region.timeZone, now),
      currency: details.currency ?? region.currency,
      ownerId: caller.id,
      createdAt: now,
    });
    return readShop(db, context, id);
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

  editShop: ({ shopId, timeZone, keepProgress, ...changes }, context) =>
    context.transaction(async (tx) => {
      assertCurrency(changes.currency);
      await lockShop(tx, shopId);
      const before = await readShop(tx, context, shopId);
      if (
        before.currencyLocked &&
        (changes.currency ?? before.currency) !== before.currency
      ) {
        const message =
          'The currency cannot change after the first appointment';
        throw new Refusal(409, 'currency_locked', message, {
          currency: message,
        });
      }
      const { lat = before.lat, lng = before.lng } = changes;
      const pinMoved = lat !== before.lat || lng !== before.lng;
      await changeShop(tx, shopId, {
        approximate: before.approximate && !pinMoved,
        ...changes,
        ...(timeZone && zoneSettings(timeZone, context.now)),
      });
      const after = await readShop(tx, context, shopId);
      await applyThreshold(tx, { before, after, keepProgress }, context.now);
      return after;
    }),

  async followShop({ shopId }, { db, caller, now }) {
    await assertOpenTo(db, caller.id, shopId);
    await linkCustomer(db, { shopId, customerId: caller.id }, 'follow', now);
  },

  async unfollowShop({ shopId }, { db, caller }) {
    await assertOpenTo(db, caller.id, shopId);
    await changeLink(
      db,
      { shopId, customerId: caller.id },
      { followed: false },
    );
  },
} satisfies Partial<Routes>;
