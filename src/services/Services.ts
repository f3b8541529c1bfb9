import type { CredentialStorage } from './account/credentialStorage';
import type { OAuthClient } from './account/OAuthClient';
import type { Billing } from './billing/Billing';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { CvServices } from './cv/cvServices';
import type { DatabaseStorage } from './database/DatabaseStorage';
import type { FileStore } from './files/FileStore';
import type { VoiceServices } from './voice/createVoiceServices';

/** Everything that the app needs from its device and its deployment. The entry point supplies it. */
export type Services = VoiceServices &
  CvServices & {
    apiBaseUrl: string;
    billing: Billing;
    credentialStorage: CredentialStorage;
    databaseStorage: DatabaseStorage;
    createFileStore(userId: string): FileStore;
    oauthClient: OAuthClient;
    crashReporter: CrashReporter;
  };
