import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ON_GRADIENT, radius, useTheme } from '@/theme';
import { formatPoints } from './points-words';

interface Props {
  balance: number;
  threshold: number;
  onGradient?: boolean;
  thin?: boolean;
}

export function ProgressBar({
  balance,
  threshold,
  onGradient,
  thin,
}: Props): ReactElement {
  const { colors } = useTheme();
  const reached = Math.min(balance, threshold);
  const [track, fill] = onGradient
    ? [ON_GRADIENT.veil, ON_GRADIENT.strong]
    : [colors.divider, colors.accent];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${balance.toLocaleString()} of ${formatPoints(threshold)}`}
      aria-valuemin={0}
      aria-valuemax={threshold}
      aria-valuenow={reached}
      style={[styles.track, { height: thin ? 6 : 10, backgroundColor: track }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${(100 * reached) / threshold}%`, backgroundColor: fill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
