import type { Role, ShownStatus } from '@barbershop/core/status';

/** Text and the tint that it is legible on. */
export interface Shade {
  text: string;
  fill: string;
}

export type Tone =
  'accent' | 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** One style for each tone. */
export function byTone<Style>(
  tones: Record<Tone, Shade>,
  styleOf: (shade: Shade) => Style,
): Record<Tone, Style> {
  return Object.fromEntries(
    Object.entries(tones).map(([tone, shade]) => [tone, styleOf(shade)]),
  ) as Record<Tone, Style>;
}

export const STATUS_TONES: Record<ShownStatus, Tone> = {
  unanswered: 'neutral',
  requested: 'warning',
  confirmed: 'success',
  completed: 'info',
  cancelled: 'danger',
  no_show: 'neutral',
};

export type Gradient = readonly [string, string];

export const GRADIENTS: Record<Role | 'hero', Gradient> = {
  customer: ['#1E3A8A', '#2563EB'],
  barber: ['#064E3B', '#047857'],
  hero: ['#0B1120', '#172554'],
};

/** For what lies on a gradient or a photo, the same in light and dark. */
export const ON_GRADIENT = {
  strong: '#FFFFFF',
  soft: '#E5ECFA',
  veil: 'rgba(255, 255, 255, 0.14)',
  ink: '#111827',
};

export const LIGHT = {
  colors: {
    page: '#F9FAFB',
    card: '#FFFFFF',
    divider: '#E5E7EB',
    outline: '#D1D5DB',
    strong: '#111827',
    body: '#374151',
    muted: '#646B78',
    onAccent: '#FFFFFF',
    scrim: 'rgba(17, 24, 39, 0.5)',
  },
  shadow: '0 1px 3px rgba(17, 24, 39, 0.08)',
  accents: {
    customer: { text: '#2563EB', fill: '#EFF6FF' },
    barber: { text: '#047857', fill: '#F0FDF4' },
  },
  tones: {
    neutral: { text: '#4B5563', fill: '#F3F4F6' },
    info: { text: '#4F46E5', fill: '#EEF2FF' },
    success: { text: '#047857', fill: '#ECFDF5' },
    warning: { text: '#B45309', fill: '#FFFBEB' },
    danger: { text: '#B91C1C', fill: '#FEF2F2' },
  },
};

export const DARK: typeof LIGHT = {
  colors: {
    page: '#0B1120',
    card: '#161E2E',
    divider: '#2B3648',
    outline: '#3F4C63',
    strong: '#F9FAFB',
    body: '#D1D5DB',
    muted: '#9CA3AF',
    onAccent: '#0B1120',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  shadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  accents: {
    customer: { text: '#7DB1FF', fill: '#172554' },
    barber: { text: '#34D399', fill: '#052E24' },
  },
  tones: {
    neutral: { text: '#D1D5DB', fill: '#273142' },
    info: { text: '#A5B4FC', fill: '#1E1B4B' },
    success: { text: '#34D399', fill: '#052E24' },
    warning: { text: '#FBBF24', fill: '#3B2506' },
    danger: { text: '#FCA5A5', fill: '#450A0A' },
  },
};
