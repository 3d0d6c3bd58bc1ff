import '@expo/metro-runtime';
import { launchCatkin, type Catkin } from '@catkin/mobile/src/launch';
import type { Device } from '@catkin/mobile/src/platform/device';
import { refreshInBackground } from '@catkin/mobile/src/platform/expo/background-refresh';
import { phoneServices } from '@catkin/mobile/src/platform/expo/phone-services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { browserServices, soleTab } from './browser-services';
import { devServerUrl } from './dev-server';
import { localBilling } from './local-billing';

function start(services: Omit<Device, 'apiUrl' | 'billing'>): Catkin {
  const catkin = launchCatkin({
    ...services,
    apiUrl: devServerUrl('api'),
    billing: localBilling(devServerUrl('control')),
  });
  registerRootComponent(catkin.App);
  return catkin;
}

if (Platform.OS === 'web') void soleTab().then(() => start(browserServices(devServerUrl('control'))));
else refreshInBackground(start(phoneServices()).refresh);
