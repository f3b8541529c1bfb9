import type { CredentialStorage } from '@/services/account/credentialStorage';

const STORAGE_KEY = 'aplomb.dev.credentials';

export const browserCredentialStorage: CredentialStorage = {
  readCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeCredentials: async (credentials) =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
