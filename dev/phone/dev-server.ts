import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsFrom } from '../ports';

/** The dev servers are on the machine that served the app. */
export function devServerUrl(server: 'api' | 'control'): string {
  const { hostname, port } = new URL(
    Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  // They listen on IPv4, which "localhost" need not mean.
  return `http://${hostname.replace('localhost', '127.0.0.1')}:${portsFrom(Number(port))[server]}`;
}
