import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  ON_GRADIENT,
  radius,
  size,
  space,
  themedStyles,
  useTheme,
  type Tone,
} from '@/theme';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Labelled {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
}

function RowLabel({ label, hint, icon, tone }: Labelled): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column grow>
        <Text color={tone === 'danger' ? tone : 'strong'}>{label}</Text>
        {Boolean(hint) && <Text variant="small">{hint}</Text>}
      </Column>
    </>
  );
}

export function MenuRow({
  onPress,
  trailing,
  spokenLabel,
  ...row
}: Labelled & {
  onPress: () => void;
  spokenLabel?: string;
  trailing?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={spokenLabel ?? row.label}
      accessibilityHint={row.hint}
      onPress={onPress}
      disabled={row.disabled}
      style={styles.row}
    >
      <RowLabel {...row} />
      {trailing}
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

/** The whole row is the switch, which gives a thumb more to hit. */
export function ToggleRow({
  value,
  onChange,
  ...row
}: Labelled & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={row.label}
      accessibilityHint={row.hint}
      onPress={() => onChange(!value)}
      disabled={row.disabled}
      style={styles.row}
    >
      <RowLabel {...row} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

interface InfoProps {
  icon: LucideIcon;
  label?: string;
  /** Text, or elements of your own. */
  children: ReactNode;
  trailing?: ReactNode;
}

export function InfoRow({
  icon: Icon,
  label,
  children,
  trailing,
}: InfoProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={20} color={colors.muted} />
      <Column grow>
        {Boolean(label) && <Text variant="caption">{label}</Text>}
        {typeof children === 'string' ? (
          <Text color="strong">{children}</Text>
        ) : (
          children
        )}
      </Column>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: ON_GRADIENT.strong,
  },
}));
