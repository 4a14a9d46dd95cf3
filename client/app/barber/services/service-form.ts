import { typedCount } from '@barbershop/core/contract/fields';
import {
  type Service,
  serviceDetails,
} from '@barbershop/core/contract/services';
import { phrase } from '@barbershop/core/language/phrase';
import { priceText } from '@barbershop/core/money';
import type * as z from 'zod';
import { typedLength, typedPrice } from '@/components/shops/price-field';

export type ServiceTerms = Omit<z.output<typeof serviceDetails>, 'priceFrom'>;
export type TypedTerms = Record<
  'name' | 'durationMin' | 'priceCents' | 'points',
  string
> &
  Pick<z.input<typeof serviceDetails>, 'category' | 'description'>;

export const NEW_SERVICE: TypedTerms = {
  name: '',
  durationMin: '30',
  priceCents: '',
  points: '10',
  category: '',
  description: '',
};

export function typedTerms(service: Service, currency: string): TypedTerms {
  return {
    name: service.name,
    durationMin: String(service.durationMin),
    priceCents: priceText(service.priceCents, currency),
    points: String(service.points),
    category: service.category ?? '',
    description: service.description ?? '',
  };
}

/** Reads a service as typed, then checks it as the server will. */
export function serviceForm(
  currency: string,
): z.ZodType<ServiceTerms, TypedTerms> {
  return serviceDetails
    .pick({ name: true, category: true, description: true })
    .extend({
      durationMin: typedLength,
      priceCents: typedPrice(currency),
      points: typedCount(phrase('Points')).pipe(serviceDetails.shape.points),
    });
}
