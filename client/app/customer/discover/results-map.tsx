import {
  DEFAULT_RADIUS_KM,
  MOST_CHOSEN_SHOPS,
  type ShopPin,
} from '@barbershop/core/contract/discovery';
import { distanceKm } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  canShowMap,
  type Circle,
  type MapPin,
  ShopMap,
} from '@/components/map';
import { ListingCard } from '@/components/places/listing-card';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { SearchArea } from '@/hooks/search-area';
import { useCall } from '@/hooks/use-call';
import { useWide } from '@/hooks/use-wide';
import { formatMoney } from '@/services/format';
import { useStyles } from './discover-styles';
import type { Search } from './filters';

const SAME_SPOT_KM = 0.1;
const SPOTS_FRAMED = 4;
const FRAME_MARGIN = 1.15;
const MAP_SHARE_OF_WINDOW = 0.34;

/** In a town, the whole circle is one cluster. So the map opens on the nearest shops, until a radius is chosen. */
function framedKm(
  { centre, radiusKm, origin }: SearchArea,
  pins: ShopPin[],
): number {
  if (origin === 'map' || radiusKm !== DEFAULT_RADIUS_KM) return radiusKm;
  const steps = new Set(
    pins.map((pin) => Math.ceil(distanceKm(centre, pin) / SAME_SPOT_KM)),
  );
  const farthest =
    [...steps].sort((a, b) => a - b)[SPOTS_FRAMED - 1] ?? Infinity;
  return Math.min(radiusKm, farthest * SAME_SPOT_KM * FRAME_MARGIN);
}

/** A wider cluster needs no cards, since the map zooms in on it. */
function atOneSpot(pins: ShopPin[]): boolean {
  return pins.every((pin) => distanceKm(pin, pins[0] ?? pin) <= SAME_SPOT_KM);
}

/** A thousand pins share a few dozen prices, and formatting one is slow on a phone. */
function mapPinsOf(pins: ShopPin[]): MapPin[] {
  const captions = new Map<string, string>();
  return pins.map(({ id, name, lat, lng, fromPriceCents, currency }) => {
    const price = `${fromPriceCents} ${currency}`;
    const caption =
      captions.get(price) ??
      formatMoney(fromPriceCents, currency).replace(/[.,]00(?!\d)/, '');
    captions.set(price, caption);
    return { id, lat, lng, caption, label: t`${name}, from ${caption}` };
  });
}

interface ChosenProps {
  search: Search;
  ids: string[];
  onClose: () => void;
}

/** Read by id, since a far pin's card may be many pages down the list. */
function ChosenShops({ search, ids, onClose }: ChosenProps): ReactElement {
  const styles = useStyles();
  const shown = ids.slice(0, MOST_CHOSEN_SHOPS);
  const cards = useCall(
    'discoverShops',
    { ...search, shopIds: shown.join(), limit: shown.length },
    { background: true },
  );
  const count =
    shown.length < ids.length
      ? t`${shown.length} of ${ids.length}`
      : ids.length;
  return (
    <Column gap="sm" role="region" aria-label={t`Chosen on the map`}>
      <Row>
        <Text variant="strong" style={styles.grow}>
          {ids.length > 1 ? t`${count} shops at this pin` : t`At this pin`}
        </Text>
        <IconButton
          variant="plain"
          icon={X}
          label={t`Close`}
          onPress={onClose}
        />
      </Row>
      <QueryState query={cards}>
        {({ items }) =>
          items.map((listing) => (
            <ListingCard key={listing.id} listing={listing} />
          ))
        }
      </QueryState>
    </Column>
  );
}

interface Props {
  area: SearchArea;
  search: Search;
  pins: ShopPin[];
  onSearchView: (view: Circle) => void;
}

export function ResultsMap({
  area,
  search,
  pins,
  onSearchView,
}: Props): ReactElement | null {
  const styles = useStyles();
  const wide = useWide();
  const { height } = useWindowDimensions();
  // Each is tied to the area that it was made in, and lapses with it.
  const [moved, setMoved] = useState<{ area: SearchArea; view: Circle }>();
  const [choice, setChoice] = useState<{
    area: SearchArea;
    ids: Set<string>;
  }>();
  if (!canShowMap()) return null;
  const tapped =
    choice?.area === area ? pins.filter(({ id }) => choice.ids.has(id)) : [];
  const chosenIds = atOneSpot(tapped) ? tapped.map(({ id }) => id) : [];

  return (
    <>
      <View>
        <ShopMap
          label={t`Map of nearby shops`}
          focus={{ centre: area.centre, radiusKm: framedKm(area, pins) }}
          ringKm={area.radiusKm}
          pins={mapPinsOf(pins)}
          chosenId={chosenIds.length === 1 ? chosenIds[0] : null}
          onChoose={(ids) => setChoice({ area, ids: new Set(ids) })}
          onViewMove={(view) => setMoved({ area, view })}
          style={
            wide
              ? { height: height * (chosenIds.length > 0 ? 0.4 : 0.72) }
              : [styles.map, { height: height * MAP_SHARE_OF_WINDOW }]
          }
        />
        {moved?.area === area && (
          <View style={styles.overMap}>
            <Button
              compact
              variant="outline"
              icon={RotateCw}
              label={t`Search this area`}
              onPress={() => onSearchView(moved.view)}
              style={styles.searchHere}
            />
          </View>
        )}
      </View>
      {chosenIds.length > 0 && (
        <ChosenShops
          search={search}
          ids={chosenIds}
          onClose={() => setChoice(undefined)}
        />
      )}
    </>
  );
}
