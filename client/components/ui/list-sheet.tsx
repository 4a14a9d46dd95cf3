import { holdsEveryWord } from '@barbershop/core/typed-text';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles, useTheme } from '@/theme';
import { EmptyState } from './empty-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListOption<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
}

interface Props<Value extends string> {
  title: string;
  /** The likeliest first, since a long list shows only its start until it is searched. */
  options: readonly ListOption<Value>[];
  value: Value | null;
  onChoose: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export const SEARCHED_FROM = 9;
export const MOST_SHOWN = 40;

export function matching<Option extends ListOption>(
  options: readonly Option[],
  search: string,
): Option[] {
  return options.filter(({ label, hint }) =>
    holdsEveryWord([label, hint].join(' '), search),
  );
}

export function OptionWords({ label, hint }: ListOption): ReactElement {
  return (
    <Column grow>
      <Text color="strong">{label}</Text>
      {Boolean(hint) && <Text variant="small">{hint}</Text>}
    </Column>
  );
}

export function MoreToFind({ found }: { found: number }): ReactElement | null {
  const more = found - MOST_SHOWN;
  return more > 0 ? (
    <Text variant="small" centered>{t`Search to find ${more} more`}</Text>
  ) : null;
}

/** One choice from a list, with a search field if it is long. */
export function ListSheet<Value extends string>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [search, setSearch] = useState('');
  const long = options.length >= SEARCHED_FROM;
  const found = matching(options, search).sort((a, b) =>
    long ? Number(b.value === value) - Number(a.value === value) : 0,
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={long}
      header={
        long && (
          <SearchField
            label={t`Search`}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      {found.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t`Nothing matches`}
          hint={t`Check the spelling, or try fewer words.`}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            accessibilityHint={option.hint}
            style={styles.option}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          >
            <OptionWords {...option} />
            {option.value === value && (
              <Check size={20} color={colors.accent} />
            )}
          </Touchable>
        ))}
      </View>
      <MoreToFind found={found.length} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  option: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
