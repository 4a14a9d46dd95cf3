import type { Listing } from '@barbershop/core/contract/discovery';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShopCard } from '@/components/shops/shop-card';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useAppNavigation } from '@/hooks/navigation';
import {
  dateOf,
  formatDistance,
  formatMoney,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { dotted } from '@/services/format/counts';
import { radius, space, themedStyles } from '@/theme';

interface Props {
  listing: Listing;
  /** For its own barber: no distance, and nothing to tap. */
  preview?: boolean;
}

function NextFreeTime({ listing, preview }: Props): ReactElement {
  const styles = useStyles();

  const navigation = useAppNavigation();
  const today = useToday();
  const { nextFreeAt: startAt, nextFreeService: service } = listing;
  if (!startAt || !service) {
    return (
      <Text variant="small">{t`No free time in the next ${BOOKING_WINDOW_DAYS} days`}</Text>
    );
  }
  const day = formatRelativeDate(dateOf(startAt), today);
  const what = `${service.name} · ${formatMoney(service.priceCents, listing.currency)}`;
  const shopTime = formatShopTime(startAt, listing.shopOffsetMin);
  return (
    <View style={styles.next}>
      <Column>
        <Text variant="label" color="accent">{t`Next free: ${day}`}</Text>
        <Text variant="caption" color="body" numberOfLines={2}>
          {dotted(what, shopTime)}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        {listing.nextFreeTimes.map((start) => {
          const time = formatTimeOfDay(start);
          return preview ? (
            <Badge key={start} label={time} />
          ) : (
            <Button
              key={start}
              compact
              variant="outline"
              label={time}
              style={styles.time}
              spokenLabel={t`${day} at ${time}, ${what}. Book at ${listing.name}`}
              onPress={() =>
                navigation.navigate('Booking', {
                  shopId: listing.id,
                  serviceId: service.id,
                  startAt: start,
                })
              }
            />
          );
        })}
      </Row>
    </View>
  );
}

/** A shop as Discover lists it. */
export function ListingCard({ listing, preview }: Props): ReactElement {
  const navigation = useAppNavigation();
  const exactly = formatDistance(listing.distanceKm);
  const distance = listing.approximate ? t`About ${exactly}` : exactly;
  return (
    <ShopCard
      shop={listing}
      onPress={
        preview
          ? undefined
          : () => navigation.navigate('ShopPage', { shopId: listing.id })
      }
      status={
        <>
          {!preview && `${distance} · `}
          <Text variant="small" color={listing.openNow ? 'success' : 'muted'}>
            {listing.openNow ? t`Open now` : t`Closed now`}
          </Text>
        </>
      }
    >
      <NextFreeTime listing={listing} preview={preview} />
    </ShopCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  time: { flexGrow: 1, paddingHorizontal: space.xs },
  next: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.slot,
    backgroundColor: colors.tint,
  },
}));
