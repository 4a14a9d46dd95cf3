import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { Day } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { DayMark } from '@/components/calendar/month-grid';
import { BelowFold } from '@/components/ui/after-paint';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSteadyCallback } from '@/hooks/use-steady-callback';
import { asLabel, formatCalendarDate } from '@/services/format';
import { counted } from '@/services/format/counts';
import { space } from '@/theme';
import { TILE_WIDTH, useStyles } from './day-strip-styles';

/** More than a phone shows at once. */
const FIRST_DRAWN = 7;

interface Props {
  days: Day[];
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function markOf({ freeSlots, closed }: Day): DayMark {
  if (freeSlots > 0) return {};
  return { note: closed ? t`Closed` : t`Full`, disabled: closed };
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
    narrow: true,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${formatCalendarDate(day.date, 'long')}, ${note ?? counted.freeTimes(day.freeSlots)}`}
      disabled={disabled}
      onPress={() => onChange(day.date)}
      style={[
        styles.tile,
        note !== undefined && styles.unavailable,
        selected && styles.selected,
      ]}
    >
      <Text {...small}>
        {asLabel(formatCalendarDate(day.date, 'weekdayShort'))}
      </Text>
      <Text
        variant="strong"
        color={selected ? 'onAccent' : 'strong'}
        narrow
        style={styles.number}
      >
        {Number(day.date.slice(-2))}
      </Text>
      <Text {...small}>
        {note ?? asLabel(formatCalendarDate(day.date, 'monthShort'))}
      </Text>
    </Touchable>
  );
}

export function DayStrip({ days, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const choose = useSteadyCallback(onChange);
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [length, setLength] = useState(0);
  const index = days.findIndex(({ date }) => date === value);
  useEffect(() => {
    const centre =
      space.gutter + index * (TILE_WIDTH + space.sm) + TILE_WIDTH / 2;
    if (width) strip.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [index, width, length]);
  const tiles = days.map((day) => (
    <DayTile
      key={day.date}
      day={day}
      selected={day.date === value}
      onChange={choose}
    />
  ));

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setLength}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={t`Dates`} style={styles.tiles}>
        {tiles.slice(0, FIRST_DRAWN)}
        <BelowFold>{tiles.slice(FIRST_DRAWN)}</BelowFold>
      </View>
    </ScrollView>
  );
}
