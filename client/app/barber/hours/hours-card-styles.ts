import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  sides: { flex: 1, justifyContent: 'space-between' },
  when: { flexShrink: 0, maxWidth: '60%' },
  ranges: { flex: 1, textAlign: 'right' },
});
