import type { ClockRange } from '@barbershop/core/clock-time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme';
import { styles } from './hours-card-styles';
import { describeRanges } from '@/services/format/hours-text';

interface Props {
  /** A weekday, a date or a range of dates. */
  when: string;
  ranges: readonly ClockRange[];
  onPress: () => void;
}

export function HoursCard({ when, ranges, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card label={`${when}, ${describeRanges(ranges)}`} onPress={onPress}>
      <Row gap="xs" style={styles.line}>
        <Row gap="xs" wrap style={styles.sides}>
          <Text variant="strong" style={styles.when}>
            {when}
          </Text>
          <Text
            variant="label"
            color={ranges.length > 0 ? 'accent' : 'muted'}
            style={styles.ranges}
          >
            {describeRanges(ranges, '\n')}
          </Text>
        </Row>
        <ChevronRight size={20} color={colors.muted} />
      </Row>
    </Card>
  );
}
