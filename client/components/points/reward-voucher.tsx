import type { PointsCard } from '@barbershop/core/contract/points';
import { isRewardReady, rewardsReady } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/services/format';
import { ON_GRADIENT, radius, space, type } from '@/theme';
import { GradientPanel, onPanel } from './gradient-panel';
import { formatPoints, readyWords } from './points-words';

export function isClaimable(card: PointsCard): boolean {
  return (
    !card.shopClosed && isRewardReady(card.balance, card.pointsRewardThreshold)
  );
}

interface Props {
  card: PointsCard;
  /** Goes above the reward. */
  children?: ReactNode;
}

/** What a customer holds up at the chair. It names them, so the barber can look them up. */
export function RewardVoucher({ card, children }: Props): ReactElement {
  const { balance, pointsRewardThreshold: threshold } = card;
  return (
    <GradientPanel>
      {children}
      <Column gap="xs">
        <Row gap="xs" style={styles.badge}>
          <Gift size={16} color={ON_GRADIENT.ink} />
          <Text variant="label" style={styles.badgeWords}>
            {readyWords(rewardsReady(balance, threshold))}
          </Text>
        </Row>
        <Text style={[type.title, onPanel]}>{card.rewardDescription}</Text>
        <Text variant="small" style={onPanel}>
          {t`You have ${formatPoints(balance)}, and it takes ${formatNumber(threshold)}`}
        </Text>
      </Column>
      <View style={styles.stub}>
        <Text
          variant="label"
          style={onPanel}
        >{t`Show this to your barber to claim it`}</Text>
        <Text variant="small" style={onPanel}>
          {card.customerName}
        </Text>
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    marginBottom: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: ON_GRADIENT.strong,
  },
  badgeWords: { color: ON_GRADIENT.ink },
  stub: {
    paddingTop: space.md,
    borderTopWidth: 2,
    borderColor: ON_GRADIENT.veil,
  },
});
