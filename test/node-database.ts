import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase } from '@/db/connection';
import { migrateDatabase } from '@/db/migrate';

import { createMemorySqliteDriver } from './memory-sqlite-driver';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../src/db/migrations');

/** Opens a migrated database outside Jest and Metro, where no Babel plugin inlines the SQL files. */
export async function openNodeDatabase(driver = createMemorySqliteDriver()) {
  const database = createDatabase(await driver.openConnection('node.db'));
  const scripts = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
  await migrateDatabase(database.db, scripts);
  return database;
}
