import { eq } from 'drizzle-orm';
import { blankChairs, closeShop } from '../../models/accounts/erasure';
import { changeProfile } from '../../models/accounts/profiles';
import type { Db } from '../../models/database';
import { staff } from '../../models/schema';
import { replacePhoto } from '../../models/shops/photos';
import { listStaff } from '../../models/team/staff';
import { dropWaits } from '../../models/waitlist/entries';
import { cancelUpcoming } from '../book/changes';
import { unseat } from '../team/seats';
import { endMailedLinks } from './addresses';
import { lockWithShops } from './profile';

/** What others see changes at once. The purge job erases the data. */
export async function deleteAccount(
  tx: Db,
  accountId: string,
  now: Date,
): Promise<void> {
  const { account, shops } = await lockWithShops(tx, accountId);
  for (const shop of shops) {
    await cancelUpcoming({ tx, shop, role: 'customer', now }, accountId);
    const chair = (await listStaff(tx, shop.id)).find(
      ({ profileId }) => profileId === accountId,
    );
    if (chair?.id === shop.id) {
      await cancelUpcoming({ tx, shop, role: 'barber', now });
      await closeShop(tx, shop.id, now);
    } else if (chair) {
      await unseat({ tx, now }, chair);
      await replacePhoto(tx, staff, chair.id, null);
      await blankChairs(tx, eq(staff.id, chair.id));
    }
  }
  await dropWaits(tx, { customerId: accountId });
  await endMailedLinks(tx, account.email);
  await changeProfile(tx, accountId, {
    deletionRequestedAt: now,
    email: null,
    pendingEmail: null,
    passwordHash: null,
    pushToken: null,
    feedHash: null,
  });
}
