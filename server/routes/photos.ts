import { notFound } from '@barbershop/core/refusal';
import { readProfile } from '../models/accounts/profiles';
import type { Caller } from '../models/accounts/sessions';
import { once } from '../models/receipts';
import { profiles, shops, staff } from '../models/schema';
import {
  addToGallery,
  dropFromGallery,
  findPhoto,
  type PhotoSizes,
  replacePhoto,
} from '../models/shops/photos';
import { readShop } from '../models/shops/shops';
import { memberOf, readStaff } from '../models/team/staff';
import { lockWithShops } from '../operations/accounts/profile';
import { takeTurn } from '../operations/turn';
import { preparePhoto } from '../services/photos';
import type { Context, Routes } from './route';

async function preparedUpload(
  { backend, caller }: Context<Caller>,
  base64: string,
): Promise<PhotoSizes> {
  await backend.limits.photosByUser.spend(caller.id);
  return preparePhoto(base64);
}

export const photoRoutes = {
  async setProfilePhoto({ base64 }, context) {
    const { db, transaction, caller } = context;
    const photo =
      base64 === null ? null : await preparedUpload(context, base64);
    await transaction(async (tx) => {
      await lockWithShops(tx, caller.id);
      await replacePhoto(tx, profiles, caller.id, photo);
    });
    return readProfile(db, caller);
  },

  async setShopPhoto({ shopId, base64 }, context) {
    const photo =
      base64 === null ? null : await preparedUpload(context, base64);
    await takeTurn(context, shopId, ({ tx }) =>
      replacePhoto(tx, shops, shopId, photo),
    );
    return readShop(context.db, context, shopId);
  },

  async setStaffPhoto({ staffId, base64 }, context) {
    const { db, caller } = context;
    await readStaff(db, caller.shopId, staffId);
    const photo =
      base64 === null ? null : await preparedUpload(context, base64);
    await takeTurn(context, caller.shopId, ({ tx }) =>
      replacePhoto(tx, staff, staffId, photo),
    );
    return memberOf(await readStaff(db, caller.shopId, staffId));
  },

  async addGalleryPhoto(input, context) {
    const { shopId, base64 } = input;
    const photo = await preparedUpload(context, base64);
    await takeTurn(context, shopId, ({ tx }) =>
      once(tx, context, input, () => addToGallery(tx, shopId, photo)),
    );
    return readShop(context.db, context, shopId);
  },

  async dropGalleryPhoto({ shopId, photoId }, context) {
    await takeTurn(context, shopId, ({ tx }) =>
      dropFromGallery(tx, shopId, photoId),
    );
    return readShop(context.db, context, shopId);
  },

  async readPhoto({ photoId, size }, { db }) {
    const bytes = await findPhoto(db, photoId, size);
    if (!bytes) throw notFound('Photo');
    return { contentType: 'image/jpeg', immutable: true, bytes };
  },
} satisfies Partial<Routes>;
