// Server side only: the app is sent offsets. The rules come from a dependency, because the
// host's own, in Intl and in PostgreSQL, can be years old.
import moment from 'moment-timezone';
import {
  type CalendarDate,
  DAY_MS,
  MINUTE_MS,
  utcDateOf,
  utcMidnightOf,
} from './calendar-date';
import { MINUTES_PER_DAY } from './clock-time';
import { spokenLanguage } from './language/phrase';
import type { Span } from './spans';

const rulesByZone = new Map<string, moment.MomentZone>();

function rulesOf(zone: string): moment.MomentZone {
  const known = rulesByZone.get(zone);
  if (known) return known;
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`${zone} is not a time zone`);
  rulesByZone.set(zone, rules);
  return rules;
}

/** Minutes east of UTC. */
export function offsetAt(zone: string, instant: number): number {
  return 0 - rulesOf(zone).utcOffset(instant);
}

/** The instant at which a clock in UTC reads what the zone's clocks read at `instant`. */
function wallClock(zone: string, instant: number): number {
  return instant + offsetAt(zone, instant) * MINUTE_MS;
}

export function dateIn(zone: string, instant: number): CalendarDate {
  return utcDateOf(wallClock(zone, instant));
}

/** A skipped wall time moves forward; a repeated one takes its first occurrence. */
export function instantAt(
  zone: string,
  date: CalendarDate,
  minuteOfDay: number,
): number {
  const wall = utcMidnightOf(date) + minuteOfDay * MINUTE_MS;
  const before = offsetAt(zone, wall - DAY_MS);
  const after = offsetAt(zone, wall + DAY_MS);
  const holds = (offset: number): boolean =>
    offsetAt(zone, wall - offset * MINUTE_MS) === offset;
  const offset =
    before !== after && !holds(before) && holds(after) ? after : before;
  return wall - offset * MINUTE_MS;
}

/** The same time on the wall clock as at `instant`, on another date. */
export function sameTimeOn(
  zone: string,
  instant: number,
  date: CalendarDate,
): number {
  return instantAt(zone, date, (wallClock(zone, instant) % DAY_MS) / MINUTE_MS);
}

/** `2027-01-12 09:00`, as a spreadsheet reads it. */
export function wallText(zone: string, instant: number): string {
  return new Date(wallClock(zone, instant))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

export function spanOfDates(
  zone: string,
  first: CalendarDate,
  last = first,
): Span {
  return {
    start: instantAt(zone, first, 0),
    end: instantAt(zone, last, MINUTES_PER_DAY),
  };
}

const DAY_AND_TIME = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
} as const;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** "Tue, Jan 12, 9:00 AM" on the shop's clock, in the language that is spoken now, as the shop's country writes it. */
export function wordShopTime(
  zone: string,
  instant: number,
  country: string,
): string {
  const language = spokenLanguage();
  const locale = language.includes('-') ? language : `${language}-${country}`;
  const formatter =
    formatters.get(locale) ?? new Intl.DateTimeFormat(locale, DAY_AND_TIME);
  formatters.set(locale, formatter);
  return formatter.format(wallClock(zone, instant));
}

/** "EST", or "GMT-3" where the zone has no letters of its own. */
export function zoneLabel(zone: string, instant: number): string {
  return rulesOf(zone)
    .abbr(instant)
    .replace(/^([+-]\d\d)(\d\d)$/, '$1:$2')
    .replace(/^([+-])0?/, 'GMT$1');
}

/** The IANA name of a place, or UTC, in its usual case. Null for an abbreviation or an offset. */
export function knownZone(typed: string): string | null {
  const wanted = typed.replaceAll(' ', '_').toLowerCase();
  if (/^(etc\/)?utc$/.test(wanted)) return 'UTC';
  const name = moment.tz.names().find((each) => each.toLowerCase() === wanted);
  return name && /^(?!Etc\/).*[a-z]/.test(name) ? name : null;
}

/** The ISO 3166 codes of everywhere that has a clock. */
export function knownCountries(): string[] {
  return [...moment.tz.countries(), 'XK'];
}

export function zonesOf(country: string): string[] {
  return moment.tz.zonesForCountry(country) ?? [];
}
