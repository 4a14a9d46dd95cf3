import { dateAfter } from '@barbershop/core/calendar-date';
import { DEFAULT_RADIUS_KM } from '@barbershop/core/contract/discovery';
import { LIMITS } from '@barbershop/core/limits';
import { priceText, readPrice } from '@barbershop/core/money';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/slots';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { MonthPicker } from '@/components/month-picker';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/clock';
import { formatCalendarDate } from '@/services/format';
import { useStyles } from './discover-styles';
import { NAMED_DAYS, pickedDate, type Filters } from './filters';

const RADII_KM = [1, 2, 5, DEFAULT_RADIUS_KM, 25, LIMITS.radiusKm];

interface DayProps {
  value: string | undefined;
  onChange: (freeOn: string | undefined) => void;
}

function DayChoice({ value, onChange }: DayProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const date = pickedDate(value);
  function choose(day: string | undefined): void {
    setPicking(false);
    onChange(day);
  }
  return (
    <Column gap="sm">
      <Text variant="label">Has a free slot</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label="Has a free slot">
        {[{ day: undefined, label: 'Any day' }, ...NAMED_DAYS].map(
          ({ day, label }) => (
            <Chip
              key={label}
              label={label}
              selected={value === day}
              onPress={() => choose(day)}
            />
          ),
        )}
        <Chip
          icon={CalendarDays}
          label={date ? formatCalendarDate(date) : 'Pick a date'}
          selected={Boolean(date)}
          onPress={() => setPicking(!picking)}
        />
      </Row>
      {picking && (
        <MonthPicker
          value={date ?? null}
          minDate={today}
          maxDate={dateAfter(today, BOOKING_WINDOW_DAYS - 1)}
          onChange={choose}
        />
      )}
    </Column>
  );
}

interface Props {
  filters: Filters;
  radiusKm: number;
  /** That of the searched place, once it is known. */
  currency: string | undefined;
  onApply: (filters: Filters, radiusKm: number) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  currency,
  onApply,
  onClose,
  ...given
}: Props): ReactElement {
  const styles = useStyles();
  const [q, setQ] = useState(filters.q ?? '');
  const [freeOn, setFreeOn] = useState(filters.freeOn);
  const [radiusKm, setRadiusKm] = useState(given.radiusKm);
  const [price, setPrice] = useState(
    currency && filters.maxPriceCents !== undefined
      ? priceText(filters.maxPriceCents, currency)
      : '',
  );
  const [priceProblem, setPriceProblem] = useState<string>();
  const radii = [...new Set([...RADII_KM, given.radiusKm])].sort(
    (a, b) => a - b,
  );

  function apply(): void {
    const highest =
      currency && price.trim() ? readPrice(price, currency) : undefined;
    if (highest && 'problem' in highest)
      return setPriceProblem(highest.problem);
    const maxPriceCents = highest && Math.min(highest.cents, LIMITS.priceCents);
    onApply({ q: q.trim() || undefined, freeOn, maxPriceCents }, radiusKm);
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="outline"
            label="Reset"
            onPress={() => onApply({}, DEFAULT_RADIUS_KM)}
          />
          <Button label="Show shops" onPress={apply} style={styles.grow} />
        </Row>
      }
    >
      <SearchField
        hideLabel={false}
        label="Service, shop or barber"
        placeholder="Fade, beard, a name…"
        value={q}
        onChangeText={setQ}
        onSubmitEditing={apply}
      />
      {currency && (
        <Field
          label={`Highest price (${currency})`}
          icon={Banknote}
          inputMode="decimal"
          placeholder="Any price"
          value={price}
          error={priceProblem}
          onChangeText={(text) => {
            setPrice(text);
            setPriceProblem(undefined);
          }}
          onSubmitEditing={apply}
        />
      )}
      <DayChoice value={freeOn} onChange={setFreeOn} />
      <Column gap="sm">
        <Text variant="label">Radius</Text>
        <Row wrap gap="sm" role="radiogroup" aria-label="Radius">
          {radii.map((km) => (
            <Chip
              key={km}
              label={`${km.toLocaleString()} km`}
              selected={km === radiusKm}
              onPress={() => setRadiusKm(km)}
            />
          ))}
        </Row>
      </Column>
    </Sheet>
  );
}
