import { createPhoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/Services';

import { browserCredentialStorage } from './browser/browserCredentialStorage';
import { createBrowserFileStore } from './browser/browserFileStore';
import { createBrowserCvServices } from './browser/cv/browserCvServices';
import { createBrowserVoiceServices } from './browser/voice/browserVoiceServices';
import { addDemoLogin } from './demo/demoLogin';
import { IS_BROWSER, readDevSettings } from './devSettings';
import { FakeBilling } from './FakeBilling';
import { FakeOAuthClient } from './FakeOAuthClient';

function createDeviceServices(apiBaseUrl: string): Services {
  const phoneServices = createPhoneServices({
    apiBaseUrl,
    crashReporter: { reportError: console.error },
  });
  if (!IS_BROWSER) return phoneServices;

  return {
    ...phoneServices,
    credentialStorage: browserCredentialStorage,
    createFileStore: createBrowserFileStore,
    ...createBrowserVoiceServices(),
    ...createBrowserCvServices(apiBaseUrl),
  };
}

export function createDevServices(): Services {
  const { apiBaseUrl, billingOutcome } = readDevSettings();
  const services = createDeviceServices(apiBaseUrl);

  return {
    ...services,
    credentialStorage: addDemoLogin(services),
    oauthClient: new FakeOAuthClient(apiBaseUrl),
    billing:
      billingOutcome === 'no_store'
        ? services.billing
        : new FakeBilling(apiBaseUrl, services.credentialStorage),
  };
}
