import { dateAfter, type CalendarDate } from '@barbershop/core/calendar-date';
import { LIMITS } from '@barbershop/core/limits';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { MonthPicker } from '@/components/calendar/month-picker';
import { MenuRow } from '@/components/ui/rows';
import { Column } from '@/components/ui/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { formatCalendarDate } from '@/services/format';

interface Props {
  label: string;
  value: CalendarDate;
  /** The shop's today unless given. */
  minDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A date that unfolds into a month to pick another from. */
export function DateRow({
  label,
  value,
  minDate,
  onChange,
}: Props): ReactElement {
  const { today } = useOwnShop();
  const [picking, setPicking] = useState(false);
  return (
    <Column>
      <MenuRow
        icon={CalendarDays}
        label={label}
        hint={formatCalendarDate(value, 'long')}
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <MonthPicker
          value={value}
          minDate={minDate ?? today}
          maxDate={dateAfter(today, LIMITS.rangeDays - 1)}
          onChange={(date) => {
            setPicking(false);
            onChange(date);
          }}
        />
      )}
    </Column>
  );
}
