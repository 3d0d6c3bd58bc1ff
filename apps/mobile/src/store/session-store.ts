import { createStore, type StoreApi } from 'zustand/vanilla';

export type SignOutReason = 'asked' | 'expired' | 'erased';

export type SessionPhase<Account> =
  | { phase: 'starting' | 'broken' }
  | { phase: 'signedOut'; reason?: SignOutReason; email?: string }
  | { phase: 'signedIn'; account: Account };

export function newSessionStore<Account>(): StoreApi<SessionPhase<Account>> {
  return createStore<SessionPhase<Account>>(() => ({ phase: 'starting' }));
}
