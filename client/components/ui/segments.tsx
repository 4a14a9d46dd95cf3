import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, themedStyles } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ label, count, ...option }) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              narrow
              variant="label"
              centered
              color={selected ? 'accent' : 'body'}
            >
              {count === undefined ? label : `${label} (${count})`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.card - 2,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadow },
}));
