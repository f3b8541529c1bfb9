import { QueryTypes } from 'sequelize';

/** Returns the names of the tables that hold `text` in any column. */
export async function findTablesContaining(sequelize, text) {
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  const matches = await Promise.all(
    tableNames.map((tableName) =>
      sequelize.query(`SELECT 1 FROM ${tableName} AS row WHERE strpos(row::text, $1) > 0`, {
        bind: [text],
        type: QueryTypes.SELECT,
      }),
    ),
  );
  return tableNames.filter((_, index) => matches[index].length > 0).sort();
}
