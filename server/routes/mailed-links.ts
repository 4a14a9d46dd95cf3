import { Refusal } from '@barbershop/core/refusal';
import {
  allowPasswordReset,
  endSessionsOf,
  readAccount,
} from '../models/credentials';
import { spendCode } from '../models/mailed-codes';
import { changeProfile, findAccount, insertProfile } from '../models/profiles';
import { mailLink } from '../services/link-mail';
import { signInAs } from './auth';
import type { Routes } from './route';

function deadLink(): Refusal {
  return new Refusal(
    410,
    'link_expired',
    'This link has expired or was already used',
  );
}

export const mailedLinkRoutes = {
  async sendSignInLink({ email }, { backend, db, address }) {
    await backend.limits.linksByAddress.spend(address);
    await backend.limits.linksByEmail.spend(email);
    const account = await findAccount(db, email);
    if (!account?.deletionRequestedAt)
      await mailLink(backend, 'sign_in', email);
  },

  async redeemSignInLink({ code }, { backend, transaction, now }) {
    const signedIn = await transaction(async (tx) => {
      const email = await spendCode(tx, 'sign_in', code, now);
      if (!email) throw deadLink();
      await insertProfile(tx, {
        email,
        emailConfirmed: true,
        fullName: '',
        createdAt: now,
      });
      const account = await findAccount(tx, email);
      if (!account || account.deletionRequestedAt) throw deadLink();

      // Someone else may have registered an address that was never confirmed.
      const passwordCleared = !account.emailConfirmed;
      if (passwordCleared) {
        await changeProfile(tx, account.id, {
          emailConfirmed: true,
          passwordHash: null,
          pushToken: null,
        });
        await endSessionsOf(tx, account.id);
      }
      const { token, profile } = await signInAs(tx, account.id, now);
      await allowPasswordReset(tx, token, now);
      return { token, profile, passwordCleared };
    });
    await backend.limits.wrongPasswordsByEmail.reset(signedIn.profile.email);
    return signedIn;
  },

  confirmEmail: ({ code }, { transaction, now }) =>
    transaction(async (tx) => {
      const email = await spendCode(tx, 'confirm', code, now);
      const account = email && (await findAccount(tx, email));
      if (!account) throw deadLink();
      await changeProfile(tx, account.id, { emailConfirmed: true });
    }),

  async resendConfirmation(_, { backend, db, caller }) {
    const { email, emailConfirmed } = await readAccount(db, caller.id);
    if (!email || emailConfirmed) return;
    await backend.limits.linksByEmail.spend(email);
    await mailLink(backend, 'confirm', email);
  },
} satisfies Partial<Routes>;
