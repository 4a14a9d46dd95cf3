import type { Place } from '@barbershop/core/contract/places';
import { distanceKm, type Point } from '@barbershop/core/distance';
import type { ReactElement } from 'react';
import { Callout } from './callout';
import { canShowMap } from './map';
import { Text } from './text';

interface Props {
  pin: Point | null;
  approximate: boolean;
  /** The suggestion that placed the pin, if one did. */
  picked: Place | null;
}

export function PinAdvice({
  pin,
  approximate,
  picked,
}: Props): ReactElement | null {
  const untouched = pin && picked && distanceKm(pin, picked) === 0;
  const fix = canShowMap()
    ? 'Drag the pin to your door, or tap the map.'
    : 'Use your position while you are at the shop.';
  if (pin && approximate) {
    return (
      <Callout
        tone="warning"
        title={untouched ? 'Only the city was found' : 'The pin is approximate'}
        message={`${fix} Until then, customers see the location as approximate.`}
      />
    );
  }
  if (untouched && picked.precision === 'street')
    return (
      <Callout message={`The pin is in the middle of the street. ${fix}`} />
    );
  if (!canShowMap()) return null;
  return (
    <Text variant="small">
      {pin ? fix : 'Search for the address, or tap the map to place the pin.'}
    </Text>
  );
}
