import { getTestDatabaseUrl } from './databaseUrl.js';
import { createDatabase } from '../../dev/createDatabase.js';
import { migrateDatabase } from '../../migrations/index.js';
import { createSequelize } from '../../src/models/createSequelize.js';

export default async function resetTestDatabase() {
  await createDatabase(getTestDatabaseUrl());
  const sequelize = createSequelize(getTestDatabaseUrl());
  await sequelize.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await migrateDatabase(sequelize);
  await sequelize.close();
}
