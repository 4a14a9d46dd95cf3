import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'last-notice';

/** Where this device left off, so that a closed app catches up. */
export const noticeCursor = {
  async read(): Promise<number | null> {
    const id = await AsyncStorage.getItem(KEY);
    return id === null ? null : Number(id);
  },
  keep: (id: number): Promise<void> => AsyncStorage.setItem(KEY, String(id)),
};
