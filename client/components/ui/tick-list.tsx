import { t } from '@lingui/core/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, useTheme } from '@/theme';
import { Button } from './button';
import {
  type ListOption,
  matching,
  MoreToFind,
  MOST_SHOWN,
  OptionWords,
  SEARCHED_FROM,
} from './list-sheet';
import { SearchField } from './search-field';
import { Column } from './stack';
import { Touchable } from './touchable';

interface Props {
  options: readonly ListOption[];
  value: readonly string[];
  onChange: (ticked: string[]) => void;
}

/** Any number of choices from a list, with a search field if it is long. */
export function TickList({ options, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const found = matching(options, search);
  const ticked = new Set(value);
  const hasAll = found.every((option) => ticked.has(option.value));

  function set(some: readonly ListOption[], on: boolean): void {
    const next = new Set(value);
    for (const option of some) next[on ? 'add' : 'delete'](option.value);
    onChange([...next]);
  }

  return (
    <Column gap="xs">
      {options.length >= SEARCHED_FROM && (
        <SearchField
          label={t`Search`}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length > 1 && (
        <Button
          compact
          variant="plain"
          label={hasAll ? t`Untick all` : t`Tick all`}
          style={styles.all}
          onPress={() => set(found, !hasAll)}
        />
      )}
      {found.slice(0, MOST_SHOWN).map((option) => {
        const on = ticked.has(option.value);
        const Box = on ? SquareCheck : Square;
        return (
          <Touchable
            key={option.value}
            role="checkbox"
            aria-checked={on}
            aria-label={option.label}
            accessibilityHint={option.hint}
            style={styles.option}
            onPress={() => set([option], !on)}
          >
            <Box size={24} color={on ? colors.accent : colors.muted} />
            <OptionWords {...option} />
          </Touchable>
        );
      })}
      <MoreToFind found={found.length} />
    </Column>
  );
}

const styles = StyleSheet.create({
  all: { alignSelf: 'flex-end' },
  option: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
