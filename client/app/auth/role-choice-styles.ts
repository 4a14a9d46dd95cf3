import { StyleSheet } from 'react-native';
import { ON_GRADIENT, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  card: {
    minHeight: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radius.sheet,
  },
  disc: {
    padding: space.md,
    borderRadius: radius.round,
    backgroundColor: ON_GRADIENT.veil,
  },
  title: { fontSize: 20, lineHeight: 26, color: ON_GRADIENT.strong },
  hint: { color: ON_GRADIENT.strong },
});
