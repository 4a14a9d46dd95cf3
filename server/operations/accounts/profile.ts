import { findShopIdsOf } from '../../models/accounts/erasure';
import {
  changeProfile,
  lockAccount,
  type ProfileChanges,
  type ProfileRow,
} from '../../models/accounts/profiles';
import type { Db } from '../../models/database';
import { lockShop } from '../../models/shops/lock';
import type { ShopRow } from '../../models/shops/shops';

/** Takes a turn at every shop where someone is a customer or works. */
export async function lockShopsOf(
  tx: Db,
  profileId: string,
): Promise<ShopRow[]> {
  const shops: ShopRow[] = [];
  for (const shopId of await findShopIdsOf(tx, profileId))
    shops.push(await lockShop(tx, shopId));
  return shops;
}

/** Comes before a change of an account that its shops' books will show. */
export async function lockWithShops(
  tx: Db,
  accountId: string,
): Promise<{ account: ProfileRow; shops: ShopRow[] }> {
  // Every write locks its shop before its customer, so this does too. Once the account is
  // locked it can join no other shop, and the second look is final.
  await lockShopsOf(tx, accountId);
  const account = await lockAccount(tx, accountId);
  return { account, shops: await lockShopsOf(tx, accountId) };
}

export async function editProfile(
  tx: Db,
  id: string,
  changes: ProfileChanges,
): Promise<void> {
  const { fullName, phone, notifyByEmail } = changes;
  if ([fullName, phone, notifyByEmail].some((shown) => shown !== undefined))
    await lockWithShops(tx, id);
  await changeProfile(tx, id, changes);
}
