import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { tapFeedback } from '@/services/device/haptics';
import {
  ON_GRADIENT,
  radius,
  type Shade,
  size,
  space,
  type Theme,
  useTheme,
} from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

type Variant =
  | 'primary'
  | 'secondary'
  | 'outline'
  | 'plain'
  | 'danger'
  | 'destructive'
  | 'onGradient';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** `danger` is red on a tint; `destructive` is solid red, for the last step. */
  variant?: Variant;
  icon?: LucideIcon;
  /** 44 high in place of 56. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function shadesOf({ colors, tones }: Theme): Record<Variant, Shade> {
  return {
    primary: { text: colors.onAccent, fill: colors.accent },
    secondary: tones.accent,
    outline: { text: colors.strong, fill: colors.card },
    plain: { text: colors.accent, fill: 'transparent' },
    danger: tones.danger,
    destructive: { text: colors.onAccent, fill: colors.danger },
    onGradient: { text: ON_GRADIENT.ink, fill: ON_GRADIENT.strong },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  compact,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { text, fill } = shadesOf(theme)[variant];
  const borderColor =
    { outline: theme.colors.outline, secondary: text }[variant as string] ??
    'transparent';
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-label={t`Working`} />
      ) : (
        Icon && <Icon color={text} size={compact ? 18 : 20} />
      )}
      <Text
        variant="strong"
        centered
        narrow={compact}
        style={[styles.label, compact && styles.compactLabel, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14, lineHeight: 20 },
});
