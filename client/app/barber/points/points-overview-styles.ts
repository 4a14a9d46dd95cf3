import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flex: 1, minWidth: 'auto' },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
});
