import * as z from 'zod';
import { fault } from '../language/phrase';
import { plainText } from '../typed-text';
import type { Call } from './call';
import { uuid } from './fields';
import { inShop, shop } from './shops';

export const INVITE_CODE_LENGTH = 8;

const CODE_HINT = fault('An invite code has {length} letters and digits', {
  length: INVITE_CODE_LENGTH,
});

/** Any case, with spaces or a dash, or the whole link pasted in, even with a full stop after it. */
export const inviteCode = z
  .string(fault('Enter the invite code'))
  .max(500, CODE_HINT)
  .overwrite(plainText)
  .overwrite((text) =>
    (/\/invite\/([\w-]+)/i.exec(text)?.[1] ?? text)
      .replace(/[\s\p{P}]/gu, '')
      .toUpperCase(),
  )
  .regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), CODE_HINT);

export const invite = z.object({
  code: z.string(),
  expiresAt: z.string(),
  url: z.string(),
});
export type Invite = z.infer<typeof invite>;

export const inviteCalls = {
  issueInvite: {
    method: 'POST',
    path: '/shops/:shopId/invites',
    access: 'staff',
    summary:
      "Make an invite code; with `guestId`, a single-use code that hands over the guest's history",
    input: inShop.extend({ guestId: uuid.optional() }),
    output: invite,
  },
  issueReferral: {
    method: 'POST',
    path: '/shops/:shopId/referrals',
    access: 'customer',
    summary: 'Get your own link for bringing a friend',
    input: inShop,
    output: invite,
  },
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    access: 'anyone',
    summary: 'See whose invite a code is, without accepting it',
    input: z.object({ code: inviteCode }),
    output: shop.extend({
      inviteKind: z.enum(['shop', 'personal', 'friend', 'team']),
    }),
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    access: 'member',
    summary:
      'Link yourself to the shop of an invite code, or as a barber join its team',
    input: z.object({ code: inviteCode }),
    output: shop,
  },
} satisfies Record<string, Call>;
