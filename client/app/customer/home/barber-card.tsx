import { type Shop, takesBookings } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RewardProgress } from '@/components/points/reward-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { styles } from './home-styles';

export function BarberCard({ shop }: { shop: Shop }): ReactElement {
  const navigation = useAppNavigation();
  const { id: shopId, name, barberName, address, balance } = shop;
  const bookable = takesBookings(shop);
  return (
    <Card>
      <Row>
        <Touchable
          aria-label={[name, barberName, address].join(', ')}
          onPress={() => navigation.navigate('ShopPage', { shopId })}
          style={styles.shopLink}
        >
          <Avatar square name={name} photoUrl={shop.photoUrl} />
          <Column grow>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" numberOfLines={1}>
              {bookable ? barberName : t`Not taking bookings`}
            </Text>
            {!shop.following && (
              <Text variant="small" numberOfLines={2}>
                {address}
              </Text>
            )}
          </Column>
        </Touchable>
        {bookable && (
          <Button
            compact
            label={t`Book`}
            spokenLabel={t`Book at ${name}`}
            onPress={() => navigation.navigate('Booking', { shopId })}
          />
        )}
      </Row>
      {(shop.following || balance > 0) && (
        <RewardProgress
          compact
          balance={balance}
          threshold={shop.pointsRewardThreshold}
          rewardName={shop.rewardDescription}
        />
      )}
    </Card>
  );
}
