import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { AccountShell } from '../../src/components/shell/AccountShell';
import { OpenAccountContext, useSessionPhase } from '../../src/hooks/use-account';

/** A screen opened by a link has the tabs behind it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactElement | null {
  const state = useSessionPhase();
  // Deferred, so that Today is painted before the effects of its first render start to fetch.
  const isDue = useDeferredValue(state) === state;
  if (state.phase === 'signedOut') return <Redirect href="/welcome" />;
  if (state.phase !== 'signedIn' || !isDue) return null;
  return (
    <OpenAccountContext value={state.account}>
      <QueryClientProvider client={state.account.queries}>
        <AccountShell>
          <Stack screenOptions={{ headerShown: false }} />
        </AccountShell>
      </QueryClientProvider>
    </OpenAccountContext>
  );
}
