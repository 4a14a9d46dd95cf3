import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';

export const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  tick: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  name: { paddingVertical: space.md },
  terms: { alignItems: 'flex-start', paddingBottom: space.lg },
  price: { flex: 3 },
  minutes: { flex: 2 },
});
