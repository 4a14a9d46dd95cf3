import { notFound } from '@barbershop/core/refusal';
import { findPhoto, replacePhoto } from '../models/photos';
import { readProfile } from '../models/profiles';
import { profiles, shops } from '../models/schema';
import type { Caller } from '../models/sessions';
import { readShop } from '../models/shops';
import { preparePhoto } from '../services/photos';
import type { Context, Routes } from './route';

async function storePhoto(
  { backend, caller, transaction }: Context<Caller>,
  table: typeof profiles | typeof shops,
  id: string,
  base64: string | null,
): Promise<void> {
  await backend.limits.photosByUser.spend(caller.id);
  const photo = base64 === null ? null : await preparePhoto(base64);
  await transaction((tx) => replacePhoto(tx, table, id, photo));
}

export const photoRoutes = {
  async setProfilePhoto({ base64 }, context) {
    await storePhoto(context, profiles, context.caller.id, base64);
    return readProfile(context.db, context.caller.id);
  },

  async setShopPhoto({ shopId, base64 }, context) {
    await storePhoto(context, shops, shopId, base64);
    return readShop(context.db, context, shopId);
  },

  async readPhoto({ photoId, size }, { db }) {
    const bytes = await findPhoto(db, photoId, size);
    if (!bytes) throw notFound('Photo');
    return { contentType: 'image/jpeg', bytes };
  },
} satisfies Partial<Routes>;
