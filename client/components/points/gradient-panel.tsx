import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ON_GRADIENT, radius, space, useTheme } from '@/theme';
import { SlantedGradient } from '@/components/ui/slanted-gradient';

/** A card in the role's gradient. Its text takes `onPanel`. */
export function GradientPanel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { gradient } = useTheme();
  return (
    <SlantedGradient style={[styles.panel, { backgroundColor: gradient[1] }]}>
      {children}
    </SlantedGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  ink: { color: ON_GRADIENT.strong },
});

export const onPanel = styles.ink;
