import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  card: { padding: space.md, gap: 0 },
  // Lines the button's icon up with the text above it.
  action: { alignSelf: 'flex-start', marginLeft: 35, marginBottom: -space.sm },
  title: { flexShrink: 1 },
  amounts: { alignItems: 'flex-end' },
  undone: { textDecorationLine: 'line-through' },
});
