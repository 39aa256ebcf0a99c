import { parseConfig } from '../config.ts';
import { connectDatabase, type Database } from '../db/connection.ts';
import { createLogger } from '../lib/logger.ts';

/** Runs `command` against the configured database, then closes the connection. */
export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  const config = parseConfig(process.env);
  const db = connectDatabase(config.databaseUrl, createLogger(config.logLevel));
  try {
    await command(db);
  } finally {
    await db.$client.end();
  }
}
