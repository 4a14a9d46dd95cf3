import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/theme';
import { styles } from './service-choice-styles';
import type { ChosenServices, ServiceRow, TypedRows } from './service-rows';

interface Props {
  control: Control<TypedRows, unknown, ChosenServices>;
  index: number;
  row: ServiceRow;
  currency: string;
  onRemove: () => void;
}

/** A preset to tick, or a service of the barber's own, with its price and duration. */
export function ServiceChoice({
  control,
  index,
  row,
  currency,
  onRemove,
}: Props): ReactElement {
  const { colors } = useTheme();
  const {
    field: { value: ticked, onChange },
  } = useController({ control, name: `services.${index}.ticked` });
  const [justTicked, setJustTicked] = useState(false);
  const Box = ticked ? SquareCheck : Square;
  const name = row.own ? `service ${index + 1}` : row.name;
  return (
    <Card selected={ticked} style={styles.card}>
      {row.own ? (
        <FormField
          control={control}
          name={`services.${index}.name`}
          label="Name"
          aria-label={`Name of ${name}`}
          autoComplete="off"
          style={styles.name}
          trailing={
            <IconButton
              variant="plain"
              icon={Trash2}
              label={`Remove ${name}`}
              onPress={onRemove}
            />
          }
        />
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={name}
          onPress={() => {
            setJustTicked(true);
            onChange(!ticked);
          }}
          style={styles.tick}
        >
          <Box size={24} color={ticked ? colors.accent : colors.muted} />
          <Column grow>
            <Text variant="strong">{name}</Text>
          </Column>
        </Touchable>
      )}
      {ticked && (
        <Row style={styles.terms}>
          <FormField
            control={control}
            name={`services.${index}.priceCents`}
            label={`Price (${currency})`}
            aria-label={`Price of ${name}`}
            inputMode="decimal"
            autoFocus={justTicked}
            style={styles.price}
          />
          <FormField
            control={control}
            name={`services.${index}.durationMin`}
            label="Minutes"
            aria-label={`Minutes for ${name}`}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.minutes}
          />
        </Row>
      )}
    </Card>
  );
}
