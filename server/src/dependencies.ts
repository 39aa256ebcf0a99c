import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { DatabasePool } from './db/connection.ts';
import type { ReceiptVerifier } from './features/entitlement/receipt-verifier.ts';
import type { Mailer } from './lib/mailer.ts';

/** What an entry point hands to the app. */
export interface Dependencies {
  config: Config;
  db: DatabasePool;
  logger: Logger;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
}
