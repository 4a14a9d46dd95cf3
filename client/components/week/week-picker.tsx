import { dateAfter, type CalendarDate } from '@barbershop/core/calendar-date';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  lazy,
  Suspense,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCalendarDate } from '@/services/format';
import { firstOfWeek } from '@/services/week';
import { useTheme } from '@/theme';
import { IconButton } from '../icon-button';
import { MonthPicker } from '../month-picker';
import { Sheet } from '../sheet';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useStyles } from './week-styles';
import type { WeekTilesProps } from './week-tiles';

const WeekTiles = lazy(async () => ({
  default: (await import('../calendar-views')).WeekTiles,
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
  const monthName = formatCalendarDate(date, 'monthShort');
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
            label="Previous week"
            {...arrow(-7)}
          />
          <Touchable
            aria-label={`${month}, choose a date`}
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
            label="Next week"
            {...arrow(7)}
          />
        </Row>
        {trailing}
      </Row>
      <View
        role="radiogroup"
        aria-label="Days of the week"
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
        <Sheet title="Choose a date" onClose={() => setJumping(false)}>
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
