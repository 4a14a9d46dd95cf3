import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Customer } from '@barbershop/core/contract/customers';
import { notFound } from '@barbershop/core/refusal';
import type { Role } from '@barbershop/core/status';
import type { Caller } from '../models/accounts/sessions';
import { readAppointment } from '../models/book/appointment-views';
import { lockShopOfAppointment } from '../models/book/appointments';
import {
  readSchedule,
  type ScheduleWindow,
  type ShopSchedule,
} from '../models/book/schedules';
import { type Link, readCustomer } from '../models/customers/customers';
import type { Database, Db } from '../models/database';
import { lockShop } from '../models/shops/lock';
import { readShopRow, type ShopRow } from '../models/shops/shops';

/** One side's turn at a shop's book: a transaction that holds the shop's lock. */
export interface Turn {
  tx: Db;
  shop: ShopRow;
  role: Role;
  now: Date;
}

/** What an operation needs of a route's context; a job or a command can make one too. */
export interface Actor {
  db: Db;
  transaction: Database['transaction'];
  /** Null for a visitor. */
  caller: { role: Role | null } | null;
  now: Date;
}

export async function beginTurn(
  tx: Db,
  { caller, now }: Pick<Actor, 'caller' | 'now'>,
  locking: Promise<ShopRow>,
): Promise<Turn> {
  const shop = await locking;
  // It may have closed while this call waited for the lock.
  if (shop.closedAt) throw notFound('Shop');
  return { tx, shop, role: caller?.role ?? 'customer', now };
}

export function takeTurn<Result>(
  actor: Actor,
  shopId: string,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  return actor.transaction(async (tx) =>
    work(await beginTurn(tx, actor, lockShop(tx, shopId))),
  );
}

/** The barber's turn with no lock and no transaction, for work that only reads. */
export async function rehearsal(
  { db, now }: Pick<Actor, 'db' | 'now'>,
  shopId: string,
): Promise<Turn> {
  return { tx: db, shop: await readShopRow(db, shopId), role: 'barber', now };
}

export function scheduleIn(
  { tx, shop }: Turn,
  window: ScheduleWindow,
  serviceIds: readonly string[] = [],
): Promise<ShopSchedule> {
  return readSchedule(
    tx,
    { shopId: shop.id, callerId: shop.ownerId, serviceIds },
    window,
  );
}

export function readFromBook(
  { tx, shop }: Turn,
  id: string,
): Promise<Appointment> {
  return readAppointment(tx, { id: shop.ownerId, shopId: shop.id }, id);
}

/** A turn at one of the caller's appointments. */
export function amend<Result>(
  actor: Actor & { caller: Caller },
  appointmentId: string,
  work: (turn: Turn, current: Appointment) => Promise<Result>,
): Promise<Result> {
  const { transaction, caller } = actor;
  return transaction(async (tx) => {
    const locking = lockShopOfAppointment(tx, caller, appointmentId);
    const turn = await beginTurn(tx, actor, locking);
    return work(turn, await readAppointment(tx, caller, appointmentId));
  });
}

/** The barber's turn at one of their customers. */
export function withCustomer<Result>(
  actor: Actor,
  link: Link,
  work: (turn: Turn, customer: Customer) => Promise<Result>,
): Promise<Result> {
  return takeTurn(actor, link.shopId, async (turn) =>
    work(turn, await readCustomer(turn.tx, link)),
  );
}
