import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { BackendSettings } from '../../backend';
import { digest } from '../../models/accounts/sessions';

export interface Letter {
  to: string;
  subject: string;
  /** Plain text, so nothing that a user typed can become markup. */
  text: string;
  calendar?: string | undefined;
  /** Where one POST stops such mail, as RFC 8058 has it. */
  stopUrl?: string;
}

/** A server that is slow to accept a mail has often taken it, so giving up soon would send it twice. */
const SMTP_TIME_OUTS = {
  connectionTimeout: 5000,
  greetingTimeout: 60_000,
  socketTimeout: 600_000,
};

/** A login is never sent in the clear to another host. */
export function smtpOptionsOf(url: string): {
  url: string;
  requireTLS: boolean;
} {
  const { username, hostname } = new URL(url);
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
  return { url, requireTLS: Boolean(username) && !isLocal, ...SMTP_TIME_OUTS };
}

function outboxOf({ dataDir }: BackendSettings): string {
  return join(dataDir, 'outbox');
}

/** Sends through the SMTP server, or without one writes an .eml file to the outbox. */
export async function sendMail(
  settings: BackendSettings,
  { to, calendar, stopUrl, ...letter }: Letter,
  id: string,
): Promise<void> {
  const { smtpUrl, mailFrom, publicUrl } = settings;
  const message = {
    ...letter,
    // The same on every try, so that a mailbox can drop a repeat.
    messageId: `<${id}@${new URL(publicUrl).hostname}>`,
    attachments: calendar
      ? [{ filename: 'appointment.ics', content: calendar }]
      : [],
    headers: stopUrl
      ? {
          'List-Unsubscribe': `<${stopUrl}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }
      : undefined,
    to: { name: '', address: to },
    from: {
      name: 'Barbershop Booking',
      address: mailFrom ?? `no-reply@${new URL(publicUrl).hostname}`,
    },
  };
  if (smtpUrl) {
    await createTransport(smtpOptionsOf(smtpUrl)).sendMail(message);
    return;
  }
  const written = await createTransport({
    streamTransport: true,
    buffer: true,
  }).sendMail(message);
  await mkdir(outboxOf(settings), { recursive: true, mode: 0o700 });
  // Sorts by time, and lets the purge find an address's mail without opening any.
  const name = `${Date.now()}.${digest(to)}.${randomUUID().slice(0, 8)}.eml`;
  await writeFile(join(outboxOf(settings), name), written.message as Buffer, {
    mode: 0o600,
  });
}

async function dropFromOutbox(
  settings: BackendSettings,
  unwanted: (name: string) => boolean,
): Promise<void> {
  const names = await readdir(outboxOf(settings)).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return [];
      throw error;
    },
  );
  for (const name of names.filter(unwanted))
    await rm(join(outboxOf(settings), name), { force: true });
}

export function dropMailTo(
  settings: BackendSettings,
  email: string,
): Promise<void> {
  const mark = digest(email);
  return dropFromOutbox(settings, (name) => name.includes(mark));
}

export function dropMailOlderThan(
  settings: BackendSettings,
  ageMs: number,
): Promise<void> {
  return dropFromOutbox(
    settings,
    (name) => Date.now() - parseInt(name) > ageMs,
  );
}
