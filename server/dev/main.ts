import {
  formatImportReport,
  importContent,
} from '../src/features/content-import/import-content.ts';
import { CONTENT_DIRECTORY } from '../src/lib/paths.ts';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database-admin.ts';
import { startDevServer } from './start-dev-server.ts';
import { seedTestLogins, TEST_LOGINS_MESSAGE } from './test-logins.ts';

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  console.error(`Cannot connect to PostgreSQL (${String(error)}).`);
  console.error('Start it, or set DATABASE_URL=postgres://user:password@host:5432/eupnea_dev.');
  process.exit(1);
}

await startDevServer(DEV_DATABASE_URL, async (db) => {
  console.log(formatImportReport(await importContent(db, CONTENT_DIRECTORY)));
  await seedTestLogins(db, new Date());
  console.log(TEST_LOGINS_MESSAGE);
});
