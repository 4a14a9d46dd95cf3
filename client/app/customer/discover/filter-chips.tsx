import { t } from '@lingui/core/macro';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useSurroundings } from '@/hooks/places';
import type { SearchArea } from '@/hooks/search-area';
import {
  formatCalendarDate,
  formatDistance,
  formatMoney,
} from '@/services/format';
import { startRangeWords } from '@/services/format/hours-text';
import { FilterSheet } from './filter-sheet';
import { type Filters, namedDays, pickedDate } from './filters';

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
  const { q, freeOn, freeFrom, freeTo, maxPriceCents } = filters;
  const anyTime = { freeFrom: undefined, freeTo: undefined };
  const date = pickedDate(freeOn);
  const inForce = {
    q: q && `“${q}”`,
    maxPriceCents:
      maxPriceCents !== undefined &&
      currency &&
      t`Up to ${formatMoney(maxPriceCents, currency)}`,
    freeOn: date && formatCalendarDate(date),
    freeFrom:
      (freeFrom ?? freeTo) &&
      startRangeWords({ fromTime: freeFrom, toTime: freeTo }),
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon={SlidersHorizontal}
          label={t`Filters`}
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
              onPress={() =>
                onFilter({
                  ...filters,
                  [name]: undefined,
                  ...(name.startsWith('free') && anyTime),
                })
              }
            />
          ) : null,
        )}
        {namedDays().map(({ day, label }) => (
          <Chip
            key={day}
            toggles
            label={label}
            spokenLabel={day === 'today' ? t`Free today` : t`Free tomorrow`}
            selected={freeOn === day}
            onPress={() =>
              onFilter(
                freeOn === day
                  ? { ...filters, ...anyTime, freeOn: undefined }
                  : { ...filters, freeOn: day },
              )
            }
          />
        ))}
        <Chip
          label={formatDistance(area.radiusKm)}
          spokenLabel={t`Radius ${formatDistance(area.radiusKm)}`}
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
