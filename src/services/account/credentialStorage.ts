import * as SecureStore from 'expo-secure-store';

import type { Credentials } from '@/domain/account/credentials';

export type CredentialStorage = {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
};

const STORAGE_KEY = 'aplomb.credentials';

export const phoneCredentialStorage: CredentialStorage = {
  readCredentials: async () => JSON.parse((await SecureStore.getItemAsync(STORAGE_KEY)) ?? 'null'),
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      // Otherwise an iOS backup would carry the token to another device.
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
