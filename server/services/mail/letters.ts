import type { Notice } from '@barbershop/core/contract/notices';
import { type Phrase, phrase, worded } from '@barbershop/core/language/phrase';
import type { Letter } from './transport';

export type Wording = Pick<Letter, 'subject' | 'text'>;

// A line above 76 characters has the whole mail re-encoded, which breaks links in the outbox.
function wording(subject: Phrase, ...paragraphs: (Phrase | string)[]): Wording {
  return {
    subject: worded(subject),
    text: `${paragraphs.map(worded).filter(Boolean).join('\n\n')}\n`,
  };
}

export function signInLetter(publicUrl: string, code: string): Wording {
  return wording(
    phrase('Your sign-in link'),
    phrase('Open this link to sign in to Barbershop Booking:'),
    `${publicUrl}/link?code=${code}`,
    phrase('It works once, for 15 minutes, and lets you set a new password.'),
    phrase('If you did not ask for it, you can ignore this mail.'),
  );
}

export function confirmationLetter(publicUrl: string, code: string): Wording {
  return wording(
    phrase('Confirm your email address'),
    phrase('Open this link to confirm your address for Barbershop Booking:'),
    `${publicUrl}/confirm-email?code=${code}`,
    phrase(
      'We can then mail you news of your appointments that you miss in the app.',
    ),
    phrase('If you did not ask for it, you can ignore this mail.'),
  );
}

export function addressChangedLetter(): Wording {
  return wording(
    phrase('Your email address was changed'),
    phrase('Your Barbershop Booking account now uses another email address.'),
    phrase('If you did not change it, contact whoever runs this service.'),
  );
}

/** The subject never starts with what a user typed. */
export function newsLetter(
  notices: Notice[],
  openUrl: string,
  stopUrl: string,
): Wording {
  const [only, ...others] = notices;
  return wording(
    only && others.length === 0
      ? phrase('Update: {title}', { title: only.title })
      : phrase('{count} updates from Barbershop Booking', {
          count: notices.length,
        }),
    ...notices.map(({ title, body }) => `${title}\n${body}`),
    openUrl,
    phrase('To stop these emails:'),
    stopUrl,
  );
}
