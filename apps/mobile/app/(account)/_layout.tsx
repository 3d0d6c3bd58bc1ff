import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountShell } from '../../src/components/shell/AccountShell';
import { OpenAccountContext, useSessionPhase } from '../../src/hooks/use-account';

/** A screen opened by a link has the tabs behind it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactElement | null {
  const state = useSessionPhase();
  if (state.phase === 'signedOut') return <Redirect href="/welcome" />;
  if (state.phase !== 'signedIn') return null;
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
