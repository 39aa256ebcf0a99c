import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';
import type { ReceiptVerifier } from './features/entitlement/receipt-verifier.ts';

/** What an entry point hands to the app. */
export interface Dependencies {
  config: Config;
  db: Database;
  logger: Logger;
  receiptVerifier: ReceiptVerifier;
}
