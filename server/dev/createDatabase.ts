import pg from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';

const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    dialectOptions: { connectionTimeoutMillis: 5000 },
  });
  try {
    await sequelize.query(sql);
  } finally {
    await sequelize.close();
  }
}

function isUnknownDatabaseError(error: unknown): boolean {
  const cause = error instanceof ConnectionError ? error.parent : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_CODE;
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!isUnknownDatabaseError(error)) throw error;

    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = '/postgres';
    await runStatement(url.href, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}
