import { setTimeout } from 'node:timers/promises';
import { phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import type { Backend } from '../../backend';
import { issueCode } from '../../models/accounts/mailed-codes';
import {
  CLAIM_MS,
  claimMail,
  dropMail,
  dropOldMails,
  type MailRow,
  markSent,
  type NewMail,
  putOffMail,
  queueMail,
  queueNews,
  renewClaim,
} from '../../models/notices/mails';
import { markShown } from '../../models/notices/notices';
import { logFailure } from '../log';
import { inLanguage } from '../speakers';
import {
  addressChangedLetter,
  confirmationLetter,
  signInLetter,
} from './letters';
import { writeNews } from './news';
import { type Letter, sendMail } from './transport';

const SENDERS = 4;
/** Under the app's 15 s, so that it hears whether a mail was refused. */
const ANSWER_WITHIN_MS = 8000;
const LINK_LETTERS = { sign_in: signInLetter, confirm: confirmationLetter };

async function writeLetter(
  backend: Backend,
  mail: MailRow,
): Promise<{ letter?: Letter; lastId?: number }> {
  const { kind, address: to, profileId, language } = mail;
  if (kind === 'news') return writeNews(backend, mail);
  if (kind === 'address_changed')
    return { letter: { to, ...inLanguage(language, addressChangedLetter) } };
  const code = await issueCode(
    backend.database.db,
    kind,
    { email: to, profileId },
    backend.clock(),
  );
  return {
    letter: {
      to,
      ...inLanguage(language, () =>
        LINK_LETTERS[kind](backend.settings.publicUrl, code),
      ),
    },
  };
}

type Outcome = 'sent' | 'refused' | 'unreachable';

/** Sends a claimed mail, keeping the claim for as long as the mail server takes. */
async function deliver(backend: Backend, mail: MailRow): Promise<Outcome> {
  const { db, transaction } = backend.database;
  const { letter, lastId } = await writeLetter(backend, mail);
  const renewing = setInterval(() => {
    renewClaim(db, mail.id, backend.clock()).catch((error: unknown) =>
      logFailure('Keeping a mail claimed', error),
    );
  }, CLAIM_MS / 3).unref();
  try {
    if (letter) await sendMail(backend.settings, letter, mail.id);
  } catch (error) {
    logFailure('Sending a mail', error);
    const {
      responseCode = 0,
      code = '',
      command,
    } = error as { responseCode?: number; code?: string; command?: string };
    const isForGood =
      responseCode >= 500 && (command === 'RCPT TO' || code === 'EMESSAGE');
    await (isForGood
      ? dropMail(db, mail.id)
      : putOffMail(db, mail.id, backend.clock()));
    if (isForGood && mail.profileId && lastId)
      await markShown(db, mail.profileId, 0, lastId);
    return responseCode ? 'refused' : 'unreachable';
  } finally {
    clearInterval(renewing);
  }
  await transaction(async (tx) => {
    await (letter ? markSent : dropMail)(tx, mail.id);
    if (mail.profileId && lastId)
      await markShown(tx, mail.profileId, 0, lastId);
  });
  return 'sent';
}

async function deliverNext(
  backend: Backend,
  id?: string,
): Promise<Outcome | null> {
  const mail = await backend.database.transaction((tx) =>
    claimMail(tx, backend.clock(), id),
  );
  return mail ? deliver(backend, mail) : null;
}

/** Sends all that is due. If the mail server cannot be reached, the rest wait for the next run. */
export async function sendQueuedMail(
  backend: Backend,
  stopping?: AbortSignal,
): Promise<void> {
  const { database, settings, clock } = backend;
  await dropOldMails(database.db, clock());
  await queueNews(database.db, clock(), Boolean(settings.smtpUrl));
  async function sender(): Promise<void> {
    while (!stopping?.aborted) {
      const outcome = await deliverNext(backend);
      if (!outcome || outcome === 'unreachable') return;
    }
  }
  await Promise.all(Array.from({ length: SENDERS }, sender));
}

/** Gives a queued mail a head start. The outbox is waited for; a mail server is not. */
export async function hurryMail(backend: Backend, id: string): Promise<void> {
  const sending = deliverNext(backend, id).catch((error: unknown) =>
    logFailure('Writing a mail', error),
  );
  if (!backend.settings.smtpUrl) await sending;
}

/** For a mail that its reader is waiting for: a failure is theirs to retry, and a slow one goes on by itself. */
export async function mailNow(backend: Backend, mail: NewMail): Promise<void> {
  const { db } = backend.database;
  const id = await queueMail(db, mail, backend.clock());
  const outcome = await Promise.race([
    deliverNext(backend, id),
    setTimeout(ANSWER_WITHIN_MS, null, { ref: false }),
  ]);
  if (!outcome || outcome === 'sent') return;
  await dropMail(db, id);
  throw new Refusal(
    503,
    'mail_failed',
    phrase('The email could not be sent. Please try again'),
  );
}
