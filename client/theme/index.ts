import type { Role } from '@barbershop/core/status';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  DARK,
  GRADIENTS,
  LIGHT,
  type Gradient,
  type Shade,
  type Tone,
} from './colors';

export * from './colors';
export * from './spacing';
export * from './type';

export interface Theme {
  dark: boolean;
  colors: typeof LIGHT.colors & Record<'accent' | 'tint' | 'danger', string>;
  tones: Record<Tone, Shade>;
  gradient: Gradient;
  /** A `boxShadow` value. */
  shadow: string;
}

function themeOf(palette: typeof LIGHT, role: Role): Theme {
  const accent = palette.accents[role];
  return {
    dark: palette === DARK,
    colors: {
      ...palette.colors,
      accent: accent.text,
      tint: accent.fill,
      danger: palette.tones.danger.text,
    },
    tones: { ...palette.tones, accent },
    gradient: GRADIENTS[role],
    shadow: palette.shadow,
  };
}

const THEMES = {
  customer: {
    light: themeOf(LIGHT, 'customer'),
    dark: themeOf(DARK, 'customer'),
  },
  barber: { light: themeOf(LIGHT, 'barber'), dark: themeOf(DARK, 'barber') },
};

/** Whose colour the screens inside it take. */
export const AccentRole = createContext<Role>('customer');

/** Read from the device once, at the root: otherwise every text would listen for itself. */
export const Scheme = createContext<'light' | 'dark'>('light');

export function useTheme(): Theme {
  return THEMES[useContext(AccentRole)][useContext(Scheme)];
}

/** Makes a `useStyles` hook whose sheet is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme): Styles => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
