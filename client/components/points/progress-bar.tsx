import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/services/format';
import { radius, useTheme } from '@/theme';
import { formatPoints } from './points-words';

interface Props {
  balance: number;
  threshold: number;
  thin?: boolean;
}

export function ProgressBar({ balance, threshold, thin }: Props): ReactElement {
  const { colors } = useTheme();
  const reached = Math.min(balance, threshold);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`${formatNumber(balance)} of ${formatPoints(threshold)}`}
      aria-valuemin={0}
      aria-valuemax={threshold}
      aria-valuenow={reached}
      style={[
        styles.track,
        { height: thin ? 6 : 10, backgroundColor: colors.divider },
      ]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${(100 * reached) / threshold}%`,
            backgroundColor: colors.accent,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
