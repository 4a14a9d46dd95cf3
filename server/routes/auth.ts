import { phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import { readAccount } from '../models/accounts/credentials';
import { findAccount, insertProfile } from '../models/accounts/profiles';
import { endSession } from '../models/accounts/sessions';
import { queueMail } from '../models/notices/mails';
import { once } from '../models/receipts';
import {
  emailTaken,
  signInAs,
  tryPassword,
} from '../operations/accounts/signing-in';
import { hurryMail } from '../services/mail/queue';
import { hashPassword } from '../services/passwords';
import type { Routes } from './route';

export const signInRoutes = {
  async signUp({ password, ...details }, context) {
    const { backend, db, transaction, address, language, now } = context;
    const { email, fullName } = details;
    await backend.limits.signUpsByAddress.spend(address);
    const passwordHash = await hashPassword(password);
    // Past its network's allowance of mail, a sign-up stands without the mail that confirms it.
    const mayMail = await backend.limits.linksByAddress.allows(address);
    let isRetry = true;
    const { accountId, mailId } = await transaction((tx) =>
      once(tx, context, details, async () => {
        isRetry = false;
        const accountId = await insertProfile(tx, {
          email,
          passwordHash,
          fullName,
          language,
          createdAt: now,
        });
        if (!accountId) throw emailTaken();
        return {
          accountId,
          mailId:
            mayMail &&
            (await queueMail(
              tx,
              {
                kind: 'confirm',
                address: email,
                profileId: accountId,
                language,
              },
              now,
            )),
        };
      }),
    );
    if (
      isRetry &&
      !(await tryPassword(
        backend.limits,
        { email, address, password },
        (await readAccount(db, accountId)).passwordHash,
      ))
    )
      throw emailTaken();
    if (mailId) await hurryMail(backend, mailId);
    return signInAs(db, accountId, now);
  },

  async signIn({ email, password }, { backend, db, address, now }) {
    const account = await findAccount(db, email);
    const matches = await tryPassword(
      backend.limits,
      { email, address, password },
      account?.passwordHash ?? null,
    );
    if (!account || !matches)
      throw new Refusal(
        401,
        'wrong_credentials',
        phrase('Wrong email or password'),
      );
    return signInAs(db, account.id, now);
  },

  signOut: (_, { db, caller }) => endSession(db, caller.tokenHash),
} satisfies Partial<Routes>;
