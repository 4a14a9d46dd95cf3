import { space, themedStyles } from '@/theme';

export const useStyles = themedStyles(() => ({
  statusLine: { justifyContent: 'space-between' },
  party: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  contact: { paddingVertical: space.md },
  points: { paddingVertical: space.xs, gap: 0 },
  reward: { marginBottom: space.md },
  share: { flexGrow: 1, paddingHorizontal: space.sm },
  weeks: { flexGrow: 1, paddingHorizontal: 2 },
}));
