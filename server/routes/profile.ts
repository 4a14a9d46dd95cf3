import { conflict, invalid } from '@barbershop/core/refusal';
import { changeProfile, claimRole, readProfile } from '../models/profiles';
import type { Routes } from './route';

export const profileRoutes = {
  readProfile: (_, { db, caller }) => readProfile(db, caller.id),

  editProfile: (changes, { transaction, caller }) =>
    transaction(async (tx) => {
      await changeProfile(tx, caller.id, changes);
      return readProfile(tx, caller.id);
    }),

  chooseRole: ({ role, fullName }, { transaction, caller }) =>
    transaction(async (tx) => {
      if ((await claimRole(tx, caller.id, role)) !== role) {
        throw conflict(
          'role_already_chosen',
          'Your role is already chosen. Only support can change it',
        );
      }
      await changeProfile(tx, caller.id, { fullName });
      const profile = await readProfile(tx, caller.id);
      if (!profile.fullName) throw invalid({ fullName: 'Name is required' });
      return profile;
    }),
} satisfies Partial<Routes>;
