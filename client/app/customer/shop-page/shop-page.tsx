import { type Shop, takesBookings } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { RewardProgress } from '@/components/points/reward-progress';
import { Gallery } from '@/components/shops/gallery';
import { BarberFace } from '@/components/team/barber-face';
import { BelowFold } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Photo } from '@/components/ui/photo';
import { MissingAnswer, QueryState } from '@/components/ui/query-state';
import { Column, Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type RouteProps, useAppNavigation } from '@/hooks/navigation';
import { refresh } from '@/hooks/query-client';
import { useViewerAt } from '@/hooks/session';
import { useTeam } from '@/hooks/team';
import { prefetchCall, useCall } from '@/hooks/use-call';
import { useStore } from '@/hooks/use-store';
import { dropFirstSight } from '@/services/device/address-bar';
import { openedToken, rememberedLinks } from '@/services/device/private-links';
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
        message={t`This shop is not taking bookings at the moment.`}
      />
    );
  }
  return (
    <Row gap="xl">
      <Column>
        <Text variant="caption">{t`From`}</Text>
        <Text variant="strong">
          {formatMoney(shop.fromPriceCents, shop.currency)}
        </Text>
      </Column>
      <Button
        label={t`Book`}
        onPress={() => navigation.navigate('Booking', { shopId: shop.id })}
        style={styles.book}
      />
    </Row>
  );
}

function Balance({ shop }: { shop: Shop }): ReactElement {
  const navigation = useAppNavigation();
  const viewer = useViewerAt(shop.id);
  const isKnownHere = viewer && (shop.following || shop.balance > 0);
  return (
    <Section title={viewer ? t`Your points` : t`Points`}>
      <Card
        onPress={
          isKnownHere
            ? () =>
                navigation.navigate('Ledger', {
                  shopId: shop.id,
                  customerId: viewer.id,
                })
            : undefined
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

function TeamFaces({ shopId }: { shopId: string }): ReactElement | null {
  const { barbers, hasTeam } = useTeam(shopId);
  if (!hasTeam) return null;
  return (
    <Section title={t`Team`}>
      <Row wrap gap="sm" style={styles.faces}>
        {barbers.map((barber) => (
          <BarberFace key={barber.id} barber={barber} />
        ))}
      </Row>
    </Section>
  );
}

/** The way back in for someone who has booked here from this device. */
function OwnVisits({ shopId }: { shopId: string }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const link = useStore(rememberedLinks).find((each) => each.shopId === shopId);
  if (!link) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon={CalendarDays}
      label={t`Your visits`}
      onPress={() => {
        openedToken.set(link.token);
        navigate('PrivateLink');
      }}
    />
  );
}

export function ShopDetails({
  shopId,
  lead,
}: {
  shopId: string;
  lead?: ReactNode;
}): ReactElement {
  const query = useCall('readShop', { shopId });
  const found = query.error?.status === 404 ? undefined : query.data;
  useEffect(() => {
    prefetchCall('listServices', { shopId });
    prefetchCall('readHours', { shopId });
  }, [shopId]);

  return (
    <Page
      title={t`Shop`}
      action={found?.discoverable && <ShareButton shop={found} />}
      footer={found && <BookBar shop={found} />}
      onRefresh={() => refresh(['readShop', 'listServices', 'readHours'])}
    >
      <QueryState query={query}>
        {(shop) => (
          <>
            {lead}
            <Photo
              name={shop.name}
              photoUrl={shop.photoUrl}
              style={shop.photoUrl ? styles.hero : styles.heroOfInitials}
            />
            <Column>
              <Text variant="title">{shop.name}</Text>
              <Text color="muted">{shop.barberName}</Text>
            </Column>
            {shop.about && <Text>{shop.about}</Text>}
            <OwnVisits shopId={shopId} />
            <ShopActions shop={shop} />
            <Gallery photos={shop.gallery} />
            {takesBookings(shop) && <ServiceList shop={shop} />}
            <BelowFold>
              <TeamFaces shopId={shopId} />
              <ShopFacts shop={shop} />
              <Balance shop={shop} />
              <ShopHours shop={shop} />
              <ShopWhereabouts shop={shop} />
            </BelowFold>
          </>
        )}
      </QueryState>
    </Page>
  );
}

export function ShopPage({ route }: RouteProps<'ShopPage'>): ReactElement {
  return <ShopDetails shopId={route.params.shopId} />;
}

export function PublicShop({ route }: RouteProps<'PublicShop'>): ReactElement {
  const query = useCall('readPublicShop', { slug: route.params.slug });
  const shopId = query.data?.id;
  const services = useCall('listServices', shopId ? { shopId } : null);
  const isSettled = query.isError || services.isFetched;
  useEffect(() => {
    if (isSettled) dropFirstSight();
  }, [isSettled]);
  return shopId ? (
    <ShopDetails shopId={shopId} />
  ) : (
    <Page title={t`Shop`}>
      <MissingAnswer query={query} />
    </Page>
  );
}
