import * as z from 'zod';
import { profile } from './accounts';
import { file, type Call } from './call';
import { photoUpload, uuid } from './fields';
import { inShop, shop } from './shops';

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
