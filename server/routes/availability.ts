import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type {
  HoursChange,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { conflict } from '@barbershop/core/refusal';
import { LIMITS } from '@barbershop/core/limits';
import type { Schedule } from '@barbershop/core/slots';
import { spanOf } from '@barbershop/core/spans';
import {
  isStranded,
  proposeSlots,
  withChange,
} from '@barbershop/core/stranded';
import { dateIn } from '@barbershop/core/zone';
import { listUpcoming } from '../models/appointment-views';
import type { Db } from '../models/database';
import { wholeList } from '../models/paging';
import {
  readSchedule,
  writeHours,
  type ShopSchedule,
} from '../models/schedules';
import { lockShop } from '../models/shops';
import {
  applyMove,
  applyStatus,
  assertUnmoved,
  type Turn,
} from './appointment-changes';
import type { Context, Routes } from './route';
import { slotOf } from './slots';

const NO_CHANGE = { exceptions: [], resetDates: [] };

function readComingSchedule(
  db: Db,
  { caller, now }: Context,
  shopId: string,
): Promise<ShopSchedule> {
  const window = {
    start: now.getTime(),
    end: now.getTime() + 2 * LIMITS.barberWindowDays * DAY_MS,
  };
  return readSchedule(db, { shopId, callerId: caller.id }, window);
}

async function findStranded(
  db: Db,
  context: Context,
  change: HoursChange,
): Promise<{ after: Schedule; stranded: Appointment[] }> {
  const before = await readComingSchedule(db, context, change.shopId);
  const after = withChange(before, change);
  const starts = before.busy
    .filter((span) => isStranded(span, before, after))
    .map(({ start }) => start);
  if (starts.length === 0) return { after, stranded: [] };
  const around = await listUpcoming(
    db,
    { shopId: change.shopId },
    context.now,
    {
      from: new Date(Math.min(...starts)).toISOString(),
      to: new Date(Math.max(...starts) + 1).toISOString(),
    },
  );
  return {
    after,
    stranded: around.filter(({ startAt }) =>
      starts.includes(Date.parse(startAt)),
    ),
  };
}

async function carryOut(
  turn: Turn,
  stranded: Appointment[],
  decisions: StrandedDecision[],
): Promise<void> {
  const moves: [Appointment, string][] = [];
  for (const appointment of stranded) {
    const decision = decisions.find(
      ({ appointmentId }) => appointmentId === appointment.id,
    );
    if (!decision) {
      throw conflict(
        'stranded_changed',
        'This change now affects other appointments too. Please review them',
      );
    }
    assertUnmoved(appointment, decision.expectedStartAt);
    if (decision.action === 'cancel')
      await applyStatus(turn, appointment, 'cancelled');
    if (decision.action === 'move') moves.push([appointment, decision.startAt]);
  }
  // Last, so that a move can take the time of a cancelled appointment.
  for (const [appointment, startAt] of moves)
    await applyMove(turn, appointment, startAt);
}

function saveKeepingAppointments(
  { transaction }: Context,
  change: HoursChange,
): Promise<void> {
  return transaction(async (tx) => {
    await lockShop(tx, change.shopId);
    await writeHours(tx, change);
  });
}

export const availabilityRoutes = {
  async readHours({ shopId }, context) {
    const { blocks, exceptions, timeZone } = await readComingSchedule(
      context.db,
      context,
      shopId,
    );
    const today = dateIn(timeZone, context.now.getTime());
    return {
      blocks,
      exceptions: exceptions.filter(({ date }) => date >= today),
    };
  },

  setHours: ({ shopId, blocks }, context) =>
    saveKeepingAppointments(context, { ...NO_CHANGE, shopId, blocks }),

  setException: ({ shopId, ...exception }, context) =>
    saveKeepingAppointments(context, {
      ...NO_CHANGE,
      shopId,
      exceptions: [exception],
    }),

  clearException: ({ shopId, date }, context) =>
    saveKeepingAppointments(context, {
      ...NO_CHANGE,
      shopId,
      resetDates: [date],
    }),

  async previewHoursChange(change, context) {
    const { after, stranded } = await findStranded(context.db, context, change);
    const proposals = proposeSlots(after, stranded.map(spanOf), context.now);
    return wholeList(
      stranded.map((appointment, index) => {
        const proposal = proposals[index];
        return {
          appointment,
          proposed: proposal ? slotOf(proposal, after.timeZone) : null,
        };
      }),
    );
  },

  applyHoursChange: ({ decisions, ...change }, context) =>
    context.transaction(async (tx) => {
      const shop = await lockShop(tx, change.shopId);
      const { stranded } = await findStranded(tx, context, change);
      await writeHours(tx, change);
      await carryOut(
        { tx, shop, role: 'barber', now: context.now },
        stranded,
        decisions,
      );
    }),
} satisfies Partial<Routes>;
