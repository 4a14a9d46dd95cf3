import { type Phrase, phrase } from '@barbershop/core/language/phrase';
import { invalid } from '@barbershop/core/refusal';
import { mayResetPassword, readAccount } from '../models/accounts/credentials';
import { type ProfileRow, readProfile } from '../models/accounts/profiles';
import type { Caller } from '../models/accounts/sessions';
import { hasReceipt, once } from '../models/receipts';
import { changeAddress } from '../operations/accounts/addresses';
import {
  replacePassword,
  tryPassword,
} from '../operations/accounts/signing-in';
import { hurryMail } from '../services/mail/queue';
import { hashPassword } from '../services/passwords';
import type { Context, Routes } from './route';

/** Whether the caller has shown the account to be theirs: by its password, or just now by a mailed link. */
async function isProven(
  { backend, db, caller, address, now }: Context<Caller>,
  account: ProfileRow,
  password: string | undefined,
): Promise<boolean> {
  if (
    !account.passwordHash ||
    (await mayResetPassword(db, caller.tokenHash, now))
  )
    return true;
  return Boolean(
    password &&
    (await tryPassword(
      backend.limits,
      { email: account.email ?? account.id, address, password },
      account.passwordHash,
    )),
  );
}

const unproven = (typed: string | undefined): Phrase =>
  typed
    ? phrase('This is not your current password')
    : phrase('Enter your current password');

export const credentialRoutes = {
  async setPassword({ password, currentPassword, id }, context) {
    const { db, transaction, caller } = context;
    if (await hasReceipt(db, context, { id })) return readProfile(db, caller);
    if (
      !(await isProven(
        context,
        await readAccount(db, caller.id),
        currentPassword,
      ))
    )
      throw invalid({ currentPassword: unproven(currentPassword) });
    const passwordHash = await hashPassword(password);
    await transaction((tx) =>
      once(tx, context, { id }, () =>
        replacePassword(tx, caller.id, passwordHash, caller.tokenHash),
      ),
    );
    return readProfile(db, caller);
  },

  async changeEmail({ email, password }, context) {
    const { backend, db, transaction, caller, address, language, now } =
      context;
    const account = await readAccount(db, caller.id);
    if (!(await isProven(context, account, password)))
      throw invalid({ password: unproven(password) });
    if (email !== account.pendingEmail) {
      const { linksByAddress, confirmationsByEmail } = backend.limits;
      const change = (): Promise<string | null> =>
        transaction((tx) =>
          changeAddress(
            tx,
            caller.id,
            email,
            account.language ?? language,
            now,
          ),
        );
      const mailId = await linksByAddress.spendOn(address, () =>
        confirmationsByEmail.spendOn(email, change),
      );
      if (mailId) await hurryMail(backend, mailId);
    }
    return readProfile(db, caller);
  },
} satisfies Partial<Routes>;
