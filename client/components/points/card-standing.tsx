import type { PointsCard } from '@barbershop/core/contract/points';
import { isRewardReady } from '@barbershop/core/points';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ON_GRADIENT, radius, space } from '@/theme';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { formatPoints } from './points-words';
import { RewardProgress } from './reward-progress';

export function isClaimable(card: PointsCard): boolean {
  return (
    !card.shopClosed && isRewardReady(card.balance, card.pointsRewardThreshold)
  );
}

interface Props {
  card: PointsCard;
  onGradient?: boolean;
}

/** Where a card stands: its progress, or what was left on it when its shop closed. */
export function CardStanding({ card, onGradient }: Props): ReactElement {
  if (card.shopClosed) {
    return (
      <Column>
        <Text variant="strong">{formatPoints(card.balance)}</Text>
        <Text variant="small">
          This shop has closed, so its points can no longer be redeemed.
        </Text>
      </Column>
    );
  }
  return (
    <RewardProgress
      balance={card.balance}
      threshold={card.pointsRewardThreshold}
      rewardName={card.rewardDescription}
      visitsToGo={card.visitsToGo}
      onGradient={onGradient}
    />
  );
}

/** Tells the customer how to get a reward that is ready. It lies on a gradient. */
export function ClaimHint(): ReactElement {
  return (
    <Row style={styles.hint}>
      <Gift size={20} color={ON_GRADIENT.ink} />
      <Text variant="label" style={styles.words}>
        Show this to your barber to claim it
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    padding: space.md,
    borderRadius: radius.slot,
    backgroundColor: ON_GRADIENT.strong,
  },
  words: { flexShrink: 1, color: ON_GRADIENT.ink },
});
