import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, size, space, themedStyles, useTheme } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Left out for a chip that only acts. */
  selected?: boolean;
  /** Whether it is switched by itself, and not as one choice among several. */
  toggles?: boolean;
  icon?: LucideIcon;
  spokenLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  toggles,
  icon: Icon,
  spokenLabel,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const choiceRole = toggles ? 'checkbox' : 'radio';
  const ink = selected ? 'onAccent' : 'body';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected]}
    >
      {Icon && <Icon size={16} color={colors[ink]} />}
      <Text variant="label" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls out to the page's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  rowContent: { gap: space.sm, paddingHorizontal: space.gutter },
}));
