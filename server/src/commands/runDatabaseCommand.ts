import type { Sequelize } from 'sequelize';

import { parseDatabaseUrl } from '../config.js';
import { createSequelize } from '../models/createSequelize.js';
import { runEntryPoint } from '../runEntryPoint.js';

/** Runs a command that needs only DATABASE_URL, and prints the message that it returns. */
export function runDatabaseCommand(
  command: (sequelize: Sequelize) => Promise<string>,
): Promise<void> {
  return runEntryPoint(async () => {
    const sequelize = createSequelize(parseDatabaseUrl(process.env));
    console.log(await command(sequelize));
    await sequelize.close();
  });
}
