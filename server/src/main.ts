import { once } from 'node:events';

import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { connectDatabase } from './db/connection.ts';
import { rejectingReceiptVerifier } from './features/entitlement/receipt-verifier.ts';
import { scheduleCleanup } from './features/maintenance/expired-rows.ts';
import { closeServer, waitForPort } from './http/server-lifecycle.ts';
import { createLogger } from './lib/logger.ts';
import { createSmtpMailer } from './lib/mailer.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const db = connectDatabase(config.databaseUrl, logger);
const mailer = createSmtpMailer(config);
const app = createApp({ config, db, logger, mailer, receiptVerifier: rejectingReceiptVerifier });

const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
const server = app.listen(config.port);
logger.info({ port: await waitForPort(server) }, 'Listening');
const stopCleanup = scheduleCleanup(db, logger);

await shutdownSignal;
logger.info('Shutting down');
stopCleanup();
await closeServer(server);
await db.$client.end();
