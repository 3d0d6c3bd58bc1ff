import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { launchCatkin } from './src/launch';
import { refreshInBackground } from './src/platform/expo/background-refresh';
import { phoneServices } from './src/platform/expo/phone-services';

// app.config.js fails any native build that has no address.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

// No billing is handed in until the binding to the stores exists: see docs/stores.md.
const catkin = launchCatkin({ ...phoneServices(), apiUrl, billing: null });
refreshInBackground(catkin.refresh);
registerRootComponent(catkin.App);
