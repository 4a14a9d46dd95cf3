import * as z from 'zod';
import { LANGUAGES } from '../language/languages';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { ROLES } from '../status';
import { plainText } from '../typed-text';
import { type Call, file, noInput, nothing } from './call';
import { characterCount, line, name, phone, toggle, uuid } from './fields';

const address = (shape: RegExp): z.ZodString =>
  z
    .string(fault('Enter your email address'))
    .overwrite(plainText)
    .toLowerCase()
    .max(254, {
      ...fault('An email address has at most 254 characters'),
      abort: true,
    })
    .refine(
      (text) => shape.test(text),
      fault('Enter an email address such as name@example.com'),
    );

const MAILBOX = String.raw`[\w.!#$%&'*+/=?^\x60{|}~-]+`;
const LABEL = String.raw`(?!-)[\p{L}\p{M}\p{N}-]{0,62}[\p{L}\p{M}\p{N}]`;

/** A new address, which needs a dot in its domain. */
export const email = address(
  new RegExp(`^${MAILBOX}@${LABEL}([.]${LABEL})+$`, 'u'),
);
/** An account may hold an address with no dot, and still signs in. */
export const knownEmail = address(
  new RegExp(`^${MAILBOX}@${LABEL}([.]${LABEL})*$`, 'u'),
);

const typedPassword = z.string(fault('Enter your password')).normalize('NFC');

const newPassword = typedPassword
  .refine(
    (text) => characterCount(text) >= LIMITS.passwordMinChars,
    fault('A password needs at least {least} characters', {
      least: LIMITS.passwordMinChars,
    }),
  )
  .refine(
    (text) => new TextEncoder().encode(text).length <= LIMITS.passwordMaxBytes,
    fault('A password can be at most {most} bytes long', {
      most: LIMITS.passwordMaxBytes,
    }),
  );

const mailedCode = z
  .string(fault('This link is incomplete'))
  .max(200, fault('This link is not valid'))
  // A link that ends a sentence takes its full stop along.
  .overwrite((text) => text.replace(/[^\w-]/g, ''));

export const profile = z.object({
  id: uuid,
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  /** Empty for an account made by email link, until the role is chosen. */
  fullName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  shopId: uuid.nullable().describe('The shop on whose team you are'),
  guestOf: uuid
    .nullable()
    .describe("The one shop that a guest's private link opens"),
  language: z.string().nullable(),
  emailConfirmed: z.boolean(),
  pendingEmail: z
    .string()
    .nullable()
    .describe('Replaces `email` once it is confirmed'),
  hasPassword: z.boolean(),
  hasCalendarFeed: z.boolean(),
  passwordFreeUntil: z
    .string()
    .nullable()
    .describe(
      'After a mailed link: until then, the current password is not asked for',
    ),
  notifyBookings: z.boolean(),
  notifyReminders: z.boolean(),
  notifyPoints: z.boolean(),
  notifyByEmail: z.boolean(),
  createdAt: z.string(),
});
export type Profile = z.infer<typeof profile>;

const signedIn = z.object({ token: z.string(), profile });
export type SignedIn = z.infer<typeof signedIn>;

export const accountCalls = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account',
    input: z.object({
      email,
      password: newPassword,
      fullName: name,
      id: uuid.optional(),
    }),
    output: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in with a password',
    input: z.object({
      email: knownEmail,
      password: typedPassword.min(1, fault('Enter your password')),
    }),
    output: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'End this sign-in',
    input: noInput,
    output: nothing,
  },
  sendSignInLink: {
    method: 'POST',
    path: '/auth/links',
    access: 'public',
    summary: 'Mail a single-use sign-in link',
    input: z.object({ email: knownEmail }),
    output: nothing,
  },
  previewSignInLink: {
    method: 'POST',
    path: '/auth/links/preview',
    access: 'public',
    summary: 'See whose a mailed link is, without using it',
    input: z.object({ code: mailedCode }),
    output: z.object({ email: z.string(), isNew: z.boolean() }),
  },
  redeemSignInLink: {
    method: 'POST',
    path: '/auth/links/redeem',
    access: 'public',
    summary: 'Sign in with the code of a mailed link',
    input: z.object({ code: mailedCode, id: uuid.optional() }),
    output: signedIn.extend({
      passwordCleared: z.boolean(),
      created: z.boolean(),
    }),
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm-email',
    access: 'public',
    summary: 'Confirm an address with the code that was mailed to it',
    input: z.object({ code: mailedCode }),
    output: nothing,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/me/confirmation',
    access: 'account',
    summary: 'Mail the link that confirms your address again',
    input: noInput,
    output: nothing,
  },
  readProfile: {
    method: 'GET',
    path: '/me',
    access: 'account',
    guests: true,
    summary: 'Read your profile',
    input: noInput,
    output: profile,
  },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    summary: 'Change your name, phone, language or notification toggles',
    input: z
      .object({
        fullName: name,
        phone,
        pushToken: line(phrase('Push token'), 500),
        language: z.enum(
          LANGUAGES,
          fault('Choose one of these languages: {languages}', {
            languages: LANGUAGES.join(', '),
          }),
        ),
        notifyBookings: toggle,
        notifyReminders: toggle,
        notifyPoints: toggle,
        notifyByEmail: toggle,
      })
      .partial(),
    output: profile,
  },
  chooseRole: {
    method: 'PUT',
    path: '/me/role',
    access: 'account',
    summary: 'Become a barber or a customer, once',
    input: z.object({
      role: z.enum(ROLES, fault('Choose barber or customer')),
      fullName: name.optional(),
    }),
    output: profile,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'account',
    summary: 'Set or change your password, ending other sign-ins',
    input: z.object({
      password: newPassword,
      currentPassword: typedPassword.optional(),
      id: uuid.optional(),
    }),
    output: profile,
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    access: 'account',
    summary:
      'Change your address: at once if it is unconfirmed, or else when the new one is confirmed',
    input: z.object({ email, password: typedPassword.optional() }),
    output: profile,
  },
  exportOwnData: {
    method: 'GET',
    path: '/me/export',
    access: 'account',
    summary: 'Read everything that is held about you',
    input: noInput,
    output: z.looseObject({ exportedAt: z.string(), profile }),
  },
  startCalendarFeed: {
    method: 'POST',
    path: '/me/calendar-feed',
    access: 'member',
    summary:
      'Make a secret address that serves your appointments as a calendar, ending any earlier one',
    input: noInput,
    output: z.object({ url: z.string() }),
  },
  endCalendarFeed: {
    method: 'DELETE',
    path: '/me/calendar-feed',
    access: 'member',
    summary: 'End your calendar feed',
    input: noInput,
    output: nothing,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar-feeds/:secret',
    access: 'public',
    summary: 'Fetch a calendar feed by its secret address',
    input: z.object({ secret: mailedCode }),
    output: file,
  },
  stopMail: {
    method: 'POST',
    path: '/unsubscribe/:code',
    access: 'public',
    summary: 'Stop the mail about appointments, with the code in one of them',
    input: z.object({ code: mailedCode }),
    output: nothing,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    guests: true,
    summary: 'Delete your account, or as a guest erase yourself',
    input: noInput,
    output: nothing,
  },
} satisfies Record<string, Call>;
