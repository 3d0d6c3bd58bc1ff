import { hide } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSession, useSessionPhase } from '../../hooks/use-account';
import { Broken } from './Broken';

/** Keeps the splash screen up until the account is open, or has failed to open. */
export function Startup({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const { phase } = useSessionPhase();
  useEffect(() => {
    if (phase !== 'starting') hide();
  }, [phase]);
  return phase === 'broken' ? <Broken retry={() => session.resume()} /> : <>{children}</>;
}
