import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { KeyValueStorage } from '../device';

export const expoSecrets: KeyValueStorage = {
  getItem: (key) => getItemAsync(key),
  // The background task runs while the phone is locked, when the default accessibility makes a read throw.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};
