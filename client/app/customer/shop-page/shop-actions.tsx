import type { Shop } from '@barbershop/core/contract/shops';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/stack';
import { keepAnswer } from '@/hooks/query-client';
import { useCall } from '@/hooks/use-call';
import { useWrite } from '@/hooks/use-write';
import { openDirections } from '@/services/directions';
import { callNumber } from '@/services/phone';
import { shareText } from '@/services/share';
import { toast } from '@/services/toast';
import { styles } from './shop-page-styles';

export function ShareButton({ shop }: { shop: Shop }): ReactElement {
  const server = useCall('checkHealth', {}, { background: true }).data;
  return (
    <IconButton
      icon={Share2}
      label="Share this shop"
      disabled={!server}
      onPress={() =>
        shareText(`Book at ${shop.name}: ${server?.publicUrl}/shops/${shop.id}`)
      }
    />
  );
}

function FollowButton({ shop }: { shop: Shop }): ReactElement {
  const { id: shopId, following } = shop;
  const write = useWrite(following ? 'unfollowShop' : 'followShop', {
    onDone() {
      keepAnswer('readShop', { shopId }, { ...shop, following: !following });
      if (following)
        toast.success('Removed from My barbers', {
          body: 'Your history and points stay.',
        });
      else toast.success('Added to My barbers');
    },
  });
  return (
    <Button
      compact
      variant="secondary"
      icon={following ? Check : Heart}
      label={following ? 'Following' : 'Follow'}
      spokenLabel={following ? 'Following. Unfollow' : undefined}
      busy={write.busy}
      onPress={() => write.run({ shopId })}
      style={styles.action}
    />
  );
}

export function ShopActions({ shop }: { shop: Shop }): ReactElement {
  const { phone } = shop;
  return (
    <Row wrap gap="sm">
      <FollowButton shop={shop} />
      <Button
        compact
        variant="outline"
        icon={Navigation}
        label="Directions"
        onPress={() => openDirections(shop)}
        style={styles.action}
      />
      {phone && (
        <Button
          compact
          variant="outline"
          icon={Phone}
          label="Call"
          onPress={() => callNumber(phone)}
          style={styles.action}
        />
      )}
    </Row>
  );
}
