import { unlocksReward } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme';
import { formatPoints } from './points-words';

interface Props {
  /** What the service earns. */
  points: number;
  /** What the customer holds before it. */
  balance: number;
  threshold: number;
}

/** "Earns 10 points, which unlocks your reward". Shows nothing for a service without points. */
export function PointsEarnedHint({
  points,
  balance,
  threshold,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  if (points === 0) return null;
  const unlocks = unlocksReward(balance, points, threshold);
  const Icon = unlocks ? Gift : Sparkles;
  const earns = t`Earns ${formatPoints(points)}`;
  return (
    <Row gap="xs">
      <View>
        <Icon size={14} color={colors.accent} />
      </View>
      <Text variant="caption" color="accent" style={styles.words}>
        {unlocks ? t`${earns}, which unlocks your reward` : earns}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
