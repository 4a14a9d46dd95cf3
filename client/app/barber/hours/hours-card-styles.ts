import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  line: { marginRight: -space.sm },
  sides: { flex: 1, justifyContent: 'space-between' },
  when: { flexShrink: 1 },
  ranges: { textAlign: 'right' },
});
