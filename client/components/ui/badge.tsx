import type { Appointment } from '@barbershop/core/contract/appointments';
import { shownStatus, statusWord } from '@barbershop/core/status';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '@/hooks/clock';
import { radius, space, STATUS_TONES, type Tone, useTheme } from '@/theme';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: Props): ReactElement {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        {Icon && <Icon size={14} color={text} />}
        <Text variant="caption" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusBadge({ visit }: { visit: Appointment }): ReactElement {
  const status = useClock((now) => shownStatus(visit, now));
  return <Badge label={statusWord(status)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
