import type { Surroundings } from '@barbershop/core/contract/places';
import type { Point } from '@barbershop/core/distance';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useSurroundings } from '@/hooks/places';
import { formatZone } from '@/services/format';
import { RowCard } from './card';
import { InfoRow } from './rows';

function nearness({ town }: Surroundings): string {
  return town ? `Near ${town}` : 'Far from any town';
}

/** Says in words where a pin is, which is all that a phone without a map has. */
export function PinRegion({
  pin,
  showRegion,
}: {
  pin: Point;
  showRegion: boolean;
}): ReactElement {
  const { data } = useSurroundings(pin);
  const coordinates = `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`;
  return (
    <RowCard>
      <InfoRow icon={MapPin} label={`Pin at ${coordinates}`}>
        {data ? nearness(data) : 'Placed'}
      </InfoRow>
      {showRegion && data && (
        <InfoRow icon={Clock} label="Time zone">
          {formatZone(data.timeZone)}
        </InfoRow>
      )}
      {showRegion && data && (
        <InfoRow icon={Banknote} label="Currency">
          {data.currency}
        </InfoRow>
      )}
    </RowCard>
  );
}
