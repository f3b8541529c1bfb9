import { findProfile, saveProfile } from '@/db/account/profileRepository';
import { type Database, openDatabase } from '@/db/database';
import type { CredentialStorage } from '@/services/account/credentialStorage';
import type { Services } from '@/services/Services';

import { seedCvs } from './seedCvs';
import { seedIeltsAttempts } from './seedIeltsAttempts';
import { seedInterviews } from './seedInterviews';

/** Matches demo@example.com, and demo+ANYTHING@example.com for a separate account. */
const DEMO_EMAIL_PATTERN = /^demo(\+.+)?@example\.com$/;

async function seedHistory(database: Database, userId: string): Promise<void> {
  await saveProfile(database, userId, {
    displayName: 'Amara',
    stage: 'professional',
    targetRole: 'Product Manager',
    level: 'mid',
    ieltsTrack: 'academic',
  });
  await seedInterviews(database);
  await seedIeltsAttempts(database);
  await seedCvs(database);
}

/** Gives a demo address three months of sample history when it first signs in on this device. */
export function addDemoLogin({ credentialStorage, databaseStorage }: Services): CredentialStorage {
  return {
    ...credentialStorage,
    async writeCredentials(credentials) {
      const { userId, email, isDeletionPending } = credentials;
      if (DEMO_EMAIL_PATTERN.test(email ?? '') && !isDeletionPending) {
        const { database, closeDatabase } = await openDatabase(
          await databaseStorage.openConnection(userId),
        );
        if (!(await findProfile(database))) await seedHistory(database, userId);
        await closeDatabase();
      }
      await credentialStorage.writeCredentials(credentials);
    },
  };
}
