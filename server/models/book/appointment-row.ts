import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { offsetAt } from '@barbershop/core/zone';
import { and, asc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customerName } from '../accounts/profiles';
import { customerPhone, IS_MAILED_GUEST } from '../customers/conditions';
import { type Db, epochMs, preparedRaw } from '../database';
import { appointments, profiles, shopCustomers, shops, staff } from '../schema';
import { photoUrlOf } from '../shops/photos';
import { shopName } from '../shops/shops';
import { staffName } from '../team/staff';

const ifPresent = (column: SQLWrapper): SQL =>
  sql`case when ${profiles.deletionRequestedAt} is null then ${column} end`;
const ifOpen = (column: SQLWrapper): SQL =>
  sql`case when ${shops.closedAt} is null then ${column} end`;

const columns = {
  id: appointments.id,
  shopId: appointments.shopId,
  customerId: appointments.customerId,
  staffId: appointments.staffId,
  serviceId: appointments.serviceId,
  services: appointments.services,
  status: appointments.status,
  startAt: epochMs(appointments.startAt),
  endAt: epochMs(appointments.endAt),
  serviceName: appointments.serviceName,
  priceCents: appointments.priceCents,
  paidCents: appointments.paidCents,
  points: appointments.points,
  cancelCutoffHours: appointments.cancelCutoffHours,
  cancelledBy: appointments.cancelledBy,
  cancelReason: appointments.cancelReason,
  closedAt: epochMs(appointments.closedAt),
  wantsReward: appointments.wantsReward,
  rewardCents: appointments.rewardCents,
  seriesId: appointments.seriesId,
  correctsId: appointments.correctsId,
  correctedById: appointments.correctedById,
  sequence: appointments.sequence,
  note: appointments.note,
  remindAt: epochMs(appointments.remindAt),
  createdAt: epochMs(appointments.createdAt),
  customerName,
  customerPhone: ifPresent(customerPhone),
  customerPhotoUrl: ifPresent(profiles.photoId),
  customerGuest: profiles.guest,
  customerVisitor: sql`${shopCustomers.visitor} is not distinct from 'new'`,
  customerMailed: IS_MAILED_GUEST,
  customerGone: sql`${profiles.deletionRequestedAt} is not null`,
  customerVisits: shopCustomers.visits,
  customerNoShows: shopCustomers.noShows,
  balance: shopCustomers.balance,
  staffName,
  staffGone: sql`${staff.name} = ''`,
  shopHasTeam: sql`(${shops.hasTeam} or ${staff.id} <> ${shops.id})`,
  pointsRewardThreshold: shops.pointsRewardThreshold,
  rewardDescription: shops.rewardDescription,
  rewardValueCents: shops.rewardValueCents,
  currency: shops.currency,
  timeZone: shops.timeZone,
  shopName,
  shopCountry: shops.country,
  shopAddress: sql`coalesce(${ifOpen(shops.address)}, '')`,
  shopPhone: ifOpen(shops.phone),
  shopPhotoUrl: ifOpen(shops.photoId),
  shopClosed: sql`${shops.closedAt} is not null`,
  // Filled in by `finish`. A field that is added to a row later makes V8 store the whole row the slow way.
  durationMin: sql`0`,
  shopOffsetMin: sql`0`,
} satisfies Record<keyof Appointment, SQLWrapper>;

const namedColumns = Object.fromEntries(
  Object.entries(columns).map(([name, column]) => [
    name,
    sql`${column}`.as(name),
  ]),
);

/** Puts a row in its API form; in place, which a long list notices. */
function finish(row: Appointment): Appointment {
  const [start, end] = [new Date(row.startAt), new Date(row.endAt)];
  const { serviceId, serviceName: name, priceCents, points } = row;
  row.durationMin = (end.getTime() - start.getTime()) / MINUTE_MS;
  row.services ??= [
    { serviceId, name, durationMin: row.durationMin, priceCents, points },
  ];
  row.startAt = start.toISOString();
  row.endAt = end.toISOString();
  row.createdAt = new Date(row.createdAt).toISOString();
  row.remindAt &&= new Date(row.remindAt).toISOString();
  row.closedAt &&= new Date(row.closedAt).toISOString();
  row.shopOffsetMin = offsetAt(row.timeZone, start.getTime());
  row.customerPhotoUrl = photoUrlOf(row.customerPhotoUrl);
  row.shopPhotoUrl = photoUrlOf(row.shopPhotoUrl);
  return row;
}

export type ViewQuery = (
  db: Db,
  values: Record<string, unknown>,
) => Promise<Appointment[]>;

/** Appointments as the API shows them, in order of start. It takes a `limit`. */
export function viewQuery(
  name: string,
  where: SQL | undefined,
  order: typeof asc = asc,
): ViewQuery {
  const statement = preparedRaw<Appointment>(name, (db) =>
    db
      .select(namedColumns)
      .from(appointments)
      .innerJoin(shops, eq(shops.id, appointments.shopId))
      .innerJoin(staff, eq(staff.id, appointments.staffId))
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
      .limit(sql.placeholder('limit')),
  );
  return async (db, values) =>
    (await statement(db).execute(values)).rows.map(finish);
}
