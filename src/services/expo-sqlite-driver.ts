import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver } from '@/db/connection';

/** Filters and search terms vary the SQL text, so the number of distinct statements has no bound. */
export const MAX_CACHED_STATEMENT_COUNT = 200;

/** Reuses prepared statements, because preparing and finalizing are each a native round trip. */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    const statements = [...statementsBySql.values()];
    statementsBySql.clear();
    // A statement whose last run failed is freed too, but reports that failure again.
    await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
  }

  async function prepareStatement(sql: string): Promise<SQLiteStatement> {
    if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
    const statement = await database.prepareAsync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    async execute(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await prepareStatement(sql));
      const result = await statement.executeForRawResultAsync(parameters);
      return result.getAllAsync();
    },
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const expoSqliteDriver: SqliteDriver = {
  openConnection: async (fileName) => createConnection(await openDatabaseAsync(fileName)),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
