import { type CalendarDate, HOUR_MS } from '@barbershop/core/calendar-date';
import { minutesOf, overlaps, type Span } from '@barbershop/core/spans';
import { isLive, statusWord } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spokenTimeOff, useTimeOffRemoval } from '@/app/barber/hours/time-off';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOwnShop } from '@/hooks/own-shop';
import { formatTimeOfDay } from '@/services/format';
import { STATUS_TONES } from '@/theme';
import { useToneFills } from './agenda-styles';
import { useAgendaTaps } from './agenda-taps';
import { useWaiters } from './day-frame';
import { type Booking, partWithin, type Planner } from './day-plan';
import {
  asksForReward,
  spokenEntry,
  spokenGap,
  waitersInWords,
} from './entries';
import { HOUR_HEIGHT, useStyles } from './team-day-styles';

const PIECE_MS = HOUR_MS;
const MINUTES_A_LINE = 10;

export function heightOf({ start, end }: Span): number {
  return ((end - start) / HOUR_MS) * HOUR_HEIGHT;
}

/** A long gap is cut on the hours of the axis, so that a tap books near where it lands. */
function piecesOf(gap: Span, axis: Span): Span[] {
  const cut = gap.start + PIECE_MS - ((gap.start - axis.start) % PIECE_MS);
  return cut >= gap.end
    ? [gap]
    : [
        { start: gap.start, end: cut },
        ...piecesOf({ start: cut, end: gap.end }, axis),
      ];
}

/** As many lines as its height holds, in one text: a day of ten barbers has hundreds of blocks. */
function wordsOn(booking: Booking): string {
  const { customerName, serviceName, status } = booking.appointment;
  const state = asksForReward(booking.appointment)
    ? t`Wants their reward`
    : status === 'confirmed'
      ? formatTimeOfDay(booking.start)
      : statusWord(status);
  return [customerName, serviceName, state]
    .slice(0, Math.max(1, Math.floor(minutesOf(booking) / MINUTES_A_LINE)))
    .join('\n');
}

interface Props {
  plan: Planner;
  date: CalendarDate;
  staffId: string;
  name: string;
  axis: Span;
  width: number;
}

/** One barber's day, drawn to scale. */
export function ChairColumn({
  plan,
  date,
  staffId,
  name,
  axis,
  width,
}: Props): ReactElement {
  const day = plan(date, staffId);
  const styles = useStyles();
  const fills = useToneFills();
  const { shopOffsetMin } = useOwnShop();
  const { openVisit, bookAt } = useAgendaTaps();
  const askToRemove = useTimeOffRemoval();
  const waiters = useWaiters(day);

  function placed(span: Span): ViewStyle {
    const part = partWithin(span, axis);
    return {
      top: heightOf({ start: axis.start, end: part.start }) + 1,
      height: heightOf(part) - 2,
    };
  }

  // Keyed by place in the day, so that another day rewords the blocks and need not make new ones.
  function blockOf(booking: Booking, nth: number): ReactElement {
    const { id, status } = booking.appointment;
    const tone = STATUS_TONES[status];
    return (
      <Touchable
        key={nth}
        aria-label={spokenEntry(booking)}
        onPress={() => openVisit(id)}
        style={[styles.block, styles.visit, fills[tone], placed(booking)]}
      >
        <Text
          variant="caption"
          color="strong"
          maxFontSizeMultiplier={1.2}
          style={styles.words}
        >
          {wordsOn(booking)}
        </Text>
      </Touchable>
    );
  }

  // What is drawn later lies on top, and the rest of a finished visit's time is free.
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.column, { width, height: heightOf(axis) }]}
    >
      {day.timeOff
        .filter((off) => overlaps(off, axis))
        .map(({ absence, ...span }) => (
          <Touchable
            key={absence.id}
            aria-label={spokenTimeOff(absence)}
            onPress={() => askToRemove(absence)}
            style={[styles.block, styles.off, placed(span)]}
          >
            {piecesOf(partWithin(span, axis), axis).map((piece) => (
              <Text
                key={piece.start}
                narrow
                variant="caption"
                color="body"
                style={{ height: heightOf(piece) }}
              >
                {absence.note ?? t`Time off`}
              </Text>
            ))}
          </Touchable>
        ))}
      {day.bookings
        .filter(({ appointment }) => !isLive(appointment.status))
        .map(blockOf)}
      {day.gaps
        .flatMap((gap) => piecesOf(gap, axis).map((piece) => ({ gap, piece })))
        .map(({ gap, piece }, nth) => (
          <Touchable
            key={nth}
            aria-label={spokenGap({ start: piece.start, end: gap.end })}
            onPress={() => bookAt(piece.start, staffId)}
            style={[styles.block, styles.free, placed(piece)]}
          >
            <Text narrow variant="caption">
              {[
                `+ ${formatTimeOfDay(piece.start)}`,
                waitersInWords(piece, waiters, shopOffsetMin),
              ].join('\n')}
            </Text>
          </Touchable>
        ))}
      {day.bookings
        .filter(({ appointment }) => isLive(appointment.status))
        .map(blockOf)}
    </View>
  );
}
