/** `HH:MM` on a shop's wall clock, from 00:00 to 24:00. */
export type ClockTime = string;

export interface ClockRange {
  startTime: ClockTime;
  endTime: ClockTime;
}

export const MINUTES_PER_DAY = 1440;

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function clockTimeAt(minute: number): ClockTime {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

const TYPED_TIME =
  /^(\d{1,2})(?:[:.,h]?(\d\d)(?::00)?)?(?:h|([ap])\.?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

/** Reads `9`, `9:00`, `0900`, `9.30`, `9h30`, `5pm` or `noon`. */
export function readClockTime(typed: string): ClockTime | null {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = TYPED_TIME.exec(text);
  if (!match) return NAMED_TIMES.get(text) ?? null;

  const [, hourText, minuteText = '0', half] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half && (hour < 1 || hour > 12))) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const total = hourOfDay * 60 + minute;
  return total > MINUTES_PER_DAY ? null : clockTimeAt(total);
}

/** Sorted, with ranges that touch or overlap joined into one. */
export function joinRanges(ranges: readonly ClockRange[]): ClockRange[] {
  const joined: ClockRange[] = [];
  const sorted = [...ranges].sort(
    (a, b) => minuteOfDay(a.startTime) - minuteOfDay(b.startTime),
  );
  for (const { startTime, endTime } of sorted) {
    const last = joined.at(-1);
    if (!last || startTime > last.endTime) joined.push({ startTime, endTime });
    else if (endTime > last.endTime) last.endTime = endTime;
  }
  return joined;
}

/** What is left of `ranges` once `blocked` is taken out. */
export function withoutRange(
  ranges: readonly ClockRange[],
  blocked: ClockRange,
): ClockRange[] {
  return ranges
    .flatMap(({ startTime, endTime }) => [
      {
        startTime,
        endTime: endTime < blocked.startTime ? endTime : blocked.startTime,
      },
      {
        startTime: startTime > blocked.endTime ? startTime : blocked.endTime,
        endTime,
      },
    ])
    .filter((range) => range.startTime < range.endTime);
}

export function rangesOverlap(a: ClockRange, b: ClockRange): boolean {
  return a.startTime < b.endTime && b.startTime < a.endTime;
}
