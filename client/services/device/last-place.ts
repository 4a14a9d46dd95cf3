import { place, type Place } from '@barbershop/core/contract/places';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'last-place';

/** Only a place that was searched for is kept, never the device's position. */
export const lastPlace = {
  async read(): Promise<Place | null> {
    try {
      return place.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
    } catch {
      return null;
    }
  },
  keep: (searched: Place): Promise<void> =>
    AsyncStorage.setItem(KEY, JSON.stringify(searched)),
  forget: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
