import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/theme';

export const styles = StyleSheet.create({
  hero: { aspectRatio: 16 / 9, borderRadius: radius.sheet },
  heroOfInitials: { height: 120, borderRadius: radius.sheet },
  action: { flexGrow: 1, paddingHorizontal: space.md },
  service: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  hoursLine: { alignItems: 'flex-start', justifyContent: 'space-between' },
  hoursDay: { flexShrink: 1 },
  hoursRanges: { textAlign: 'right' },
  faces: { alignItems: 'flex-start' },
  map: { height: 160 },
  book: { flex: 1 },
});
