import { StyleSheet } from 'react-native';
import { column, ON_GRADIENT, radius, size, space } from '@/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    gap: space.xl,
    padding: space.xl,
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
  mark: { width: 132, height: 132 },
  smallMark: { width: 72, height: 72 },
  name: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  strong: { color: ON_GRADIENT.strong },
  soft: { flexShrink: 1, color: ON_GRADIENT.soft },
  promises: { maxWidth: '100%' },
  disc: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: ON_GRADIENT.veil,
  },
  more: { justifyContent: 'space-around' },
  bare: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  signIn: {
    minHeight: size.control,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: ON_GRADIENT.veil,
  },
});
