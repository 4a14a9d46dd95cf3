import type { Notice } from '@barbershop/core/contract/notices';
import type { Letter } from './mail';

// A line above 76 characters has the whole mail re-encoded, which breaks links in the outbox.
const paragraphs = (...parts: string[]): string =>
  `${parts.filter(Boolean).join('\n\n')}\n`;

export function signInLetter(
  publicUrl: string,
  to: string,
  code: string,
): Letter {
  return {
    to,
    subject: 'Your sign-in link',
    text: paragraphs(
      'Open this link to sign in to Barbershop Booking:',
      `${publicUrl}/link?code=${code}`,
      'It works once, for 15 minutes, and lets you set a new password.',
      'If you did not ask for it, you can ignore this mail.',
    ),
  };
}

export function confirmationLetter(
  publicUrl: string,
  to: string,
  code: string,
): Letter {
  return {
    to,
    subject: 'Confirm your email address',
    text: paragraphs(
      'Open this link to confirm your address for Barbershop Booking:',
      `${publicUrl}/confirm-email?code=${code}`,
      'We can then mail you news of your appointments that you miss in the app.',
      'If you did not create an account, ignore this mail.',
    ),
  };
}

export function noticeLetter(
  publicUrl: string,
  to: string,
  { title, body, appointmentId }: Notice,
): Letter {
  return {
    to,
    subject: title,
    text: paragraphs(
      title,
      body,
      `${publicUrl}/${appointmentId ? `appointments/${appointmentId}` : 'inbox'}`,
      'You can turn these mails off under Profile, Notifications.',
    ),
  };
}
