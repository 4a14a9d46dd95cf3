import type { PointsMonth } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { asLabel, formatCalendarDate, formatNumber } from '@/services/format';
import { useStyles } from './month-chart-styles';

/** As many as leave each month wide enough for a thumb. */
const MONTHS_SHOWN = 6;
const SERIES = ['earned', 'redeemed'] as const;

function nameOf({ month }: PointsMonth, style: 'month' | 'monthShort'): string {
  return asLabel(formatCalendarDate(`${month}-01`, style));
}

function figureOf(month: PointsMonth, series: (typeof SERIES)[number]): string {
  const points = formatNumber(month[series]);
  return series === 'earned' ? t`${points} earned` : t`${points} redeemed`;
}

/** Points earned and redeemed, a pair of bars a month. The chosen month's figures are the legend. */
export function MonthChart({
  months,
}: {
  months: PointsMonth[];
}): ReactElement | null {
  const styles = useStyles();
  const last = months.length - 1;
  const [chosen, setChosen] = useState(last);
  const current = months[chosen];
  if (!current) return null;
  const first = chosen - (chosen % MONTHS_SHOWN);
  const tallest = Math.max(
    1,
    ...months.flatMap(({ earned, redeemed }) => [earned, redeemed]),
  );
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <Column grow>
          <Text variant="strong">{nameOf(current, 'month')}</Text>
        </Column>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t`Earlier month`}
          disabled={chosen === 0}
          onPress={() => setChosen(chosen - 1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t`Later month`}
          disabled={chosen === last}
          onPress={() => setChosen(chosen + 1)}
        />
      </Row>
      <Row wrap style={styles.heading}>
        {SERIES.map((series) => (
          <Row key={series} gap="xs">
            <View style={[styles.swatch, styles[series]]} />
            <Text variant="label">{figureOf(current, series)}</Text>
          </Row>
        ))}
      </Row>
      <View
        role="radiogroup"
        aria-label={t`Points by month`}
        style={styles.plot}
      >
        {months.slice(first, first + MONTHS_SHOWN).map((month, index) => {
          const selected = first + index === chosen;
          const figures = SERIES.map((series) => figureOf(month, series));
          return (
            <Touchable
              key={month.month}
              role="radio"
              aria-checked={selected}
              aria-label={[nameOf(month, 'month'), ...figures].join(', ')}
              onPress={() => setChosen(first + index)}
              style={[styles.month, selected && styles.chosen]}
            >
              <View style={styles.bars}>
                {SERIES.map((series) => (
                  <View
                    key={series}
                    style={[
                      styles.bar,
                      month[series] > 0 && styles[series],
                      { height: `${(100 * month[series]) / tallest}%` },
                    ]}
                  />
                ))}
              </View>
              <Text
                variant="caption"
                centered
                numberOfLines={1}
                color={selected ? 'strong' : 'muted'}
              >
                {nameOf(month, 'monthShort')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
