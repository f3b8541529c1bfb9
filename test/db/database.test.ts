import { findProfile, saveProfile } from '@/db/account/profileRepository';
import { preferences } from '@/db/account/schema';
import { openDatabase } from '@/db/database';
import { buildProfileFields, USER_ID } from '@test/support/account/factories';
import { createTestDatabase, FakeDatabaseStorage } from '@test/support/FakeDatabaseStorage';

function insertPreference(database, key) {
  return database.insert(preferences).values({ key, valueJson: '1' });
}

describe('openDatabase', () => {
  it('keeps the records when it opens a migrated database', async () => {
    const storage = new FakeDatabaseStorage();
    const first = await openDatabase(await storage.openConnection(USER_ID));
    await saveProfile(first.database, USER_ID, buildProfileFields());

    const second = await openDatabase(await storage.openConnection(USER_ID));

    expect(await findProfile(second.database)).toMatchObject({ displayName: 'Amara' });
  });

  it('rolls back a failed batch without losing a concurrent write', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([
      database.batch([insertPreference(database, 'batch'), insertPreference(database, 'batch')]),
      insertPreference(database, 'concurrent'),
    ]);

    expect(await database.select().from(preferences)).toEqual([
      { key: 'concurrent', valueJson: '1' },
    ]);
  });
});
