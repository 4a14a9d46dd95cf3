import { StyleSheet } from 'react-native';
import { ON_GRADIENT, radius, space } from '@/theme';

export const styles = StyleSheet.create({
  next: { gap: space.xs, padding: space.lg, borderRadius: radius.sheet },
  nextTop: { justifyContent: 'space-between' },
  nextTime: { color: ON_GRADIENT.strong, fontSize: 22, lineHeight: 28 },
  bright: { color: ON_GRADIENT.strong },
  soft: { color: ON_GRADIENT.soft },
  lastVisit: { flexBasis: 140 },
  flush: { paddingHorizontal: 0 },
  shopLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
