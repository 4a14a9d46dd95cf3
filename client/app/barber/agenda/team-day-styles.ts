import { space, themedStyles } from '@/theme';

export const AXIS_WIDTH = 56;
export const LEAST_COLUMN_WIDTH = 104;
export const HOUR_HEIGHT = 112;

export const useStyles = themedStyles(({ colors, tones }) => ({
  band: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  names: {
    paddingLeft: AXIS_WIDTH,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  name: { padding: space.sm },
  grid: { flexDirection: 'row', backgroundColor: colors.card },
  axis: { width: AXIS_WIDTH },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingLeft: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  hourName: { fontSize: 10 },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
  column: { borderLeftWidth: 1, borderColor: colors.divider },
  block: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingHorizontal: space.xs,
    paddingTop: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  visit: { borderLeftWidth: 3 },
  // Wider than any block, so that a long name is cut off and does not wrap.
  words: { width: 1000 },
  free: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  off: { backgroundColor: tones.neutral.fill },
}));
