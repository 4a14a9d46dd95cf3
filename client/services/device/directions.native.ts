import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { openOrSay } from './contact';
import { type Destination, destinationText } from './destination';

const MAPS_APP = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

export function openDirections(shop: Destination): void {
  void openOrSay(
    MAPS_APP + destinationText(shop),
    t`This device has no maps app`,
  );
}
