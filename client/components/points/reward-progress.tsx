import { isRewardReady } from '@barbershop/core/points';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type } from '@/theme';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { onPanel } from './gradient-panel';
import { formatPoints, outlookWords } from './points-words';
import { ProgressBar } from './progress-bar';

interface Props {
  balance: number;
  threshold: number;
  rewardName?: string;
  visitsToGo?: number | null;
  /** One line over a thin bar, for a card about something else. */
  compact?: boolean;
  /** For the full form on a gradient. */
  onGradient?: boolean;
}

export function RewardProgress({
  balance,
  threshold,
  rewardName,
  visitsToGo,
  compact,
  onGradient,
}: Props): ReactElement {
  const ready = isRewardReady(balance, threshold);
  const outlook = outlookWords(balance, threshold, visitsToGo);
  const target = `of ${formatPoints(threshold)}`;

  if (compact) {
    const standing = ready ? outlook : `${balance.toLocaleString()} ${target}`;
    return (
      <Column gap="xs">
        <Text
          variant="caption"
          color={ready ? 'accent' : 'muted'}
          numberOfLines={2}
        >
          {rewardName ? `${standing} · ${rewardName}` : standing}
        </Text>
        <ProgressBar thin balance={balance} threshold={threshold} />
      </Column>
    );
  }

  const ink = onGradient && onPanel;
  return (
    <Column gap="sm">
      <Row wrap gap="sm" style={styles.figures}>
        <Text color="strong" style={[type.display, ink]}>
          {balance.toLocaleString()}
        </Text>
        <Text variant="small" style={ink}>
          {ready ? (balance === 1 ? 'point' : 'points') : target}
        </Text>
      </Row>
      <ProgressBar
        balance={balance}
        threshold={threshold}
        onGradient={onGradient}
      />
      <Column>
        {Boolean(rewardName) && (
          <Text variant="label" color="strong" style={ink}>
            {rewardName}
          </Text>
        )}
        <Text variant="small" color={ready ? 'accent' : 'muted'} style={ink}>
          {outlook}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
});
