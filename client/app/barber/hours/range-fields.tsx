import { readClockTime, type ClockRange } from '@barbershop/core/clock-time';
import { dayRanges } from '@barbershop/core/contract/availability';
import { LIMITS } from '@barbershop/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import {
  useFieldArray,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { BLANK_RANGE, clockText } from '@/services/hours-text';
import { styles } from './range-fields-styles';

const rangesForm = z.object({ ranges: dayRanges });
type Ranges = { ranges: ClockRange[] };
export type RangesForm = UseFormReturn<Ranges, unknown, Ranges>;

export function useRangesForm(typed: ClockRange[]): RangesForm {
  return useCheckedForm(rangesForm, {
    ranges: typed.length > 0 ? typed : [BLANK_RANGE],
  });
}

const EDGES = [
  ['startTime', 'From'],
  ['endTime', 'To'],
] as const;

/** The From and To of each of a day's blocks. */
export function RangeFields({ form }: { form: RangesForm }): ReactElement {
  // The library changes `errors` in place.
  'use no memo';
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'ranges' });
  const { errors } = useFormState({ control });

  /** Shows how a time was understood, so that "5" is seen to be the morning. */
  function spellOut(name: `ranges.${number}.${keyof ClockRange}`): void {
    const time = readClockTime(form.getValues(name));
    if (time) form.setValue(name, clockText(time));
    if (errors.ranges) void form.trigger();
  }

  return (
    <Column gap="md">
      {fields.map(({ id }, index) => {
        const problems = errors.ranges?.[index];
        const problem = (problems?.startTime ?? problems?.endTime)?.message;
        const place = index > 0 ? `, block ${index + 1}` : '';
        return (
          <Column key={id} gap="xs">
            <Row gap="sm" style={styles.edges}>
              {EDGES.map(([edge, label]) => (
                <FormField
                  key={edge}
                  control={control}
                  name={`ranges.${index}.${edge}`}
                  label={label}
                  aria-label={label + place}
                  hideLabel={index > 0}
                  hideError
                  placeholder={index > 0 ? label : undefined}
                  autoCapitalize="none"
                  autoCorrect={false}
                  selectTextOnFocus
                  onBlur={() => spellOut(`ranges.${index}.${edge}`)}
                  style={styles.edge}
                />
              ))}
              {fields.length > 1 && (
                <Column style={styles.remove}>
                  <IconButton
                    variant="plain"
                    icon={Trash2}
                    label={`Remove block ${index + 1}`}
                    onPress={() => remove(index)}
                  />
                </Column>
              )}
            </Row>
            {problem && (
              <Text variant="small" color="danger" role="alert">
                {problem}
              </Text>
            )}
          </Column>
        );
      })}
      {!errors.ranges && (
        <Text variant="small">Type times such as 9, 13:30 or 5pm.</Text>
      )}
      {fields.length < LIMITS.rangesPerDay && (
        <Button
          compact
          variant="outline"
          icon={Plus}
          label="Add another block"
          onPress={() => append(BLANK_RANGE)}
          style={styles.add}
        />
      )}
    </Column>
  );
}
