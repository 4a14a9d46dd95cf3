import type { Place } from '@barbershop/core/contract/places';
import { distanceKm, type Point } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { canShowMap } from '@/components/map';
import { Callout } from '@/components/ui/callout';
import { Text } from '@/components/ui/text';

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
  if (!pin)
    return canShowMap() ? (
      <Text variant="small">{t`Search for the address, or tap the map to place the pin.`}</Text>
    ) : null;
  if (!approximate)
    return <Callout tone="success" message={t`The pin is exact.`} />;
  const found =
    picked?.precision === 'street'
      ? t`Only the street was found`
      : t`Only the city was found`;
  return (
    <Callout
      tone="warning"
      title={untouched ? found : t`The pin is approximate`}
      message={t`For an exact pin, use one of the buttons above, or drag it on a map that shows streets. Until then, customers see the location as approximate.`}
    />
  );
}
