import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import type { MapProps } from './map-props';
import { canShowMap, Surface } from './surface';

export type { Circle, MapPin } from './map-props';
export { canShowMap };

/** Draws nothing where `canShowMap()` is false, so a screen must work without it. */
export function ShopMap({ style, ...map }: MapProps): ReactElement | null {
  const styles = useStyles();
  if (!canShowMap()) return null;
  return (
    <View style={[styles.frame, style]}>
      <Surface {...map} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  frame: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: tones.neutral.fill,
  },
}));
