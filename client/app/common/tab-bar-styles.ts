import { column, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { ...column, flexDirection: 'row' },
  // Equal shares, except that a long label takes what it needs on a narrow phone.
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 56,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  count: { top: -6, right: -space.md },
  label: { fontSize: 11 },
}));
