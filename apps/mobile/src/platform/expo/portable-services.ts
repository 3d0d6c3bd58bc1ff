import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../device';
import { systemClock } from '../system-clock';
import { expoDatabases } from './expo-databases';
import { expoPositioning } from './expo-positioning';

/** The services that Expo provides on phones and in browsers alike. */
export const portableServices: Pick<Device, 'clock' | 'newId' | 'cache' | 'databases' | 'positioning'> = {
  clock: systemClock,
  newId: () => randomUUID(),
  cache: AsyncStorage,
  databases: expoDatabases,
  positioning: expoPositioning,
};
