import { StyleSheet } from 'react-native';
import { column, space } from '@/theme';

export const styles = StyleSheet.create({
  form: { ...column, maxWidth: 440, gap: space.lg },
  heading: { marginBottom: space.md },
});
