import { readLength } from '@barbershop/core/clock-time';
import { serviceDetails } from '@barbershop/core/contract/services';
import { fault } from '@barbershop/core/language/phrase';
import { readPrice } from '@barbershop/core/money';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import * as z from 'zod';
import type { FieldProps } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { formatDuration, formatMoney } from '@/services/format';

/** How a typed price will be saved, or null if it cannot be read. */
export function priceReadAs(typed: string, currency: string): string | null {
  const read = readPrice(typed, currency);
  return 'cents' in read ? formatMoney(read.cents, currency) : null;
}

export function typedPrice(currency: string): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const read = readPrice(typed, currency);
    if ('cents' in read) return read.cents;
    context.addIssue({ code: 'custom', message: read.problem });
    return z.NEVER;
  });
}

/** An empty field means that the usual amount stands. */
export function unlessEmpty(
  typed: z.ZodType<number, string>,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typed.optional());
}

export const typedLength = z
  .string()
  .transform(readLength)
  .pipe(z.number(fault('Enter a length such as 30 or 1h30')))
  .pipe(serviceDetails.shape.durationMin);

export function lengthReadAs(typed: string): string | null {
  const minutes = readLength(typed);
  return minutes && String(minutes) !== typed ? formatDuration(minutes) : null;
}

interface Props<Values extends FieldValues, Clean> extends FieldProps {
  control: Control<Values, unknown, Clean>;
  name: Path<Values>;
  currency: string;
}

export function PriceField<Values extends FieldValues, Clean>({
  currency,
  label,
  ...field
}: Props<Values, Clean>): ReactElement {
  return (
    <FormField
      label={`${label} (${currency})`}
      inputMode="decimal"
      read={(typed) => priceReadAs(typed, currency)}
      {...field}
    />
  );
}
