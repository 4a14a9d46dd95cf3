import type { NoticeKind } from '@barbershop/core/notifier';
import { keptProgress } from '@barbershop/core/points';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { fromHolders } from './points-overview';

export interface ThresholdChange {
  shopId: string;
  from: number;
  to: number;
}

/** The customers who hold one same balance. Rules run once for each of these, not per customer. */
export interface Holding {
  balance: number;
  customers: number;
  /** How many of them lose a ready reward, unless progress is kept. */
  losing: number;
  /** What keeping progress adds to each. */
  gain: number;
}

/** A condition on `shop_customers`: holds fewer ready rewards after the change. */
export function losesReward({ from, to }: ThresholdChange): SQL {
  return sql`balance / ${to} < balance / ${from}`;
}

export async function readHoldings(
  db: Db,
  change: ThresholdChange,
): Promise<Holding[]> {
  const { shopId, from, to } = change;
  const { rows } = await db.execute<Omit<Holding, 'gain'>>(sql`
    select balance, count(*)::int as customers, (count(*) filter (where ${losesReward(change)}))::int as losing
    ${fromHolders(shopId)} group by balance`);
  return rows.map((row) => ({
    ...row,
    gain: Math.max(0, keptProgress(row.balance, from, to) - row.balance),
  }));
}

function holdersWith(shopId: string): SQL {
  return sql`(select shop_id, customer_id, balance ${fromHolders(shopId)}) holder`;
}

/** Adjusts every holder by the gain of their balance, in one statement. */
export async function postGains(
  tx: Db,
  shopId: string,
  holdings: Holding[],
  note: string,
  now: Date,
): Promise<void> {
  await tx.execute(sql`
    insert into points_transactions (shop_id, customer_id, delta, reason, note, created_at)
    select shop_id, customer_id, gain, 'adjust', ${note}, ${now} from ${holdersWith(shopId)}
    join json_to_recordset(${JSON.stringify(holdings)}) holding (balance int, gain int) using (balance)`);
}

/** Sends each holder who has an account the notice for their balance, if there is one. */
export async function tellHolders(
  tx: Db,
  shopId: string,
  news: { balance: number; kind: NoticeKind; title: string; body: string }[],
  now: Date,
): Promise<void> {
  if (news.length === 0) return;
  // Notices must commit in id order, and a lock per reader would overflow the lock table.
  await tx.execute(sql`lock table notices in share row exclusive mode`);
  await tx.execute(sql`
    insert into notices (user_id, kind, shop_id, customer_id, title, body, silent, pending, created_at)
    select customer_id, kind, shop_id, customer_id, title, body, not notify_points, notify_points, ${now}
    from ${holdersWith(shopId)}
    join json_to_recordset(${JSON.stringify(news)}) news (balance int, kind text, title text, body text) using (balance)
    join profiles on profiles.id = customer_id and not guest`);
}
