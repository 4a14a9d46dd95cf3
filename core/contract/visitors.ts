import * as z from 'zod';
import { fault } from '../language/phrase';
import { appointment, booking } from './appointments';
import type { Call } from './call';
import { guestDetails, privateLink } from './customers';
import { phone, uuid } from './fields';
import { inviteCode } from './invites';
import { inShop, shop } from './shops';

export const visitorDetails = guestDetails.extend({
  phone: phone.pipe(z.string(fault('Enter a phone number'))),
});

/** On the server of `serverUrl`. The secret is in the fragment, which a browser sends to no server. */
export function privateLinkOf(serverUrl: string, token: string): string {
  return `${new URL(serverUrl).origin}/g#${token}`;
}

export const visitorCalls = {
  bookAsVisitor: {
    method: 'POST',
    path: '/shops/:shopId/visitor-bookings',
    access: 'public',
    summary: 'Request a time with a name and a phone, as a new guest',
    input: inShop.extend({
      ...booking.omit({
        customerId: true,
        guest: true,
        wantsReward: true,
        durationMin: true,
        priceCents: true,
      }).shape,
      ...visitorDetails.shape,
      inviteCode: inviteCode
        .optional()
        .describe("Of the invite or the friend's link that they came by"),
    }),
    output: privateLink.extend({ appointment }),
  },
  adoptGuest: {
    method: 'POST',
    path: '/me/guest-links',
    access: 'customer',
    summary: 'Take the visits and points of a private link into your account',
    input: z.object({ token: z.string().max(200), id: uuid.optional() }),
    output: shop,
  },
} satisfies Record<string, Call>;
