import type { Shop } from '@barbershop/core/contract/shops';
import { hoursOn } from '@barbershop/core/hours';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { canShowMap, ShopMap } from '@/components/map';
import { InfoRow } from '@/components/rows';
import { Section } from '@/components/stack';
import { Text } from '@/components/text';
import { useCall } from '@/hooks/use-call';
import { formatPhoneNumber } from '@/services/phone';
import { describeRanges } from '@/services/hours-text';
import { styles } from './shop-page-styles';

const TOWN_KM = 3;
const BLOCK_KM = 0.6;

export function ShopFacts({ shop }: { shop: Shop }): ReactElement {
  const hours = useCall('readHours', { shopId: shop.id }).data;
  return (
    <RowCard>
      <InfoRow icon={MapPin}>
        <Text color="strong" selectable>
          {shop.address}
        </Text>
        {shop.approximate && (
          <Text variant="small" color="warning">
            The position on the map is approximate
          </Text>
        )}
      </InfoRow>
      {hours && (
        <InfoRow icon={Clock} label="Today">
          {describeRanges(hoursOn(hours, shop.today), '\n')}
        </InfoRow>
      )}
      {shop.phone && (
        <InfoRow icon={Phone}>{formatPhoneNumber(shop.phone)}</InfoRow>
      )}
    </RowCard>
  );
}

export function ShopWhereabouts({ shop }: { shop: Shop }): ReactElement | null {
  if (!canShowMap()) return null;
  const centre = { lat: shop.lat, lng: shop.lng };
  return (
    <Section title={shop.approximate ? 'Approximate location' : 'Location'}>
      <ShopMap
        still
        label={`Map showing ${shop.name}`}
        focus={{ centre, radiusKm: shop.approximate ? TOWN_KM : BLOCK_KM }}
        ringKm={shop.approximate ? TOWN_KM : undefined}
        pin={shop.approximate ? null : centre}
        style={styles.map}
      />
    </Section>
  );
}
