import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { FriendLink } from '@/components/points/friend-link';
import { ShopPointsCard } from '@/components/points/shop-points-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation, useOpenTab } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';

export function Points(): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const cards = useCall('listPointsCards', {});
  return (
    <Page title={t`Points`} onRefresh={cards.refetch}>
      <QueryState query={cards}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Gift}
              title={t`No points yet`}
              hint={t`Visits earn points toward a reward. Follow or book a barber to start a card.`}
              action={{
                label: t`Find a barber`,
                onPress: () => openTab('Discover'),
              }}
            />
          ) : (
            <>
              {items.map((card) => (
                <Column key={card.shopId} gap="sm">
                  <ShopPointsCard
                    card={card}
                    onPress={() =>
                      navigation.navigate('Ledger', {
                        shopId: card.shopId,
                        customerId: card.customerId,
                      })
                    }
                  />
                  <FriendLink card={card} />
                </Column>
              ))}
              <Text
                variant="small"
                centered
              >{t`Points arrive when your barber completes a visit, and never expire.`}</Text>
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
