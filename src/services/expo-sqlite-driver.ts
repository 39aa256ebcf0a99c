import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteDriver, SqliteParameter } from '@/db/connection';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqliteParameter[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed statement, finalizeAsync rejects too, and its error would hide the SQL error.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export const expoSqliteDriver: SqliteDriver = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql, parameters) => executeStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
