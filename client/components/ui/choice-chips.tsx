import type { ReactElement } from 'react';
import { Chip } from './chip';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  nameOf: (option: Value) => string;
  onChange: (option: Value) => void;
  hideLabel?: boolean;
}

/** One choice among a few. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  nameOf,
  onChange,
  hideLabel,
}: Props<Value>): ReactElement {
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option, place) => (
          <Chip
            key={place}
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
