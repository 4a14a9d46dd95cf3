import { email } from '@barbershop/core/contract/accounts';
import type { Language } from '@barbershop/core/language/languages';
import { invalid } from '@barbershop/core/refusal';
import { readAccount } from '../models/accounts/credentials';
import { readCode } from '../models/accounts/mailed-codes';
import { findAccount } from '../models/accounts/profiles';
import type { Db } from '../models/database';
import { confirmAddress } from '../operations/accounts/addresses';
import { editProfile } from '../operations/accounts/profile';
import { redeemSignInLink } from '../operations/accounts/signing-in';
import { hurryMail, mailNow } from '../services/mail/queue';
import { inLanguage } from '../services/speakers';
import type { Routes } from './route';

/** An address with no dot in its domain may sign in, but makes no new account. */
async function assertUsable(
  db: Db,
  address: string,
  language: Language,
): Promise<void> {
  const problem = inLanguage(
    language,
    () => email.safeParse(address).error?.issues[0]?.message,
  );
  if (problem && !(await findAccount(db, address)))
    throw invalid({ email: problem });
}

export const mailedLinkRoutes = {
  async sendSignInLink({ email }, { backend, db, address, language }) {
    const { linksByAddress, linksByEmail } = backend.limits;
    await assertUsable(db, email, language);
    const spoken = (await findAccount(db, email))?.language ?? language;
    await linksByAddress.spendOn(address, () =>
      linksByEmail.spendOn(email, () =>
        mailNow(backend, { kind: 'sign_in', address: email, language: spoken }),
      ),
    );
  },

  async previewSignInLink({ code }, { db, now }) {
    const { email } = await readCode(db, 'sign_in', code, now);
    return { email, isNew: !(await findAccount(db, email)) };
  },

  async redeemSignInLink(
    link,
    { backend: { limits }, transaction, address, language, now },
  ) {
    const signedIn = await transaction((tx) =>
      redeemSignInLink(tx, link, language, now),
    );
    const { email } = signedIn.profile;
    await limits.wrongPasswordsByEmail.reset(email);
    await limits.wrongPasswordsByEmailAndAddress.reset(`${email} ${address}`);
    return signedIn;
  },

  async confirmEmail({ code }, { backend, transaction, now }) {
    const mailId = await transaction((tx) => confirmAddress(tx, code, now));
    if (mailId) await hurryMail(backend, mailId);
  },

  async resendConfirmation(_, { backend, db, caller, address, language }) {
    const { linksByAddress, confirmationsByEmail } = backend.limits;
    const account = await readAccount(db, caller.id);
    const email = account.emailConfirmed ? account.pendingEmail : account.email;
    if (!email) return;
    const mail = {
      kind: 'confirm',
      address: email,
      profileId: caller.id,
      language: account.language ?? language,
    } as const;
    await linksByAddress.spendOn(address, () =>
      confirmationsByEmail.spendOn(email, () => mailNow(backend, mail)),
    );
  },

  async stopMail({ code }, { db, transaction, now }) {
    const { profileId } = await readCode(db, 'unsubscribe', code, now);
    if (profileId)
      await transaction((tx) =>
        editProfile(tx, profileId, { notifyByEmail: false }),
      );
  },
} satisfies Partial<Routes>;
