import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Profile } from '@/domain/account/profile';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  authUserId: text().notNull().unique(),
  displayName: text().notNull(),
  stage: text().$type<Profile['stage']>().notNull(),
  targetRole: text().notNull(),
  level: text().$type<Profile['level']>().notNull(),
  ieltsTrack: text().$type<Profile['ieltsTrack']>().notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  valueJson: text().notNull(),
});
