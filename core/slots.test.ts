import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Schedule } from './book/chairs';
import { freeChairs } from './book/claims';
import { freeSlots } from './book/free-slots';
import { dateAfter, DAY_MS, MINUTE_MS, weekdayOf } from './calendar-date';
import { clockTimeAt } from './clock-time';
import { weeklyBlocks } from './contract/availability';
import { reachOf } from './slots';
import { freeGaps, type Span } from './spans';
import { knownZone } from './zone';

const oneChair = (busy: Span[] = []) => [
  {
    id: 'chair',
    serviceIds: null,
    blocks: null,
    timeOff: [],
    busy: freeGaps([EVER], freeGaps([EVER], busy)),
  },
];
const EVER = { start: 0, end: Infinity };

function slotsOn(
  date: string,
  hours: string[],
  options: Partial<Schedule> & {
    duration?: number;
    now?: string;
    busy?: Span[];
  } = {},
) {
  const blocks = hours.map((range) => ({
    weekday: weekdayOf(date),
    startTime: range.slice(0, 5),
    endTime: range.slice(6),
  }));
  const schedule = {
    timeZone: 'UTC',
    slotStepMin: 15,
    blocks,
    exceptions: [],
    chairs: oneChair(options.busy),
    ...options,
  };
  const reach = reachOf(
    'customer',
    schedule.timeZone,
    new Date(options.now ?? dateAfter(date, -3)),
  );
  return freeSlots(schedule, date, options.duration ?? 30, reach).map(
    ({ start }) => new Date(start).toISOString().slice(8, 16),
  );
}

const newYork = { timeZone: 'America/New_York' };
const hourly = { duration: 60, slotStepMin: 60 };

describe('across zones and clock changes', () => {
  test('opening time follows the wall clock', () => {
    expect(slotsOn('2027-03-13', ['09:00-17:00'], newYork)[0]).toBe('13T14:00');
    expect(slotsOn('2027-03-14', ['09:00-17:00'], newYork)[0]).toBe('14T13:00');
  });

  test.each([
    ['America/Vancouver', '12T16:00'],
    ['America/Edmonton', '12T15:00'],
    ['Africa/Casablanca', '12T09:00'],
  ])("%s follows today's rules, not the host's", (timeZone, first) => {
    expect(slotsOn('2027-01-12', ['09:00-17:00'], { timeZone })[0]).toBe(first);
  });

  test.each(['BST', 'EST', 'est5edt', '+01:00'])('%s is no zone', (typed) => {
    expect(knownZone(typed)).toBeNull();
  });

  test('a skipped hour has no slot', () => {
    expect(
      slotsOn('2027-03-14', ['01:00-04:00'], { ...newYork, ...hourly }),
    ).toEqual(['14T06:00', '14T07:00']);
  });

  test('a skipped edge moves forward', () => {
    expect(
      slotsOn('2027-03-14', ['02:30-04:30'], { ...newYork, ...hourly }),
    ).toEqual(['14T07:30']);
  });

  test('a repeated hour has slots both times', () => {
    expect(
      slotsOn('2027-11-07', ['00:00-03:00'], { ...newYork, ...hourly }),
    ).toEqual(['07T04:00', '07T05:00', '07T06:00', '07T07:00']);
  });

  test('a repeated edge takes its first occurrence', () => {
    expect(
      slotsOn('2027-11-07', ['01:30-02:30'], { ...newYork, ...hourly }),
    ).toEqual(['07T05:30', '07T06:30']);
  });

  test('a London day after the clocks go back is whole', () => {
    const slots = slotsOn('2027-10-31', ['08:00-17:00'], {
      timeZone: 'Europe/London',
    });
    expect([slots.length, slots[0], slots.at(-1)]).toEqual([
      35,
      '31T08:00',
      '31T16:30',
    ]);
  });

  test('a half-hour zone keeps its own grid', () => {
    expect(
      slotsOn('2027-01-12', ['07:30-09:30'], {
        timeZone: 'Asia/Kolkata',
        ...hourly,
      }),
    ).toEqual(['12T02:00', '12T03:00']);
  });

  test("a late exception is listed under the shop's date", () => {
    const exceptions = [
      {
        date: '2027-06-15',
        closed: false,
        ranges: [{ startTime: '22:00', endTime: '23:00' }],
      },
    ];
    expect(slotsOn('2027-06-15', [], { ...newYork, exceptions })).toEqual([
      '16T02:00',
      '16T02:15',
      '16T02:30',
    ]);
  });
});

