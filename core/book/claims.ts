import { dateAfter } from '../calendar-date';
import { phrase, type Phrase } from '../language/phrase';
import { conflict, Refusal } from '../refusal';
import { reachOf } from '../slots';
import { minutesOf, type Span, touching } from '../spans';
import { LOOK_BACK_DAYS, type Role } from '../status';
import { dateIn } from '../zone';
import {
  type Chair,
  isTaken,
  type Schedule,
  unbooked,
  worksThrough,
} from './chairs';
import { freeSlots } from './free-slots';

export function slotTaken(): Refusal {
  return conflict('slot_taken', phrase('This time was just taken'));
}

export function unavailable(reason: Phrase): Refusal {
  return new Refusal(422, 'slot_unavailable', reason, { startAt: reason });
}

/** The barber is bound by neither hours nor grid, but "anyone" means someone at work if there is one. */
function chairsForBarber(schedule: Schedule, wanted: Span, now: Date): Chair[] {
  const { timeZone } = schedule;
  const { today, lastDate } = reachOf('barber', timeZone, now);
  const date = dateIn(timeZone, wanted.start);
  if (date < dateAfter(today, -LOOK_BACK_DAYS) || date > lastDate)
    throw unavailable(
      phrase('Choose a time between {days} days ago and a year ahead', {
        days: LOOK_BACK_DAYS,
      }),
    );
  return chairsOnDuty(schedule, wanted).filter(
    (chair) => !isTaken(chair, wanted),
  );
}

function chairsOnDuty(schedule: Schedule, wanted: Span): readonly Chair[] {
  const atWork = schedule.chairs.filter((chair) =>
    worksThrough(schedule, chair, wanted),
  );
  return atWork.length > 0 ? atWork : schedule.chairs;
}

function chairsForCustomer(
  schedule: Schedule,
  wanted: Span,
  now: Date,
): Chair[] {
  const { timeZone, chairs } = schedule;
  const reach = reachOf('customer', timeZone, now);
  const date = dateIn(timeZone, wanted.start);
  const offers = (chair: Chair): boolean =>
    freeSlots(
      { ...schedule, chairs: [chair] },
      date,
      minutesOf(wanted),
      reach,
    ).some(({ start }) => start === wanted.start);
  const free = chairs.filter(offers);
  if (
    free.length > 0 ||
    chairs.every((chair) => isTaken(chair, wanted)) ||
    unbooked(schedule).chairs.some(offers)
  )
    return free;
  throw unavailable(
    phrase('This time is not available. Please choose another'),
  );
}

/** The chairs of `schedule` in which `role` may book `wanted`. Refuses if there is none. */
export function freeChairs(
  schedule: Schedule,
  wanted: Span,
  role: Role,
  now: Date,
): [Chair, ...Chair[]] {
  if (schedule.chairs.length === 0)
    throw unavailable(
      phrase('This barber does not do these services. Please choose another'),
    );
  const chairsFor = role === 'barber' ? chairsForBarber : chairsForCustomer;
  const [first, ...others] = chairsFor(schedule, wanted, now);
  if (!first) throw slotTaken();
  return [first, ...others];
}

/** Where a visit is in the way in every chair, the most minutes that are free from the start. */
export function minutesThatFit(
  schedule: Schedule,
  wanted: Span,
): number | null {
  const end = Math.max(
    wanted.start,
    ...chairsOnDuty(schedule, wanted).map(
      ({ busy }) => touching(busy, wanted)[0]?.start ?? wanted.end,
    ),
  );
  return end < wanted.end ? minutesOf({ start: wanted.start, end }) : null;
}

export function barberHasLeft(): Refusal {
  return conflict('barber_left', phrase('This barber has left the team'));
}
