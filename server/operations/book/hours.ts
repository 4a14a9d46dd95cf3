import { chairsMeant, type Schedule } from '@barbershop/core/book/chairs';
import {
  isStranded,
  spanOfAbsence,
  spansTouchedBy,
  withChange,
} from '@barbershop/core/book/stranded';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type {
  HoursChange,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import {
  type DateException,
  datesChangedBy,
  type WeeklyBlock,
} from '@barbershop/core/hours';
import { phrase } from '@barbershop/core/language/phrase';
import {
  assertRange,
  assertUnchanged,
  conflict,
  rangeRunsBackwards,
} from '@barbershop/core/refusal';
import { lasting, overlaps, rangeOf, type Span } from '@barbershop/core/spans';
import { dateIn, spanOfDates } from '@barbershop/core/zone';
import { listAll } from '../../models/book/appointment-views';
import { comingWindow, writeHours } from '../../models/book/schedules';
import { changeStaff, readStaff } from '../../models/team/staff';
import { insertTimeOff } from '../../models/team/time-off';
import { letGo } from '../team/seats';
import { scheduleIn, type Turn } from '../turn';
import { applyMove, applyStatus, assertUnmoved, type Move } from './changes';

/** The visits that a change would strand, unclosed ones from earlier today among them. */
export async function findStranded(
  turn: Turn,
  change: HoursChange,
): Promise<{ after: Schedule; stranded: Appointment[] }> {
  const { tx, shop, now } = turn;
  const before = await scheduleIn(turn, comingWindow(now));
  assertFits(before, change);
  const after = withChange(before, change);
  const today = spanOfDates(
    shop.timeZone,
    dateIn(shop.timeZone, now.getTime()),
  );
  const touched = spansTouchedBy(change, shop.timeZone);
  const seats = before.chairs
    .flatMap(({ id, busy }) =>
      busy.map(({ start, end }) => ({ start, end, staffId: id })),
    )
    .filter(
      (seat) =>
        seat.end > today.start &&
        touched.some((span) => overlaps(span, seat)) &&
        isStranded(seat, before, after),
    )
    .sort((a, b) => a.start - b.start);
  const [first, last] = [seats[0], seats.at(-1)];
  if (!first || !last) return { after, stranded: [] };

  // No two live visits of one chair start together.
  const keys = new Set(seats.map(({ staffId, start }) => staffId + start));
  const around = await listAll(tx, { shopId: shop.id }, now, {
    view: 'live',
    ...rangeOf({ start: first.start, end: last.end }),
  });
  return {
    after,
    stranded: around.filter(({ staffId, startAt }) =>
      keys.has(staffId + Date.parse(startAt)),
    ),
  };
}

const inOrder = (blocks: readonly WeeklyBlock[]): string[] =>
  blocks
    .map(({ weekday, startTime, endTime }) => weekday + startTime + endTime)
    .sort();

const datesInOrder = (exceptions: readonly DateException[]): string[] =>
  exceptions
    .flatMap(({ date, closed, ranges }) =>
      closed
        ? date
        : ranges.map(({ startTime, endTime }) => date + startTime + endTime),
    )
    .sort();

/** Refuses a change that names no barber of the shop, or that would overwrite someone else's. */
function assertFits(saved: Schedule, change: HoursChange): void {
  const {
    staffHours,
    timeOff,
    leavingStaffId,
    expectedBlocks,
    expectedExceptions,
  } = change;
  for (const staffId of [staffHours?.staffId, timeOff?.staffId, leavingStaffId])
    chairsMeant(saved, [], staffId);
  if (timeOff) assertAbsence('toTime', spanOfAbsence(saved.timeZone, timeOff));
  const blocks = staffHours
    ? (saved.chairs.find(({ id }) => id === staffHours.staffId)?.blocks ??
      saved.blocks)
    : saved.blocks;
  assertUnchanged(inOrder(blocks), expectedBlocks && inOrder(expectedBlocks));
  const dates = new Set(datesChangedBy(change));
  assertUnchanged(
    datesInOrder(saved.exceptions.filter(({ date }) => dates.has(date))),
    expectedExceptions && datesInOrder(expectedExceptions),
  );
}

export function assertAbsence(field: string, span: Span): void {
  if (span.end === span.start) throw rangeRunsBackwards(field);
  assertRange(field, span);
}

async function carryOut(
  turn: Turn,
  stranded: Appointment[],
  decisions: StrandedDecision[],
): Promise<void> {
  const byId = new Map(
    decisions.map((decision) => [decision.appointmentId, decision]),
  );
  const moves: [Appointment, Move][] = [];
  for (const appointment of stranded) {
    const decision = byId.get(appointment.id);
    if (!decision)
      throw conflict(
        'stranded_changed',
        phrase(
          'This change now affects other appointments too. Please review them',
        ),
      );
    assertUnmoved(appointment, decision.expectedStartAt);
    if (decision.action === 'cancel')
      await applyStatus(turn, appointment, 'cancelled');
    if (decision.action === 'move') moves.push([appointment, decision]);
  }
  // Last, so that a move can take the time of a cancelled appointment.
  for (const [appointment, move] of moves)
    await applyMove(turn, appointment, move);
}

/** Changes the shop's hours, and leaves every appointment as it is. */
export async function saveHours(
  turn: Turn,
  change: HoursChange,
): Promise<void> {
  if (change.expectedBlocks)
    assertFits(await scheduleIn(turn, lasting(turn.now.getTime(), 0)), change);
  await writeHours(turn.tx, change);
}

/** Makes a change, and keeps, moves or cancels each visit that it strands. */
export async function applyHoursChange(
  turn: Turn,
  change: HoursChange,
  decisions: StrandedDecision[],
): Promise<void> {
  const { tx, shop } = turn;
  const { staffHours, timeOff, leavingStaffId } = change;
  const { stranded } = await findStranded(turn, change);
  await writeHours(tx, change);
  if (staffHours)
    await changeStaff(tx, staffHours.staffId, { blocks: staffHours.blocks });
  if (timeOff)
    await insertTimeOff(
      tx,
      { ...timeOff, shopId: shop.id },
      spanOfAbsence(shop.timeZone, timeOff),
    );
  await carryOut(turn, stranded, decisions);
  if (leavingStaffId)
    await letGo(turn, await readStaff(tx, shop.id, leavingStaffId));
}
