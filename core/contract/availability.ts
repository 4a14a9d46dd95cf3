import * as z from 'zod';
import { type ClockRange, rangesOverlap, readClockTime } from '../clock-time';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { appointment } from './appointments';
import { type Call, listOf, nothing } from './call';
import {
  calendarDate,
  instant,
  paragraph,
  toggle,
  uuid,
  wholeNumber,
} from './fields';
import { inShop } from './shops';

const TIME_HINT = fault('Enter a time such as 9:00, 17:30 or 5pm');

export const clockTime = z
  .string(TIME_HINT)
  .transform(readClockTime)
  .pipe(z.string(TIME_HINT));

export const closingTime = clockTime.transform((time) =>
  time === '00:00' ? '24:00' : time,
);

const clockRange = z
  .object({
    startTime: clockTime,
    endTime: closingTime,
  })
  .refine((range) => range.endTime > range.startTime, {
    path: ['endTime'],
    ...fault('The end must be after the start, and no later than midnight'),
  });

function checkEachDay(
  ranges: (ClockRange & { weekday?: number })[],
  context: z.RefinementCtx,
): void {
  ranges.forEach((range, index) => {
    const earlier = ranges
      .slice(0, index)
      .filter((other) => other.weekday === range.weekday);
    const refuse = ({ error }: { error(): string }): void =>
      context.addIssue({
        code: 'custom',
        path: [index, 'startTime'],
        message: error(),
      });
    if (earlier.some((other) => rangesOverlap(other, range))) {
      refuse(fault('These hours overlap others on the same day'));
    } else if (earlier.length === LIMITS.rangesPerDay) {
      refuse(tooManyBlocks);
    }
  });
}

const tooManyBlocks = {
  ...fault('A day can have at most {most} blocks', {
    most: LIMITS.rangesPerDay,
  }),
  abort: true,
};

export const dayRanges = z
  .array(clockRange, fault('Give a list of ranges'))
  .max(LIMITS.rangesPerDay, tooManyBlocks)
  .superRefine(checkEachDay);

export const weeklyBlocks = z
  .array(
    clockRange.safeExtend({ weekday: wholeNumber(phrase('Weekday'), 0, 6) }),
    fault('Give a list of blocks'),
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
    ...fault('Add some hours, or close the day'),
  });

const tooManyDates = fault('Change at most {most} dates at once', {
  most: LIMITS.rangeDays,
});

export const timeOffNote = paragraph(phrase('Note'), LIMITS.reasonChars);

const absence = z.object({
  staffId: uuid,
  fromDate: calendarDate,
  fromTime: clockTime,
  toDate: calendarDate,
  toTime: closingTime,
  note: timeOffNote.optional(),
});
export type Absence = z.output<typeof absence>;

const expectedBlocks = weeklyBlocks
  .optional()
  .describe(
    'Refused with `changed_elsewhere` if the saved weekly hours differ',
  );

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
  staffHours: z
    .object({ staffId: uuid, blocks: weeklyBlocks.nullable() })
    .optional()
    .describe("A barber's own weekly hours, or null for the shop's"),
  timeOff: absence
    .optional()
    .describe(
      "On the shop's clock. The only change that staff may make, for themselves",
    ),
  leavingStaffId: uuid.optional(),
  expectedBlocks,
  expectedExceptions: z
    .array(dateException)
    .max(LIMITS.rangeDays, tooManyDates)
    .optional()
    .describe(
      'Refused with `changed_elsewhere` if those saved on the changed dates differ',
    ),
});
export type HoursChange = z.output<typeof hoursChange>;

const decided = { appointmentId: uuid, expectedStartAt: instant.optional() };
const strandedDecision = z.discriminatedUnion('action', [
  z.object({ ...decided, action: z.enum(['keep', 'cancel']) }),
  z.object({
    ...decided,
    action: z.literal('move'),
    startAt: instant,
    staffId: uuid.optional(),
  }),
]);
export type StrandedDecision = z.infer<typeof strandedDecision>;

const stranded = z.object({
  appointment,
  proposed: z
    .object({ startAt: z.string(), shopOffsetMin: z.number(), staffId: uuid })
    .nullable(),
});
export type Stranded = z.infer<typeof stranded>;

const range = z.object({ startTime: z.string(), endTime: z.string() });

export const availabilityCalls = {
  readHours: {
    method: 'GET',
    path: '/shops/:shopId/hours',
    access: 'anyone',
    guests: true,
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
    input: inShop.extend({ blocks: weeklyBlocks, expectedBlocks }),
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
    access: 'staff',
    summary:
      'List the appointments that a change would strand, each with a colleague or a later slot',
    input: hoursChange,
    output: listOf(stranded),
  },
  applyHoursChange: {
    method: 'POST',
    path: '/shops/:shopId/hours/apply',
    access: 'staff',
    summary:
      'Change hours and keep, move or cancel each stranded appointment, in one step',
    input: hoursChange.extend({
      id: uuid.optional(),
      decisions: z.array(strandedDecision).max(5000).default([]),
    }),
    output: nothing,
  },
} satisfies Record<string, Call>;
