import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  formatShopClock,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { radius, size, space, themedStyles } from '@/theme';

interface Props<Slot> {
  slots: readonly Slot[];
  /** The `startAt` of the chosen slot. */
  value: string | null | undefined;
  onChange: (slot: Slot) => void;
  disabled?: boolean;
}

export function SlotGrid<
  Slot extends { startAt: string; shopOffsetMin: number },
>({ slots, value, onChange, disabled }: Props<Slot>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t`Free times`} style={styles.grid}>
      {/* Keyed by place, so that another day rewords the cells and need not make new ones. */}
      {slots.map((slot, place) => {
        const { startAt, shopOffsetMin } = slot;
        const selected = Date.parse(startAt) === Date.parse(value ?? '');
        const shopTime = formatShopTime(startAt, shopOffsetMin);
        const spoken = [formatTimeOfDay(startAt), shopTime];
        const color = selected ? 'onAccent' : undefined;
        return (
          <View
            key={place}
            style={[styles.cell, shopTime !== null && styles.wideCell]}
          >
            <Touchable
              role="radio"
              disabled={disabled}
              aria-checked={selected}
              aria-label={spoken.filter(Boolean).join(', ')}
              onPress={() => onChange(slot)}
              style={[styles.slot, selected && styles.selected]}
            >
              <Text variant="label" color={color} centered>
                {formatTimeOfDay(startAt)}
              </Text>
              {shopTime && (
                <Text variant="caption" color={color} centered>
                  {formatShopClock(startAt, shopOffsetMin)}
                </Text>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  wideCell: { width: '50%' },
  slot: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.slot,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
