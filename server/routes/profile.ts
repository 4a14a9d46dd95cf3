import { phrase } from '@barbershop/core/language/phrase';
import { conflict, invalid } from '@barbershop/core/refusal';
import { readAccount } from '../models/accounts/credentials';
import { claimRole, readProfile } from '../models/accounts/profiles';
import { deleteAccount } from '../operations/accounts/deletion';
import { gatherOwnData } from '../operations/accounts/own-data';
import { editProfile } from '../operations/accounts/profile';
import { eraseGuest } from '../operations/customers/guests';
import { takeTurn } from '../operations/turn';
import { dropMailTo } from '../services/mail/transport';
import type { Routes } from './route';

export const profileRoutes = {
  readProfile: (_, { db, caller }) => readProfile(db, caller),

  editProfile: (changes, { transaction, caller }) =>
    transaction(async (tx) => {
      await editProfile(tx, caller.id, changes);
      return readProfile(tx, caller);
    }),

  chooseRole: ({ role, fullName }, { transaction, caller }) =>
    transaction(async (tx) => {
      await editProfile(tx, caller.id, { fullName });
      if ((await claimRole(tx, caller.id, role)) !== role) {
        throw conflict(
          'role_already_chosen',
          phrase('Your role is already chosen. Only support can change it'),
        );
      }
      const profile = await readProfile(tx, caller);
      if (!profile.fullName)
        throw invalid({
          fullName: phrase('{field} is required', { field: phrase('Name') }),
        });
      return profile;
    }),

  exportOwnData: (_, context) =>
    gatherOwnData(context.db, context, context.language),

  async deleteAccount(_, context) {
    const { backend, db, transaction, caller, now } = context;
    if (caller.guestOf)
      return takeTurn(context, caller.guestOf, (turn) =>
        eraseGuest(turn, caller.id),
      );
    const { email, pendingEmail } = await readAccount(db, caller.id);
    await transaction((tx) => deleteAccount(tx, caller.id, now));
    for (const address of [email, pendingEmail])
      if (address) await dropMailTo(backend.settings, address);
  },
} satisfies Partial<Routes>;
