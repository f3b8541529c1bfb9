import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { CREATE_ACCOUNTS_SQL } from './001-create-accounts.js';
import { CREATE_SIGN_IN_SQL } from './002-create-sign-in.js';

/** Forward-only. A released migration never changes. */
const MIGRATIONS = [
  { name: '001-create-accounts', sql: CREATE_ACCOUNTS_SQL },
  { name: '002-create-sign-in', sql: CREATE_SIGN_IN_SQL },
];

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
  const umzug = new Umzug({
    migrations: MIGRATIONS.map(({ name, sql }) => ({ name, up: () => sequelize.query(sql) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
  const appliedMigrations = await umzug.up();
  return appliedMigrations.map((migration) => migration.name);
}
