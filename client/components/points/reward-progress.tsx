import { isRewardReady } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/services/format';
import { type } from '@/theme';
import { formatPoints, outlookWords } from './points-words';
import { ProgressBar } from './progress-bar';

interface Props {
  balance: number;
  threshold: number;
  rewardName?: string;
  visitsToGo?: number | null;
  /** One line over a thin bar, for a card about something else. */
  compact?: boolean;
}

export function RewardProgress({
  balance,
  threshold,
  rewardName,
  visitsToGo,
  compact,
}: Props): ReactElement {
  const ready = isRewardReady(balance, threshold);
  const outlook = outlookWords(balance, threshold, visitsToGo);
  const target = t`of ${formatPoints(threshold)}`;

  if (compact) {
    const standing = ready ? outlook : `${formatNumber(balance)} ${target}`;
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

  return (
    <Column gap="sm">
      <Row wrap gap="sm" style={styles.figures}>
        <Text color="strong" style={type.display}>
          {formatNumber(balance)}
        </Text>
        <Text variant="small">{target}</Text>
      </Row>
      <ProgressBar balance={balance} threshold={threshold} />
      <Column>
        {Boolean(rewardName) && (
          <Text variant="label" color="strong">
            {rewardName}
          </Text>
        )}
        <Text variant="small" color={ready ? 'accent' : 'muted'}>
          {outlook}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
});
