import type { LedgerEntry } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Diff from 'lucide-react-native/icons/diff';
import Gift from 'lucide-react-native/icons/gift';
import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDelta } from '@/components/points/points-words';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';
import { formatDay, formatNumber } from '@/services/format';
import { type Tone, useTheme } from '@/theme';
import { styles } from './ledger-row-styles';

function kinds(): Record<
  LedgerEntry['reason'],
  { word: string; icon: LucideIcon; tone: Tone }
> {
  return {
    visit: { word: t`Visit`, icon: Scissors, tone: 'accent' },
    redeem: { word: t`Reward`, icon: Gift, tone: 'info' },
    adjust: { word: t`Adjustment`, icon: Diff, tone: 'neutral' },
  };
}

interface Props {
  entry: LedgerEntry;
  /** A button under the entry. */
  children?: ReactNode;
}

export function LedgerRow({ entry, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { delta } = entry;
  // A card that is a button can hold no other.
  const appointmentId = children ? null : entry.appointmentId;
  const { word, icon, tone } = kinds()[entry.reason];
  const title = entry.note ?? entry.serviceName ?? word;
  const kind = entry.undone ? t`${word}, undone` : word;
  const day = formatDay(entry.createdAt, 'dated');
  const balance = t`Balance ${formatNumber(entry.balanceAfter)}`;
  return (
    <Card
      style={styles.card}
      label={[title, kind, day, formatDelta(delta), balance].join(', ')}
      onPress={
        appointmentId
          ? () => navigation.navigate('Appointment', { appointmentId })
          : undefined
      }
    >
      <Row>
        <IconTile size={36} icon={entry.undoesId ? Undo2 : icon} tone={tone} />
        <Column grow>
          <Row gap="xs">
            <Text variant="label" color="strong" style={styles.title}>
              {title}
            </Text>
            {appointmentId && (
              <View>
                <ChevronRight size={14} color={colors.muted} />
              </View>
            )}
          </Row>
          <Text variant="caption">{`${kind} · ${day}`}</Text>
        </Column>
        <Column style={styles.amounts}>
          <Text
            variant="strong"
            color={delta > 0 ? 'success' : 'strong'}
            style={entry.undone && styles.undone}
          >
            {formatDelta(delta)}
          </Text>
          <Text variant="caption">{balance}</Text>
        </Column>
      </Row>
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  );
}
