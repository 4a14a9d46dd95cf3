import { randomUUID } from 'node:crypto';
import { isTaken, narrowedTo } from '@barbershop/core/book/chairs';
import { barberHasLeft, slotTaken } from '@barbershop/core/book/claims';
import type { CleanInputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { notFound } from '@barbershop/core/refusal';
import { spanOf } from '@barbershop/core/spans';
import { correctionRefusal } from '@barbershop/core/status';
import {
  changeAppointment,
  insertAppointment,
  readLateMinutes,
} from '../../models/book/appointments';
import { readStaff } from '../../models/team/staff';
import { scheduleIn, type Turn } from '../turn';
import { applyStatus, recordStatus } from './changes';
import { freshRow } from './seating';

/** A final status never changes, so a new appointment replaces the wrong one. Gives its id. */
export async function correctVisit(
  turn: Turn,
  wrong: Appointment,
  right: CleanInputOf<'correctAppointment'>,
): Promise<string> {
  const { tx, now } = turn;
  const refusal = correctionRefusal(wrong, right.status, now);
  if (refusal) throw refusal;
  const span = spanOf(wrong);
  if (right.status === 'confirmed') {
    if (wrong.customerGone) throw notFound('Customer');
    if (!(await readStaff(tx, wrong.shopId, wrong.staffId)).active)
      throw barberHasLeft();
    const { chairs } = narrowedTo(
      await scheduleIn(turn, span),
      [],
      wrong.staffId,
    );
    if (chairs.some((chair) => isTaken(chair, span))) throw slotTaken();
  }
  const { note, wantsReward, seriesId, cancelCutoffHours } = wrong;
  const id = right.id ?? randomUUID();
  // It starts out holding no time, since only a live replacement needs its time to be free.
  const replacement = await insertAppointment(tx, {
    ...freshRow(turn, wrong, span.start),
    id,
    note,
    wantsReward,
    seriesId,
    cancelCutoffHours,
    lateMin: await readLateMinutes(tx, wrong.id),
    status: 'cancelled',
    correctsId: wrong.id,
  });
  await changeAppointment(tx, wrong.id, { correctedById: id });
  const staysCompleted =
    wrong.status === 'completed' && right.status === 'completed';
  const hadReward = staysCompleted && wrong.rewardCents !== null;
  const useReward = right.useReward ?? hadReward;
  const keptAmount =
    staysCompleted && useReward === hadReward ? wrong.paidCents : null;
  const closing = {
    ...right,
    useReward,
    paidCents: right.paidCents ?? keptAmount ?? undefined,
  };
  await (staysCompleted ? recordStatus : applyStatus)(
    turn,
    replacement,
    right.status,
    closing,
  );
  return id;
}
