import type { Appointment } from '@barbershop/core/contract/appointments';
import { invalid } from '@barbershop/core/refusal';
import { changeRefusal, isLive, statusRefusal } from '@barbershop/core/status';
import {
  countAppointments,
  listAppointments,
  readAppointment,
} from '../models/appointment-views';
import { lockShopOfAppointment } from '../models/appointments';
import { wholeList } from '../models/paging';
import { calendarFileOf } from '../services/calendar-file';
import {
  applyMove,
  applyStatus,
  assertUnmoved,
  readFromBook,
  type Turn,
} from './appointment-changes';
import type { Context, Routes } from './route';

function amend(
  { transaction, caller, now }: Context,
  id: string,
  work: (turn: Turn, current: Appointment) => Promise<Appointment>,
): Promise<Appointment> {
  return transaction(async (tx) => {
    const turn = {
      tx,
      shop: await lockShopOfAppointment(tx, caller, id),
      role: caller.role,
      now,
    };
    return work(turn, await readFromBook(turn, id));
  });
}

export const appointmentRoutes = {
  async listAppointments(query, { db, caller, now }) {
    if (query.from && query.to && query.to < query.from)
      throw invalid({ to: 'The range must end after it starts' });
    if (caller.role !== 'barber')
      return listAppointments(db, { customerId: caller.id }, query, now);
    if (!caller.shopId) return wholeList([]);
    return listAppointments(
      db,
      { shopId: caller.shopId, customerId: query.customerId },
      query,
      now,
    );
  },

  countAppointments: (_, { db, caller, now }) =>
    countAppointments(db, caller.id, now),

  readAppointment: ({ appointmentId }, { db, caller }) =>
    readAppointment(db, caller, appointmentId),

  setAppointmentStatus: ({ appointmentId, status, expectedStartAt }, context) =>
    amend(context, appointmentId, async (turn, current) => {
      if (isLive(current.status)) assertUnmoved(current, expectedStartAt);
      if (status === current.status) return current;
      const refusal = statusRefusal(current, status, turn.role, turn.now);
      if (refusal || status === 'requested') throw refusal;
      await applyStatus(turn, current, status);
      return readFromBook(turn, appointmentId);
    }),

  moveAppointment: ({ appointmentId, startAt }, context) =>
    amend(context, appointmentId, async (turn, current) => {
      // A retry of a move that went through changes nothing, even past the new cutoff.
      if (isLive(current.status) && startAt === current.startAt) return current;
      const refusal = changeRefusal(current, turn.role, turn.now);
      if (refusal) throw refusal;
      return applyMove(turn, current, startAt);
    }),

  async exportAppointment({ appointmentId }, { db, caller }) {
    const appointment = await readAppointment(db, caller, appointmentId);
    const withWhom =
      caller.role === 'barber'
        ? appointment.customerName
        : appointment.shopName;
    return { ics: await calendarFileOf(appointment, withWhom) };
  },
} satisfies Partial<Routes>;
