import {
  serviceDetails,
  type Service,
} from '@barbershop/core/contract/services';
import { priceText, readPrice } from '@barbershop/core/money';
import * as z from 'zod';
import { typedCount } from '@/services/typed-count';

export type ServiceTerms = z.output<typeof serviceDetails>;
export type TypedTerms = Record<keyof ServiceTerms, string>;

export const NEW_SERVICE: TypedTerms = {
  name: '',
  durationMin: '30',
  priceCents: '',
  points: '10',
};

export function typedTerms(service: Service, currency: string): TypedTerms {
  return {
    name: service.name,
    durationMin: String(service.durationMin),
    priceCents: priceText(service.priceCents, currency),
    points: String(service.points),
  };
}

/** Reads a service as typed, then checks it as the server will. */
export function serviceForm(
  currency: string,
): z.ZodType<ServiceTerms, TypedTerms> {
  const { name, durationMin, priceCents, points } = serviceDetails.shape;
  const price = z.string().transform((typed, context) => {
    const read = readPrice(typed, currency);
    if ('cents' in read) return read.cents;
    context.addIssue({ code: 'custom', message: read.problem });
    return z.NEVER;
  });
  return z.object({
    name,
    durationMin: typedCount('Duration').pipe(durationMin),
    // The contract's message counts in the minor unit, which nobody types.
    priceCents: price.refine(
      (cents) => priceCents.safeParse(cents).success,
      'This price is too high',
    ),
    points: typedCount('Points').pipe(points),
  });
}
