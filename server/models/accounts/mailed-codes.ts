import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import { phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import { and, eq, gt, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { mailedCodes } from '../schema';
import { digest } from './sessions';

export type CodeRow = typeof mailedCodes.$inferSelect;
type Purpose = CodeRow['purpose'];

const LIFETIME_MS: Record<Purpose, number> = {
  sign_in: 15 * MINUTE_MS,
  confirm: 7 * DAY_MS,
  unsubscribe: 365 * DAY_MS,
};

export async function issueCode(
  db: Db,
  purpose: Purpose,
  to: Pick<CodeRow, 'email' | 'profileId'>,
  now: Date,
): Promise<string> {
  // Short enough for its link to fit one line of a mail.
  const code = randomBytes(16).toString('base64url');
  const expiresAt = new Date(now.getTime() + LIFETIME_MS[purpose]);
  await db
    .insert(mailedCodes)
    .values({ codeHash: digest(code), purpose, ...to, expiresAt });
  return code;
}

function isLiveCode(
  purpose: Purpose,
  code: string,
  now: Date,
): SQL | undefined {
  return and(
    eq(mailedCodes.codeHash, digest(code)),
    eq(mailedCodes.purpose, purpose),
    gt(mailedCodes.expiresAt, now),
  );
}

export function deadLink(): Refusal {
  return new Refusal(
    410,
    'link_expired',
    phrase('This link has expired or was already used'),
  );
}

export async function readCode(
  db: Db,
  purpose: Purpose,
  code: string,
  now: Date,
): Promise<CodeRow> {
  const [row] = await db
    .select()
    .from(mailedCodes)
    .where(and(isLiveCode(purpose, code, now), isNull(mailedCodes.spentBy)));
  if (!row) throw deadLink();
  return row;
}

/** Uses a sign-in code up, for all but a repeat of the same call, and gives the address that it was mailed to. */
export async function spendSignInCode(
  db: Db,
  code: string,
  callId: string | undefined,
  now: Date,
): Promise<string> {
  const spentBy = digest(callId ?? randomUUID());
  const [spent] = await db
    .update(mailedCodes)
    .set({ spentBy })
    .where(
      and(
        isLiveCode('sign_in', code, now),
        sql`coalesce(spent_by = ${spentBy}, true)`,
      ),
    )
    .returning();
  if (!spent) throw deadLink();
  return spent.email;
}

/** Ends the links that open the account at an address. */
export async function dropCodesOf(db: Db, email: string): Promise<void> {
  await db
    .delete(mailedCodes)
    .where(
      and(eq(mailedCodes.email, email), ne(mailedCodes.purpose, 'unsubscribe')),
    );
}

export async function dropExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, now));
}
