import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  keep: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  forget: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
