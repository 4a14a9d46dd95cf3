import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { formatDuration, formatMoney } from '@/services/format';
import { counted } from '@/services/format/counts';
import { useStyles } from './agenda-styles';
import { type DayPlan, sumsOf } from './day-plan';

/** The count, booked time and takings of some days. Nothing, where they hold no appointment. */
export function TotalsLine({ days }: { days: DayPlan[] }): ReactElement | null {
  const styles = useStyles();
  const { currency } = useOwnShop();
  const { count, bookedMin, takenCents, expectedCents } = sumsOf(days);
  if (count === 0) return null;
  const taken = t`${formatMoney(takenCents, currency)} taken`;
  const expected = formatMoney(expectedCents, currency);
  const takings =
    takenCents === expectedCents
      ? taken
      : takenCents === 0
        ? t`${expected} expected`
        : t`${taken} of ${expected}`;
  return (
    <View style={styles.totals}>
      <Text variant="small">
        {counted.appointments(count)} · {formatDuration(bookedMin)}
      </Text>
      <Text variant="label">{takings}</Text>
    </View>
  );
}
