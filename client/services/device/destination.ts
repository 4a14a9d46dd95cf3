import type { Shop } from '@barbershop/core/contract/shops';

export type Destination = Pick<Shop, 'address' | 'lat' | 'lng' | 'approximate'>;

/** Ready for a link. A pin left at its city's centre would mislead, so the address goes instead. */
export function destinationText({
  address,
  lat,
  lng,
  approximate,
}: Destination): string {
  return encodeURIComponent(
    approximate ? address : `${lat.toFixed(6)},${lng.toFixed(6)}`,
  );
}
