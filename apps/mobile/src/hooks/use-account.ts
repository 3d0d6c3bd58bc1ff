import { createContext, use, useSyncExternalStore, type Context } from 'react';
import { useStore } from 'zustand';
import type { Remembered } from '../db/phone-memory';
import type { OpenAccount } from '../services/account';
import type { Session } from '../services/session';
import type { SessionPhase } from '../store/session-store';

export const SessionContext = createContext<Session | null>(null);
export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A hook was used outside its provider.');
  return value;
}

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useSessionPhase(): SessionPhase<OpenAccount> {
  return useStore(useSession().store);
}

export function useAccount(): OpenAccount {
  return useProvided(OpenAccountContext);
}

export function useRemembered<Key extends keyof Remembered>(key: Key): Remembered[Key] {
  const { memory } = useAccount();
  return useSyncExternalStore(memory.onChange, () => memory.get(key));
}

export function useIsOnline(): boolean {
  return useStore(useAccount().connection, ({ isOnline }) => isOnline);
}
