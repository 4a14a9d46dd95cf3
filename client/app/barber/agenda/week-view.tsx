import { type CalendarDate, MINUTE_MS } from '@barbershop/core/calendar-date';
import { STATUSES, statusWord } from '@barbershop/core/status';
import { lazy, type ReactElement, Suspense } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { GridBlock } from '@/components/calendar/week-grid';
import { Spinner } from '@/components/ui/query-state';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatCalendarDate } from '@/services/format';
import { STATUS_TONES, type Tone, useTheme } from '@/theme';
import { useStyles, useToneFills } from './agenda-styles';
import { useAgendaTaps } from './agenda-taps';
import { type DayPlan, partWithin } from './day-plan';
import { spokenEntry, spokenGap } from './entries';
import { TotalsLine } from './totals-line';

const WeekGrid = lazy(async () => ({
  default: (await import('@/components/calendar/calendar-views')).WeekGrid,
}));

/** A shorter gap would be drawn over the booking after it. */
const SHORTEST_BLOCK_MS = 15 * MINUTE_MS;
/** On a smaller phone, or with large text, the totals and the legend would leave no room for the grid. */
const LEAST_HEIGHT_FOR_FOOT = 600;

/** For browsers alone, which is why a text's type lacks it. */
const OUT_OF_TAB_ORDER = { tabIndex: -1 };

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
    <Text
      role="button"
      aria-label={label}
      {...OUT_OF_TAB_ORDER}
      variant="caption"
      color={tone ? 'strong' : 'accent'}
      narrow
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.block,
        tone ? [styles.bookedBlock, fills[tone]] : styles.freeBlock,
      ]}
    >
      {words ?? '+'}
    </Text>
  );
}

function blocksOf(
  { date, span, bookings, gaps, staffId }: DayPlan,
  { openVisit, bookAt }: ReturnType<typeof useAgendaTaps>,
): GridBlock[] {
  const day = formatCalendarDate(date);
  return [
    ...bookings.map((booking) => ({
      ...partWithin(booking, span),
      onPress: () => openVisit(booking.appointment.id),
      face: (
        <BlockFace
          label={`${day}, ${spokenEntry(booking)}`}
          words={booking.appointment.customerName.split(' ')[0]}
          tone={STATUS_TONES[booking.appointment.status]}
        />
      ),
    })),
    ...gaps
      .filter(({ start, end }) => end - start >= SHORTEST_BLOCK_MS)
      .map((gap) => ({
        ...gap,
        onPress: () => bookAt(gap.start, staffId),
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
  const { height, fontScale } = useWindowDimensions();
  const taps = useAgendaTaps();
  const blocks = days.flatMap((day) => blocksOf(day, taps));
  return (
    <>
      <Suspense fallback={<Spinner />}>
        <WeekGrid first={first} blocks={blocks} />
      </Suspense>
      {height / fontScale >= LEAST_HEIGHT_FOR_FOOT && (
        <Column gap="xs" style={styles.weekFoot}>
          <TotalsLine days={days} />
          <View style={styles.legend}>
            {STATUSES.filter((status) => status !== 'cancelled').map(
              (status) => (
                <Row key={status} gap="xs">
                  <View
                    style={[
                      styles.swatch,
                      { backgroundColor: tones[STATUS_TONES[status]].text },
                    ]}
                  />
                  <Text variant="caption">{statusWord(status)}</Text>
                </Row>
              ),
            )}
          </View>
        </Column>
      )}
    </>
  );
}
