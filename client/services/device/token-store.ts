import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

export const tokenStore = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  keep: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  forget: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
