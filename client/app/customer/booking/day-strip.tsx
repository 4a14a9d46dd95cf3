import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { Day } from '@barbershop/core/contract/slots';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { DayMark } from '@/components/month-grid';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useSteadyCallback } from '@/hooks/use-steady-callback';
import { formatCalendarDate, formatCount } from '@/services/format';
import { space } from '@/theme';
import { TILE_WIDTH, useStyles } from './day-strip-styles';

interface Props {
  days: Day[];
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function markOf({ freeSlots, closed }: Day): DayMark {
  if (freeSlots > 0) return {};
  return { note: closed ? 'Closed' : 'Full', disabled: true };
}

function DayTile({
  day,
  selected,
  onChange,
}: Pick<Props, 'onChange'> & { day: Day; selected: boolean }): ReactElement {
  const styles = useStyles();
  const { note, disabled } = markOf(day);
  const small = {
    variant: 'caption',
    color: selected ? 'onAccent' : 'body',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${formatCalendarDate(day.date, 'long')}, ${note ?? formatCount(day.freeSlots, 'free time')}`}
      disabled={disabled}
      onPress={() => onChange(day.date)}
      style={[
        styles.tile,
        disabled && styles.unavailable,
        selected && styles.selected,
      ]}
    >
      <Text {...small}>{formatCalendarDate(day.date, 'weekdayShort')}</Text>
      <Text
        variant="strong"
        color={selected ? 'onAccent' : 'strong'}
        maxFontSizeMultiplier={1.3}
        style={styles.number}
      >
        {Number(day.date.slice(-2))}
      </Text>
      <Text {...small}>
        {note ?? formatCalendarDate(day.date, 'monthShort')}
      </Text>
    </Touchable>
  );
}

export function DayStrip({ days, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const choose = useSteadyCallback(onChange);
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const index = days.findIndex(({ date }) => date === value);
  useEffect(() => {
    const centre =
      space.gutter + index * (TILE_WIDTH + space.sm) + TILE_WIDTH / 2;
    if (width) strip.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [index, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label="Dates" style={styles.tiles}>
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            selected={day.date === value}
            onChange={choose}
          />
        ))}
      </View>
    </ScrollView>
  );
}
