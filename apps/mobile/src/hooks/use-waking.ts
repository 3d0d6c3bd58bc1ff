import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { OpenAccount } from '../services/account';

/** Has the account catch up once it is on screen, when the app returns to the foreground and when the network returns. */
export function useWaking({ upkeep, connection, device }: OpenAccount): void {
  useEffect(() => {
    void upkeep.catchUp();
    // Left to itself, NetInfo probes a third party's server. Our own calls tell us whether ours answers.
    NetInfo.configure({ reachabilityUrl: `${device.apiUrl}/health`, reachabilityShouldRun: () => false });
    let wasConnected = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) connection.setState({ isOnline: false });
      else if (!wasConnected) void upkeep.catchUp();
      wasConnected = isConnected !== false;
    });
    const appStates = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void upkeep.catchUp();
    });
    return () => {
      stopWatchingNetwork();
      appStates.remove();
    };
  }, [upkeep, connection, device]);
}
