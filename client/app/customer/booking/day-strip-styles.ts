import { radius, space, themedStyles } from '@/theme';

export const TILE_WIDTH = 60;

export const useStyles = themedStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  tiles: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  tile: {
    width: TILE_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  unavailable: { borderColor: colors.divider, backgroundColor: colors.page },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  number: { fontSize: 20, lineHeight: 26 },
}));
