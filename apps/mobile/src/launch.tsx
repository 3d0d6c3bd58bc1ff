import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { loadFonts } from './components/kit/fonts';
import { SessionContext } from './hooks/use-account';
import type { Device } from './platform/device';
import { Session } from './services/session';

export interface Catkin {
  App: ComponentType;
  /** Syncs and fetches alerts with no screen open. Resolves with whether that worked. */
  refresh(): Promise<boolean>;
}

/** The app, on the services that an entry point hands in. The account starts opening before anything is drawn. */
export function launchCatkin(device: Device): Catkin {
  const session = new Session(device);
  void session.resume();
  void preventAutoHideAsync();
  const routes = require.context('../app');

  function App(): ReactElement {
    const [hasFonts, setHasFonts] = useState(false);
    useEffect(() => void loadFonts().then(() => setHasFonts(true)), []);
    return <SessionContext value={session}>{hasFonts && <ExpoRoot context={routes} />}</SessionContext>;
  }

  async function refresh(): Promise<boolean> {
    await session.resume();
    return session.account()?.upkeep.catchUp() ?? true;
  }

  return { App, refresh };
}
