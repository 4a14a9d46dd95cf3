import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  byTone,
  NARROW_TEXT_SCALE,
  themedStyles,
  type,
  type Tone,
} from '@/theme';

type Variant = keyof typeof type;
type Ink = 'strong' | 'body' | 'muted' | 'onAccent';

interface Props extends TextProps {
  variant?: Variant;
  color?: Ink | Tone;
  centered?: boolean;
  /** In a place that cannot grow, where large text would break its words apart. */
  narrow?: boolean;
}

const USUAL_INK: Record<Variant, Ink> = {
  display: 'strong',
  title: 'strong',
  section: 'strong',
  strong: 'strong',
  body: 'body',
  label: 'body',
  small: 'muted',
  caption: 'muted',
};
const HEADING_LEVELS: Partial<Record<Variant, number>> = {
  display: 1,
  title: 1,
  section: 2,
};

export function Text({
  variant = 'body',
  color = USUAL_INK[variant],
  centered,
  narrow,
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={narrow ? NARROW_TEXT_SCALE : level ? 1.5 : 2}
      style={[styles[variant], inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

// In a browser a sheet's styles become classes, which cost far less to draw than inline ones.
const styles = StyleSheet.create({
  ...type,
  centered: { textAlign: 'center' },
});

const useInks = themedStyles(({ colors, tones }) => ({
  strong: { color: colors.strong },
  body: { color: colors.body },
  muted: { color: colors.muted },
  onAccent: { color: colors.onAccent },
  ...byTone(tones, ({ text }) => ({ color: text })),
}));
