import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { keepAnswer } from '@/hooks/query-client';
import { useViewerAt } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { callNumber } from '@/services/device/contact';
import { openDirections } from '@/services/device/directions';
import { shareText } from '@/services/device/share';
import { toast } from '@/services/toast';
import { styles } from './shop-page-styles';

export function ShareButton({ shop }: { shop: Shop }): ReactElement {
  return (
    <IconButton
      icon={Share2}
      label={t`Share this shop`}

      onPress={() => shareText(t`Book at ${shop.name}: ${shop.url}`)}
    />
  );
}

function FollowButton({ shop }: { shop: Shop }): ReactElement {
  const { id: shopId, following } = shop;
  const write = useCallMutation(following ? 'unfollowShop' : 'followShop', {
    onDone() {
      keepAnswer('readShop', { shopId }, { ...shop, following: !following });
      if (following)
        toast.success(t`Removed from My barbers`, {
          body: t`Your history and points stay.`,
        });
      else toast.success(t`Added to My barbers`);
    },
  });
  return (
    <Button
      compact
      variant="secondary"
      icon={following ? Check : Heart}
      label={following ? t`Following` : t`Follow`}
      spokenLabel={following ? t`Following. Unfollow` : undefined}
      busy={write.busy}
      onPress={() => write.run({ shopId })}
      style={styles.action}
    />
  );
}

export function ShopActions({ shop }: { shop: Shop }): ReactElement {
  const { phone } = shop;
  const viewer = useViewerAt(shop.id);
  return (
    <Row wrap gap="sm">
      {viewer && !viewer.guestOf && <FollowButton shop={shop} />}
      <Button
        compact
        variant="outline"
        icon={Navigation}
        label={t`Directions`}
        onPress={() => openDirections(shop)}
        style={styles.action}
      />
      {phone && (
        <Button
          compact
          variant="outline"
          icon={Phone}
          label={t`Call`}
          onPress={() => callNumber(phone)}
          style={styles.action}
        />
      )}
    </Row>
  );
}
