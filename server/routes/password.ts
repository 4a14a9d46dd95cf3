import { invalid } from '@barbershop/core/refusal';
import {
  endSessionsOf,
  mayResetPassword,
  readAccount,
} from '../models/credentials';
import { changeProfile, readProfile } from '../models/profiles';
import { hashPassword, passwordMatches } from '../services/passwords';
import type { Routes } from './route';

export const passwordRoutes = {
  async setPassword(
    { password, currentPassword },
    { backend: { limits }, db, transaction, caller, now },
  ) {
    const account = await readAccount(db, caller.id);
    if (
      account.passwordHash &&
      !(await mayResetPassword(db, caller.tokenHash, now))
    ) {
      if (!currentPassword)
        throw invalid({ currentPassword: 'Enter your current password' });
      const who = account.email ?? account.id;
      // Counted before the comparison, so that a burst of guesses cannot outrun the limit.
      await limits.wrongPasswordsByEmail.spend(who);
      if (!(await passwordMatches(currentPassword, account.passwordHash))) {
        throw invalid({ currentPassword: 'This is not your current password' });
      }
      await limits.wrongPasswordsByEmail.reset(who);
    }
    const passwordHash = await hashPassword(password);
    return transaction(async (tx) => {
      await changeProfile(tx, caller.id, { passwordHash });
      await endSessionsOf(tx, caller.id, caller.tokenHash);
      return readProfile(tx, caller.id);
    });
  },
} satisfies Partial<Routes>;
