import type { ReceiptVerifiers } from './adapters/receipt-verifier';

/** A verifier for each store that the settings name. With none, every receipt is refused. */
export function configuredVerifiers(_env: NodeJS.ProcessEnv): ReceiptVerifiers {
  return new Map();
}
