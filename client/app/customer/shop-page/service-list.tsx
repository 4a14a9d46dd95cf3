import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { NextTimes } from '@/app/customer/booking/next-times';
import { PointsEarnedHint } from '@/components/points/points-earned-hint';
import { priceWords, ServiceGroups } from '@/components/shops/service-filter';
import { RowCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Column, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { formatDuration } from '@/services/format';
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
      accessibilityHint={t`Books this service`}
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
        {service.description && (
          <Text variant="small" color="body">
            {service.description}
          </Text>
        )}
        <Text variant="small">{formatDuration(service.durationMin)}</Text>
        <PointsEarnedHint
          points={service.points}
          balance={shop.balance}
          threshold={shop.pointsRewardThreshold}
        />
      </Column>
      <Text variant="strong">{priceWords([service], shop.currency)}</Text>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

export function ServiceList({ shop }: { shop: Shop }): ReactElement {
  return (
    <Section title={t`Services`}>
      <QueryState query={useCall('listServices', { shopId: shop.id })}>
        {({ items }) => (
          <>
            <ServiceGroups services={items}>
              {(group) => (
                <RowCard>
                  {group.map((service) => (
                    <ServiceRow
                      key={service.id}
                      shop={shop}
                      service={service}
                    />
                  ))}
                </RowCard>
              )}
            </ServiceGroups>
            {items[0] && shop.mayBook && (
              <NextTimes
                wanted={{ shopId: shop.id, serviceIds: items[0].id }}
                name={items[0].name}
              />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
