import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { SessionContext } from './hooks/use-account';
import type { Device } from './platform/device';
import { Session } from './services/session';

export interface Catkin {
  App: ComponentType;
  /** Syncs and fetches alerts with no screen open. Resolves with whether that worked. */
  refresh(): Promise<boolean>;
}

/** The app, on the services that an entry point hands in. The account starts opening at once, before anything is drawn. */
export function launchCatkin(device: Device): Catkin {
  const session = new Session(device);
  void session.resume();
  const routes = require.context('../app');

  return {
    App: (): ReactElement => (
      <SessionContext value={session}>
        <ExpoRoot context={routes} />
      </SessionContext>
    ),
    async refresh() {
      await session.resume();
      return session.account()?.upkeep.catchUp() ?? true;
    },
  };
}
