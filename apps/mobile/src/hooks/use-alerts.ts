import type { Alert } from '@catkin/core/alerts/alert';
import { arrivedAlerts } from '@catkin/core/alerts/delivery';
import { useQuery } from '@tanstack/react-query';
import type { NotificationConsent } from '../platform/notifications';
import { useAccount, useRemembered } from './use-account';
import { useMinute } from './use-now';

/** The alerts whose time has come, newest first. */
export function useArrivedAlerts(): Alert[] {
  const { clock } = useAccount().device;
  useMinute();
  return arrivedAlerts(useRemembered('alerts'), clock.now());
}

export function useNotificationConsent(): {
  consent: NotificationConsent | undefined;
  request(): Promise<void>;
} {
  const { device, upkeep } = useAccount();
  // Always stale, so that it is read again on return from the system's settings.
  const { data: consent, refetch } = useQuery({
    queryKey: ['consent'],
    queryFn: () => device.notifications.permission(),
  });
  return {
    consent,
    async request() {
      await device.notifications.requestPermission();
      await Promise.all([refetch(), upkeep.chores.notifications.run()]);
    },
  };
}
