import { Platform } from 'react-native';
import { destinationText, type Destination } from './destination';
import { openOrSay } from './phone';

const MAPS_APP = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export function openDirections(shop: Destination): void {
  void openOrSay(
    MAPS_APP + destinationText(shop),
    'This device has no maps app',
  );
}
