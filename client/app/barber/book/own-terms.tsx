import { priceText } from '@barbershop/core/money';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import {
  lengthReadAs,
  PriceField,
  typedLength,
  typedPrice,
  unlessEmpty,
} from '@/components/shops/price-field';
import { FormField } from '@/components/ui/form-field';
import { Row } from '@/components/ui/stack';
import { useOwnShop } from '@/hooks/own-shop';

export type TypedOwnTerms = Record<'durationMin' | 'priceCents', string>;

/** A length and a price of the barber's own. An empty field leaves the services' in force. */
export function ownTerms(
  currency: string,
): Record<keyof TypedOwnTerms, z.ZodType<number | undefined, string>> {
  return {
    durationMin: unlessEmpty(typedLength),
    priceCents: unlessEmpty(typedPrice(currency)),
  };
}

interface Props<Values extends TypedOwnTerms, Clean> {
  control: Control<Values, unknown, Clean>;
  usual: Record<keyof TypedOwnTerms, number>;
}

export function OwnTermsFields<Values extends TypedOwnTerms, Clean>({
  control,
  usual,
}: Props<Values, Clean>): ReactElement {
  const { currency } = useOwnShop();
  return (
    <Row style={styles.fields}>
      <FormField
        control={control}
        name={'durationMin' as Path<Values>}
        label={t`Minutes`}
        inputMode="numeric"
        placeholder={String(usual.durationMin)}
        read={lengthReadAs}
        style={styles.half}
      />
      <PriceField
        control={control}
        name={'priceCents' as Path<Values>}
        currency={currency}
        label={t`Price`}
        placeholder={priceText(usual.priceCents, currency)}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
