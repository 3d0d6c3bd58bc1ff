import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { SessionContext } from './hooks/use-account';
import type { Device } from './platform/device';
import { Session } from './services/session';

export interface Catkin {
  App: ComponentType;
  /** Syncs and fetches alerts with no screen open. Resolves with whether that worked. */
  refresh(): Promise<boolean>;
}

/** The app, on the services that an entry point hands in. The account and the fonts start loading before anything is drawn. */
export function launchCatkin(device: Device): Catkin {
  const session = new Session(device);
  void session.resume();
  void preventAutoHideAsync();
  // Without its fonts, the app still works in the system's.
  const fonts = loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }).catch(
    console.warn,
  );
  const routes = require.context('../app');

  function App(): ReactElement {
    const [hasFonts, setHasFonts] = useState(false);
    useEffect(() => void fonts.then(() => setHasFonts(true)), []);
    return <SessionContext value={session}>{hasFonts && <ExpoRoot context={routes} />}</SessionContext>;
  }

  async function refresh(): Promise<boolean> {
    await session.resume();
    return session.account()?.upkeep.catchUp() ?? true;
  }

  return { App, refresh };
}
