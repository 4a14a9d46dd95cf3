import { instantText } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { minutesOf } from '@barbershop/core/spans';
import { offsetAt } from '@barbershop/core/zone';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customerName } from '../accounts/profiles';
import { customerPhone, IS_MAILED_GUEST } from '../customers/conditions';
import { type Db, epochMs, preparedRaw, rawQuery } from '../database';
import { appointments, profiles, shopCustomers, shops } from '../schema';
import { photoUrlOf } from '../shops/photos';
import { shopName } from '../shops/shops';
import { FORMER_BARBER } from '../team/staff';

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
} satisfies Partial<Record<keyof Appointment, SQLWrapper>>;

const shopColumns = {
  shopHasTeam: shops.hasTeam,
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
} satisfies Partial<Record<keyof Appointment, SQLWrapper>>;

/** Filled in by `finish`. */
const derived = {
  staffName: null,
  staffGone: null,
  durationMin: null,
  shopOffsetMin: null,
} satisfies Record<
  Exclude<keyof Appointment, keyof typeof columns | keyof typeof shopColumns>,
  null
>;

const FIELDS = Object.keys(columns);
const SHOP_FIELDS = Object.keys(shopColumns);
/** Has every field from the start: one that is added later makes V8 store the whole row the slow way. */
const BLANK = Object.fromEntries(
  [...FIELDS, ...SHOP_FIELDS, ...Object.keys(derived)].map((field) => [
    field,
    null,
  ]),
);

type Names = Record<string, string>;
type ShopCell = [values: unknown[], barbers: Names];

const shopCell = sql`(select json_build_array(
    json_build_array(${sql.join(Object.values(shopColumns), sql`, `)}),
    (select json_object_agg(id, name) from staff where shop_id = shops.id))
  from shops where id = "shopId")`;

function filled(base: object, fields: string[], values: unknown[]): object {
  const row: Record<string, unknown> = { ...base };
  fields.forEach((field, at) => {
    if (values[at] !== null) row[field] = values[at];
  });
  return row;
}

/** A visit in another chair than the owner's names its barber even after the team has gone. */
export function namesItsBarber(
  { shopId, staffId }: Pick<Appointment, 'shopId' | 'staffId'>,
  hasTeam: boolean,
): boolean {
  return hasTeam || staffId !== shopId;
}

/** Puts a row in its API form; in place, which a long list notices. */
function finish(row: Appointment, barbers: Names): Appointment {
  const span = { start: Number(row.startAt), end: Number(row.endAt) };
  const { serviceId, serviceName: name, priceCents, points } = row;
  row.durationMin = minutesOf(span);
  row.services ??= [
    { serviceId, name, durationMin: row.durationMin, priceCents, points },
  ];
  row.startAt = instantText(span.start);
  row.endAt = instantText(span.end);
  row.createdAt = new Date(row.createdAt).toISOString();
  row.remindAt &&= new Date(row.remindAt).toISOString();
  row.closedAt &&= new Date(row.closedAt).toISOString();
  row.shopOffsetMin = offsetAt(row.timeZone, span.start);
  row.customerPhotoUrl = photoUrlOf(row.customerPhotoUrl);
  row.shopPhotoUrl = photoUrlOf(row.shopPhotoUrl);
  row.staffName = barbers[row.staffId] || FORMER_BARBER;
  row.staffGone = !barbers[row.staffId];
  row.shopHasTeam = namesItsBarber(row, row.shopHasTeam);
  return row;
}

function appointmentsIn(rows: unknown[][]): Appointment[] {
  let shop = { base: BLANK as object, barbers: {} as Names };
  return rows.map((values) => {
    const cell = values[FIELDS.length] as ShopCell | null;
    if (cell)
      shop = { base: filled(BLANK, SHOP_FIELDS, cell[0]), barbers: cell[1] };
    return finish(
      filled(shop.base, FIELDS, values) as Appointment,
      shop.barbers,
    );
  });
}

export type ViewQuery = (
  db: Db,
  values: Record<string, unknown>,
) => Promise<Appointment[]>;

/** `choice` follows the joins. `first` may be a `with` whose `appointments` stands in for the table. */
export function viewQuery(name: string, choice: SQL, first = sql``): ViewQuery {
  const named = Object.entries(columns).map(
    ([field, column]) => sql`${column} as ${sql.identifier(field)}`,
  );
  // A shop comes once for each run of its appointments, which is a third less to read.
  const statement = preparedRaw<unknown[]>(
    name,
    () =>
      rawQuery(sql`${first}
      select *, case when "shopId" is distinct from lag("shopId") over () then ${shopCell} end
      from (
        select ${sql.join(named, sql`, `)}
        from appointments
        join profiles on profiles.id = appointments.customer_id
        join shop_customers on (shop_customers.shop_id, shop_customers.customer_id) = (appointments.shop_id, appointments.customer_id)
        ${choice}) found`),
    'array',
  );
  return async (db, values) =>
    appointmentsIn((await statement(db).execute(values)).rows);
}
