import {
  datesFrom,
  daysBetween,
  MINUTE_MS,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import type { Span } from '@barbershop/core/spans';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TimelineEventProps } from 'react-native-calendars';
import library from 'react-native-calendars/src/commons/constants';
import Timeline from 'react-native-calendars/src/timeline/Timeline';
import { useHasBeenSeen } from '@/components/ui/after-paint';
import { useToday } from '@/hooks/clock';
import { dateOf, conventions } from '@/services/format';
import { firstOfWeek, spanOfDates } from '@/services/format/week';
import { fonts, size, useTheme } from '@/theme';
import { HOURS_WIDTH, useStyles } from './week-styles';

export interface GridBlock extends Span {
  face: ReactElement;
  onPress: () => void;
}

interface Props {
  first: CalendarDate;
  /** None may pass the device's midnight. */
  blocks: GridBlock[];
}

type BlockEvent = TimelineEventProps & { block: GridBlock };

const HOUR_HEIGHT = 100;
/** At least this much of the window is above and below the grid. */
const CHROME_HEIGHT = 320;

function minutesOnClock(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** The library counts time elapsed since midnight, which is an hour off the clock on the day it changes. */
function eventOf(block: GridBlock, midnight: number): BlockEvent {
  const start = midnight + minutesOnClock(block.start) * MINUTE_MS;
  return {
    block,
    title: '',
    color: 'transparent',
    start: new Date(start).toISOString(),
    end: new Date(start + block.end - block.start).toISOString(),
  };
}

/** Seven columns of hours with a line for now, scrolled to the week's earliest block. */
export function WeekGrid({ first, blocks }: Props): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  // The library always draws as wide as the window was at first, so the excess is slid out of sight.
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column);
  const excess = library.screenWidth - width;
  // Every week is drawn on this one's dates, since the library redraws all its hours for new ones.
  const thisWeek = firstOfWeek(useToday());
  const dates = useMemo(() => datesFrom(thisWeek, 7), [thisWeek]);
  const midnights = dates.map((date) => spanOfDates(date).start);
  const earliest =
    blocks.length > 0
      ? Math.min(...blocks.map(({ start }) => minutesOnClock(start)))
      : 9 * 60;
  const drawnUntil = useHasBeenSeen()
    ? Infinity
    : earliest + ((window.height - CHROME_HEIGHT) / HOUR_HEIGHT) * 60;
  const events = blocks
    .filter(({ start }) => minutesOnClock(start) < drawnUntil)
    .map((block) =>
      eventOf(block, midnights[daysBetween(first, dateOf(block.start))] ?? 0),
    );
  const line = { backgroundColor: colors.divider };
  const theme = {
    calendarBackground: colors.card,
    timelineContainer: { marginLeft: -excess, width: library.screenWidth },
    line,
    verticalLine: line,
    nowIndicatorLine: { height: 2, backgroundColor: colors.danger },
    nowIndicatorKnob: { backgroundColor: colors.danger },
    timeLabel: {
      color: colors.muted,
      fontFamily: fonts.medium,
      // Its column cannot grow with large text.
      fontSize: 10 / window.fontScale,
      textAlign: 'right',
      paddingLeft: 0,
      left: 0,
      minWidth: HOURS_WIDTH + excess - 6,
    },
    event: {
      borderColor: colors.card,
      borderRadius: 5,
      paddingLeft: 0,
      paddingTop: 0,
    },
  } as const;

  return (
    <View style={styles.grid}>
      <Timeline
        // It reads its colours and width only once.
        key={`${dark} ${width}`}
        date={dates}
        numberOfDays={7}
        events={events}
        renderEvent={(event) => (event as unknown as BlockEvent).block.face}
        // It looks a press up among the events that it had when this function last changed.
        onEventPress={(pressed) =>
          events
            .find(({ block }) => block === (pressed as BlockEvent).block)
            ?.block.onPress()
        }
        timelineLeftInset={HOURS_WIDTH + excess}
        scrollOffset={Math.max(0, (earliest / 60 - 0.25) * HOUR_HEIGHT)}
        format24h={conventions().uses24Hours}
        showNowIndicator={first === thisWeek}
        theme={theme}
      />
    </View>
  );
}
