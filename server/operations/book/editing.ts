import { slotTaken } from '@barbershop/core/book/claims';
import {
  editedTerms,
  serviceIdsOf,
  snapshotsOf,
  type Terms,
} from '@barbershop/core/book/terms';
import { DAY_MS } from '@barbershop/core/calendar-date';
import type { CleanInputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Pushed } from '@barbershop/core/contract/book';
import { phrase } from '@barbershop/core/language/phrase';
import { conflict, notFound } from '@barbershop/core/refusal';
import { reminderTime } from '@barbershop/core/reminders';
import { slotOf } from '@barbershop/core/slots';
import { lasting, pushedBy, spanOf } from '@barbershop/core/spans';
import {
  alreadyCorrected,
  alreadySettled,
  isLive,
} from '@barbershop/core/status';
import { listAll } from '../../models/book/appointment-views';
import {
  type AppointmentRow,
  changeAppointment,
  readLateMinutes,
  termColumns,
  timeColumns,
} from '../../models/book/appointments';
import { storedNotifier } from '../../services/notices/notifier';
import { readFromBook, scheduleIn, type Turn } from '../turn';
import { listChosenCustomer } from './seating';
import { newsOfVisit, tellOtherSide } from './telling';

type Edit = CleanInputOf<'editAppointment'>;

/** The later visits of its chair that a visit would push if it lasted `durationMin`, at their new times. */
export async function findPushed(
  { tx, shop, now }: Turn,
  visit: Appointment,
  durationMin: number,
): Promise<Pushed[]> {
  const { end } = lasting(Date.parse(visit.startAt), durationMin);
  const later = await listAll(tx, { shopId: shop.id }, now, {
    view: 'live',
    staffId: visit.staffId,
    from: visit.endAt,
    to: new Date(end + 2 * DAY_MS).toISOString(),
  });
  return pushedBy(end, later).map(({ visit, to }) => ({
    ...visit,
    ...slotOf(to, shop.timeZone),
    previousStartAt: visit.startAt,
  }));
}

async function makeRoom(
  turn: Turn,
  visit: Appointment,
  durationMin: number,
): Promise<Pushed[]> {
  const pushed = await findPushed(turn, visit, durationMin);
  // The last moves first, so that no two ever overlap.
  for (const each of pushed.toReversed())
    await changeAppointment(
      turn.tx,
      each.id,
      timeColumns(spanOf(each), turn.now),
    );
  for (const each of pushed)
    await tellOtherSide(turn, 'moved', each, {
      fromStartAt: each.previousStartAt,
    });
  return pushed;
}

function saveTerms(
  { tx }: Turn,
  visit: Appointment,
  terms: Terms,
  others: Partial<AppointmentRow>,
): Promise<void> {
  const { end } = lasting(Date.parse(visit.startAt), terms.durationMin);
  return changeAppointment(tx, visit.id, {
    ...termColumns(terms),
    endAt: new Date(end),
    ...others,
  });
}

export function overrunTerms(visit: Appointment, minutes: number): Terms {
  if (!isLive(visit.status)) throw alreadySettled(visit.status);
  return editedTerms(visit, visit.services, {
    durationMin: visit.durationMin + minutes,
  });
}

export async function overrun(
  turn: Turn,
  visit: Appointment,
  minutes: number,
): Promise<Pushed[]> {
  const terms = overrunTerms(visit, minutes);
  const pushed = await makeRoom(turn, visit, terms.durationMin);
  await saveTerms(turn, visit, terms, {
    lateMin: minutes + (await readLateMinutes(turn.tx, visit.id)),
  });
  return pushed;
}

async function editAmount(
  { tx }: Turn,
  visit: Appointment,
  edit: Edit,
): Promise<void> {
  const {
    serviceIds,
    durationMin,
    priceCents,
    customerId,
    guest,
    note,
    paidCents,
  } = edit;
  if (visit.correctedById) throw alreadyCorrected();
  if (
    visit.status !== 'completed' ||
    [serviceIds, durationMin, priceCents, customerId, guest, note].some(
      (field) => field !== undefined,
    )
  )
    throw alreadySettled(visit.status);
  await changeAppointment(tx, visit.id, { paidCents });
}

async function tellOfEdit(
  turn: Turn,
  before: Appointment,
  after: Appointment,
): Promise<void> {
  if (after.customerId !== before.customerId) {
    // It is someone else's now, so the notice does not lead to it.
    await storedNotifier(turn).send({
      ...newsOfVisit('cancelled', before),
      appointmentId: null,
    });
    return tellOtherSide(turn, 'booked', after);
  }
  const differs = (field: keyof Appointment): boolean =>
    after[field] !== before[field];
  if (
    !(['serviceName', 'durationMin', 'priceCents', 'note'] as const).some(
      differs,
    )
  )
    return;
  await tellOtherSide(turn, 'changed', after, {
    durationMin: differs('durationMin') ? after.durationMin : undefined,
    price: differs('priceCents')
      ? { cents: after.priceCents, currency: after.currency }
      : undefined,
    reason: differs('note') ? after.note : undefined,
  });
}

export async function editVisit(
  turn: Turn,
  visit: Appointment,
  edit: Edit,
): Promise<void> {
  if (!isLive(visit.status)) return editAmount(turn, visit, edit);
  if (edit.paidCents !== undefined)
    throw conflict(
      'status_conflict',
      phrase('Complete the visit to record what was paid'),
    );

  const serviceIds = edit.serviceIds ?? serviceIdsOf(visit);
  const { offered } = await scheduleIn(turn, spanOf(visit), serviceIds);
  const services = snapshotsOf(serviceIds, offered, visit.services);
  if (!services) throw notFound('Service');
  const terms = editedTerms(visit, services, edit);
  if (edit.push) await makeRoom(turn, visit, terms.durationMin);
  else if ((await findPushed(turn, visit, terms.durationMin)).length > 0)
    throw slotTaken();

  const isHandedOver =
    edit.guest !== undefined ||
    (edit.customerId ?? visit.customerId) !== visit.customerId;
  // A length that the barber types is the one that they mean, for repeats too.
  const isResized =
    (edit.durationMin ?? visit.durationMin) !== visit.durationMin;
  await saveTerms(turn, visit, terms, {
    note: edit.note,
    ...(isResized && { lateMin: 0 }),
    ...(isHandedOver && {
      customerId: await listChosenCustomer(turn, edit),
      note: edit.note ?? null,
      status: 'confirmed',
      bookedBy: 'barber',
      wantsReward: false,
      seriesId: null,
      remindAt: reminderTime(Date.parse(visit.startAt), turn.now),
      reminded: false,
    }),
  });
  await tellOfEdit(turn, visit, await readFromBook(turn, visit.id));
}
