import * as z from 'zod';
import { profile } from './accounts';
import { type Call, file } from './call';
import { photoUpload, uuid } from './fields';
import { inShop, shop } from './shops';
import { staffMember } from './team';

const upload = {
  base64: photoUpload.nullable().describe('Null removes the photo'),
};

export const photoCalls = {
  setProfilePhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: 'account',
    summary: 'Replace or remove your photo',
    input: z.object(upload),
    output: profile,
  },
  setShopPhoto: {
    method: 'PUT',
    path: '/shops/:shopId/photo',
    access: 'owner',
    summary: "Replace or remove your shop's photo",
    input: inShop.extend(upload),
    output: shop,
  },
  setStaffPhoto: {
    method: 'PUT',
    path: '/staff/:staffId/photo',
    access: 'owner',
    summary: "Replace or remove a barber's photo",
    input: z.object({ staffId: uuid, ...upload }),
    output: staffMember,
  },
  addGalleryPhoto: {
    method: 'POST',
    path: '/shops/:shopId/gallery',
    access: 'owner',
    summary: "Add a photo of the shop's work",
    input: inShop.extend({ base64: photoUpload, id: uuid.optional() }),
    output: shop,
  },
  dropGalleryPhoto: {
    method: 'DELETE',
    path: '/shops/:shopId/gallery/:photoId',
    access: 'owner',
    summary: 'Remove a photo from the gallery',
    input: inShop.extend({ photoId: uuid }),
    output: shop,
  },
  readPhoto: {
    method: 'GET',
    path: '/photos/:photoId',
    access: 'public',
    summary: 'Fetch a photo by its unguessable `photoUrl`',
    input: z.object({
      photoId: uuid,
      size: z.enum(['full', 'thumbnail']).default('full'),
    }),
    output: file,
  },
} satisfies Record<string, Call>;
