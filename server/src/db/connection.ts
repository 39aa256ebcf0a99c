import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { MIGRATIONS_DIRECTORY } from '../lib/paths.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle's own transaction does not release its pool client when BEGIN fails, so dropped
 * connections would exhaust the pool.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  return async (run, config) => {
    const client = await pool.connect();
    const db: Database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, db);
    return db.transaction(run, config).finally(() => client.release());
  };
}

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

  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = createTransactionRunner(pool);
  return db;
}

export type DatabasePool = ReturnType<typeof connectDatabase>;

/** Drizzle's migrator takes no lock, so concurrent callers wait on an advisory lock. */
export async function migrateDatabase(db: DatabasePool): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('eupnea migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}

/** Runs `read` on one snapshot, so that a cursor agrees with the rows returned beside it. */
export function readSnapshot<Result>(
  db: Database,
  read: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
