import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Touchable } from './touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card a button, so it may hold no other. */
  onPress?: () => void;
  label?: string;
  /** Makes a pressable card one choice among several. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  selected,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={look}
    >
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  rows: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
