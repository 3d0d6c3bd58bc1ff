import '@expo/metro-runtime';
import { launchCatkin } from '@catkin/mobile/src/launch';
import { refreshInBackground } from '@catkin/mobile/src/platform/expo/background-refresh';
import { phoneServices } from '@catkin/mobile/src/platform/expo/phone-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsFrom } from '../ports';
import { browserServices } from './browser-services';
import { localBilling } from './local-billing';

const servedFrom = new URL(
  Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
);
const ports = portsFrom(Number(servedFrom.port));
// The servers listen on IPv4, which "localhost" need not mean.
const urlAt = (port: number): string =>
  `http://${servedFrom.hostname.replace('localhost', '127.0.0.1')}:${port}`;

const catkin = launchCatkin({
  ...(Platform.OS === 'web' ? browserServices(urlAt(ports.control)) : phoneServices()),
  apiUrl: urlAt(ports.api),
  billing: localBilling(urlAt(ports.control)),
});
if (Platform.OS !== 'web') refreshInBackground(catkin.refresh);
registerRootComponent(catkin.App);
