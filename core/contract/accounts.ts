import * as z from 'zod';
import { LIMITS } from '../limits';
import { ROLES } from '../status';
import { noInput, nothing, type Call } from './call';
import { characterCount, line, name, phone, toggle, uuid } from './fields';

export const email = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'An email address has at most 254 characters')
  .regex(
    z.regexes.html5Email,
    'Enter an email address such as name@example.com',
  );

const typedPassword = z.string('Enter your password').normalize('NFC');

const newPassword = typedPassword
  .refine(
    (text) => characterCount(text) >= LIMITS.passwordMinChars,
    `A password needs at least ${LIMITS.passwordMinChars} characters`,
  )
  .refine(
    (text) => new TextEncoder().encode(text).length <= LIMITS.passwordMaxBytes,
    `A password can be at most ${LIMITS.passwordMaxBytes} bytes long`,
  );

const mailedCode = z
  .string('This link is incomplete')
  .trim()
  .max(200, 'This link is not valid');

export const profile = z.object({
  id: uuid,
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  /** Empty for an account made by email link, until the role is chosen. */
  fullName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  shopId: uuid.nullable(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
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
    input: z.object({ email, password: newPassword, fullName: name }),
    output: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in with a password',
    input: z.object({
      email,
      password: typedPassword.min(1, 'Enter your password'),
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
    input: z.object({ email }),
    output: nothing,
  },
  redeemSignInLink: {
    method: 'POST',
    path: '/auth/links/redeem',
    access: 'public',
    summary: 'Sign in with the code of a mailed link',
    input: z.object({ code: mailedCode }),
    output: signedIn.extend({ passwordCleared: z.boolean() }),
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm-email',
    access: 'public',
    summary: 'Confirm an address with the code mailed at sign-up',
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
    summary: 'Read your profile',
    input: noInput,
    output: profile,
  },
  editProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'account',
    summary: 'Change your name, phone or notification toggles',
    input: z
      .object({
        fullName: name,
        phone,
        pushToken: line('Push token', 500),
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
      role: z.enum(ROLES, 'Choose barber or customer'),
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
    }),
    output: profile,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    summary: 'Delete your account',
    input: noInput,
    output: nothing,
  },
} satisfies Record<string, Call>;
