import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every mail in a data directory's outbox, oldest first. */
export function outbox(dataDir: string) {
  const folder = join(dataDir, 'outbox');
  return readdirSync(folder)
    .sort()
    .map((name) => readFileSync(join(folder, name), 'utf8'));
}

/** The newest link to `path` among these mails, and its code. */
export function linkIn(mails: string[], path: '/link' | '/confirm-email') {
  const links = [
    ...mails.join('\n').matchAll(new RegExp(`${path}\\?code=([\\w-]+)`, 'g')),
  ];
  const [link, code] = links.at(-1)!;
  return { link, code };
}

export function linkMailedTo(
  dataDir: string,
  email: string,
  path: '/link' | '/confirm-email',
) {
  return linkIn(
    outbox(dataDir).filter((mail) => mail.includes(email)),
    path,
  );
}
