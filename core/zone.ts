// Server side only: Hermes is unreliable with IANA zones, so the app is sent offsets.
import { tzOffset } from '@date-fns/tz';
import {
  DAY_MS,
  MINUTE_MS,
  utcDateOf,
  type CalendarDate,
} from './calendar-date';

const MEMO_DAYS_PER_ZONE = 4096;
const midnightOffsets = new Map<string, Map<number, number>>();

/** Asking Intl is the dearest step of listing slots, and its answer never changes. */
function offsetAtUtcMidnight(zone: string, day: number): number {
  let offsets = midnightOffsets.get(zone);
  if (!offsets || offsets.size > MEMO_DAYS_PER_ZONE) {
    offsets = new Map();
    midnightOffsets.set(zone, offsets);
  }
  let offset = offsets.get(day);
  if (offset === undefined) {
    offset = tzOffset(zone, new Date(day * DAY_MS));
    offsets.set(day, offset);
  }
  return offset;
}

/** Minutes east of UTC. */
export function offsetAt(zone: string, instant: number): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(zone, day);
  const clocksChange = offset !== offsetAtUtcMidnight(zone, day + 1);
  return clocksChange ? tzOffset(zone, new Date(instant)) : offset;
}

export function dateIn(zone: string, instant: number): CalendarDate {
  return utcDateOf(instant + offsetAt(zone, instant) * MINUTE_MS);
}

/** A skipped wall time moves forward; a repeated one takes its first occurrence. */
export function instantAt(
  zone: string,
  date: CalendarDate,
  minuteOfDay: number,
): number {
  const wall = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const before = offsetAt(zone, wall - DAY_MS);
  const after = offsetAt(zone, wall + DAY_MS);
  const holds = (offset: number): boolean =>
    offsetAt(zone, wall - offset * MINUTE_MS) === offset;
  const offset =
    before !== after && !holds(before) && holds(after) ? after : before;
  return wall - offset * MINUTE_MS;
}

/** The IANA name in its usual case, or null for an unknown zone or a bare offset. */
export function knownZone(name: string): string | null {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', {
      timeZone: name,
    }).resolvedOptions();
    // Intl swaps some current names for old ones, such as Kolkata for Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return null;
  }
}
