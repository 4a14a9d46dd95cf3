import type { BookedService } from '@barbershop/core/contract/appointments';
import { and, eq, gte, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import { appointments, STANDS } from '../schema';

/** The sums of one day, one chair or one set of services, whichever is set. */
export type TakingsRow = {
  /** Counted from 1. */
  day: number | null;
  staffId: string | null;
  serviceName: string;
  services: BookedService[] | null;
  takenCents: number;
  visits: number;
  noShows: number;
  bookedMin: number;
};

/** `edges` are the starts of consecutive days, and the end of the last. */
export async function sumVisits(
  db: Db,
  shopId: string,
  edges: string[],
  staffId: string | undefined,
): Promise<TakingsRow[]> {
  const completed = sql`filter (where status = 'completed')`;
  const { rows } = await db.execute<TakingsRow>(sql`
    select day, staff_id as "staffId", service_name as "serviceName", services,
      coalesce(sum(paid), 0)::float8 as "takenCents",
      coalesce(sum(visits) ${completed}, 0)::int as visits,
      coalesce(sum(visits) filter (where status = 'no_show'), 0)::int as "noShows",
      coalesce(date_part('epoch', sum(length) ${completed}) / 60, 0) as "bookedMin"
    from (
      select width_bucket(start_at, ${sql.param(edges)}::timestamptz[]) as day, staff_id, service_name, services, status,
        sum(paid_cents) as paid, count(*)::int as visits, sum(end_at - start_at) as length
      from appointments
      where shop_id = ${shopId} and start_at >= ${edges[0]} and start_at < ${edges.at(-1)}
        and status in ('completed', 'no_show') and ${STANDS} ${staffId ? sql`and staff_id = ${staffId}` : sql``}
      group by 1, 2, 3, 4, 5) alike
    group by grouping sets (day, staff_id, (service_name, services))`);
  return rows;
}

export async function sumRewardsGiven(
  db: Db,
  shopId: string,
  since: Date,
): Promise<number> {
  const rows = await db
    .select({ cents: sql<number>`coalesce(sum(reward_cents), 0)::float8` })
    .from(appointments)
    .where(
      and(
        eq(appointments.shopId, shopId),
        gte(appointments.startAt, since),
        STANDS,
      ),
    );
  return onlyRow(rows).cents;
}
