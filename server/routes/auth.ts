import type { SignedIn } from '@barbershop/core/contract/accounts';
import { Refusal } from '@barbershop/core/refusal';
import type { Db } from '../models/database';
import { findAccount, insertProfile, readProfile } from '../models/profiles';
import { endSession, startSession } from '../models/sessions';
import { mailFirstConfirmation } from '../services/link-mail';
import { hashPassword, passwordMatches } from '../services/passwords';
import type { Routes } from './route';

export async function signInAs(
  db: Db,
  profileId: string,
  now: Date,
): Promise<SignedIn> {
  return {
    token: await startSession(db, profileId, now),
    profile: await readProfile(db, profileId),
  };
}

export const signInRoutes = {
  async signUp(
    { email, password, fullName },
    { backend, transaction, address, now },
  ) {
    await backend.limits.signUpsByAddress.spend(address);
    const passwordHash = await hashPassword(password);
    const signedIn = await transaction(async (tx) => {
      const id = await insertProfile(tx, {
        email,
        passwordHash,
        fullName,
        createdAt: now,
      });
      if (id) return signInAs(tx, id, now);
      const message = 'This email already has an account';
      throw new Refusal(409, 'email_taken', message, { email: message });
    });
    await mailFirstConfirmation(backend, email);
    return signedIn;
  },

  async signIn({ email, password }, { backend: { limits }, db, address, now }) {
    await limits.wrongPasswordsByAddress.check(address);
    await limits.wrongPasswordsByEmail.check(email);
    const account = await findAccount(db, email);
    const matches = await passwordMatches(
      password,
      account?.passwordHash ?? null,
    );
    if (!account || !matches || account.deletionRequestedAt) {
      await limits.wrongPasswordsByAddress.spend(address);
      await limits.wrongPasswordsByEmail.spend(email);
      throw new Refusal(401, 'wrong_credentials', 'Wrong email or password');
    }
    // Again, because a burst of guesses all passed the first check together.
    await limits.wrongPasswordsByEmail.check(email);
    return signInAs(db, account.id, now);
  },

  signOut: (_, { db, caller }) => endSession(db, caller.tokenHash),
} satisfies Partial<Routes>;
