import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { CREATE_ACCOUNTS_SQL } from './001-create-accounts.js';
import { CREATE_SIGN_IN_SQL } from './002-create-sign-in.js';
import { CREATE_GENERATED_AUDIO_SQL } from './003-create-generated-audio.js';
import { CREATE_CV_KEYWORD_LISTS_SQL } from './004-create-cv-keyword-lists.js';
import { SCOPE_CV_KEYWORD_LISTS_SQL } from './005-scope-cv-keyword-lists.js';

/** Forward-only. A released migration never changes. */
const MIGRATIONS = [
  { name: '001-create-accounts', sql: CREATE_ACCOUNTS_SQL },
  { name: '002-create-sign-in', sql: CREATE_SIGN_IN_SQL },
  { name: '003-create-generated-audio', sql: CREATE_GENERATED_AUDIO_SQL },
  { name: '004-create-cv-keyword-lists', sql: CREATE_CV_KEYWORD_LISTS_SQL },
  { name: '005-scope-cv-keyword-lists', sql: SCOPE_CV_KEYWORD_LISTS_SQL },
];

function createMigrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: MIGRATIONS.map(({ name, sql }) => ({ name, up: () => sequelize.query(sql) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
  const appliedMigrations = await createMigrator(sequelize).up();
  return appliedMigrations.map((migration) => migration.name);
}

export async function hasPendingMigrations(sequelize: Sequelize): Promise<boolean> {
  return (await createMigrator(sequelize).pending()).length > 0;
}
