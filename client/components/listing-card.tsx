import type { Listing } from '@barbershop/core/contract/discovery';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/slots';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/hooks/navigation';
import { useToday } from '@/hooks/clock';
import {
  dateOf,
  formatDistance,
  formatMoney,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { radius, size, space, themedStyles, useTheme } from '@/theme';
import { ShopCard } from './shop-card';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  listing: Listing;
  /** For its own barber: no distance, and nothing to tap. */
  preview?: boolean;
}

function NextFreeTime({ listing, preview }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useToday();
  const { nextFreeAt: startAt, nextFreeService: service } = listing;
  if (!startAt || !service) {
    return (
      <Text variant="small">
        No free time in the next {BOOKING_WINDOW_DAYS} days
      </Text>
    );
  }
  const when = `${formatRelativeDate(dateOf(startAt), today)} at ${formatTimeOfDay(startAt)}`;
  const what = `${service.name} · ${formatMoney(service.priceCents, listing.currency)}`;
  const shopTime = formatShopTime(startAt, listing.shopOffsetMin);
  const words = (
    <Column grow>
      <Text variant="label" color="accent">
        Next free: {when}
      </Text>
      {[shopTime, what].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" color="body" numberOfLines={2}>
          {line}
        </Text>
      ))}
    </Column>
  );
  if (preview) return <View style={styles.next}>{words}</View>;
  return (
    <Touchable
      aria-label={`Next free: ${when}, ${what}. Book at ${listing.name}`}
      onPress={() =>
        navigation.navigate('Booking', {
          shopId: listing.id,
          serviceId: service.id,
          startAt,
        })
      }
      style={styles.next}
    >
      {words}
      <ChevronRight size={18} color={colors.accent} />
    </Touchable>
  );
}

/** A shop as Discover lists it. */
export function ListingCard({ listing, preview }: Props): ReactElement {
  const navigation = useAppNavigation();
  const distance = `${listing.approximate ? 'About ' : ''}${formatDistance(listing.distanceKm)} · `;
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
          {!preview && distance}
          <Text variant="small" color={listing.openNow ? 'success' : 'muted'}>
            {listing.openNow ? 'Open now' : 'Closed now'}
          </Text>
        </>
      }
    >
      <NextFreeTime listing={listing} preview={preview} />
    </ShopCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  next: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.slot,
    backgroundColor: colors.tint,
  },
}));
