import {
  dateAfter,
  daysBetween,
  MINUTE_MS,
  utcDateOf,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import { minuteOfDay, type ClockTime } from '@barbershop/core/clock-time';
import { getCalendars } from 'expo-localization';

export { formatMoney } from '@barbershop/core/money';

type Instant = Date | string | number;

export const USES_24_HOURS = Boolean(getCalendars()[0].uses24hourClock);
const hourCycle = USES_24_HOURS ? 'h23' : 'h12';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit', hourCycle },
  /** Tue, Jan 12 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Tuesday, January 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 12, 2027 */
  dated: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 12 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = Exclude<keyof typeof STYLES, 'time'>;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a wall-clock reading held as UTC, since Hermes is unreliable with named zones. */
function formatWall(wall: number, style: keyof typeof STYLES): string {
  const formatter =
    formatters.get(style) ??
    new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' });
  formatters.set(style, formatter);
  return formatter.format(wall);
}

/** The device's minutes east of UTC. */
export function deviceOffsetAt(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset();
}

function wallOf(instant: Instant, offsetMin = deviceOffsetAt(instant)): number {
  return new Date(instant).getTime() + offsetMin * MINUTE_MS;
}

/** The date on the device, or at `offsetMin` east of UTC. */
export function dateOf(instant: Instant, offsetMin?: number): CalendarDate {
  return utcDateOf(wallOf(instant, offsetMin));
}

/** The time on the device, or at `offsetMin` east of UTC. */
export function formatTimeOfDay(instant: Instant, offsetMin?: number): string {
  return formatWall(wallOf(instant, offsetMin), 'time');
}

export function formatClockTime(time: ClockTime): string {
  return formatWall(minuteOfDay(time) * MINUTE_MS, 'time');
}

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle = 'short',
): string {
  return formatWall(Date.parse(date), style);
}

export function formatDay(
  instant: Instant,
  style: DateStyle = 'short',
): string {
  return formatCalendarDate(dateOf(instant), style);
}

export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)} at ${formatTimeOfDay(instant)}`;
}

/** "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not this one. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const named = ['Yesterday', 'Today', 'Tomorrow'][
    daysBetween(today, date) + 1
  ];
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return named ?? formatCalendarDate(date, sameYear ? 'short' : 'dated');
}

/** 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' = 'weekday',
): string {
  const aSunday = '1970-01-04';
  return formatCalendarDate(dateAfter(aSunday, weekday), style);
}

export function formatShopClock(
  instant: Instant,
  shopOffsetMin: number,
): string {
  return `${formatTimeOfDay(instant, shopOffsetMin)} shop time`;
}

/** "Jan 12, 9:00 AM shop time", or null where the shop's clock and the device's agree. */
export function formatShopTime(
  instant: Instant,
  shopOffsetMin: number,
): string | null {
  if (shopOffsetMin === deviceOffsetAt(instant)) return null;
  const shopDate = dateOf(instant, shopOffsetMin);
  const day =
    shopDate === dateOf(instant)
      ? ''
      : `${formatCalendarDate(shopDate, 'monthDay')}, `;
  return day + formatShopClock(instant, shopOffsetMin);
}

/** "America/New York". */
export function formatZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function formatDistance(km: number): string {
  const metres = Math.round(km * 100) * 10;
  return metres < 1000
    ? `${metres} m`
    : `${(Math.round(km * 10) / 10).toLocaleString()} km`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

const COUNTS = new Intl.NumberFormat();

/** "1 visit", "1,200 points". */
export function formatCount(
  count: number,
  one: string,
  many = `${one}s`,
): string {
  return `${COUNTS.format(count)} ${Math.abs(count) === 1 ? one : many}`;
}

/** The weekday that the device's calendar starts on; 0 is Sunday. */
export const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 1) - 1;
