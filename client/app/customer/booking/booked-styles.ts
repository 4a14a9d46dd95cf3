import { StyleSheet } from 'react-native';
import { space } from '@/theme';

export const styles = StyleSheet.create({
  outcome: { alignItems: 'center', paddingBottom: space.sm },
});
