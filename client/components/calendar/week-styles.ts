import { radius, size, space, themedStyles } from '@/theme';

/** The width of the week grid's column of hours, which the tiles above it leave free. */
export const HOURS_WIDTH = 44;
const TILE_HEIGHT = 64;

export const useStyles = themedStyles(({ colors }) => ({
  month: {
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  monthName: { flexShrink: 1 },
  arrows: { flex: 1, gap: 0, marginLeft: -space.md },
  tiles: { minHeight: TILE_HEIGHT, marginHorizontal: -2 },
  narrowTiles: { marginHorizontal: -space.lg },
  tilesOverGrid: {
    marginLeft: HOURS_WIDTH - space.gutter,
    marginRight: -space.gutter,
  },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  tile: {
    width: '92%',
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  quiet: { backgroundColor: 'transparent' },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  note: { minHeight: 16, fontSize: 10, lineHeight: 16 },
  count: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.slot,
    overflow: 'hidden',
    fontSize: 11,
    textAlign: 'center',
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
  selectedCount: { color: colors.accent, backgroundColor: colors.card },
  grid: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
