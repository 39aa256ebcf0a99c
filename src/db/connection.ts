import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

export type SqliteParameter = string | number | null;

export interface SqliteConnection {
  execute: (sql: string, parameters: SqliteParameter[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  openConnection: (fileName: string) => Promise<SqliteConnection>;
  deleteDatabase: (fileName: string) => Promise<void>;
}

/** The database, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

function createQueryBuilder(execute: SqliteConnection['execute']): Database {
  return drizzle(
    async (sql, parameters, method) => {
      if (method === 'get') throw new Error('get() is not supported: select with limit(1).');
      return { rows: await execute(sql, parameters) };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * Queues statements and whole transactions, because on one connection a transaction would absorb
 * any statement that runs meanwhile. Inside a transaction use `tx`: the outer `db` would deadlock.
 */
export function createDatabase(connection: SqliteConnection) {
  const mutex = new Mutex();
  const unqueuedDb = createQueryBuilder(connection.execute);
  const db = createQueryBuilder((sql, parameters) =>
    mutex.runExclusive(() => connection.execute(sql, parameters)),
  );
  db.transaction = (run) => mutex.runExclusive(() => unqueuedDb.transaction(run));

  return { db, closeDatabase: () => mutex.runExclusive(connection.close) };
}
