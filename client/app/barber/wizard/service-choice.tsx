import { t } from '@lingui/core/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { lengthReadAs, PriceField } from '@/components/shops/price-field';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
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
  const name = row.own ? t`service ${index + 1}` : row.name;
  return (
    <Card selected={ticked} style={styles.card}>
      {row.own ? (
        <FormField
          control={control}
          name={`services.${index}.name`}
          label={t`Name`}
          aria-label={t`Name of ${name}`}
          autoComplete="off"
          style={styles.name}
          trailing={
            <IconButton
              variant="plain"
              icon={Trash2}
              label={t`Remove ${name}`}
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
          <PriceField
            control={control}
            name={`services.${index}.priceCents`}
            label={t`Price`}
            currency={currency}
            aria-label={t`Price of ${name}`}

            autoFocus={justTicked}
            style={styles.price}
          />
          <FormField
            control={control}
            name={`services.${index}.durationMin`}
            label={t`Minutes`}
            read={lengthReadAs}
            aria-label={t`Minutes for ${name}`}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.minutes}
          />
        </Row>
      )}
    </Card>
  );
}
