import type { Language } from '@barbershop/core/language/languages';
import { SOURCE_LANGUAGE } from '@barbershop/core/language/phrase';
import { readAccount } from '../../models/accounts/credentials';
import {
  deadLink,
  dropCodesOf,
  readCode,
} from '../../models/accounts/mailed-codes';
import {
  changeProfile,
  findAccount,
  lockAccount,
} from '../../models/accounts/profiles';
import type { Db } from '../../models/database';
import { forgetMailsTo, queueMail } from '../../models/notices/mails';
import { emailTaken } from './signing-in';

/** Ends the links that were, or are about to be, mailed to an address. */
export async function endMailedLinks(
  tx: Db,
  address: string | null,
): Promise<void> {
  if (!address) return;
  await dropCodesOf(tx, address);
  await forgetMailsTo(tx, address);
}

/** An unconfirmed address changes at once; a confirmed one when the new one is confirmed. Gives the mail that asks for that. */
export async function changeAddress(
  tx: Db,
  accountId: string,
  email: string,
  language: Language,
  now: Date,
): Promise<string | null> {
  const account = await lockAccount(tx, accountId);
  if (email === account.email) {
    await changeProfile(tx, accountId, { pendingEmail: null });
    return null;
  }
  if (await findAccount(tx, email)) throw emailTaken();
  if (!account.emailConfirmed) await endMailedLinks(tx, account.email);
  await changeProfile(
    tx,
    accountId,
    account.emailConfirmed ? { pendingEmail: email } : { email },
  );
  return queueMail(
    tx,
    { kind: 'confirm', address: email, profileId: accountId, language },
    now,
  );
}

/** A link that is opened again finds its work done, and succeeds. */
export async function confirmAddress(
  tx: Db,
  code: string,
  now: Date,
): Promise<string | null> {
  const { email, profileId } = await readCode(tx, 'confirm', code, now);
  const holder = await findAccount(tx, email);
  if (holder && holder.id === (profileId ?? holder.id)) {
    await changeProfile(tx, holder.id, { emailConfirmed: true });
    return null;
  }
  const account = profileId ? await readAccount(tx, profileId) : null;
  if (!account?.email || account.pendingEmail !== email) throw deadLink();
  if (holder) throw emailTaken();
  await endMailedLinks(tx, account.email);
  await changeProfile(tx, account.id, { email, pendingEmail: null });
  return queueMail(
    tx,
    {
      kind: 'address_changed',
      address: account.email,
      profileId: account.id,
      language: account.language ?? SOURCE_LANGUAGE,
    },
    now,
  );
}
