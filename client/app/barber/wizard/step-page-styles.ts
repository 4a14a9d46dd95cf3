import { radius, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ colors }) => ({
  dot: {
    flex: 1,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  reached: { backgroundColor: colors.accent },
  question: { marginTop: space.sm },
}));
