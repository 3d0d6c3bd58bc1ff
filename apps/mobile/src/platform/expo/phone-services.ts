import type { Device } from '../device';
import { expoNotifications } from './expo-notifications';
import { expoSecrets } from './expo-secrets';
import { expoSharing } from './expo-sharing';
import { hermesClock } from './hermes-clock';
import { portableServices } from './portable-services';

export function phoneServices(): Omit<Device, 'apiUrl' | 'billing'> {
  return {
    ...portableServices,
    clock: hermesClock(),
    secrets: expoSecrets,
    sharing: expoSharing,
    notifications: expoNotifications(),
  };
}
