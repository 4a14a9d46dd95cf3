import { radius, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ colors, tones }) => ({
  card: { gap: 0, padding: space.sm, paddingTop: space.xs },
  heading: { paddingLeft: space.sm },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
  earned: { backgroundColor: colors.accent },
  redeemed: { backgroundColor: tones.info.text },
  plot: { flexDirection: 'row', marginTop: space.md },
  month: {
    flex: 1,
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.slot,
  },
  chosen: { backgroundColor: tones.neutral.fill },
  bars: {
    height: 88,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: {
    width: 14,
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.outline,
  },
}));
