import type { Place } from '@barbershop/core/contract/places';
import { t } from '@lingui/core/macro';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { size, space, useTheme } from '@/theme';

const ICONS = { house: MapPin, street: Signpost, city: Building2 };
function shortfalls(): Partial<Record<Place['precision'], string>> {
  return {
    street: t`Street only: house number not found`,
    city: t`City only: street not found`,
  };
}

interface Props {
  places: Place[];
  onPick: (place: Place) => void;
}

export function PlaceSuggestions({ places, onPick }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <RowCard>
      {places.map((place) => {
        const Icon = ICONS[place.precision];
        const shortfall = place.partial
          ? shortfalls()[place.precision]
          : undefined;
        return (
          <Touchable
            key={`${place.label} ${place.lat} ${place.lng}`}
            aria-label={
              shortfall ? `${place.label}. ${shortfall}` : place.label
            }
            onPress={() => onPick(place)}
            style={styles.row}
          >
            <Icon size={20} color={colors.muted} />
            <Column grow>
              <Text variant="label" color="strong">
                {place.name}
              </Text>
              <Text variant="caption">{place.area}</Text>
              {shortfall && (
                <Text variant="caption" color="warning">
                  {shortfall}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
