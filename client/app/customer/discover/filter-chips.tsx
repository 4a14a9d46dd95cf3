import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';
import { useSurroundings } from '@/hooks/places';
import type { SearchArea } from '@/hooks/search-area';
import { formatCalendarDate, formatMoney } from '@/services/format';
import { FilterSheet } from './filter-sheet';
import { NAMED_DAYS, pickedDate, type Filters } from './filters';

interface Props {
  area: SearchArea;
  filters: Filters;
  onFilter: (filters: Filters) => void;
  onRadius: (radiusKm: number) => void;
}

export function FilterChips({
  area,
  filters,
  onFilter,
  onRadius,
}: Props): ReactElement {
  const [editing, setEditing] = useState(false);
  const currency = useSurroundings(area.centre).data?.currency;
  const { q, freeOn, maxPriceCents } = filters;
  const date = pickedDate(freeOn);
  const inForce = {
    q: q && `“${q}”`,
    maxPriceCents:
      maxPriceCents !== undefined &&
      currency &&
      `Up to ${formatMoney(maxPriceCents, currency)}`,
    freeOn: date && formatCalendarDate(date),
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label="Filters"
          onPress={() => setEditing(true)}
        />
        {Object.entries(inForce).map(([name, label]) =>
          label ? (
            <Chip
              key={name}
              toggles
              selected
              icon={X}
              label={label}
              onPress={() => onFilter({ ...filters, [name]: undefined })}
            />
          ) : null,
        )}
        {NAMED_DAYS.map(({ day, label }) => (
          <Chip
            key={day}
            toggles
            label={label}
            spokenLabel={`Free ${day}`}
            selected={freeOn === day}
            onPress={() =>
              onFilter({ ...filters, freeOn: freeOn === day ? undefined : day })
            }
          />
        ))}
        <Chip
          label={`${area.radiusKm.toLocaleString()} km`}
          spokenLabel={`Radius ${area.radiusKm} km`}
          onPress={() => setEditing(true)}
        />
      </ChipRow>
      {editing && (
        <FilterSheet
          filters={filters}
          radiusKm={area.radiusKm}
          currency={currency}
          onClose={() => setEditing(false)}
          onApply={(chosen, radiusKm) => {
            setEditing(false);
            onFilter(chosen);
            onRadius(radiusKm);
          }}
        />
      )}
    </>
  );
}
