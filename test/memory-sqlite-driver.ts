import Sqlite from 'better-sqlite3';

import type { SqliteDriver, SqliteParameter } from '@/db/connection';

function executeStatement(database: Sqlite.Database, sql: string, parameters: SqliteParameter[]) {
  const statement = database.prepare<SqliteParameter[], unknown[]>(sql);
  if (statement.reader) return statement.raw().all(...parameters);
  statement.run(...parameters);
  return [];
}

/** Real SQLite in memory. Like a file, a database keeps its data after its connection closes. */
export function createMemorySqliteDriver(): SqliteDriver {
  const databasesByFileName = new Map<string, Sqlite.Database>();

  return {
    async openConnection(fileName) {
      const database = databasesByFileName.get(fileName) ?? new Sqlite(':memory:');
      databasesByFileName.set(fileName, database);
      let isOpen = true;

      return {
        async execute(sql, parameters) {
          if (!isOpen) throw new Error(`The connection to ${fileName} is closed.`);
          return executeStatement(database, sql, parameters);
        },
        async close() {
          isOpen = false;
        },
      };
    },
    async deleteDatabase(fileName) {
      databasesByFileName.delete(fileName);
    },
  };
}
