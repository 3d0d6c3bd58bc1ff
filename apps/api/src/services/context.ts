import type { Logger } from 'pino';
import type { EnvironmentProvider } from '../adapters/environment-provider';
import type { Mailer } from '../adapters/mailer';
import type { ReceiptVerifiers } from '../adapters/receipt-verifier';
import type { Database } from '../db/connection';

/** Everything outside the server, as an entry point hands it in. */
export interface ServerContext {
  db: Database;
  mailer: Mailer;
  provider: EnvironmentProvider;
  verifiers: ReceiptVerifiers;
  now: () => number;
  log: Logger;
}
