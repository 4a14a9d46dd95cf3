import { randomUUID } from 'node:crypto';
import type { Language } from '@barbershop/core/language/languages';
import { savedPhone } from '@barbershop/core/phones';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { endSessionsOf } from '../accounts/credentials';
import { type Db, insertRows } from '../database';
import { passNotices } from '../notices/notices';
import { inLedgerOf } from '../points/ledger';
import {
  appointments,
  pointsTransactions,
  profiles,
  shopCustomers,
} from '../schema';
import { searchKey } from '../search-text';
import { passWaits } from '../waitlist/entries';
import { isLink, type Link } from './customers';
import { recountVisits } from './links';

export interface NewGuest {
  id: string;
  fullName: string;
  phone?: string | null | undefined;
  email?: string | null | undefined;
  notes?: string | null;
  blocked?: boolean;
  language?: Language;
  visitor?: 'new';
}

export async function insertGuests(
  tx: Db,
  shopId: string,
  guests: NewGuest[],
  createdAt: Date,
): Promise<void> {
  await tx.execute(
    insertRows(
      profiles,
      [
        'id',
        'role',
        'guest',
        'fullName',
        'searchName',
        'phone',
        'language',
        'createdAt',
      ],
      guests.map(({ id, fullName, phone, language }) => ({
        id,
        role: 'customer' as const,
        guest: true,
        fullName,
        searchName: searchKey(fullName),
        phone,
        language,
        createdAt,
      })),
    ),
  );
  await tx.execute(
    insertRows(
      shopCustomers,
      [
        'shopId',
        'customerId',
        'source',
        'email',
        'notes',
        'blocked',
        'admitted',
        'visitor',
        'createdAt',
      ],
      guests.map(({ id, email, notes, blocked = false, visitor }) => ({
        shopId,
        customerId: id,
        source: 'walkin' as const,
        email,
        notes,
        blocked,
        admitted: !visitor,
        visitor,
        createdAt,
      })),
    ),
  );
}

export async function insertGuest(
  tx: Db,
  shopId: string,
  guest: Omit<NewGuest, 'id'>,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await insertGuests(
    tx,
    shopId,
    [{ ...guest, id, phone: savedPhone(guest.phone) }],
    now,
  );
  return id;
}

/** Gives customers whatever of these details they lack. An account's own profile is left alone. */
export async function fillBlanks(
  tx: Db,
  shopId: string,
  details: NewGuest[],
): Promise<void> {
  const given = sql`json_to_recordset(${JSON.stringify(details)}) given (id uuid, phone text, email text, notes text, blocked boolean)`;
  await tx.execute(sql`update profiles set phone = given.phone from ${given}
    where profiles.id = given.id and guest and profiles.phone is null and given.phone is not null`);
  await tx.execute(sql`update shop_customers link set
      notes = coalesce(link.notes, given.notes), blocked = link.blocked or given.blocked is true,
      email = case when guest then coalesce(link.email, given.email) end,
      phone = coalesce(link.phone, case when profiles.phone is null then given.phone end)
    from ${given} join profiles using (id) where link.shop_id = ${shopId} and link.customer_id = given.id`);
}

/** Passes all that a guest has to another linked customer, and drops the guest. */
export async function passGuestTo(
  tx: Db,
  guest: Link,
  customerId: string,
): Promise<void> {
  const heir = { shopId: guest.shopId, customerId };
  await tx
    .update(appointments)
    .set({ customerId })
    .where(eq(appointments.customerId, guest.customerId));
  await tx
    .update(pointsTransactions)
    .set({ customerId })
    .where(inLedgerOf(guest));
  await passWaits(tx, guest.customerId, customerId);
  await passNotices(tx, guest, customerId);
  // An address that a visitor typed is not kept: it may be a stranger's.
  await tx.execute(sql`update shop_customers set
      notes = nullif(concat_ws(E'\n', shop_customers.notes, gone.notes), ''),
      phone = coalesce(shop_customers.phone, case when heir.phone is null or (not heir.guest and gone.visitor is null) then guest.phone end),
      email = case when heir.guest then coalesce(
        case when shop_customers.visitor is null then shop_customers.email end,
        case when gone.visitor is null and guest.notify_by_email then gone.email end) end,
      visitor = case when gone.visitor is not null then shop_customers.visitor end,
      blocked = shop_customers.blocked or gone.blocked, admitted = shop_customers.admitted or gone.admitted, listed = true,
      former_ids = shop_customers.former_ids || gone.former_ids || gone.customer_id
    from shop_customers gone, profiles guest, profiles heir
    where ${isLink(heir)} and heir.id = ${customerId} and guest.id = ${guest.customerId}
      and gone.shop_id = ${guest.shopId} and gone.customer_id = guest.id`);
  await tx.delete(shopCustomers).where(isLink(guest));
  await endSessionsOf(tx, guest.customerId);
  await tx.delete(profiles).where(eq(profiles.id, guest.customerId));
  await recountVisits(tx, isLink(heir));
}

/** False once the guest has joined an account or been erased. */
export async function isLivingGuest(db: Db, id: string): Promise<boolean> {
  return (
    (await db.$count(
      profiles,
      and(eq(profiles.id, id), isNull(profiles.deletionRequestedAt)),
    )) === 1
  );
}
