import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { connectDatabase, type Database, migrateDatabase } from '../src/db/connection.ts';
import { waitForPort } from '../src/http/server-lifecycle.ts';
import { createLogger } from '../src/lib/logger.ts';
import { createSmtpMailer } from '../src/lib/mailer.ts';
import { DEV_ENVIRONMENT } from './dev-environment.ts';
import { DEV_APP_LINKS, LAN_HOST } from './dev-links.ts';
import { fakeReceiptVerifier } from './fake-receipt-verifier.ts';
import { startMailInbox } from './mail-inbox.ts';

/** Migrates and seeds an existing database, then serves it with the development stand-ins. */
export async function startDevServer(
  databaseUrl: string,
  seedDatabase: (db: Database) => Promise<void>,
): Promise<void> {
  const { smtpUrl, inboxUrl } = await startMailInbox();
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    PUBLIC_URL: `http://${LAN_HOST}`,
  });
  const logger = createLogger(config.logLevel);
  const db = connectDatabase(databaseUrl, logger);
  await migrateDatabase(db);
  await seedDatabase(db);

  // Only the browser preview needs CORS.
  const devApp = express().use(cors({ maxAge: 600 }));
  // Links need the port, which with PORT=0 is known only after listening.
  const port = await waitForPort(devApp.listen(config.port));
  devApp.use(
    createApp({
      config: { ...config, publicUrl: `${config.publicUrl}:${port}`, appLinks: DEV_APP_LINKS },
      db,
      logger,
      mailer: createSmtpMailer(config),
      receiptVerifier: fakeReceiptVerifier,
    }),
  );
  console.log(`Mail inbox: ${inboxUrl}`);
  // Parent processes take this line as the signal that the server is ready.
  console.log(`API: http://localhost:${port}`);
}
