import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Text } from './text';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A red count on its parent's corner. Shows nothing for 0. */
export function CornerCount({ count, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
