import {
  isTaken,
  narrowedTo,
  worksThrough,
} from '@barbershop/core/book/chairs';
import { barberHasLeft } from '@barbershop/core/book/claims';
import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import type { CleanInputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Repeats } from '@barbershop/core/contract/book';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { invalid, notFound } from '@barbershop/core/refusal';
import { reachOf, slotOf } from '@barbershop/core/slots';
import { lasting } from '@barbershop/core/spans';
import { alreadyCorrected } from '@barbershop/core/status';
import { dateIn, sameTimeOn } from '@barbershop/core/zone';
import {
  changeAppointment,
  type FreshRow,
  insertAppointments,
  readLateMinutes,
} from '../../models/book/appointments';
import { windowOfDates } from '../../models/book/schedules';
import { onlyRow } from '../../models/database';
import { readStaff } from '../../models/team/staff';
import { readFromBook, scheduleIn, type Turn } from '../turn';
import { freshRow } from './seating';
import { tellOtherSide } from './telling';

type Repeat = CleanInputOf<'repeatAppointment'>;

/** Books a visit again every few weeks, skipping the dates that are taken or outside working hours. */
export async function repeatVisit(
  turn: Turn,
  visit: Appointment,
  { everyWeeks, count, dryRun }: Repeat,
): Promise<Repeats> {
  const {
    tx,
    shop: { timeZone },
    now,
  } = turn;
  if (visit.customerGone) throw notFound('Customer');
  if (visit.correctedById) throw alreadyCorrected();
  if (!(await readStaff(tx, visit.shopId, visit.staffId)).active)
    throw barberHasLeft();

  const start = Date.parse(visit.startAt);
  const dateOf = (index: number): CalendarDate =>
    dateAfter(dateIn(timeZone, start), index * everyWeeks * 7);
  if (dateOf(count) > reachOf('barber', timeZone, now).lastDate)
    throw invalid({
      count: phrase('Visits can be booked at most a year ahead. Choose fewer'),
    });
  const schedule = await scheduleIn(
    turn,
    windowOfDates(dateOf(1), dateOf(count)),
  );
  const chair = onlyRow([...narrowedTo(schedule, [], visit.staffId).chairs]);

  const seriesId = visit.seriesId ?? visit.id;
  const durationMin = Math.max(
    LIMITS.durationMin.min,
    visit.durationMin - (await readLateMinutes(tx, visit.id)),
  );
  const rows: FreshRow[] = [];
  const repeats: Repeats = { booked: [], skipped: [] };
  for (let index = 1; index <= count; index++) {
    const span = lasting(
      sameTimeOn(timeZone, start, dateOf(index)),
      durationMin,
    );
    const { startAt, shopOffsetMin } = slotOf(span, timeZone);
    const code = isTaken(chair, span)
      ? 'slot_taken'
      : span.start < now.getTime() || !worksThrough(schedule, chair, span)
        ? 'slot_unavailable'
        : null;
    if (code) {
      repeats.skipped.push({ startAt, shopOffsetMin, code });
      continue;
    }
    const row = {
      ...freshRow(turn, { ...visit, durationMin }, span.start),
      seriesId,
    };
    rows.push(row);
    repeats.booked.push({ id: dryRun ? null : row.id, startAt, shopOffsetMin });
  }
  if (dryRun || !rows[0]) return repeats;

  await insertAppointments(tx, rows);
  await changeAppointment(tx, visit.id, { seriesId });
  await tellOtherSide(turn, 'repeated', await readFromBook(turn, rows[0].id), {
    more: rows.length - 1,
    everyWeeks,
  });
  return repeats;
}
