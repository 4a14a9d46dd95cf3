import type { CleanInputOf, OutputOf } from '@barbershop/core/contract';
import type { SignedIn } from '@barbershop/core/contract/accounts';
import type { Language } from '@barbershop/core/language/languages';
import { phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import {
  allowPasswordReset,
  endSessionsOf,
} from '../../models/accounts/credentials';
import { deadLink, spendSignInCode } from '../../models/accounts/mailed-codes';
import {
  changeProfile,
  findAccount,
  insertProfile,
  readProfile,
} from '../../models/accounts/profiles';
import { digest, startSession } from '../../models/accounts/sessions';
import type { Db } from '../../models/database';
import { once } from '../../models/receipts';
import { passwordMatches } from '../../services/passwords';
import type { RateLimits } from '../../services/rate-limits';

export async function signInAs(
  db: Db,
  profileId: string,
  now: Date,
  { byMail = false } = {},
): Promise<SignedIn> {
  const token = await startSession(db, profileId, now);
  if (byMail) await allowPasswordReset(db, token, now);
  return {
    token,
    profile: await readProfile(db, { id: profileId, tokenHash: digest(token) }),
  };
}

export function emailTaken(): Refusal {
  const message = phrase('This email already has an account');
  return new Refusal(409, 'email_taken', message, { email: message });
}

/** Compares a password. Wrong ones are limited mostly by where they come from, so that a stranger cannot lock anyone out. */
export async function tryPassword(
  limits: RateLimits,
  guess: { email: string; address: string; password: string },
  hash: string | null,
): Promise<boolean> {
  const { email, address, password } = guess;
  const counts = [
    [limits.wrongPasswordsByEmailAndAddress, `${email} ${address}`],
    [limits.wrongPasswordsByAddress, address],
    [limits.wrongPasswordsByEmail, email],
  ] as const;
  for (const [limit, who] of counts) await limit.check(who);
  const matches = await passwordMatches(password, hash);
  // A right one is checked again, because a burst of guesses all passed the first check together.
  for (const [limit, who] of counts)
    await (matches ? limit.check(who) : limit.spend(who));
  return matches;
}

export async function redeemSignInLink(
  tx: Db,
  { code, id }: CleanInputOf<'redeemSignInLink'>,
  language: Language,
  now: Date,
): Promise<OutputOf<'redeemSignInLink'>> {
  const email = await spendSignInCode(tx, code, id, now);
  const { accountId, ...outcome } = await once(
    tx,
    { callName: 'redeemSignInLink', caller: { id: digest(code) }, now },
    { id },
    async () => {
      const created = await insertProfile(tx, {
        email,
        emailConfirmed: true,
        fullName: '',
        language,
        createdAt: now,
      });
      const account = await findAccount(tx, email);
      if (!account) throw deadLink();
      // Someone else may have registered an address that was never confirmed.
      const passwordCleared = !account.emailConfirmed;
      if (passwordCleared) {
        await changeProfile(tx, account.id, {
          emailConfirmed: true,
          pushToken: null,
        });
        await replacePassword(tx, account.id, null);
      }
      return {
        accountId: account.id,
        passwordCleared,
        created: Boolean(created),
      };
    },
  );
  return {
    ...(await signInAs(tx, accountId, now, { byMail: true })),
    ...outcome,
  };
}

/** Ends whatever an earlier holder of the account may have set up: sign-ins, a change of address, the feed. */
export async function replacePassword(
  tx: Db,
  accountId: string,
  passwordHash: string | null,
  keptTokenHash?: string,
): Promise<void> {
  await changeProfile(tx, accountId, {
    passwordHash,
    pendingEmail: null,
    feedHash: null,
  });
  await endSessionsOf(tx, accountId, keptTokenHash);
}
