import { DEFAULT_BILLING_STATUS } from '@/domain/billing/quota';

import { createFakeCvServices } from './cv/fakeCvServices';
import { FakeDatabaseStorage } from './FakeDatabaseStorage';
import { FakeFileStore } from './FakeFileStore';
import { createFakeVoiceServices } from './voice/fakeVoiceServices';

export function createFakeServices() {
  const fileStores = new Map<string, FakeFileStore>();
  let credentials = null;

  return {
    apiBaseUrl: 'https://api.test',
    databaseStorage: new FakeDatabaseStorage(),
    createFileStore(userId: string) {
      if (!fileStores.has(userId)) fileStores.set(userId, new FakeFileStore());
      return fileStores.get(userId);
    },
    credentialStorage: {
      readCredentials: async () => credentials,
      writeCredentials: async (nextCredentials) => void (credentials = nextCredentials),
      deleteCredentials: async () => void (credentials = null),
    },
    billing: {
      getPlans: jest.fn().mockResolvedValue([
        { id: 'premium_yearly', period: 'year', price: 60, currencyCode: 'USD' },
        { id: 'premium_monthly', period: 'month', price: 10, currencyCode: 'USD' },
      ]),
      purchase: jest.fn(),
      restore: jest.fn().mockResolvedValue(DEFAULT_BILLING_STATUS.entitlement),
      getEntitlement: jest.fn().mockResolvedValue(DEFAULT_BILLING_STATUS.entitlement),
    },
    oauthClient: { providers: ['apple', 'google'], requestIdentity: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    ...createFakeVoiceServices(),
    ...createFakeCvServices(),
  };
}
