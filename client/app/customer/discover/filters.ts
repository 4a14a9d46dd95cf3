import type { ShopSearch } from '@barbershop/core/contract/discovery';

export type Filters = Partial<
  Pick<ShopSearch, 'q' | 'freeOn' | 'maxPriceCents'>
>;
export type Search = Filters & Pick<ShopSearch, 'lat' | 'lng' | 'radiusKm'>;

export const NAMED_DAYS = [
  { day: 'today', label: 'Today' },
  { day: 'tomorrow', label: 'Tomorrow' },
];

/** The chosen day, unless it is today or tomorrow. */
export function pickedDate(freeOn: string | undefined): string | undefined {
  return NAMED_DAYS.some(({ day }) => day === freeOn) ? undefined : freeOn;
}

export function isFiltered({ q, freeOn, maxPriceCents }: Filters): boolean {
  return Boolean(q || freeOn) || maxPriceCents !== undefined;
}
