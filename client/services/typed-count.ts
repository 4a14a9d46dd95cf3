import * as z from 'zod';

const WHOLE = /^(\d+|[1-9]\d{0,2}([,.'\s]\d{3})+)$/;

/** A count as people type it: `50`, `+50`, `1,000` or `1 000`. Anything else is not a whole number. */
export function typedCount(label: string): z.ZodType<number, string> {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize('NFKC')
        .trim()
        .replace(/^\+\s*/, ''),
    )
    .min(1, { error: `${label} is required`, abort: true })
    .regex(/^[^-−]/, { error: `${label} cannot be negative`, abort: true })
    .regex(WHOLE, `${label} must be a whole number`)
    .transform((text) => Number(text.replace(/\D/g, '')));
}
