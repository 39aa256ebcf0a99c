import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { connectDatabase } from './db/connection.ts';
import { rejectingReceiptVerifier } from './features/entitlement/receipt-verifier.ts';
import { createLogger } from './lib/logger.ts';

const config = parseConfig(process.env);
const logger = createLogger(config.logLevel);
const db = connectDatabase(config.databaseUrl, logger);
const app = createApp({ config, db, logger, receiptVerifier: rejectingReceiptVerifier });

app.listen(config.port, (error) => {
  if (error) throw error;
  logger.info({ port: config.port }, 'Listening');
});
