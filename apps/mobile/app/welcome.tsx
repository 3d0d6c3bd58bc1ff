import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Welcome } from '../src/components/welcome/Welcome';
import { useSessionPhase } from '../src/hooks/use-account';

export default function WelcomeRoute(): ReactElement | null {
  const state = useSessionPhase();
  if (state.phase === 'signedOut') return <Welcome reason={state.reason} email={state.email} />;
  if (state.phase === 'signedIn') return <Redirect href="/" />;
  return null;
}
