import { PixelRatio } from 'react-native';
import {
  byTone,
  NARROW_TEXT_SCALE,
  radius,
  size,
  space,
  themedStyles,
} from '@/theme';

const TIME_WIDTH = 68 * Math.min(PixelRatio.getFontScale(), NARROW_TEXT_SCALE);

export const useStyles = themedStyles(({ colors, shadow, tones }) => ({
  desk: { flex: 1, flexDirection: 'row' },
  panel: { width: 380, borderLeftWidth: 1, borderColor: colors.divider },
  views: { minWidth: 116 },
  today: { paddingHorizontal: space.xs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  line: { flexDirection: 'row', gap: space.sm },
  time: { width: TIME_WIDTH, paddingTop: 10 },
  underEntry: { marginLeft: TIME_WIDTH + space.sm },
  entry: {
    flex: 1,
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.slot,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  entryHead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  marks: { paddingTop: 2 },
  gapLine: { alignItems: 'center' },
  gapTime: { paddingTop: 0 },
  gap: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.slot,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  break: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.slot,
    backgroundColor: tones.neutral.fill,
  },
  nowDot: {
    width: 8,
    height: 8,
    marginRight: -space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  nowRule: { flex: 1, height: 2, backgroundColor: colors.danger },
  fold: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  waiting: { paddingVertical: 0, paddingHorizontal: space.md, gap: 0 },
  asking: {
    borderColor: tones.warning.text,
    backgroundColor: tones.warning.fill,
  },
  waitingAll: { marginBottom: space.md },
  waitingRow: { paddingBottom: space.md },
  waitingWho: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  weekFoot: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  swatch: { width: 8, height: 8, borderRadius: radius.round },
  block: { display: 'flex', flex: 1, alignSelf: 'stretch', paddingTop: 2 },
  bookedBlock: {
    paddingLeft: 2,
    borderLeftWidth: 3,
    fontSize: 11,
    lineHeight: 14,
  },
  freeBlock: {
    justifyContent: 'center',
    textAlign: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    fontSize: 16,
    lineHeight: 18,
  },
}));

export const useToneFills = themedStyles(({ tones }) =>
  byTone(tones, ({ text, fill }) => ({
    backgroundColor: fill,
    borderColor: text,
  })),
);
