import { space, themedStyles } from '@/theme';

export const useStyles = themedStyles(({ shadow }) => ({
  map: { minHeight: 220, maxHeight: 360 },
  overMap: {
    position: 'absolute',
    top: space.sm,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  searchHere: { boxShadow: shadow },
  grow: { flex: 1 },
  sides: { flex: 1, flexDirection: 'row' },
  listSide: { width: 420 },
  mapSide: {
    gap: space.lg,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
  },
}));
