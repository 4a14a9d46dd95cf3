import { type ClockRange, readFormRange } from '@barbershop/core/clock-time';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  BLANK_RANGE,
  clockText,
  describeRanges,
} from '@/services/format/hours-text';
import { styles } from './range-fields-styles';
import { type RangesForm, readRange } from './ranges-form';

const EDGES = ['startTime', 'endTime'] as const;

/** The From and To of each of a day's blocks. */
export function RangeFields({ form }: { form: RangesForm }): ReactElement {
  // The library changes `errors` in place.
  'use no memo';
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'ranges' });
  const { errors } = useFormState({ control });

  const labels = {
    startTime: t({ message: 'From', context: 'time' }),
    endTime: t`To`,
  };
  const night = useWatch({ control, name: 'ranges' })
    .map((typed) => readRange(typed).nextDay)
    .find(Boolean);

  /** Shows how a time was understood, so that "5" is seen to be the afternoon. */
  function spellOut(index: number, edge: keyof ClockRange): void {
    const time = readFormRange(form.getValues(`ranges.${index}`))[edge];
    if (time) form.setValue(`ranges.${index}.${edge}`, clockText(time));
    if (errors.ranges) void form.trigger();
  }

  return (
    <Column gap="md">
      {fields.map(({ id }, index) => {
        const problems = errors.ranges?.[index];
        const problem = (problems?.startTime ?? problems?.endTime)?.message;

        return (
          <Column key={id} gap="xs">
            <Row gap="sm" style={styles.edges}>
              {EDGES.map((edge) => (
                <FormField
                  key={edge}
                  control={control}
                  name={`ranges.${index}.${edge}`}
                  label={labels[edge]}
                  aria-label={
                    index > 0
                      ? t`${labels[edge]}, block ${index + 1}`
                      : labels[edge]
                  }
                  hideLabel={index > 0}
                  hideError
                  placeholder={index > 0 ? labels[edge] : undefined}
                  autoCapitalize="none"
                  autoCorrect={false}
                  selectTextOnFocus
                  onBlur={() => spellOut(index, edge)}
                  style={styles.edge}
                />
              ))}
              {fields.length > 1 && (
                <Column style={styles.remove}>
                  <IconButton
                    variant="plain"
                    icon={Trash2}
                    label={t`Remove block ${index + 1}`}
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
      {night && (
        <Callout
          message={t`This passes midnight, so it is saved as two blocks. The second is ${describeRanges([night])} on the next day.`}
        />
      )}
      {!errors.ranges && (
        <Text variant="small">{t`Type times such as 9, 13:30 or 5pm.`}</Text>
      )}
      {fields.length < LIMITS.rangesPerDay && (
        <Button
          compact
          variant="outline"
          icon={Plus}
          label={t`Add another block`}
          onPress={() => append(BLANK_RANGE)}
          style={styles.add}
        />
      )}
    </Column>
  );
}
