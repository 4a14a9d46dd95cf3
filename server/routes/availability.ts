import { proposeSeats } from '@barbershop/core/book/stranded';
import { serviceIdsOf } from '@barbershop/core/book/terms';
import type { HoursChange } from '@barbershop/core/contract/availability';
import { ownerOnly } from '@barbershop/core/refusal';
import { slotOf } from '@barbershop/core/slots';
import { spanOf } from '@barbershop/core/spans';
import { dateIn } from '@barbershop/core/zone';
import type { Caller } from '../models/accounts/sessions';
import { comingWindow, readHours } from '../models/book/schedules';
import { wholeList } from '../models/paging';
import { once } from '../models/receipts';
import {
  applyHoursChange,
  findStranded,
  saveHours,
} from '../operations/book/hours';
import { rehearsal, takeTurn } from '../operations/turn';
import type { Context, Routes } from './route';

const NO_CHANGE = { exceptions: [], resetDates: [] };

function save(context: Context, change: HoursChange): Promise<void> {
  return takeTurn(context, change.shopId, (turn) => saveHours(turn, change));
}

/** Staff may take their own time off, and change nothing else. */
function assertMayMake(caller: Caller, change: HoursChange): void {
  const {
    blocks,
    exceptions,
    resetDates,
    staffHours,
    leavingStaffId,
    timeOff,
  } = change;
  const isMore =
    blocks ||
    staffHours ||
    leavingStaffId ||
    exceptions.length + resetDates.length > 0;
  if (!caller.isOwner && (isMore || timeOff?.staffId !== caller.staffId))
    throw ownerOnly();
}

export const availabilityRoutes = {
  async readHours({ shopId }, { db, caller, now }) {
    const { blocks, exceptions, timeZone } = await readHours(
      db,
      { shopId, callerId: caller?.id ?? null },
      comingWindow(now),
    );
    const today = dateIn(timeZone, now.getTime());
    return {
      blocks,
      exceptions: exceptions.filter(({ date }) => date >= today),
    };
  },

  setHours: (change, context) => save(context, { ...NO_CHANGE, ...change }),

  setException: ({ shopId, ...exception }, context) =>
    save(context, { ...NO_CHANGE, shopId, exceptions: [exception] }),

  clearException: ({ shopId, date }, context) =>
    save(context, { ...NO_CHANGE, shopId, resetDates: [date] }),

  async previewHoursChange(change, context) {
    assertMayMake(context.caller, change);
    const { after, stranded } = await findStranded(
      await rehearsal(context, change.shopId),
      change,
    );
    const seats = proposeSeats(
      after,
      stranded.map((visit) => ({
        ...spanOf(visit),
        staffId: visit.staffId,
        serviceIds: serviceIdsOf(visit),
        cancelCutoffHours: visit.cancelCutoffHours,
      })),
      context.now,
    );
    return wholeList(
      stranded.map((appointment, index) => {
        const seat = seats[index];
        return {
          appointment,
          proposed: seat
            ? { ...slotOf(seat, after.timeZone), staffId: seat.staffId }
            : null,
        };
      }),
    );
  },

  async applyHoursChange(input, context) {
    assertMayMake(context.caller, input);
    await takeTurn(context, input.shopId, (turn) =>
      once(turn.tx, context, input, () =>
        applyHoursChange(turn, input, input.decisions),
      ),
    );
  },
} satisfies Partial<Routes>;
