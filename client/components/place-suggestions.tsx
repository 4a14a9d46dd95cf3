import type { Place } from '@barbershop/core/contract/places';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space, useTheme } from '@/theme';
import { RowCard } from './card';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS = { house: MapPin, street: Signpost, city: Building2 };
const SHORTFALLS: Partial<Record<Place['precision'], string>> = {
  street: 'Street only: house number not found',
  city: 'City only: street not found',
};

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
          ? SHORTFALLS[place.precision]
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
