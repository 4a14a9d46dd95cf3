import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from './database';
import { mailedCodes } from './schema';
import { digest } from './sessions';

export type Purpose = (typeof mailedCodes.$inferSelect)['purpose'];

const LIFETIME_MS: Record<Purpose, number> = {
  sign_in: 15 * MINUTE_MS,
  confirm: 7 * DAY_MS,
};

export async function issueCode(
  db: Db,
  purpose: Purpose,
  email: string,
  now: Date,
): Promise<string> {
  // Short enough for its link to fit one line of a mail.
  const code = randomBytes(16).toString('base64url');
  const expiresAt = new Date(now.getTime() + LIFETIME_MS[purpose]);
  await db
    .insert(mailedCodes)
    .values({ codeHash: digest(code), purpose, email, expiresAt });
  return code;
}

/** Uses a code up, and gives the address that it was mailed to. */
export async function spendCode(
  db: Db,
  purpose: Purpose,
  code: string,
  now: Date,
): Promise<string | undefined> {
  const [spent] = await db
    .delete(mailedCodes)
    .where(
      and(
        eq(mailedCodes.codeHash, digest(code)),
        eq(mailedCodes.purpose, purpose),
        gt(mailedCodes.expiresAt, now),
      ),
    )
    .returning({ email: mailedCodes.email });
  return spent?.email;
}

export async function dropCodesOf(db: Db, email: string): Promise<void> {
  await db.delete(mailedCodes).where(eq(mailedCodes.email, email));
}

export async function dropExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now));
}
