import type { PointsCard } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatPoints } from './points-words';
import { RewardProgress } from './reward-progress';

/** Where a card stands: its progress, or what was left on it when its shop closed. */
export function CardStanding({ card }: { card: PointsCard }): ReactElement {
  if (card.shopClosed) {
    return (
      <Column>
        <Text variant="strong">{formatPoints(card.balance)}</Text>
        <Text variant="small">{t`This shop has closed, so its points can no longer be redeemed.`}</Text>
      </Column>
    );
  }
  return (
    <RewardProgress
      balance={card.balance}
      threshold={card.pointsRewardThreshold}
      rewardName={card.rewardDescription}
      visitsToGo={card.visitsToGo}
    />
  );
}
