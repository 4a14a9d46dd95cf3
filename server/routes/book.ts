import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Pushed } from '@barbershop/core/contract/book';
import { notFound } from '@barbershop/core/refusal';
import {
  listAppointments,
  readAppointment,
} from '../models/book/appointment-views';
import { findCustomer, findSamePhone } from '../models/customers/customers';
import { wholeList } from '../models/paging';
import { once } from '../models/receipts';
import { applyStatus, changeStatus } from '../operations/book/changes';
import { correctVisit } from '../operations/book/corrections';
import {
  editVisit,
  findPushed,
  overrun,
  overrunTerms,
} from '../operations/book/editing';
import { repeatVisit } from '../operations/book/repeats';
import { assertSelfOrOwner } from '../operations/team/seats';
import { amend, readFromBook, rehearsal, takeTurn } from '../operations/turn';
import { readTakings } from '../services/takings';
import type { Routes } from './route';

export const bookRoutes = {
  async readAppointmentBrief({ appointmentId }, { db, caller, now }) {
    const visit = await readAppointment(db, caller, appointmentId);
    if (visit.shopId !== caller.shopId) throw notFound('Appointment');
    const { shopId, customerId } = visit;
    const customer = await findCustomer(db, visit);
    const { items } = await listAppointments(
      db,
      { shopId, customerId },
      { view: 'completed', to: visit.startAt, limit: 1 },
      now,
    );
    return {
      notes: customer?.notes ?? null,
      samePhone: customer ? await findSamePhone(db, shopId, customer) : [],
      lastVisit: items[0] ?? null,
    };
  },

  editAppointment: (edit, context) =>
    amend(context, edit.appointmentId, async (turn, visit) => {
      await once(turn.tx, context, edit, () => editVisit(turn, visit, edit));
      return readFromBook(turn, visit.id);
    }),

  correctAppointment: (right, context) =>
    amend(context, right.appointmentId, async (turn, wrong) =>
      readFromBook(
        turn,
        (
          await once(turn.tx, context, right, async () => ({
            id: await correctVisit(turn, wrong, right),
          }))
        ).id,
      ),
    ),

  async repeatAppointment(repeat, context) {
    if (!repeat.dryRun)
      return amend(context, repeat.appointmentId, (turn, visit) =>
        once(turn.tx, context, repeat, () => repeatVisit(turn, visit, repeat)),
      );
    const turn = await rehearsal(context, context.caller.shopId);
    return repeatVisit(
      turn,
      await readFromBook(turn, repeat.appointmentId),
      repeat,
    );
  },

  async overrunAppointment(input, context) {
    const { appointmentId, minutes } = input;
    if (input.dryRun) {
      const turn = await rehearsal(context, context.caller.shopId);
      const visit = await readFromBook(turn, appointmentId);
      return wholeList(
        await findPushed(turn, visit, overrunTerms(visit, minutes).durationMin),
      );
    }
    return amend(context, appointmentId, async (turn, visit) => {
      // A receipt is kept for months, so it holds no names.
      const moves = await once(turn.tx, context, input, async () =>
        (await overrun(turn, visit, minutes)).map(
          ({ id, previousStartAt }) => ({ id, previousStartAt }),
        ),
      );
      const pushed: Pushed[] = [];
      for (const move of moves)
        pushed.push({ ...(await readFromBook(turn, move.id)), ...move });
      return wholeList(pushed);
    });
  },

  declineRequests: ({ shopId, appointmentIds, reason }, context) =>
    takeTurn(context, shopId, async (turn) => {
      const declined: Appointment[] = [];
      for (const id of new Set(appointmentIds)) {
        const request = await readFromBook(turn, id);
        if (request.status === 'requested')
          await applyStatus(turn, request, 'cancelled', { reason });
        declined.push(await readFromBook(turn, id));
      }
      return wholeList(declined.filter(({ status }) => status === 'cancelled'));
    }),

  closeDay: ({ shopId, visits }, context) =>
    takeTurn(context, shopId, async (turn) => {
      const closed: Appointment[] = [];
      for (const change of visits) {
        await changeStatus(
          turn,
          await readFromBook(turn, change.appointmentId),
          change,
        );
        closed.push(await readFromBook(turn, change.appointmentId));
      }
      return wholeList(closed);
    }),

  async readTakings(period, { db, caller }) {
    const staffId =
      period.staffId ?? (caller.isOwner ? undefined : caller.staffId);
    if (staffId) assertSelfOrOwner(caller, staffId);
    return readTakings(db, caller.id, { ...period, staffId });
  },
} satisfies Partial<Routes>;
