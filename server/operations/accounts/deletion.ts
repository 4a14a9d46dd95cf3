import { eq } from 'drizzle-orm';
import {
  blankChairs,
  closeShop,
  findShopIdsOf,
} from '../../models/accounts/erasure';
import { changeProfile, lockAccount } from '../../models/accounts/profiles';
import type { Db } from '../../models/database';
import { staff } from '../../models/schema';
import { lockShop } from '../../models/shops/lock';
import { replacePhoto } from '../../models/shops/photos';
import { listStaff } from '../../models/team/staff';
import { dropWaits } from '../../models/waitlist/entries';
import { cancelUpcoming } from '../book/changes';
import { unseat } from '../team/seats';
import { endMailedLinks } from './addresses';

/** What others see changes at once. The purge job erases the data. */
export async function deleteAccount(
  tx: Db,
  accountId: string,
  now: Date,
): Promise<void> {
  // Every write locks its shop before its customer, so this does too. Once the account is
  // locked it can join no other shop, and the second look is final.
  for (const shopId of await findShopIdsOf(tx, accountId))
    await lockShop(tx, shopId);
  const { email } = await lockAccount(tx, accountId);

  for (const shopId of await findShopIdsOf(tx, accountId)) {
    const shop = await lockShop(tx, shopId);
    await cancelUpcoming({ tx, shop, role: 'customer', now }, accountId);
    const chair = (await listStaff(tx, shopId)).find(
      ({ profileId }) => profileId === accountId,
    );
    if (chair?.id === shopId) {
      await cancelUpcoming({ tx, shop, role: 'barber', now });
      await closeShop(tx, shopId, now);
    } else if (chair) {
      await unseat({ tx, now }, chair);
      await replacePhoto(tx, staff, chair.id, null);
      await blankChairs(tx, eq(staff.id, chair.id));
    }
  }
  await dropWaits(tx, { customerId: accountId });
  await endMailedLinks(tx, email);
  await changeProfile(tx, accountId, {
    deletionRequestedAt: now,
    email: null,
    pendingEmail: null,
    passwordHash: null,
    pushToken: null,
    feedHash: null,
  });
}
