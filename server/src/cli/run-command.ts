import { parseDatabaseUrl } from '../config.ts';
import { connectDatabase, type DatabasePool } from '../db/connection.ts';
import { createLogger } from '../lib/logger.ts';

/** Runs `command` against the configured database, then closes the connection. */
export async function runDatabaseCommand(
  command: (db: DatabasePool) => Promise<void>,
): Promise<void> {
  const db = connectDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
  try {
    await command(db);
  } finally {
    await db.$client.end();
  }
}
