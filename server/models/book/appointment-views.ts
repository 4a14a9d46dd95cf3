import type { CleanInputOf } from '@barbershop/core/contract';
import type {
  Appointment,
  AppointmentView,
} from '@barbershop/core/contract/appointments';
import type { List } from '@barbershop/core/contract/call';
import { instant, uuid } from '@barbershop/core/contract/fields';
import { notFound } from '@barbershop/core/refusal';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Caller } from '../accounts/sessions';
import { type Db, onlyRow, prepared } from '../database';
import { pageOf, readCursor, UNPAGED } from '../paging';
import { appointments, IS_LIVE, STANDS } from '../schema';
import { viewQuery, type ViewQuery } from './appointment-row';

const PAGE_SIZE = 200;
const timeKey = z.tuple([instant, uuid]);
const param = sql.placeholder;

const ofShop = eq(appointments.shopId, param('shopId'));
const ofCustomer = eq(appointments.customerId, param('customerId'));
/** Someone on a team reaches the shop's book, and never what they once booked elsewhere as a customer. */
export const isCallersOwn = sql`coalesce(${ofShop}, ${ofCustomer})`;

const oneAppointment = viewQuery(
  'one_appointment',
  sql`where appointments.id = ${param('id')} and ${isCallersOwn}`,
);

export async function readAppointment(
  db: Db,
  caller: Pick<Caller, 'id' | 'shopId'>,
  id: string,
): Promise<Appointment> {
  const [found] = await oneAppointment(db, {
    id,
    shopId: caller.shopId,
    customerId: caller.id,
  });
  if (!found) throw notFound('Appointment');
  return found;
}

/** The bound on the start adds nothing but lets an index skip the history. */
const endsAfter = (name: string): SQL =>
  sql`(end_at > ${param(name)} and start_at > ${param(name)}::timestamptz - interval '8 hours')`;
const isUpcoming = sql`(${IS_LIVE} and ${endsAfter('now')})`;

const VIEWS: Record<
  AppointmentView | 'all',
  { filter?: SQL; latestFirst?: true; timeless?: true }
> = {
  all: { timeless: true },
  history: { latestFirst: true },
  upcoming: { filter: isUpcoming },
  past: { filter: sql`not ${isUpcoming}`, latestFirst: true },
  completed: { filter: sql`status = 'completed'`, latestFirst: true },
  live: { filter: IS_LIVE },
  uncancelled: { filter: sql`status <> 'cancelled'`, timeless: true },
  cancelled: { filter: sql`status = 'cancelled'`, timeless: true },
  needs_answer: { filter: sql`${isUpcoming} and status = 'requested'` },
  needs_closing: {
    filter: sql`${IS_LIVE} and start_at < ${param('now')} and end_at <= ${param('now')}`,
  },
};

/** Whether the clock alone never changes what a view holds. */
export function isTimeless(view: AppointmentView | undefined): boolean {
  return VIEWS[view ?? 'all'].timeless ?? false;
}

const SCOPES = {
  shop: ofShop,
  customer: ofCustomer,
  // Not `=`, so that the planner goes by the customer's few rows and not the shop's many.
  both: and(
    ofCustomer,
    sql`${appointments.shopId} is not distinct from ${param('shopId')}`,
  ),
};
const listQueries = new Map<string, ViewQuery>();

function listQuery(
  view: keyof typeof VIEWS,
  scope: keyof typeof SCOPES,
): ViewQuery {
  const name = `appointments_${view}_${scope}`;
  const known = listQueries.get(name);
  if (known) return known;
  const { filter, latestFirst } = VIEWS[view];
  const where = and(
    SCOPES[scope],
    filter,
    STANDS,
    sql`coalesce(staff_id = ${param('staffId')}, true)`,
    sql`coalesce(series_id = ${param('seriesId')}, ${param('seriesId')}::uuid is null)`,
    sql`${endsAfter('from')} and start_at < ${param('to')}`,
    sql`(start_at, ${appointments.id}) ${sql.raw(latestFirst ? '<' : '>')} (${param('lastStart')}, ${param('lastId')})`,
  );
  const order = latestFirst ? desc : asc;
  const query = viewQuery(
    name,
    sql`where ${where} order by ${order(appointments.startAt)}, ${order(appointments.id)} limit ${param('limit')}`,
  );
  listQueries.set(name, query);
  return query;
}

export async function listAppointments(
  db: Db,
  whose: { shopId?: string | undefined; customerId?: string | undefined },
  {
    view,
    from = '-infinity',
    to = 'infinity',
    staffId,
    seriesId,
    ...page
  }: CleanInputOf<'listAppointments'>,
  now: Date,
): Promise<List<Appointment>> {
  const limit = page.limit ?? PAGE_SIZE;
  const beforeFirst =
    view && VIEWS[view].latestFirst ? 'infinity' : '-infinity';
  const [lastStart, lastId] = readCursor(page, timeKey) ?? [beforeFirst, null];
  const scope = !whose.shopId ? 'customer' : whose.customerId ? 'both' : 'shop';
  const values = {
    ...whose,
    staffId: staffId ?? null,
    seriesId: seriesId ?? null,
    from,
    to,
    lastStart,
    lastId,
    now: now.toISOString(),
    limit: limit + 1,
  };
  const rows = await listQuery(view ?? 'all', scope)(db, values);
  return pageOf(
    rows,
    limit,
    (row) => [row.startAt, row.id],
    (row) => row,
  );
}

/** Every appointment of a shop, a customer or both, unpaged: the upcoming ones unless a view is given. */
export async function listAll(
  db: Db,
  whose: { shopId?: string; customerId?: string },
  now: Date,
  which: CleanInputOf<'listAppointments'> = {},
): Promise<Appointment[]> {
  return (
    await listAppointments(
      db,
      whose,
      { view: 'upcoming', ...UNPAGED, ...which },
      now,
    )
  ).items;
}

const appointmentCounts = prepared('appointment_counts', (db) =>
  db
    .select({
      upcoming: sql<number>`(count(*) filter (where ${isUpcoming}))::int`,
      past: sql<number>`(count(*) filter (where not ${isUpcoming}))::int`,
    })
    .from(appointments)
    .where(and(ofCustomer, STANDS)),
);

export async function countAppointments(
  db: Db,
  customerId: string,
  now: Date,
): Promise<{ upcoming: number; past: number }> {
  return onlyRow(
    await appointmentCounts(db).execute({ customerId, now: now.toISOString() }),
  );
}
