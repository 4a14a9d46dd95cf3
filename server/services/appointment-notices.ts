import type { Appointment } from '@barbershop/core/contract/appointments';
import type { NoticeKind } from '@barbershop/core/notifier';
import type { Db } from '../models/database';
import { storedNotifier } from './notifier';

export interface NoticeTopic extends Pick<
  Appointment,
  'id' | 'shopId' | 'customerId' | 'serviceName' | 'timeZone'
> {
  startAt: Date | string;
}

const FOR_CUSTOMER = {
  booked: '{shop} booked you in',
  confirmed: '{shop} confirmed your appointment',
  moved: '{shop} moved your appointment',
  cancelled: '{shop} cancelled your appointment',
  completed: 'Thanks for visiting {shop}',
  no_show: '{shop} marked your appointment as missed',
  reminder: 'Your appointment at {shop} is coming up',
} satisfies Partial<Record<NoticeKind, string>>;

const FOR_BARBER = {
  requested: '{customer} requested an appointment',
  booked: '{customer} booked an appointment',
  moved: '{customer} moved an appointment',
  cancelled: '{customer} cancelled an appointment',
} satisfies Partial<Record<NoticeKind, string>>;

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** The server does not know the reader's zone, so it gives the shop's time and names its zone. */
export function shopTimeOf({ startAt, timeZone }: NoticeTopic): string {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
      timeZoneName: 'short',
    });
  wallClocks.set(timeZone, clock);
  return clock.format(new Date(startAt));
}

function tell(
  tx: Db,
  userId: string,
  kind: NoticeKind,
  title: string,
  about: NoticeTopic,
  now: Date,
  { read = false } = {},
): Promise<void> {
  const { id, shopId, customerId, serviceName } = about;
  const body = `${serviceName}, ${shopTimeOf(about)}`;
  return storedNotifier(tx, now, { read }).send(userId, title, body, {
    kind,
    appointmentId: id,
    shopId,
    customerId,
  });
}

export function tellCustomer(
  tx: Db,
  kind: keyof typeof FOR_CUSTOMER,
  about: NoticeTopic,
  now: Date,
): Promise<void> {
  return tell(tx, about.customerId, kind, FOR_CUSTOMER[kind], about, now);
}

/** The customer is looking at the answer, so it is kept in the inbox without interrupting. */
export function recordAutoConfirmation(
  tx: Db,
  about: NoticeTopic,
  now: Date,
): Promise<void> {
  const title = FOR_CUSTOMER.confirmed;
  return tell(tx, about.customerId, 'confirmed', title, about, now, {
    read: true,
  });
}

export function tellBarber(
  tx: Db,
  barberId: string,
  kind: keyof typeof FOR_BARBER,
  about: NoticeTopic,
  now: Date,
): Promise<void> {
  return tell(tx, barberId, kind, FOR_BARBER[kind], about, now);
}
