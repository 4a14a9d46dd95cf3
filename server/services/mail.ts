import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { BackendSettings } from '../backend';
import { digest } from '../models/sessions';

export interface Letter {
  to: string;
  subject: string;
  /** Plain text, so nothing that a user typed can become markup. */
  text: string;
}

/** Under the app's 15 s, so that the app hears why a mail was not sent. */
const SMTP_TIME_OUTS = {
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

function outboxOf({ dataDir }: BackendSettings): string {
  return join(dataDir, 'outbox');
}

/** Sends through the SMTP server, or without one writes an .eml file to the outbox. */
export async function sendMail(
  settings: BackendSettings,
  { to, ...letter }: Letter,
): Promise<void> {
  const { smtpUrl, mailFrom, publicUrl } = settings;
  const message = {
    ...letter,
    to: { name: '', address: to },
    from: {
      name: 'Barbershop Booking',
      address: mailFrom ?? `no-reply@${new URL(publicUrl).hostname}`,
    },
  };
  if (smtpUrl) {
    await createTransport({ url: smtpUrl, ...SMTP_TIME_OUTS }).sendMail(
      message,
    );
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
