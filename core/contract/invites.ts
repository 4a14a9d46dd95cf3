import * as z from 'zod';
import type { Call } from './call';
import { uuid } from './fields';
import { inShop, shop } from './shops';

export const INVITE_CODE_LENGTH = 8;

/** Any case, with spaces or a dash, or the whole link pasted in. */
export const inviteCode = z
  .string('Enter the invite code')
  .max(500, `An invite code has ${INVITE_CODE_LENGTH} letters and digits`)
  .overwrite((text) =>
    (/\/invite\/(\w+)/i.exec(text)?.[1] ?? text)
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  )
  .regex(
    new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits`,
  );

const invite = z.object({
  code: z.string(),
  expiresAt: z.string(),
  url: z.string(),
});
export type Invite = z.infer<typeof invite>;

export const inviteCalls = {
  issueInvite: {
    method: 'POST',
    path: '/shops/:shopId/invites',
    access: 'owner',
    summary:
      "Make an invite code; with `guestId`, a single-use code that hands over the guest's history",
    input: inShop.extend({ guestId: uuid.optional() }),
    output: invite,
  },
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    access: 'customer',
    summary: 'See whose invite a code is, without accepting it',
    input: z.object({ code: inviteCode }),
    output: shop,
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    access: 'customer',
    summary: 'Link yourself to the shop of an invite code',
    input: z.object({ code: inviteCode }),
    output: shop,
  },
} satisfies Record<string, Call>;
