import type { PointsCard } from '@barbershop/core/contract/points';
import { visitsToGo } from '@barbershop/core/points';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Link } from './customers';
import { prepared, type Db } from './database';
import { photoUrlOf } from './photos';
import { customerName } from './profiles';
import { profiles, shopCustomers, shops } from './schema';
import { shopName } from './shops';

const param = sql.placeholder;

/** Until a customer has visited, the shop's first service that earns anything stands in. */
export function pointsPerVisit(shopId: SQL): SQL<number> {
  return sql`coalesce(shop_customers.usual_points, (
    select points from services where shop_id = ${shopId} and active and points > 0
    order by position limit 1), 0)`;
}

function cardQuery(
  name: string,
  where: SQL | undefined,
): (db: Db, values: Partial<Link>) => Promise<PointsCard[]> {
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
