import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import {
  blankProfiles,
  blankShop,
  claimDeletedAccount,
  findOwnedShopId,
} from '../models/accounts/erasure';
import { dropExpiredCodes } from '../models/accounts/mailed-codes';
import type { Db } from '../models/database';
import { profiles } from '../models/schema';
import { lockShop } from '../models/shops/lock';
import { replacePhoto } from '../models/shops/photos';
import { lockShopsOf } from '../operations/accounts/profile';
import { dropMailOlderThan } from '../services/mail/transport';

/** By then every link in a mail has expired. */
const OUTBOX_KEPT_MS = 7 * DAY_MS;

/** False when no deleted account is left. */
async function purgeOne(tx: Db, { clock }: Backend): Promise<boolean> {
  const account = await claimDeletedAccount(tx);
  if (!account) return false;
  await lockShopsOf(tx, account.id);
  const shopId = await findOwnedShopId(tx, account.id);
  if (shopId) await blankShop(tx, (await lockShop(tx, shopId)).id);
  await replacePhoto(tx, profiles, account.id, null);
  await blankProfiles(tx, [account.id], clock());

  return true;
}

export async function purgeDeletedAccounts(backend: Backend): Promise<void> {
  while (await backend.database.transaction((tx) => purgeOne(tx, backend)));
  await dropExpiredCodes(backend.database.db, backend.clock());
  await dropMailOlderThan(backend.settings, OUTBOX_KEPT_MS);
}
