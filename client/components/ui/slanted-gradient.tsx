import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';

const CORNERS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A gradient from corner to corner, in the role's colours unless given others. */
export function SlantedGradient(
  props: Partial<LinearGradientProps>,
): ReactElement {
  return (
    <LinearGradient colors={useTheme().gradient} {...CORNERS} {...props} />
  );
}
