import { Refusal } from '@barbershop/core/refusal';
import type { Backend } from '../backend';
import { issueCode, type Purpose } from '../models/mailed-codes';
import { confirmationLetter, signInLetter } from './letters';
import { logFailure } from './log';
import { sendMail } from './mail';

const LETTERS = { sign_in: signInLetter, confirm: confirmationLetter };

export async function mailLink(
  { database, settings, clock }: Backend,
  purpose: Purpose,
  email: string,
): Promise<void> {
  const code = await issueCode(database.db, purpose, email, clock());
  await sendMail(
    settings,
    LETTERS[purpose](settings.publicUrl, email, code),
  ).catch((error: unknown) => {
    logFailure('Mailing a link', error);
    throw new Refusal(
      503,
      'mail_failed',
      'The email could not be sent. Please try again',
    );
  });
}

/** A sign-up stands without its mail, which can be asked for again, so a slow server is not waited for. */
export async function mailFirstConfirmation(
  backend: Backend,
  email: string,
): Promise<void> {
  const sending = mailLink(backend, 'confirm', email).catch(() => undefined);
  if (!backend.settings.smtpUrl) await sending;
}
