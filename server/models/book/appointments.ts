import { type Terms, visitName } from '@barbershop/core/book/terms';
import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { notFound } from '@barbershop/core/refusal';
import { reminderTime } from '@barbershop/core/reminders';
import type { Span } from '@barbershop/core/spans';
import { and, eq, gt, lt, lte, ne, not, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Caller } from '../accounts/sessions';
import type { Link } from '../customers/customers';
import { type Db, insertRows, onlyRow, prepared } from '../database';
import { appointments, IS_LIVE, staff, STANDS } from '../schema';
import { shopLock } from '../shops/lock';
import type { ShopRow } from '../shops/shops';
import { viewQuery } from './appointment-row';
import { isCallersOwn } from './appointment-views';
import { windowParameters } from './schedules';

export type AppointmentRow = typeof appointments.$inferSelect;
const param = sql.placeholder;

const FRESH_FIELDS = [
  'id',
  'shopId',
  'staffId',
  'customerId',
  'serviceId',
  'services',
  'serviceName',
  'priceCents',
  'points',
  'startAt',
  'endAt',
  'lateMin',
  'cancelCutoffHours',
  'status',
  'bookedBy',
  'note',
  'wantsReward',
  'seriesId',
  'correctsId',
  'remindAt',
  'createdAt',
] as const;
export type FreshRow = Pick<AppointmentRow, (typeof FRESH_FIELDS)[number]>;

/** How a visit's terms are stored. */
export function termColumns({
  services,
  durationMin,
  priceCents,
  points,
}: Terms): Pick<
  AppointmentRow,
  'serviceId' | 'services' | 'serviceName' | 'priceCents' | 'points'
> {
  const first = onlyRow(services);
  const isPlain =
    services.length === 1 &&
    first.durationMin === durationMin &&
    first.priceCents === priceCents;
  return {
    serviceId: first.serviceId,
    services: isPlain ? null : services,
    serviceName: visitName(services),
    priceCents,
    points,
  };
}

/** A new time also starts its reminder afresh. */
export function timeColumns(
  { start, end }: Span,
  now: Date,
): Pick<AppointmentRow, 'startAt' | 'endAt' | 'remindAt' | 'reminded'> {
  return {
    startAt: new Date(start),
    endAt: new Date(end),
    remindAt: reminderTime(start, now),
    reminded: false,
  };
}

const appointmentInsert = viewQuery(
  'new_appointment',
  sql``,
  sql`with appointments as (
    insert into appointments (${sql.raw(FRESH_FIELDS.map(toSnakeCase).join())})
    values ${FRESH_FIELDS.map((field) => param(field))} returning *)`,
);

export async function insertAppointment(
  tx: Db,
  values: FreshRow,
): Promise<Appointment> {
  return onlyRow(
    await appointmentInsert(tx, {
      ...values,
      services: values.services && JSON.stringify(values.services),
    }),
  );
}

export async function insertAppointments(
  tx: Db,
  rows: FreshRow[],
): Promise<void> {
  await tx.execute(insertRows(appointments, [...FRESH_FIELDS], rows));
}

export async function changeAppointment(
  tx: Db,
  id: string,
  changes: Partial<AppointmentRow>,
): Promise<void> {
  await tx
    .update(appointments)
    .set({ ...changes, sequence: sql`sequence + 1` })
    .where(eq(appointments.id, id));
}

export async function readLateMinutes(db: Db, id: string): Promise<number> {
  const rows = await db
    .select({ lateMin: appointments.lateMin })
    .from(appointments)
    .where(eq(appointments.id, id));
  return onlyRow(rows).lateMin;
}

const lockByAppointment = shopLock(
  'appointment_shop_lock',
  sql`id = (select shop_id from appointments where id = ${param('id')} and ${isCallersOwn})`,
);

/** Takes the same lock as `lockShop`, on the shop of one of the caller's appointments. */
export async function lockShopOfAppointment(
  tx: Db,
  caller: Pick<Caller, 'id' | 'shopId'>,
  id: string,
): Promise<ShopRow> {
  const shop = await lockByAppointment(tx, {
    id,
    shopId: caller.shopId,
    customerId: caller.id,
  });
  if (!shop) throw notFound('Appointment');
  return shop;
}

const favouredChair = prepared('favoured_chair', (db) =>
  db
    .select({ id: staff.id })
    .from(staff)
    .where(
      sql`shop_id = ${param('shopId')} and array_position(${param('free')}::uuid[], id) > 0`,
    )
    .orderBy(
      sql`id is distinct from (select staff_id from appointments
        where customer_id = ${param('customerId')} and shop_id is not distinct from ${param('shopId')}
          and status in ('completed', 'confirmed', 'requested') and ${STANDS}
        order by start_at <= ${param('now')} desc, start_at desc limit 1)`,
      sql`(select coalesce(sum(end_at - start_at), '0') from appointments
        where shop_id = staff.shop_id and staff_id = staff.id and status <> 'cancelled' and ${STANDS}
          and start_at >= ${param('from')} and start_at < ${param('to')})`,
      staff.position,
    )
    .limit(1),
);

/** Whom "anyone" means among the `free`: the customer's last barber, the least busy that day, or the first. */
export async function chooseChair(
  db: Db,
  link: Link,
  free: string[],
  day: Span,
  now: Date,
): Promise<string> {
  return onlyRow(
    await favouredChair(db).execute({
      ...link,
      free,
      now,
      ...windowParameters(day),
    }),
  ).id;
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
    .where(
      and(
        lte(appointments.remindAt, now), // One whose visit has begun stays unsent, in case it is the clock that is wrong.
        gt(appointments.remindAt, new Date(now.getTime() - DAY_MS)),
        not(appointments.reminded),
      ),
    )
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return tx
    .update(appointments)
    .set({ reminded: true })
    .where(sql`${appointments.id} = any(array(${due}))`)
    .returning({ id: appointments.id, customerId: appointments.customerId });
}

export async function findExistingIds(
  db: Db,
  ids: string[],
): Promise<Set<string>> {
  const rows = await db
    .select({ id: appointments.id })
    .from(appointments)
    .where(sql`id = any(${sql.param(ids)}::uuid[])`);
  return new Set(rows.map(({ id }) => id));
}
