import type { Service } from '@barbershop/core/contract/services';
import { notFound } from '@barbershop/core/refusal';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Db } from './database';
import { services, shops } from './schema';
import { searchKey } from './search-text';
import { isOpenTo, type ShopRow } from './shops';

const serviceColumns = {
  id: services.id,
  shopId: services.shopId,
  name: services.name,
  durationMin: services.durationMin,
  priceCents: services.priceCents,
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

const serviceById = prepared('service_by_id', (db) =>
  db
    .select(serviceColumns)
    .from(services)
    .where(eq(services.id, sql.placeholder('id'))),
);

export async function readService(db: Db, id: string): Promise<Service> {
  const [service] = await serviceById(db).execute({ id });
  if (!service) throw notFound('Service');
  return service;
}

const serviceShopLock = prepared('service_shop_lock', (db) =>
  db
    .select(getTableColumns(shops))
    .from(shops)
    .where(
      and(
        eq(
          shops.id,
          sql`(select shop_id from services where id = ${sql.placeholder('serviceId')})`,
        ),
        isOpenTo(sql.placeholder('callerId')),
      ),
    )
    .for('no key update'),
);

/** Takes the same lock as `lockShop`, on the shop that offers a service. */
export async function lockShopOfService(
  tx: Db,
  serviceId: string,
  callerId: string,
): Promise<ShopRow> {
  const [shop] = await serviceShopLock(tx).execute({ serviceId, callerId });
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
  id: string,
): Promise<boolean> {
  const unused = sql`not exists (select from appointments where service_id = ${id})`;
  const { rowCount } = await db
    .delete(services)
    .where(and(eq(services.id, id), unused));
  return rowCount === 1;
}
