import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  sides: { flex: 1, justifyContent: 'space-between' },
  when: { flexShrink: 1 },
  ranges: { textAlign: 'right' },
});
