export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};
export const radius = { slot: 8, card: 12, sheet: 16, chip: 20, round: 999 };
export const size = {
  target: 44,
  control: 56,
  tabBar: 58,
  column: 640,
  wide: 900,
};

/** Fills a phone, and is a centred column in a wide window. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} as const;
