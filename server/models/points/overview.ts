import { DAY_MS } from '@barbershop/core/calendar-date';
import type {
  PointsGroup,
  PointsMonth,
} from '@barbershop/core/contract/points';
import { CHART_MONTHS, LAPSED_DAYS } from '@barbershop/core/points';
import { dateIn, instantAt } from '@barbershop/core/zone';
import { eq, type SQL, sql } from 'drizzle-orm';
import { IS_NOT_DELETED } from '../customers/customers';
import { type Db, onlyRow } from '../database';
import { shops } from '../schema';
import { isDueBack, pointsPerVisit } from './cards';

export interface Program {
  shopId: string;
  threshold: number;
  timeZone: string;
}

export async function readProgram(db: Db, shopId: string): Promise<Program> {
  return onlyRow(
    await db
      .select({
        shopId: shops.id,
        threshold: shops.pointsRewardThreshold,
        timeZone: shops.timeZone,
      })
      .from(shops)
      .where(eq(shops.id, shopId)),
  );
}

/** The `from` and `where` of a query over the customers on a shop's list, whom its figures count. */
function fromListed(shopId: string): SQL {
  return sql`from shop_customers where shop_id = ${shopId} and listed and ${IS_NOT_DELETED}`;
}

/** Conditions on `shop_customers`. Someone whom the barber took off the list is in no group. */
export function groupsOf(
  { shopId, threshold }: Program,
  now: Date,
): Record<PointsGroup, SQL> {
  const lapsedSince = new Date(now.getTime() - LAPSED_DAYS * DAY_MS);
  return {
    ready: sql`listed and balance >= ${threshold}`,
    close: sql`listed and balance > 0 and balance < ${threshold}
      and balance + ${pointsPerVisit(sql`${shopId}`)} >= ${threshold}`,
    due: sql`listed and ${isDueBack(now, sql`${shopId}`)}`,
    lapsed: sql`listed and balance > 0
      and coalesce(last_visit_at, shop_customers.created_at) <= ${lapsedSince}`,
  };
}

type Totals = Record<
  'outstanding' | 'holders' | 'rewardsReady' | PointsGroup,
  number
>;

export async function readTotals(
  db: Db,
  program: Program,
  now: Date,
): Promise<Totals> {
  const { ready, close, due, lapsed } = groupsOf(program, now);
  const { rows } = await db.execute<Totals>(sql`select
    coalesce(sum(balance), 0)::float8 as outstanding,
    (count(*) filter (where balance > 0))::int as holders,
    (count(*) filter (where ${due}))::int as due,
    coalesce(sum(balance / ${program.threshold}), 0)::float8 as "rewardsReady",
    (count(*) filter (where ${ready}))::int as ready,
    (count(*) filter (where ${close}))::int as close,
    (count(*) filter (where ${lapsed}))::int as lapsed
    ${fromListed(program.shopId)}`);
  return onlyRow(rows);
}

/** Oldest first, ending with the shop's current month. */
export async function readMonths(
  db: Db,
  { shopId, timeZone }: Program,
  now: Date,
): Promise<PointsMonth[]> {
  const today = new Date(dateIn(timeZone, now.getTime()));
  const monthAt = (index: number): string =>
    new Date(
      Date.UTC(
        today.getUTCFullYear(),
        today.getUTCMonth() + 1 - CHART_MONTHS + index,
      ),
    )
      .toISOString()
      .slice(0, 7);
  const startOf = (index: number): Date =>
    new Date(instantAt(timeZone, `${monthAt(index)}-01`, 0));
  const indexes = [...Array(CHART_MONTHS).keys()];
  const { rows } = await db.execute<PointsMonth>(sql`
    select month, coalesce(sum(earned), 0)::float8 as earned, coalesce(sum(redeemed), 0)::float8 as redeemed
    from unnest(
      ${sql.param(indexes.map(monthAt))}::text[],
      ${sql.param(indexes.map(startOf))}::timestamptz[],
      ${sql.param(indexes.map((index) => startOf(index + 1)))}::timestamptz[]
    ) months (month, opens, closes), lateral (
      select sum(earned) as earned, sum(redeemed) as redeemed from points_periods
      where shop_id = ${shopId} and start_at >= opens and start_at < closes) totals
    group by month order by month`);
  return rows;
}
