import type { CleanInputOf } from '@barbershop/core/contract';
import type {
  Appointment,
  AppointmentView,
} from '@barbershop/core/contract/appointments';
import type { List } from '@barbershop/core/contract/call';
import { instant, uuid } from '@barbershop/core/contract/fields';
import { notFound } from '@barbershop/core/refusal';
import { offsetAt } from '@barbershop/core/zone';
import {
  and,
  asc,
  desc,
  eq,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import * as z from 'zod';
import { onlyRow, prepared, preparedRaw, type Db } from './database';
import { pageOf, readCursor } from './paging';
import { photoUrlOf } from './photos';
import { customerName } from './profiles';
import {
  appointments,
  IS_LIVE,
  profiles,
  shopCustomers,
  shops,
} from './schema';
import type { Caller } from './sessions';
import { shopName } from './shops';

const PAGE_SIZE = 200;
const timeKey = z.tuple([instant, uuid]);
const param = sql.placeholder;

const ifPresent = (column: SQLWrapper): SQL<string | null> =>
  sql`case when ${profiles.deletionRequestedAt} is null then ${column} end`;
const ifOpen = (column: SQLWrapper): SQL<string | null> =>
  sql`case when ${shops.closedAt} is null then ${column} end`;

const columns = {
  id: appointments.id,
  shopId: appointments.shopId,
  customerId: appointments.customerId,
  serviceId: appointments.serviceId,
  status: appointments.status,
  startAt: appointments.startAt,
  endAt: appointments.endAt,
  serviceName: appointments.serviceName,
  durationMin: sql<number>`date_part('epoch', end_at - start_at) / 60`,
  priceCents: appointments.priceCents,
  points: appointments.points,
  cancelCutoffHours: appointments.cancelCutoffHours,
  cancelledBy: appointments.cancelledBy,
  note: appointments.note,
  remindAt: appointments.remindAt,
  createdAt: appointments.createdAt,
  customerName,
  customerPhone: ifPresent(profiles.phone),
  customerPhotoUrl: ifPresent(profiles.photoId),
  customerGuest: profiles.guest,
  customerGone: sql<boolean>`${profiles.deletionRequestedAt} is not null`,
  customerVisits: shopCustomers.visits,
  customerNoShows: shopCustomers.noShows,
  balance: shopCustomers.balance,
  pointsRewardThreshold: shops.pointsRewardThreshold,
  currency: shops.currency,
  timeZone: shops.timeZone,
  shopOffsetMin: sql`0`,
  shopName,
  shopAddress: sql<string>`coalesce(${ifOpen(shops.address)}, '')`,
  shopPhone: ifOpen(shops.phone),
  shopPhotoUrl: ifOpen(shops.photoId),
  shopClosed: sql<boolean>`${shops.closedAt} is not null`,
} satisfies Record<keyof Appointment, SQLWrapper>;

const namedColumns = Object.fromEntries(
  Object.entries(columns).map(([name, column]) => [
    name,
    sql`${column}`.as(name),
  ]),
);

/** Puts a row's instants, photo ids and offset in their API form; in place, which a long list notices. */
function finish(row: Appointment): Appointment {
  const start = new Date(row.startAt);
  row.startAt = start.toISOString();
  row.endAt = new Date(row.endAt).toISOString();
  row.createdAt = new Date(row.createdAt).toISOString();
  row.remindAt &&= new Date(row.remindAt).toISOString();
  row.shopOffsetMin = offsetAt(row.timeZone, start.getTime());
  row.customerPhotoUrl = photoUrlOf(row.customerPhotoUrl);
  row.shopPhotoUrl = photoUrlOf(row.shopPhotoUrl);
  return row;
}

function viewQuery(
  name: string,
  where: SQL | undefined,
  order: typeof asc = asc,
): (db: Db, values: Record<string, unknown>) => Promise<Appointment[]> {
  const statement = preparedRaw<Appointment>(name, (db) =>
    db
      .select(namedColumns)
      .from(appointments)
      .innerJoin(shops, eq(shops.id, appointments.shopId))
      .innerJoin(profiles, eq(profiles.id, appointments.customerId))
      .innerJoin(
        shopCustomers,
        and(
          eq(shopCustomers.shopId, appointments.shopId),
          eq(shopCustomers.customerId, appointments.customerId),
        ),
      )
      .where(where)
      .orderBy(order(appointments.startAt), order(appointments.id))
      .limit(param('limit')),
  );
  return async (db, values) =>
    (await statement(db).execute(values)).rows.map(finish);
}

const ofShop = eq(appointments.shopId, param('shopId'));
const ofCustomer = eq(appointments.customerId, param('customerId'));
export const isCallersOwn = or(ofShop, ofCustomer);

const oneAppointment = viewQuery(
  'one_appointment',
  and(eq(appointments.id, param('id')), isCallersOwn),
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
    limit: 1,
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
  { filter?: SQL; latestFirst?: true }
> = {
  all: {},
  history: { latestFirst: true },
  upcoming: { filter: isUpcoming },
  past: { filter: sql`not ${isUpcoming}`, latestFirst: true },
  needs_answer: { filter: sql`${isUpcoming} and status = 'requested'` },
  needs_closing: {
    filter: sql`${IS_LIVE} and start_at < ${param('now')} and end_at <= ${param('now')}`,
  },
};
const SCOPES = {
  shop: ofShop,
  customer: ofCustomer,
  // Not `=`, so that the planner goes by the customer's few rows and not the shop's many.
  both: and(
    ofCustomer,
    sql`${appointments.shopId} is not distinct from ${param('shopId')}`,
  ),
};
const listQueries = new Map<string, ReturnType<typeof viewQuery>>();

function listQuery(
  view: keyof typeof VIEWS,
  scope: keyof typeof SCOPES,
): ReturnType<typeof viewQuery> {
  const name = `appointments_${view}_${scope}`;
  const { filter, latestFirst } = VIEWS[view];
  const query =
    listQueries.get(name) ??
    viewQuery(
      name,
      and(
        SCOPES[scope],
        filter,
        sql`${endsAfter('from')} and start_at < ${param('to')}`,
        sql`(start_at, ${appointments.id}) ${sql.raw(latestFirst ? '<' : '>')} (${param('lastStart')}, ${param('lastId')})`,
      ),
      latestFirst ? desc : asc,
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

/** Every upcoming appointment of a shop, a customer or both, unpaged. */
export async function listUpcoming(
  db: Db,
  whose: { shopId?: string; customerId?: string },
  now: Date,
  range: { from?: string; to?: string } = {},
): Promise<Appointment[]> {
  const everyOne = {
    view: 'upcoming',
    limit: Number.MAX_SAFE_INTEGER - 1,
  } as const;
  return (await listAppointments(db, whose, { ...everyOne, ...range }, now))
    .items;
}

const appointmentCounts = prepared('appointment_counts', (db) =>
  db
    .select({
      upcoming: sql<number>`(count(*) filter (where ${isUpcoming}))::int`,
      past: sql<number>`(count(*) filter (where not ${isUpcoming}))::int`,
    })
    .from(appointments)
    .where(ofCustomer),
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
