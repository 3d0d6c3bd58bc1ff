import { toCell, type Coordinates } from '@catkin/core/place/grid';
import { MINUTE_MS } from '@catkin/core/time/instants';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Positioning } from '../device';

const RECENT_FIX_MS = 10 * MINUTE_MS;
const FIX_TIMEOUT_MS = 15_000;

async function fix({ mayAsk }: { mayAsk: boolean }): Promise<Coordinates | null> {
  try {
    const position =
      (await getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
      (await Promise.race([
        getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: mayAsk }),
        new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS)),
      ]));
    return position && toCell({ lat: position.coords.latitude, lon: position.coords.longitude });
  } catch {
    // Location services are switched off.
    return null;
  }
}

export const expoPositioning: Positioning = {
  async request() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? ((await fix({ mayAsk: true })) ?? 'unavailable') : 'denied';
  },
  async peek() {
    const { granted } = await getForegroundPermissionsAsync();
    return granted ? fix({ mayAsk: false }) : null;
  },
};
