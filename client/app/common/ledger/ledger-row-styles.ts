import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  title: { flexShrink: 1 },
  amounts: { alignItems: 'flex-end' },
  undone: { textDecorationLine: 'line-through' },
});
