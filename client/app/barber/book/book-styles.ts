import { size, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(() => ({
  summary: { justifyContent: 'space-between' },
  match: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
}));
