import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_DIRECTORY } from '../lib/paths.ts';

const CONNECTION_TIMEOUT_MS = 5000;

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, a dropped connection is an uncaught exception. The pool reconnects.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Runs `read` on one snapshot, so that a cursor agrees with the rows returned beside it. */
export function readSnapshot<Result>(
  db: Database,
  read: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
