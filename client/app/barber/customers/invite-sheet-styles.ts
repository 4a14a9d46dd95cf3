import { radius, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ colors }) => ({
  ticket: {
    gap: space.sm,
    paddingVertical: space.gutter,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 2 },
}));
