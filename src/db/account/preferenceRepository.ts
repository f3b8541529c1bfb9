import { eq } from 'drizzle-orm';

import type { Preference } from '@/domain/preference';

import type { Database } from '../database';
import { preferences } from './schema';

export async function readPreference<Value>(
  database: Database,
  { key, defaultValue }: Preference<Value>,
): Promise<Value> {
  const [row] = await database.select().from(preferences).where(eq(preferences.key, key));
  return row ? JSON.parse(row.valueJson) : defaultValue;
}

export async function writePreference<Value>(
  database: Database,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  const valueJson = JSON.stringify(value);
  await database
    .insert(preferences)
    .values({ key, valueJson })
    .onConflictDoUpdate({ target: preferences.key, set: { valueJson } });
}
