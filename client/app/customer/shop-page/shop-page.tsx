import { takesBookings, type Shop } from '@barbershop/core/contract/shops';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { Photo } from '@/components/photo';
import { RewardProgress } from '@/components/points/reward-progress';
import { QueryState } from '@/components/query-state';
import { Column, Row, Section } from '@/components/stack';
import { Text } from '@/components/text';
import { useAppNavigation, type RouteProps } from '@/hooks/navigation';
import { refresh } from '@/hooks/query-client';
import { useProfile } from '@/hooks/session';
import { prefetchCall, useCall } from '@/hooks/use-call';
import { formatMoney } from '@/services/format';
import { ServiceList } from './service-list';
import { ShareButton, ShopActions } from './shop-actions';
import { ShopFacts, ShopWhereabouts } from './shop-facts';
import { ShopHours } from './shop-hours';
import { styles } from './shop-page-styles';

function BookBar({ shop }: { shop: Shop }): ReactElement {
  const navigation = useAppNavigation();
  if (!takesBookings(shop)) {
    return (
      <Callout
        tone="neutral"
        message="This shop is not taking bookings at the moment."
      />
    );
  }
  return (
    <Row gap="xl">
      <Column>
        <Text variant="caption">From</Text>
        <Text variant="strong">
          {formatMoney(shop.fromPriceCents, shop.currency)}
        </Text>
      </Column>
      <Button
        label="Book"
        onPress={() => navigation.navigate('Booking', { shopId: shop.id })}
        style={styles.book}
      />
    </Row>
  );
}

function Balance({ shop }: { shop: Shop }): ReactElement {
  const navigation = useAppNavigation();
  const link = { shopId: shop.id, customerId: useProfile().id };
  const isKnownHere = shop.following || shop.balance > 0;
  return (
    <Section title="Your points">
      <Card
        onPress={
          isKnownHere ? () => navigation.navigate('Ledger', link) : undefined
        }
      >
        <RewardProgress
          balance={shop.balance}
          threshold={shop.pointsRewardThreshold}
          rewardName={shop.rewardDescription}
        />
      </Card>
    </Section>
  );
}

export function ShopPage({ route }: RouteProps<'ShopPage'>): ReactElement {
  const { shopId } = route.params;
  const query = useCall('readShop', { shopId });
  const found = query.error?.status === 404 ? undefined : query.data;
  useEffect(() => {
    prefetchCall('listServices', { shopId });
    prefetchCall('readHours', { shopId });
  }, [shopId]);

  return (
    <Page
      title="Shop"
      action={found?.discoverable && <ShareButton shop={found} />}
      footer={found && <BookBar shop={found} />}
      onRefresh={() => refresh(['readShop', 'listServices', 'readHours'])}
    >
      <QueryState query={query}>
        {(shop) => (
          <>
            <Photo
              name={shop.name}
              photoUrl={shop.photoUrl}
              style={shop.photoUrl ? styles.hero : styles.heroOfInitials}
            />
            <Column>
              <Text variant="title">{shop.name}</Text>
              <Text color="muted">{shop.barberName}</Text>
            </Column>
            <ShopActions shop={shop} />
            <ShopFacts shop={shop} />
            {takesBookings(shop) && <ServiceList shop={shop} />}
            <Balance shop={shop} />
            <ShopHours shop={shop} />
            <ShopWhereabouts shop={shop} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
