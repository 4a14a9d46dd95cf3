import type { Point } from '@barbershop/core/distance';
import { t } from '@lingui/core/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/rows';
import { useSurroundings } from '@/hooks/places';

/** Says in words where a pin is, which is all that a phone without a map has. */
export function PinRegion({
  pin,
  country,
}: {
  pin: Point;
  country: string | undefined;
}): ReactElement {
  const { data } = useSurroundings(pin, country);
  const coordinates = `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`;
  const town = data?.town;
  return (
    <RowCard>
      <InfoRow icon={MapPin} label={t`Pin at ${coordinates}`}>
        {town ? t`Near ${town}` : data ? t`Far from any town` : t`Placed`}
      </InfoRow>
    </RowCard>
  );
}
