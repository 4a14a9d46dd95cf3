import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type, useTheme, type Tone } from '@/theme';

type Variant = keyof typeof type;
type Ink = 'strong' | 'body' | 'muted' | 'onAccent';

interface Props extends TextProps {
  variant?: Variant;
  color?: Ink | Tone;
  centered?: boolean;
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
  style,
  ...rest
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const level = HEADING_LEVELS[variant];
  const ink = color in tones ? tones[color as Tone].text : colors[color as Ink];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={level ? 1.5 : 2}
      style={[
        type[variant],
        { color: ink },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
