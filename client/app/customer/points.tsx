import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { ShopPointsCard } from '@/components/points/shop-points-card';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { useAppNavigation, useOpenTab } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';

export function Points(): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const cards = useCall('listPointsCards', {});
  return (
    <Page title="Points" onRefresh={cards.refetch}>
      <QueryState query={cards}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Gift}
              title="No points yet"
              hint="Visits earn points toward a reward. Follow or book a barber to start a card."
              action={{
                label: 'Find a barber',
                onPress: () => openTab('Discover'),
              }}
            />
          ) : (
            <>
              {items.map((card) => (
                <ShopPointsCard
                  key={card.shopId}
                  card={card}
                  onPress={() =>
                    navigation.navigate('Ledger', {
                      shopId: card.shopId,
                      customerId: card.customerId,
                    })
                  }
                />
              ))}
              <Text variant="small" centered>
                Points arrive when your barber completes a visit, and never
                expire.
              </Text>
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
