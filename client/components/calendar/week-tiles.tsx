import type { CalendarDate } from '@barbershop/core/calendar-date';
import { createContext, type ReactElement, useContext } from 'react';
import type { DateData } from 'react-native-calendars';
// The row that WeekCalendar pages through. Its pager throws in a browser once the screen is hidden.
import Week from 'react-native-calendars/src/expandableCalendar/week';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSteadyCallback } from '@/hooks/use-steady-callback';
import { asLabel, FIRST_WEEKDAY, formatCalendarDate } from '@/services/format';
import { firstOfWeek } from '@/services/format/week';
import { useStyles } from './week-styles';

export interface TileMark {
  /** A count, or one short word such as "Closed". */
  note?: number | string;
  spokenNote?: string;
  closed?: boolean;
  disabled?: boolean;
}

export interface WeekTilesProps {
  date: CalendarDate;
  today: CalendarDate;
  /** True above the week grid, where the tiles head its columns and none is chosen. */
  overGrid?: boolean;
  markOf: (date: CalendarDate) => TileMark;
  onPick: (date: CalendarDate) => void;
}

/** The library memoises its days, so they read what changes from here. */
const Tiles = createContext<WeekTilesProps | null>(null);
const CLEAR = { calendarBackground: 'transparent' };

function Tile({ date }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const tiles = useContext(Tiles);
  if (!date || !tiles) return null;
  const day = date.dateString;
  const { onPick } = tiles;
  const isToday = day === tiles.today;
  const { note, spokenNote, closed, disabled } = tiles.markOf(day);
  const selected = day === tiles.date && !tiles.overGrid;
  const counted = typeof note === 'number';
  const small = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[formatCalendarDate(day, 'long'), spokenNote]
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      onPress={() => onPick(day)}
      style={[
        styles.tile,
        closed && styles.quiet,
        isToday && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text {...small} color={selected ? 'onAccent' : 'muted'}>
        {asLabel(formatCalendarDate(day, 'weekdayShort'))}
      </Text>
      <Text
        variant="strong"
        color={selected ? 'onAccent' : closed ? 'muted' : 'strong'}
        narrow
      >
        {date.day}
      </Text>
      <Text
        {...small}
        color={selected ? 'onAccent' : 'muted'}
        style={
          counted
            ? [styles.count, selected && styles.selectedCount]
            : styles.note
        }
      >
        {note}
      </Text>
    </Touchable>
  );
}

export function WeekTiles(props: WeekTilesProps): ReactElement {
  const styles = useStyles();
  const onPick = useSteadyCallback(props.onPick);
  return (
    <Tiles value={{ ...props, onPick }}>
      <Week
        current={firstOfWeek(props.date)}
        firstDay={FIRST_WEEKDAY}
        dayComponent={Tile}
        theme={CLEAR}
        style={styles.week}
      />
    </Tiles>
  );
}
