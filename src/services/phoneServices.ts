import { Platform } from 'react-native';

import { phoneCredentialStorage } from './account/credentialStorage';
import { createPhoneOAuthClient } from './account/phoneOAuthClient';
import { billingWithoutStore } from './billing/billingWithoutStore';
import type { CrashReporter } from './crashReports/CrashReporter';
import { createPhoneCvServices } from './cv/cvServices';
import { phoneDatabaseStorage } from './database/phoneDatabaseStorage';
import { createPhoneFileStore } from './files/phoneFileStore';
import type { Services } from './Services';
import { createPhoneVoiceServices } from './voice/phoneVoiceServices';

type PhoneSettings = {
  apiBaseUrl: string;
  googleClientIds?: { ios?: string; android?: string };
  crashReporter: CrashReporter;
};

export function createPhoneServices(settings: PhoneSettings): Services {
  return {
    apiBaseUrl: settings.apiBaseUrl,
    billing: billingWithoutStore,
    credentialStorage: phoneCredentialStorage,
    databaseStorage: phoneDatabaseStorage,
    createFileStore: createPhoneFileStore,
    oauthClient: createPhoneOAuthClient(Platform.select(settings.googleClientIds ?? {})),
    crashReporter: settings.crashReporter,
    ...createPhoneVoiceServices(),
    ...createPhoneCvServices(),
  };
}
