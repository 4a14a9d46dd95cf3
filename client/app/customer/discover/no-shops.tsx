import type { Overview } from '@barbershop/core/contract/discovery';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { ShopCard } from '@/components/shops/shop-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useDebounced } from '@/hooks/use-debounced';
import { formatDistance } from '@/services/format';
import { type Filters, isFiltered } from './filters';

interface Props {
  filters: Filters;
  overview: Overview | undefined;
  onRadius: (radiusKm: number) => void;
  onClearFilters: () => void;
}

function hintOf({ nearestKm }: Overview, filtered: boolean): string {
  const distance = formatDistance(nearestKm ?? LIMITS.radiusKm);
  if (nearestKm !== null)
    return filtered
      ? t`The nearest match is ${distance} away.`
      : t`The nearest shop is ${distance} away.`;
  return filtered
    ? t`None within ${distance} matches these filters.`
    : t`There is none within ${distance} yet. Search another place above, or find your barber by name.`;
}

const MOST_NAMED = 5;

function ByName(): ReactElement {
  const { navigate } = useAppNavigation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const found = useCall('searchShops', q ? { q, limit: MOST_NAMED } : null, {
    background: true,
  }).data;
  return (
    <>
      <SearchField
        label={t`Shop or barber’s name`}
        value={typed}
        onChangeText={setTyped}
      />
      {found?.items.map((shop) => (
        <ShopCard
          key={shop.id}
          shop={shop}
          status={shop.address}
          onPress={() => navigate('ShopPage', { shopId: shop.id })}
        />
      ))}
      {found?.items.length === 0 && (
        <Text variant="small">{t`No shop or barber by that name`}</Text>
      )}
      <Button
        compact
        variant="plain"
        label={t`Enter invite code`}
        onPress={() => navigate('Invite')}
      />
    </>
  );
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
  const clear = { label: t`Clear filters`, onPress: onClearFilters };
  const widen = reachKm
    ? {
        label: t`Widen to ${formatDistance(reachKm)}`,
        onPress: () => onRadius(reachKm),
      }
    : undefined;
  return (
    <>
      <EmptyState
        icon={MapPinOff}
        title={t`No shops nearby — widen the radius`}
        hint={overview && hintOf(overview, filtered)}
        action={widen ?? (filtered ? clear : undefined)}
      />
      {widen && filtered && <Button compact variant="plain" {...clear} />}
      {overview && !reachKm && <ByName />}
    </>
  );
}
