import {
  DEFAULT_RADIUS_KM,
  type ShopSearch,
} from '@barbershop/core/contract/discovery';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import { conventions, KM_PER_MILE } from '@/services/format';

export type Filters = Partial<
  Pick<ShopSearch, 'q' | 'freeOn' | 'freeFrom' | 'freeTo' | 'maxPriceCents'>
>;
export type Search = Filters & Pick<ShopSearch, 'lat' | 'lng' | 'radiusKm'>;

export function namedDays(): { day: string; label: string }[] {
  return [
    { day: 'today', label: t`Today` },
    { day: 'tomorrow', label: t`Tomorrow` },
  ];
}

/** The chosen day, unless it is today or tomorrow. */
export function pickedDate(freeOn: string | undefined): string | undefined {
  return namedDays().some(({ day }) => day === freeOn) ? undefined : freeOn;
}

/** The radius is sent in km, and shown in the device's unit. */
export function radiiKm(): number[] {
  return conventions().usesMiles
    ? [1, 2, 5, 15, 30].map((miles) => miles * KM_PER_MILE)
    : [1, 2, 5, DEFAULT_RADIUS_KM, 25, LIMITS.radiusKm];
}

export function isFiltered({ q, freeOn, maxPriceCents }: Filters): boolean {
  return Boolean(q || freeOn) || maxPriceCents !== undefined;
}
