import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  lazy,
  type ReactElement,
  type ReactNode,
  Suspense,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { asLabel, formatCalendarDate } from '@/services/format';
import { firstOfWeek } from '@/services/format/week';
import { useTheme } from '@/theme';
import { MonthPicker } from './month-picker';
import { useStyles } from './week-styles';
import type { WeekTilesProps } from './week-tiles';

const WeekTiles = lazy(async () => ({
  default: (await import('./calendar-views')).WeekTiles,
}));

interface Props extends WeekTilesProps {
  /** Told of the arrows and the month, where `onPick` is told of the tiles. */
  onTurn: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** At the end of the line of arrows. */
  trailing?: ReactNode;
}

/** Seven day tiles under week arrows and the month, which opens to any date. */
export function WeekPicker({
  onTurn,
  minDate,
  maxDate,
  trailing,
  ...tiles
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [jumping, setJumping] = useState(false);
  // Seven tiles of a thumb's width need the gutters too.
  const narrow = useWindowDimensions().width < 360;
  const { date } = tiles;
  const monthName = asLabel(formatCalendarDate(date, 'monthShort'));
  const month = `${monthName} ${date.slice(0, 4)}`;

  function withinReach(wanted: CalendarDate): CalendarDate {
    if (minDate && wanted < minDate) return minDate;
    return maxDate && wanted > maxDate ? maxDate : wanted;
  }

  function arrow(days: number): { disabled: boolean; onPress: () => void } {
    const target = withinReach(dateAfter(date, days));
    return {
      disabled: firstOfWeek(target) === firstOfWeek(date),
      onPress: () => onTurn(target),
    };
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Row style={styles.arrows}>
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t`Previous week`}
            {...arrow(-7)}
          />
          <Touchable
            aria-label={t`${month}, choose a date`}
            onPress={() => setJumping(true)}
            style={styles.month}
          >
            <Text
              variant="strong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.monthName}
            >
              {narrow && trailing ? monthName : month}
            </Text>
            <ChevronDown size={16} color={colors.accent} />
          </Touchable>
          <IconButton
            variant="plain"
            icon={ChevronRight}
            label={t`Next week`}
            {...arrow(7)}
          />
        </Row>
        {trailing}
      </Row>
      <View
        role="radiogroup"
        aria-label={t`Days of the week`}
        style={[
          styles.tiles,
          narrow && styles.narrowTiles,
          tiles.overGrid && styles.tilesOverGrid,
        ]}
      >
        <Suspense>
          <WeekTiles {...tiles} />
        </Suspense>
      </View>
      {jumping && (
        <Sheet title={t`Choose a date`} onClose={() => setJumping(false)}>
          <MonthPicker
            value={date}
            minDate={minDate}
            maxDate={maxDate}
            onChange={(chosen) => {
              setJumping(false);
              onTurn(chosen);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}
