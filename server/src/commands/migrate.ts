import { runDatabaseCommand } from './runDatabaseCommand.js';
import { migrateDatabase } from '../../migrations/index.js';

await runDatabaseCommand(async (sequelize) => {
  const names = await migrateDatabase(sequelize);
  return names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.';
});
