import { once } from 'node:events';

import cors from 'cors';
import express from 'express';
import { z } from 'zod';

import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { connectDatabase, type Database, migrateDatabase } from '../src/db/connection.ts';
import { createLogger } from '../src/lib/logger.ts';
import { fakeReceiptVerifier } from './fake-receipt-verifier.ts';

const DEV_ENVIRONMENT = {
  ACCESS_TOKEN_SECRET: 'development-only-access-token-secret',
  LOG_LEVEL: 'warn',
};

/** Migrates and seeds an existing database, then serves it with the development stand-ins. */
export async function startDevServer(
  databaseUrl: string,
  seedDatabase: (db: Database) => Promise<void>,
): Promise<void> {
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...process.env, DATABASE_URL: databaseUrl });
  const logger = createLogger(config.logLevel);
  const db = connectDatabase(databaseUrl, logger);
  await migrateDatabase(db);
  await seedDatabase(db);

  const app = createApp({ config, db, logger, receiptVerifier: fakeReceiptVerifier });
  // Only the browser preview needs CORS.
  const server = express()
    .use(cors({ maxAge: 600 }), app)
    .listen(config.port);
  await once(server, 'listening');
  // With PORT=0, the operating system chooses the port.
  const { port } = z.object({ port: z.int() }).parse(server.address());
  console.log(`API: http://localhost:${port}`);
}
