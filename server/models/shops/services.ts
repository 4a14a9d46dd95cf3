import type { Service } from '@barbershop/core/contract/services';
import { notFound } from '@barbershop/core/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import { services, staff } from '../schema';
import { searchKey } from '../search-text';
import { shopLock } from './lock';
import { isOpenTo, type ShopRow } from './shops';

const serviceColumns = {
  id: services.id,
  shopId: services.shopId,
  name: services.name,
  category: services.category,
  description: services.description,
  durationMin: services.durationMin,
  priceCents: services.priceCents,
  priceFrom: services.priceFrom,
  points: services.points,
  active: services.active,
};

type ServiceValues = Omit<typeof services.$inferInsert, 'searchName'>;

export function listServices(db: Db, shopId: string): Promise<Service[]> {
  return db
    .select(serviceColumns)
    .from(services)
    .where(eq(services.shopId, shopId))
    .orderBy(services.position);
}

export async function readService(
  db: Db,
  shopId: string,
  id: string,
): Promise<Service> {
  const [service] = await db
    .select(serviceColumns)
    .from(services)
    .where(and(eq(services.id, id), eq(services.shopId, shopId)));
  if (!service) throw notFound('Service');
  return service;
}

const lockByService = shopLock(
  'service_shop_lock',
  sql`id = (select shop_id from services where id = ${sql.placeholder('serviceId')})
    and ${isOpenTo(sql.placeholder('callerId'))}`,
);

/** Takes the same lock as `lockShop`, on the shop that offers a service. */
export async function lockShopOfService(
  tx: Db,
  serviceId: string,
  callerId: string,
): Promise<ShopRow> {
  const shop = await lockByService(tx, { serviceId, callerId });
  if (!shop) throw notFound('Service');
  return shop;
}

export async function insertService(
  db: Db,
  values: ServiceValues,
): Promise<{ id: string }> {
  return onlyRow(
    await db
      .insert(services)
      .values({ ...values, searchName: searchKey(values.name) })
      .returning({ id: services.id }),
  );
}

export async function changeService(
  db: Db,
  id: string,
  changes: Partial<ServiceValues>,
): Promise<Service> {
  const searchName =
    changes.name === undefined ? undefined : searchKey(changes.name);
  return onlyRow(
    await db
      .update(services)
      .set({ id, ...changes, searchName })
      .where(eq(services.id, id))
      .returning(serviceColumns),
  );
}

/** False, with nothing deleted, if the service has appointments. */
export async function deleteUnusedService(
  db: Db,
  { id, shopId }: Service,
): Promise<boolean> {
  const unused = sql`not exists (select from appointments where service_id = ${id})
    and not exists (select from appointments visit
      where visit.shop_id = services.shop_id and visit.services @> ${JSON.stringify([{ serviceId: id }])})`;
  const { rowCount } = await db
    .delete(services)
    .where(and(eq(services.id, id), unused));
  if (rowCount)
    await db
      .update(staff)
      .set({ serviceIds: sql`array_remove(service_ids, ${id})` })
      .where(eq(staff.shopId, shopId));
  return rowCount === 1;
}

/** Deals the shop's own positions out again, so that a new service still comes last. */
export async function orderServices(
  tx: Db,
  shopId: string,
  ids: string[],
): Promise<void> {
  await tx.execute(sql`update services
    set position = (array(select position from services where shop_id = ${shopId} order by 1))[array_position(${sql.param(ids)}::uuid[], id)]
    where shop_id = ${shopId}`);
}
