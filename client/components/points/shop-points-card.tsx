import type { PointsCard } from '@barbershop/core/contract/points';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOffline } from '@/hooks/connection';
import { ON_GRADIENT, useTheme } from '@/theme';
import { CardStanding } from './card-standing';
import { onPanel } from './gradient-panel';
import { formatPoints, outlookWords } from './points-words';
import { isClaimable, RewardVoucher } from './reward-voucher';

interface Props {
  card: PointsCard;
  onPress: () => void;
}

/** A customer's card at one shop. It turns into a voucher once a reward is ready. */
export function ShopPointsCard({ card, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { shopName, balance, pointsRewardThreshold, visitsToGo } = card;
  const ready = !useOffline() && isClaimable(card);
  const outlook = card.shopClosed
    ? []
    : [
        card.rewardDescription,
        outlookWords(balance, pointsRewardThreshold, visitsToGo),
      ];
  const label = [shopName, formatPoints(balance), ...outlook].join(', ');
  const heading = (
    <Row>
      <Avatar square size={40} name={shopName} photoUrl={card.shopPhotoUrl} />
      <Column grow>
        <Text variant="strong" numberOfLines={2} style={ready && onPanel}>
          {shopName}
        </Text>
      </Column>
      <ChevronRight
        size={20}
        color={ready ? ON_GRADIENT.strong : colors.muted}
      />
    </Row>
  );
  return ready ? (
    <Touchable aria-label={label} onPress={onPress}>
      <RewardVoucher card={card}>{heading}</RewardVoucher>
    </Touchable>
  ) : (
    <Card label={label} onPress={onPress}>
      {heading}
      <CardStanding card={card} />
    </Card>
  );
}
