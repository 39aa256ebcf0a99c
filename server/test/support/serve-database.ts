// Serves the existing database at DATABASE_URL, for tests that need a server in its own process.
import { DEV_DATABASE_URL } from '../../dev/database-admin.ts';
import { startDevServer } from '../../dev/start-dev-server.ts';

await startDevServer(DEV_DATABASE_URL, () => Promise.resolve());
