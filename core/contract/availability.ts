import * as z from 'zod';
import { rangesOverlap, readClockTime, type ClockRange } from '../clock-time';
import { LIMITS } from '../limits';
import { appointment } from './appointments';
import { listOf, nothing, type Call } from './call';
import { calendarDate, instant, toggle, uuid, wholeNumber } from './fields';
import { inShop } from './shops';

const TIME_HINT = 'Enter a time such as 9:00, 17:30 or 5pm';

export const clockTime = z
  .string(TIME_HINT)
  .transform(readClockTime)
  .pipe(z.string(TIME_HINT));

const clockRange = z
  .object({
    startTime: clockTime,
    endTime: clockTime.transform((time) => (time === '00:00' ? '24:00' : time)),
  })
  .refine((range) => range.endTime > range.startTime, {
    path: ['endTime'],
    error: 'The end must be after the start, and no later than midnight',
  });

function checkEachDay(
  ranges: (ClockRange & { weekday?: number })[],
  context: z.RefinementCtx,
): void {
  ranges.forEach((range, index) => {
    const earlier = ranges
      .slice(0, index)
      .filter((other) => other.weekday === range.weekday);
    const refuse = (message: string): void =>
      context.addIssue({ code: 'custom', path: [index, 'startTime'], message });
    if (earlier.some((other) => rangesOverlap(other, range))) {
      refuse('These hours overlap others on the same day');
    } else if (earlier.length === LIMITS.rangesPerDay) {
      refuse(`A day can have at most ${LIMITS.rangesPerDay} blocks`);
    }
  });
}

const tooManyBlocks = {
  error: `A day can have at most ${LIMITS.rangesPerDay} blocks`,
  abort: true,
};

export const dayRanges = z
  .array(clockRange, 'Give a list of ranges')
  .max(LIMITS.rangesPerDay, tooManyBlocks)
  .superRefine(checkEachDay);

export const weeklyBlocks = z
  .array(
    clockRange.safeExtend({ weekday: wholeNumber('Weekday', 0, 6) }),
    'Give a list of blocks',
  )
  .max(7 * LIMITS.rangesPerDay, tooManyBlocks)
  .superRefine(checkEachDay);

const dateException = z
  .object({
    date: calendarDate,
    closed: toggle.default(false),
    ranges: dayRanges.default([]),
  })
  .refine((exception) => exception.closed || exception.ranges.length > 0, {
    path: ['ranges'],
    error: 'Add some hours, or close the day',
  });

const tooManyDates = `Change at most ${LIMITS.rangeDays} dates at once`;

const hoursChange = inShop.extend({
  blocks: weeklyBlocks.optional().describe('Replaces all weekly hours'),
  exceptions: z
    .array(dateException)
    .max(LIMITS.rangeDays, tooManyDates)
    .default([]),
  resetDates: z
    .array(calendarDate)
    .max(LIMITS.rangeDays, tooManyDates)
    .default([])
    .describe('Dates that go back to their weekly hours'),
});
export type HoursChange = z.output<typeof hoursChange>;

const decided = { appointmentId: uuid, expectedStartAt: instant.optional() };
const strandedDecision = z.discriminatedUnion('action', [
  z.object({ ...decided, action: z.enum(['keep', 'cancel']) }),
  z.object({ ...decided, action: z.literal('move'), startAt: instant }),
]);
export type StrandedDecision = z.infer<typeof strandedDecision>;

const stranded = z.object({
  appointment,
  proposed: z
    .object({ startAt: z.string(), shopOffsetMin: z.number() })
    .nullable(),
});
export type Stranded = z.infer<typeof stranded>;

const range = z.object({ startTime: z.string(), endTime: z.string() });

export const availabilityCalls = {
  readHours: {
    method: 'GET',
    path: '/shops/:shopId/hours',
    access: 'member',
    summary: 'Read the weekly hours, and the exceptions from today on',
    input: inShop,
    output: z.object({
      blocks: z.array(range.extend({ weekday: z.number() })),
      exceptions: z.array(
        z.object({
          date: z.string(),
          closed: z.boolean(),
          ranges: z.array(range),
        }),
      ),
    }),
  },
  setHours: {
    method: 'PUT',
    path: '/shops/:shopId/hours',
    access: 'owner',
    summary: 'Replace the weekly hours, keeping every appointment',
    input: inShop.extend({ blocks: weeklyBlocks }),
    output: nothing,
  },
  setException: {
    method: 'PUT',
    path: '/shops/:shopId/exceptions/:date',
    access: 'owner',
    summary: 'Close a date or replace its hours, keeping every appointment',
    input: dateException.safeExtend(inShop.shape),
    output: nothing,
  },
  clearException: {
    method: 'DELETE',
    path: '/shops/:shopId/exceptions/:date',
    access: 'owner',
    summary: 'Return a date to its weekly hours',
    input: inShop.extend({ date: calendarDate }),
    output: nothing,
  },
  previewHoursChange: {
    method: 'POST',
    path: '/shops/:shopId/hours/preview',
    access: 'owner',
    summary:
      'List the appointments that a change would strand, each with the nearest free slot',
    input: hoursChange,
    output: listOf(stranded),
  },
  applyHoursChange: {
    method: 'POST',
    path: '/shops/:shopId/hours/apply',
    access: 'owner',
    summary:
      'Change hours and keep, move or cancel each stranded appointment, in one step',
    input: hoursChange.extend({
      decisions: z.array(strandedDecision).max(5000).default([]),
    }),
    output: nothing,
  },
} satisfies Record<string, Call>;
