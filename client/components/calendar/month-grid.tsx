import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactElement, useContext, useState } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/clock';
import {
  asLabel,
  FIRST_WEEKDAY,
  formatCalendarDate,
  formatWeekday,
} from '@/services/format';
import { firstOfMonth } from '@/services/format/week';
import { radius, size, themedStyles } from '@/theme';

export interface DayMark {
  /** One short word under the number, such as "Full". */
  note?: string;
  disabled?: boolean;
}

export interface MonthPickerProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  marks?: Record<CalendarDate, DayMark>;
}

/** The library memoises its days, so they read what changes from here. */
const Picker = createContext<MonthPickerProps | null>(null);

const NoHeader = (): null => null;
const CLEAR = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const picker = useContext(Picker);
  if (!date || !picker) return null;
  const day = date.dateString;
  const { value, minDate = day, maxDate = day, marks, onChange } = picker;
  const mark = marks?.[day];
  const note = mark?.note;
  const disabled = mark?.disabled ?? (day < minDate || day > maxDate);
  const selected = day === value;
  const ink = selected ? 'onAccent' : disabled ? 'muted' : 'strong';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={formatCalendarDate(day, 'long') + (note ? `, ${note}` : '')}
      disabled={disabled}
      onPress={() => onChange(day)}
      style={[
        styles.day,
        day === today && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text variant={disabled ? 'body' : 'strong'} color={ink} narrow>
        {date.day}
      </Text>
      {Boolean(note) && (
        <Text
          variant="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </Touchable>
  );
}

export default function MonthGrid(props: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { value, minDate, maxDate } = props;
  const [turned, setTurned] = useState<{
    from: CalendarDate | null;
    to: CalendarDate;
  }>();
  const month =
    turned?.from === value
      ? turned.to
      : firstOfMonth(value ?? minDate ?? today);
  const previous = firstOfMonth(dateAfter(month, -1));
  const next = firstOfMonth(dateAfter(month, 31));
  const turnTo = (to: CalendarDate): void => setTurned({ from: value, to });

  return (
    <View>
      <Row>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t`Previous month`}
          disabled={minDate !== undefined && month <= minDate}
          onPress={() => turnTo(previous)}
        />
        <Column grow>
          <Text variant="strong" centered>
            {asLabel(formatCalendarDate(month, 'month'))}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t`Next month`}
          disabled={maxDate !== undefined && next > maxDate}
          onPress={() => turnTo(next)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {formatWeekday(FIRST_WEEKDAY + index, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <Picker value={props}>
        <Calendar
          key={month}
          initialDate={month}
          firstDay={FIRST_WEEKDAY}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={CLEAR}
          style={styles.grid}
        />
      </Picker>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  weekdays: { flexDirection: 'row', paddingVertical: 4 },
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '96%',
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.slot,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  note: { fontSize: 10, lineHeight: 12 },
}));
