import { dateAfter } from '@barbershop/core/calendar-date';
import { DEFAULT_RADIUS_KM } from '@barbershop/core/contract/discovery';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { LIMITS } from '@barbershop/core/limits';
import { priceText, readPrice } from '@barbershop/core/money';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { MonthPicker } from '@/components/calendar/month-picker';
import { priceReadAs } from '@/components/shops/price-field';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Field } from '@/components/ui/field';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { formatCalendarDate, formatDistance } from '@/services/format';
import { PARTS_OF_DAY, startRangeWords } from '@/services/format/hours-text';
import { useStyles } from './discover-styles';
import { type Filters, namedDays, pickedDate, radiiKm } from './filters';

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
      <Text variant="label">{t`Has a free slot`}</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={t`Has a free slot`}>
        {[{ day: undefined, label: t`Any day` }, ...namedDays()].map(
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
          label={date ? formatCalendarDate(date) : t`Pick a date`}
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
  const [hours, setHours] = useState(
    PARTS_OF_DAY.find(
      ({ fromTime, toTime }) =>
        fromTime === filters.freeFrom && toTime === filters.freeTo,
    ),
  );
  const [radiusKm, setRadiusKm] = useState(given.radiusKm);
  const [price, setPrice] = useState(
    currency && filters.maxPriceCents !== undefined
      ? priceText(filters.maxPriceCents, currency)
      : '',
  );
  const [priceProblem, setPriceProblem] = useState<string>();
  const radii = [...new Set([...radiiKm(), given.radiusKm])].sort(
    (a, b) => a - b,
  );

  function apply(): void {
    const highest =
      currency && price.trim() ? readPrice(price, currency) : undefined;
    if (highest && 'problem' in highest)
      return setPriceProblem(highest.problem);
    const maxPriceCents = highest && Math.min(highest.cents, LIMITS.priceCents);
    onApply(
      {
        q: q.trim() || undefined,
        freeOn,
        maxPriceCents,
        ...(freeOn && { freeFrom: hours?.fromTime, freeTo: hours?.toTime }),
      },
      radiusKm,
    );
  }

  return (
    <Sheet
      title={t`Filters`}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="outline"
            label={t`Reset`}
            onPress={() => onApply({}, DEFAULT_RADIUS_KM)}
          />
          <Button label={t`Show shops`} onPress={apply} style={styles.grow} />
        </Row>
      }
    >
      <SearchField
        hideLabel={false}
        label={t`Service, shop or barber`}
        placeholder={t`Fade, beard, a name…`}
        value={q}
        onChangeText={setQ}
        onSubmitEditing={apply}
      />
      {currency && (
        <Field
          label={t`Highest price (${currency})`}
          icon={Banknote}
          inputMode="decimal"
          placeholder={t`Any price`}
          value={price}
          error={priceProblem}
          readAs={priceReadAs(price, currency)}
          onChangeText={(text) => {
            setPrice(text);
            setPriceProblem(undefined);
          }}
          onSubmitEditing={apply}
        />
      )}
      <DayChoice value={freeOn} onChange={setFreeOn} />
      <ChoiceChips
        label={t`Time of day`}
        options={PARTS_OF_DAY}
        value={freeOn ? hours : PARTS_OF_DAY[0]}
        nameOf={startRangeWords}
        onChange={(part) => {
          setHours(part);
          if (part !== PARTS_OF_DAY[0]) setFreeOn(freeOn ?? 'today');
        }}
      />
      <ChoiceChips
        label={t`Radius`}
        options={radii}
        value={radiusKm}
        nameOf={formatDistance}
        onChange={setRadiusKm}
      />
    </Sheet>
  );
}
