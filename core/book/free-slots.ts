import { MINUTE_MS, type CalendarDate } from '../calendar-date';
import { openSpans, type Reach } from '../slots';
import { freeGaps, touching, type Span } from '../spans';
import { workingSpans, type Schedule } from './chairs';

/** Slots that follow one another on the grid, by their starts. */
interface Run {
  first: number;
  last: number;
}

/** The slot rule: a time on the shop's grid is offered if one chair is free for all of it. */
function freeRuns(
  schedule: Schedule,
  date: CalendarDate,
  durationMin: number,
  reach: Reach,
): Run[] {
  if (date < reach.today || date > reach.lastDate) return [];
  const duration = durationMin * MINUTE_MS;
  const step = schedule.slotStepMin * MINUTE_MS;
  const runs: Run[] = [];
  // Chairs share times; and an edge that a clock change skips can pass the next stretch's start.
  let earliest = reach.earliest;
  for (const open of openSpans(schedule, date)) {
    const gaps: Span[] = [];
    for (const chair of schedule.chairs) {
      const working = workingSpans(schedule, chair, date, [open]);
      gaps.push(...freeGaps(working, touching(chair.busy, open)));
    }
    for (const gap of gaps.sort((a, b) => a.start - b.start)) {
      const from = Math.max(gap.start, earliest) - open.start;
      const until = gap.end - duration - open.start;
      const first = open.start + Math.ceil(from / step) * step;
      const last = open.start + Math.floor(until / step) * step;
      if (first > last) continue;
      runs.push({ first, last });
      earliest = last + 1;
    }
  }
  return runs;
}

/** Over every chair of `schedule`: narrow it to the barbers in question first. */
export function freeSlots(
  schedule: Schedule,
  date: CalendarDate,
  durationMin: number,
  reach: Reach,
): Span[] {
  const step = schedule.slotStepMin * MINUTE_MS;
  const slots: Span[] = [];
  for (const { first, last } of freeRuns(schedule, date, durationMin, reach)) {
    for (let start = first; start <= last; start += step)
      slots.push({ start, end: start + durationMin * MINUTE_MS });
  }
  return slots;
}

export function countFreeSlots(
  schedule: Schedule,
  date: CalendarDate,
  durationMin: number,
  reach: Reach,
): number {
  const step = schedule.slotStepMin * MINUTE_MS;
  return freeRuns(schedule, date, durationMin, reach).reduce(
    (count, { first, last }) => count + (last - first) / step + 1,
    0,
  );
}
