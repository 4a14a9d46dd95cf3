import type { Shop } from '@barbershop/core/contract/shops';
import { hoursOn } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { canShowMap, ShopMap } from '@/components/map';
import { RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useClock } from '@/hooks/clock';
import { usePhone } from '@/hooks/phone';
import { useCall } from '@/hooks/use-call';
import { deviceOffsetAt } from '@/services/format';
import { describeRanges } from '@/services/format/hours-text';
import { styles } from './shop-page-styles';

const TOWN_KM = 3;
const BLOCK_KM = 0.6;

export function ShopFacts({ shop }: { shop: Shop }): ReactElement {
  const isElsewhere = useClock(deviceOffsetAt) !== shop.shopOffsetMin;
  const phone = usePhone(shop.phone, shop.country);
  const hours = useCall('readHours', { shopId: shop.id }).data;
  return (
    <RowCard>
      <InfoRow icon={MapPin}>
        <Text color="strong" selectable>
          {shop.address}
        </Text>
        {shop.doorNote && (
          <Text variant="small" color="body">
            {shop.doorNote}
          </Text>
        )}
        {shop.approximate && (
          <Text
            variant="small"
            color="warning"
          >{t`The position on the map is approximate`}</Text>
        )}
      </InfoRow>
      {hours && (
        <InfoRow
          icon={Clock}
          label={isElsewhere ? t`Today, in shop time` : t`Today`}
        >
          {describeRanges(hoursOn(hours, shop.today), '\n')}
        </InfoRow>
      )}
      {shop.phone && <InfoRow icon={Phone}>{phone}</InfoRow>}
    </RowCard>
  );
}

export function ShopWhereabouts({ shop }: { shop: Shop }): ReactElement | null {
  if (!canShowMap()) return null;
  const centre = { lat: shop.lat, lng: shop.lng };
  return (
    <Section title={shop.approximate ? t`Approximate location` : t`Location`}>
      <ShopMap
        still
        label={t`Map showing ${shop.name}`}
        focus={{ centre, radiusKm: shop.approximate ? TOWN_KM : BLOCK_KM }}
        ringKm={shop.approximate ? TOWN_KM : undefined}
        pin={shop.approximate ? null : centre}
        style={styles.map}
      />
    </Section>
  );
}
