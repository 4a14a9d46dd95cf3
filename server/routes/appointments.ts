import { chosenServiceIds } from '@barbershop/core/book/terms';
import { ANYONE } from '@barbershop/core/contract/slots';
import { phrase } from '@barbershop/core/language/phrase';
import { redemptionRefusal } from '@barbershop/core/points';
import {
  notFound,
  rangeRunsBackwards,
  wrongRole,
} from '@barbershop/core/refusal';
import {
  alreadySettled,
  barberOnly,
  changeRefusal,
  isLive,
} from '@barbershop/core/status';
import {
  countAppointments,
  listAppointments,
  readAppointment,
} from '../models/book/appointment-views';
import { changeAppointment } from '../models/book/appointments';
import { together } from '../models/database';
import { wholeList } from '../models/paging';
import { findRepeat } from '../models/receipts';
import { lockShopOfService } from '../models/shops/services';
import { bookVisit } from '../operations/book/booking';
import { applyMove, changeStatus } from '../operations/book/changes';
import { listChosenCustomer } from '../operations/book/seating';
import { amend, beginTurn, readFromBook } from '../operations/turn';
import { calendarFileOf } from '../services/calendar-file';
import type { Routes } from './route';

export const appointmentRoutes = {
  async requestAppointment(booking, context) {
    const { caller } = context;
    const isBarber = caller.role === 'barber';
    if (
      !isBarber &&
      (booking.guest || (booking.customerId ?? caller.id) !== caller.id)
    )
      throw wrongRole(phrase('Only the barber can book for someone else'));
    if (!isBarber && (booking.durationMin ?? booking.priceCents) !== undefined)
      throw barberOnly();
    const [serviceId] = chosenServiceIds(booking);
    return context.transaction(async (tx) => {
      const [turn, repeat] = await together([
        beginTurn(tx, context, lockShopOfService(tx, serviceId, caller.id)),
        findRepeat(tx, context, booking),
      ]);
      const { id } = turn.shop;
      if (id !== (isBarber ? caller.shopId : (caller.guestOf ?? id)))
        throw notFound('Service');
      if (repeat) return readAppointment(tx, caller, repeat.id);
      return bookVisit(
        turn,
        isBarber ? await listChosenCustomer(turn, booking) : caller.id,
        booking,
      );
    });
  },

  async listAppointments(query, { db, caller, now }) {
    if (query.from && query.to && query.to < query.from)
      throw rangeRunsBackwards('to');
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

  setAppointmentStatus: (change, context) =>
    amend(context, change.appointmentId, async (turn, current) => {
      await changeStatus(turn, current, change);
      return readFromBook(turn, current.id);
    }),

  moveAppointment: (move, context) =>
    amend(context, move.appointmentId, async (turn, current) => {
      // A retry of a move that went through changes nothing, even past the new cutoff.
      const isThere =
        isLive(current.status) &&
        move.startAt === current.startAt &&
        [undefined, ANYONE, current.staffId].includes(move.staffId);
      if ((await findRepeat(turn.tx, context, move)) || isThere) return current;
      const refusal = changeRefusal(current, turn.role, turn.now);
      if (refusal) throw refusal;
      return applyMove(turn, current, move);
    }),

  askForReward: ({ appointmentId, wantsReward }, context) =>
    amend(context, appointmentId, async (turn, current) => {
      if (!isLive(current.status)) throw alreadySettled(current.status);
      const refusal =
        wantsReward &&
        redemptionRefusal(current.balance, current.pointsRewardThreshold);
      if (refusal) throw refusal;
      await changeAppointment(turn.tx, appointmentId, { wantsReward });
      return readFromBook(turn, appointmentId);
    }),

  async exportAppointment({ appointmentId }, { db, caller }) {
    return {
      ics: await calendarFileOf(
        [await readAppointment(db, caller, appointmentId)],
        caller.role,
      ),
    };
  },
} satisfies Partial<Routes>;
