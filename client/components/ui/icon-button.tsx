import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, useTheme } from '@/theme';
import { CornerCount } from './corner-count';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'secondary' | 'outline' | 'plain' | 'danger';
  /** Shown on the corner when above 0. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outline',
  count = 0,
  disabled,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { text, fill } = {
    primary: { text: colors.onAccent, fill: colors.accent },
    secondary: tones.accent,
    outline: { text: colors.strong, fill: colors.card },
    plain: { text: colors.body, fill: 'transparent' },
    danger: tones.danger,
  }[variant];
  const borderColor = variant === 'outline' ? colors.divider : 'transparent';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, { backgroundColor: fill, borderColor }]}
    >
      <Icon color={text} size={22} />
      <CornerCount count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
