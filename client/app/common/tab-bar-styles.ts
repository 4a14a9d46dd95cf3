import { column, space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabs: { ...column, flexDirection: 'row' },
  rail: { width: 104, borderTopWidth: 0, borderRightWidth: 1 },
  railTabs: { gap: space.sm, paddingTop: space.md },
  share: { flex: 1 },
  tab: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  // More than a fifth of a narrow phone.
  longest: { minWidth: 84 },
  count: { top: -6, right: -space.md },
  label: { fontSize: 11 },
}));
