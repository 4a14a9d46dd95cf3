import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { PointsEarnedHint } from '@/components/points/points-earned-hint';
import { QueryState } from '@/components/query-state';
import { Column, Section } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { formatDuration, formatMoney } from '@/services/format';
import { useTheme } from '@/theme';
import { styles } from './shop-page-styles';

function ServiceRow({
  shop,
  service,
}: {
  shop: Shop;
  service: Service;
}): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityHint="Books this service"
      onPress={() =>
        navigation.navigate('Booking', {
          shopId: shop.id,
          serviceId: service.id,
        })
      }
      style={styles.service}
    >
      <Column grow>
        <Text color="strong">{service.name}</Text>
        <Text variant="small">{formatDuration(service.durationMin)}</Text>
        <PointsEarnedHint
          points={service.points}
          balance={shop.balance}
          threshold={shop.pointsRewardThreshold}
        />
      </Column>
      <Text variant="strong">
        {formatMoney(service.priceCents, shop.currency)}
      </Text>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

export function ServiceList({ shop }: { shop: Shop }): ReactElement {
  return (
    <Section title="Services">
      <QueryState query={useCall('listServices', { shopId: shop.id })}>
        {({ items }) => (
          <RowCard>
            {items.map((service) => (
              <ServiceRow key={service.id} shop={shop} service={service} />
            ))}
          </RowCard>
        )}
      </QueryState>
    </Section>
  );
}
