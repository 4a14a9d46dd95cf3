import { HOUR_MS } from '@barbershop/core/calendar-date';
import { minutesOf, type Span } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { usePullToRefresh } from '@/components/ui/pull-to-refresh';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { refresh } from '@/hooks/query-client';
import { useTeam } from '@/hooks/team';
import { formatTimeOfDay } from '@/services/format';
import { ChairColumn, heightOf } from './chair-column';
import { DayFoot, DayHead, type DayProps } from './day-frame';
import { type DayPlan, partWithin, type Planner } from './day-plan';
import {
  AXIS_WIDTH,
  HOUR_HEIGHT,
  LEAST_COLUMN_WIDTH,
  useStyles,
} from './team-day-styles';

/** The whole hours that hold the day's opening hours and bookings. */
function axisOf({ span, open, bookings }: DayPlan): Span | null {
  const used = [...(open ?? []), ...bookings].map((each) =>
    partWithin(each, span),
  );
  if (used.length === 0) return null;
  const onHour = (round: (hours: number) => number, instant: number): number =>
    span.start + round((instant - span.start) / HOUR_MS) * HOUR_MS;
  return {
    start: onHour(Math.floor, Math.min(...used.map(({ start }) => start))),
    end: onHour(Math.ceil, Math.max(...used.map(({ end }) => end))),
  };
}

function NowRule({ axis }: { axis: Span }): ReactElement | null {
  const styles = useStyles();
  const now = useNow().getTime();
  if (now < axis.start || now > axis.end) return null;
  return (
    <View
      role="img"
      aria-label={t`Now, ${formatTimeOfDay(now)}`}
      style={[styles.now, { top: heightOf({ start: axis.start, end: now }) }]}
    />
  );
}

/** Everyone's day: a column for each barber, on one axis of time. */
export function TeamDay({
  day,
  today,
  plan,
  lead,
}: DayProps & { plan: Planner; lead: ReactNode }): ReactElement {
  const styles = useStyles();
  const { members, barbers } = useTeam(useOwnShop().id);
  const page = useRef<ScrollView>(null);
  const names = useRef<ScrollView>(null);
  const openedAtNow = useRef(false);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const chairs = members.filter(
    (member) =>
      barbers.includes(member) ||
      day.bookings.some(({ appointment }) => appointment.staffId === member.id),
  );
  const width = Math.max(
    LEAST_COLUMN_WIDTH,
    (pageWidth - AXIS_WIDTH) / chairs.length,
  );
  const axis = axisOf(day);

  function openAtNow({ nativeEvent }: LayoutChangeEvent): void {
    if (openedAtNow.current || !axis || !day.open) return;
    openedAtNow.current = true;
    const shownFrom = Date.now() - HOUR_MS;
    if (shownFrom > axis.start && shownFrom < axis.end)
      page.current?.scrollTo({
        y:
          nativeEvent.layout.y +
          heightOf({ start: axis.start, end: shownFrom }),
        animated: false,
      });
  }

  return (
    <ScrollView
      ref={page}
      stickyHeaderIndices={[1]}
      refreshControl={usePullToRefresh(refresh)}
      onLayout={({ nativeEvent }) =>
        setPageWidth(nativeEvent.layout.width || pageWidth)
      }
    >
      <View style={styles.band}>
        {lead}
        <DayHead day={day} today={today} />
      </View>
      <View style={styles.names}>
        <ScrollView
          ref={names}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          {axis &&
            chairs.map(({ id, name }) => (
              <Text
                key={id}
                variant="label"
                color="strong"
                centered
                narrow
                numberOfLines={1}
                style={[styles.name, { width }]}
              >
                {name}
              </Text>
            ))}
        </ScrollView>
      </View>
      {axis && (
        <View style={styles.grid} onLayout={openAtNow}>
          {Array.from({ length: minutesOf(axis) / 60 }, (_, hour) => (
            <View key={hour} style={[styles.hour, { top: hour * HOUR_HEIGHT }]}>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.1}
                style={styles.hourName}
              >
                {formatTimeOfDay(axis.start + hour * HOUR_MS)}
              </Text>
            </View>
          ))}
          <View style={styles.axis} />
          {/* A phone shows three columns of up to thirty. */}
          <FlatList
            horizontal
            data={chairs}
            initialNumToRender={Math.ceil(pageWidth / width)}
            windowSize={1.4}
            getItemLayout={(_, index) => ({
              index,
              length: width,
              offset: index * width,
            })}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              names.current?.scrollTo({
                x: nativeEvent.contentOffset.x,
                animated: false,
              })
            }
            renderItem={({ item: { id, name } }) => (
              <ChairColumn
                date={day.date}
                staffId={id}
                {...{ plan, name, axis, width }}
              />
            )}
          />
          <NowRule axis={axis} />
        </View>
      )}
      <View style={styles.band}>
        <DayFoot day={day} today={today} />
      </View>
    </ScrollView>
  );
}
