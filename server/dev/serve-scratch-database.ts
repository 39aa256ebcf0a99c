// Usage: serve-scratch-database CONTENT_DIRECTORY. Serves a new database and drops it on SIGTERM.

import { importContent } from '../src/features/content-import/import-content.ts';
import { CONTENT_DIRECTORY } from '../src/lib/paths.ts';
import { createScratchDatabase, dropDatabase } from './database-admin.ts';
import { startDevServer } from './start-dev-server.ts';

const [contentDirectory = CONTENT_DIRECTORY] = process.argv.slice(2);
const databaseUrl = await createScratchDatabase();
console.log(`Database: ${databaseUrl}`);

process.on('SIGTERM', () => void dropDatabase(databaseUrl).finally(() => process.exit()));

await startDevServer(databaseUrl, async (db) => {
  await importContent(db, contentDirectory);
});
