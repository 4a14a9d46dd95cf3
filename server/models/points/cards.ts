import type { PointsCard } from '@barbershop/core/contract/points';
import { visitsToGo } from '@barbershop/core/points';
import {
  and,
  eq,
  isNotNull,
  or,
  type Placeholder,
  sql,
  type SQL,
} from 'drizzle-orm';
import { customerName } from '../accounts/profiles';
import type { Link } from '../customers/customers';
import { type Db, prepared } from '../database';
import { IS_LIVE, profiles, shopCustomers, shops } from '../schema';
import { photoUrlOf } from '../shops/photos';
import { shopName } from '../shops/shops';

const param = sql.placeholder;

/** Until a customer has visited, the shop's first service that earns anything stands in. */
export function pointsPerVisit(shopId: SQL): SQL<number> {
  return sql`coalesce(shop_customers.usual_points, (
    select points from services where shop_id = ${shopId} and active and points > 0
    order by position limit 1), 0)`;
}

/** A condition on `shop_customers`: past their usual gap between visits, with nothing booked. */
export function isDueBack(
  now: Date | Placeholder,
  shopId: SQL = sql`shop_customers.shop_id`,
): SQL<boolean> {
  return sql`(shop_customers.due_at < ${now} and not shop_customers.blocked
    and shop_customers.customer_id not in (select customer_id from appointments
      where shop_id = ${shopId} and ${IS_LIVE} and start_at > ${now}::timestamptz - interval '8 hours')) is true`;
}

function cardQuery(
  name: string,
  where: SQL | undefined,
): (db: Db, values: Partial<Link> & { now: Date }) => Promise<PointsCard[]> {
  const statement = prepared(name, (db) =>
    db
      .select({
        shopId: shops.id,
        shopName,
        photoId: shops.photoId,
        shopClosed: sql<boolean>`${shops.closedAt} is not null`,
        customerId: profiles.id,
        customerName,
        customerGone: sql<boolean>`${profiles.deletionRequestedAt} is not null`,
        balance: sql<number>`coalesce(${shopCustomers.balance}, 0)`,
        pointsRewardThreshold: shops.pointsRewardThreshold,
        rewardDescription: shops.rewardDescription,
        referralPoints: shops.referralPoints,
        dueBack: isDueBack(param('now')),
        perVisit: pointsPerVisit(sql`shops.id`),
      })
      .from(shops)
      .innerJoin(profiles, eq(profiles.id, param('customerId')))
      .leftJoin(
        shopCustomers,
        and(
          eq(shopCustomers.shopId, shops.id),
          eq(shopCustomers.customerId, profiles.id),
        ),
      )
      .where(where)
      .orderBy(
        sql`${shops.closedAt} is not null`,
        sql`${shopCustomers.balance}::float8 / ${shops.pointsRewardThreshold} desc`,
        shops.searchName,
        shops.id,
      ),
  );
  return async (db, values) =>
    (await statement(db).execute(values)).map(
      ({ photoId, perVisit, ...card }) => ({
        ...card,
        shopPhotoUrl: card.shopClosed ? null : photoUrlOf(photoId),
        visitsToGo: card.shopClosed
          ? null
          : visitsToGo(card.balance, card.pointsRewardThreshold, perVisit),
      }),
    );
}

const isLinked = isNotNull(shopCustomers.source);
const ofShop = eq(shops.id, param('shopId'));
const hasHistory = sql`(select true from points_transactions entry
  where (entry.shop_id, entry.customer_id) = (shop_customers.shop_id, shop_customers.customer_id) limit 1)`;

/** A shop that was unfollowed or closed keeps its card for as long as it has any history. */
export const readCardsOf = cardQuery(
  'points_cards',
  and(
    eq(shopCustomers.customerId, param('customerId')),
    or(sql`shop_customers.followed and shops.closed_at is null`, hasHistory),
  ),
);

/** A barber finds only their own customers. */
export const findCardAsBarber = cardQuery(
  'points_card_as_barber',
  and(ofShop, isLinked),
);

/** A customer has an empty card at any shop that they could book. */
export const findCardAsCustomer = cardQuery(
  'points_card_as_customer',
  and(
    ofShop,
    or(isLinked, sql`shops.discoverable and shops.closed_at is null`),
  ),
);
