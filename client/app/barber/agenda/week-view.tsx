import { MINUTE_MS, type CalendarDate } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { STATUS_WORDS, STATUSES } from '@barbershop/core/status';
import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/query-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import type { GridBlock } from '@/components/week/week-grid';
import { useAppNavigation, type AppNavigation } from '@/hooks/navigation';
import { formatCalendarDate, formatTimeOfDay } from '@/services/format';
import { STATUS_TONES, useTheme, type Tone } from '@/theme';
import { useStyles, useToneFills } from './agenda-styles';
import { partWithin, type DayPlan } from './day-plan';
import { spokenEntry, spokenGap } from './entries';
import { TotalsLine } from './totals-line';

const WeekGrid = lazy(async () => ({
  default: (await import('@/components/calendar-views')).WeekGrid,
}));

/** A shorter gap would be drawn over the booking after it. */
const SHORTEST_BLOCK_MS = 15 * MINUTE_MS;

interface FaceProps {
  label: string;
  /** Both are left out for a free gap. */
  words?: string;
  tone?: Tone;
}

/** The library's own touchable around it takes the press and the focus, but has no role or label. */
function BlockFace({ label, words, tone }: FaceProps): ReactElement {
  const styles = useStyles();
  const fills = useToneFills();
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      tabIndex={-1}
      style={[styles.block, tone ? fills[tone] : styles.freeBlock]}
    >
      <Text
        variant="caption"
        color={tone ? 'strong' : 'accent'}
        maxFontSizeMultiplier={1.2}
        style={tone ? styles.blockText : styles.plus}
      >
        {words ?? '+'}
      </Text>
    </View>
  );
}

function wordsOn({ customerName, startAt }: Appointment): string {
  const [time] = /\d+\D\d\d/.exec(formatTimeOfDay(startAt)) ?? [];
  return [customerName.split(' ')[0], time].join('\n');
}

function blocksOf(
  { date, span, bookings, gaps }: DayPlan,
  navigation: AppNavigation,
): GridBlock[] {
  const day = formatCalendarDate(date);
  return [
    ...bookings.map((booking) => ({
      ...partWithin(booking, span),
      onPress: () =>
        navigation.navigate('Appointment', {
          appointmentId: booking.appointment.id,
        }),
      face: (
        <BlockFace
          label={`${day}, ${spokenEntry(booking)}`}
          words={wordsOn(booking.appointment)}
          tone={STATUS_TONES[booking.appointment.status]}
        />
      ),
    })),
    ...gaps
      .filter(({ start, end }) => end - start >= SHORTEST_BLOCK_MS)
      .map((gap) => ({
        ...gap,
        onPress: () =>
          navigation.navigate('BookSomeoneIn', {
            startAt: new Date(gap.start).toISOString(),
          }),
        face: <BlockFace label={`${day}, ${spokenGap(gap)}`} />,
      })),
  ];
}

export function WeekView({
  first,
  days,
}: {
  first: CalendarDate;
  days: DayPlan[];
}): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const blocks = days.flatMap((day) => blocksOf(day, navigation));
  return (
    <>
      <Suspense fallback={<Spinner />}>
        <WeekGrid first={first} blocks={blocks} />
      </Suspense>
      <Column gap="xs" style={styles.weekFoot}>
        <TotalsLine days={days} />
        <View style={styles.legend}>
          {STATUSES.filter((status) => status !== 'cancelled').map((status) => (
            <Row key={status} gap="xs">
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: tones[STATUS_TONES[status]].text },
                ]}
              />
              <Text variant="caption">{STATUS_WORDS[status]}</Text>
            </Row>
          ))}
        </View>
      </Column>
    </>
  );
}
