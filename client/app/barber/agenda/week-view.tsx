import { MINUTE_MS, type CalendarDate } from '@barbershop/core/calendar-date';
import { STATUS_WORDS, STATUSES } from '@barbershop/core/status';
import Plus from 'lucide-react-native/icons/plus';
import { memo, lazy, Suspense, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '@/components/query-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { GridBlock } from '@/components/week/week-grid';
import { useAppNavigation, type AppNavigation } from '@/hooks/navigation';
import { formatCalendarDate, formatTimeOfDay } from '@/services/format';
import { STATUS_TONES, useTheme } from '@/theme';
import { useStyles } from './agenda-styles';
import { partWithin, type Booking, type DayPlan } from './day-plan';
import { spokenEntry, spokenGap } from './entries';
import { TotalsLine } from './totals-line';

const WeekGrid = lazy(async () => ({
  default: (await import('@/components/calendar-views')).WeekGrid,
}));

/** A shorter gap would be drawn over the booking after it. */
const SHORTEST_BLOCK_MS = 15 * MINUTE_MS;

interface FaceProps {
  label: string;
  onPress: () => void;
  /** Left out for a free gap. */
  booking?: Booking;
}

/** The library's own touchable around it takes the keyboard's focus, but has no role or label. */
function BlockFace({ label, onPress, booking }: FaceProps): ReactElement {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const control = { 'aria-label': label, tabIndex: -1, onPress } as const;
  if (!booking) {
    return (
      <Touchable {...control} style={[styles.block, styles.freeBlock]}>
        <Plus size={14} color={colors.accent} />
      </Touchable>
    );
  }
  const { status, startAt, customerName } = booking.appointment;
  const tone = STATUS_TONES[status];
  const small = {
    variant: 'caption',
    numberOfLines: 1,
    ellipsizeMode: 'clip',
    maxFontSizeMultiplier: 1.2,
    style: styles.blockText,
  } as const;
  return (
    <Touchable
      {...control}
      style={[
        styles.block,
        { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
      ]}
    >
      <Text {...small} color="strong">
        {customerName.split(' ')[0]}
      </Text>
      <Text {...small} color={tone}>
        {/\d+\D\d\d/.exec(formatTimeOfDay(startAt))?.[0]}
      </Text>
    </Touchable>
  );
}

function blocksOf(
  { date, span, bookings, gaps }: DayPlan,
  navigation: AppNavigation,
): GridBlock[] {
  const day = formatCalendarDate(date);
  return [
    ...bookings.map((booking) => {
      const onPress = (): void =>
        navigation.navigate('Appointment', {
          appointmentId: booking.appointment.id,
        });
      const face = (
        <BlockFace
          label={`${day}, ${spokenEntry(booking)}`}
          {...{ onPress, booking }}
        />
      );
      return { ...partWithin(booking, span), onPress, face };
    }),
    ...gaps
      .filter(({ start, end }) => end - start >= SHORTEST_BLOCK_MS)
      .map((gap) => {
        const onPress = (): void =>
          navigation.navigate('BookSomeoneIn', {
            startAt: new Date(gap.start).toISOString(),
          });
        return {
          ...gap,
          onPress,
          face: (
            <BlockFace label={`${day}, ${spokenGap(gap)}`} onPress={onPress} />
          ),
        };
      }),
  ];
}

export const WeekView = memo(function WeekView({
  first,
  days,
}: {
  first: CalendarDate;
  days: DayPlan[];
}): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const blocks = useMemo(
    () => days.flatMap((day) => blocksOf(day, navigation)),
    [days, navigation],
  );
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
});