describe('within a day', () => {
  const date = '2027-01-12';

  test('a block may end at midnight but not pass it', () => {
    expect(slotsOn(date, ['23:00-24:00'])).toEqual([
      '12T23:00',
      '12T23:15',
      '12T23:30',
    ]);
    expect(
      weeklyBlocks.safeParse([
        { weekday: 1, startTime: '22:00', endTime: '02:00' },
      ]).success,
    ).toBe(false);
  });

  test('blocks that touch are one stretch', () => {
    expect(slotsOn(date, ['11:00-14:00', '08:00-11:00'])).toContain('12T10:45');
  });

  test('every range of an exception is offered on a day off', () => {
    const ranges = [
      { startTime: '09:00', endTime: '17:00' },
      { startTime: '19:00', endTime: '21:00' },
    ];
    expect(
      slotsOn(date, [], { exceptions: [{ date, closed: false, ranges }] }),
    ).toEqual(expect.arrayContaining(['12T09:00', '12T20:30']));
    expect(
      slotsOn(date, ['09:00-17:00'], {
        exceptions: [{ date, closed: true, ranges }],
      }),
    ).toEqual([]);
  });

  test('exactly 30 minutes of notice is enough', () => {
    expect(
      slotsOn(date, ['09:00-17:00'], { now: `${date}T09:00:00Z` })[0],
    ).toBe('12T09:30');
    expect(
      slotsOn(date, ['09:00-17:00'], { now: `${date}T09:00:01Z` })[0],
    ).toBe('12T09:45');
  });

  test('an odd-length booking does not shift the grid', () => {
    const busy = [
      {
        start: Date.parse(`${date}T09:00Z`),
        end: Date.parse(`${date}T09:20Z`),
      },
    ];
    expect(slotsOn(date, ['09:00-17:00'], { busy })[0]).toBe('12T09:30');
  });
});

/** What a zone's wall clock reads at every minute around a date, from Intl alone. */
function wallClockByMinute(timeZone: string, date: string) {
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return Array.from({ length: 3 * 1440 }, (_, index) => {
    const instant = Date.parse(date) - DAY_MS + index * MINUTE_MS;
    const reads =
      (Date.parse(`${clock.format(instant).replace(' ', 'T')}Z`) -
        Date.parse(date)) /
      MINUTE_MS;
    return { instant, reads };
  });
}

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-06-15'],
  ['Pacific/Kiritimati', '2027-01-01'],
])('slots in %s on %s match a minute-by-minute reference', (timeZone, date) => {
  const minutes = wallClockByMinute(timeZone, date);
  function edgeAt(wall: number) {
    const first = minutes.find(({ reads }) => reads === wall);
    const lastBefore = minutes.findLast(({ reads }) => reads < wall)!;
    return (
      first?.instant ??
      lastBefore.instant + (wall - lastBefore.reads) * MINUTE_MS
    );
  }
  const minuteNear = (min: number, max: number) =>
    fc.integer({ min, max }).map((minute) => edgeAt(0) + minute * MINUTE_MS);

  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 0, max: 144 }), {
        minLength: 2,
        maxLength: 8,
      }),
      fc.array(fc.boolean(), { minLength: 8, maxLength: 8 }),
      fc.array(
        fc.tuple(minuteNear(-60, 1500), fc.integer({ min: 5, max: 120 })),
        { maxLength: 6 },
      ),
      fc.constantFrom(5, 15, 25, 60),
      fc.integer({ min: 5, max: 120 }),
      minuteNear(-600, 900),
      (cuts, isOpen, bookings, slotStepMin, duration, now) => {
        const edges = cuts.map((cut) => cut * 10).sort((a, b) => a - b);
        const ranges = edges
          .slice(1)
          .map((end, index) => [edges[index]!, end] as const)
          .filter((_, index) => isOpen[index]);
        const blocks = ranges.map(([start, end]) => ({
          weekday: weekdayOf(date),
          startTime: clockTimeAt(start),
          endTime: clockTimeAt(end),
        }));
        const busy = bookings.map(([start, length]) => ({
          start,
          end: start + length * MINUTE_MS,
        }));
        const schedule = {
          timeZone,
          slotStepMin,
          blocks,
          exceptions: [],
          chairs: oneChair(busy),
        };

        const opensAt = (wall: number) =>
          ranges.some(([start, end]) => start <= wall && wall < end);
        const expected: number[] = [];
        for (let wall = 0; wall < 1440; wall++) {
          if (!opensAt(wall) || opensAt(wall - 1)) continue;
          let closes = wall;
          while (opensAt(closes)) closes++;
          const [from, to] = [edgeAt(wall), edgeAt(closes)];
          for (let start = from; start < to; start += MINUTE_MS) {
            if (
              ((start - from) / MINUTE_MS) % slotStepMin !== 0 ||
              start < now + 30 * MINUTE_MS
            )
              continue;
            const used = Array.from(
              { length: duration },
              (_, minute) => start + minute * MINUTE_MS,
            );
            const isFree = (minute: number) =>
              minute < to &&
              !busy.some((span) => span.start <= minute && minute < span.end);
            if (used.every(isFree) && start > (expected.at(-1) ?? 0))
              expected.push(start);
          }
        }

        const slots = freeSlots(
          schedule,
          date,
          duration,
          reachOf('customer', timeZone, new Date(now)),
        );
        expect(slots.map(({ start }) => start)).toEqual(expected);
        for (const slot of slots.slice(0, 3))
          expect(
            freeChairs(schedule, slot, 'customer', new Date(now)),
          ).toHaveLength(1);
      },
    ),
    { seed: 2027, numRuns: 150 },
  );
});
