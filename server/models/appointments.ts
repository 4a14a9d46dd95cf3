import { notFound } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  lt,
  lte,
  ne,
  not,
  sql,
} from 'drizzle-orm';
import { isCallersOwn } from './appointment-views';
import { onlyRow, prepared, type Db } from './database';
import { appointments, IS_LIVE, shops } from './schema';
import type { Caller } from './sessions';
import type { ShopRow } from './shops';

export type AppointmentRow = typeof appointments.$inferSelect;
type FreshRow = Omit<AppointmentRow, 'cancelledBy' | 'reminded'>;
const param = sql.placeholder;

const appointmentInsert = prepared('new_appointment', (db) =>
  db.insert(appointments).values({
    id: param('id'),
    shopId: param('shopId'),
    customerId: param('customerId'),
    serviceId: param('serviceId'),
    startAt: param('startAt'),
    endAt: param('endAt'),
    serviceName: param('serviceName'),
    priceCents: param('priceCents'),
    points: param('points'),
    cancelCutoffHours: param('cancelCutoffHours'),
    status: param('status'),
    bookedBy: param('bookedBy'),
    note: param('note'),
    // Bare, because the column's encoder cannot take null.
    remindAt: sql`${param('remindAt')}`,
    createdAt: param('createdAt'),
  }),
);

export async function insertAppointment(
  tx: Db,
  values: FreshRow,
): Promise<void> {
  await appointmentInsert(tx).execute(values);
}

export async function changeAppointment(
  tx: Db,
  id: string,
  changes: Partial<AppointmentRow>,
): Promise<void> {
  await tx.update(appointments).set(changes).where(eq(appointments.id, id));
}

const appointmentShopLock = prepared('appointment_shop_lock', (db) =>
  db
    .select(getTableColumns(shops))
    .from(shops)
    .where(
      inArray(
        shops.id,
        db
          .select({ id: appointments.shopId })
          .from(appointments)
          .where(and(eq(appointments.id, param('id')), isCallersOwn)),
      ),
    )
    .for('no key update'),
);

/** Takes the same lock as `lockShop`, on the shop of one of the caller's appointments. */
export async function lockShopOfAppointment(
  tx: Db,
  caller: Caller,
  id: string,
): Promise<ShopRow> {
  const [shop] = await appointmentShopLock(tx).execute({
    id,
    shopId: caller.shopId,
    customerId: caller.id,
  });
  if (!shop) throw notFound('Appointment');
  return shop;
}

const ownBookings = prepared('own_bookings', (db) =>
  db
    .select({ count: sql<number>`count(*)::int` })
    .from(appointments)
    .where(
      sql`customer_id = ${param('customerId')} and shop_id = ${param('shopId')}
        and booked_by = 'customer' and ${IS_LIVE} and start_at > ${param('now')}`,
    ),
);

/** Future appointments at one shop that the customer made themselves. */
export async function countOwnBookings(
  db: Db,
  shopId: string,
  customerId: string,
  now: Date,
): Promise<number> {
  return onlyRow(await ownBookings(db).execute({ shopId, customerId, now }))
    .count;
}

export async function isBusyElsewhere(
  db: Db,
  customerId: string,
  span: Span,
  ignoring?: string,
): Promise<boolean> {
  const count = await db.$count(
    appointments,
    and(
      eq(appointments.customerId, customerId),
      IS_LIVE,
      lt(appointments.startAt, new Date(span.end)),
      gt(appointments.endAt, new Date(span.start)),
      ignoring ? ne(appointments.id, ignoring) : undefined,
    ),
  );
  return count > 0;
}

/** Marks a batch of due reminders as sent and returns them. Two servers never claim the same one. */
export function claimDueReminders(
  tx: Db,
  now: Date,
  limit: number,
): Promise<Pick<AppointmentRow, 'id' | 'customerId'>[]> {
  const due = tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(lte(appointments.remindAt, now), not(appointments.reminded)))
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return tx
    .update(appointments)
    .set({ reminded: true })
    .where(sql`${appointments.id} = any(array(${due}))`)
    .returning({ id: appointments.id, customerId: appointments.customerId });
}
