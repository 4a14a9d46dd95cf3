import type { Overview } from '@barbershop/core/contract/discovery';
import { LIMITS } from '@barbershop/core/limits';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { formatDistance } from '@/services/format';
import { isFiltered, type Filters } from './filters';

interface Props {
  filters: Filters;
  overview: Overview | undefined;
  onRadius: (radiusKm: number) => void;
  onClearFilters: () => void;
}

function hintOf({ nearestKm }: Overview, filtered: boolean): string {
  if (nearestKm !== null)
    return `The nearest ${filtered ? 'match' : 'shop'} is ${formatDistance(nearestKm)} away.`;
  return filtered
    ? `None within ${LIMITS.radiusKm} km matches these filters.`
    : `There is none within ${LIMITS.radiusKm} km yet. Try another place.`;
}

export function NoShops({
  filters,
  overview,
  onRadius,
  onClearFilters,
}: Props): ReactElement {
  const filtered = isFiltered(filters);
  const reachKm = overview?.nearestKm
    ? Math.min(LIMITS.radiusKm, Math.ceil(overview.nearestKm))
    : null;
  const clear = { label: 'Clear filters', onPress: onClearFilters };
  const widen = reachKm
    ? { label: `Widen to ${reachKm} km`, onPress: () => onRadius(reachKm) }
    : undefined;
  return (
    <>
      <EmptyState
        icon={MapPinOff}
        title="No shops nearby — widen the radius"
        hint={overview && hintOf(overview, filtered)}
        action={widen ?? (filtered ? clear : undefined)}
      />
      {widen && filtered && <Button compact variant="plain" {...clear} />}
    </>
  );
}
