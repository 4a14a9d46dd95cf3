import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

export const styles = StyleSheet.create({
  edges: { alignItems: 'flex-end' },
  tops: { alignItems: 'flex-start' },
  edge: { flex: 1 },
  remove: {
    height: size.control,
    justifyContent: 'center',
    marginLeft: -space.sm,
    marginRight: -space.md,
  },
  add: { alignSelf: 'flex-start' },
});
