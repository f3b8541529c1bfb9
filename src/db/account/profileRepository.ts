import { randomUUID } from 'expo-crypto';

import type { Profile, ProfileFields } from '@/domain/account/profile';

import type { Database } from '../database';
import { profiles } from './schema';

export async function findProfile(database: Database): Promise<Profile | null> {
  const [profile] = await database.select().from(profiles);
  return profile ?? null;
}

export async function saveProfile(
  database: Database,
  authUserId: string,
  fields: ProfileFields,
): Promise<void> {
  await database
    .insert(profiles)
    .values({ id: randomUUID(), authUserId, createdAt: new Date(), ...fields })
    .onConflictDoUpdate({ target: profiles.authUserId, set: fields });
}
