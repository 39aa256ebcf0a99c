import { createDatabase, type SqliteDriver } from './connection';
import { migrateDatabase } from './migrate';
import migrationBundle from './migrations/migrations';

function getDatabaseFileName(userId: string): string {
  return `user-${userId}.db`;
}

/** Opens and migrates the database of `userId`. No two users share a file. */
export async function openUserDatabase(driver: SqliteDriver, userId: string) {
  const connection = await driver.openConnection(getDatabaseFileName(userId));
  await connection.execute('pragma journal_mode = wal', []);

  const database = createDatabase(connection);
  await migrateDatabase(database.db, Object.values(migrationBundle.migrations));
  return database;
}

/** The database must be closed first. */
export function deleteUserDatabase(driver: SqliteDriver, userId: string): Promise<void> {
  return driver.deleteDatabase(getDatabaseFileName(userId));
}
