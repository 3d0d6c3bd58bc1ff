import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notificationText } from '../../i18n/notifications';
import type { NotificationConsent, NotificationService, NotificationTap } from '../notifications';
import { ensureChannels, REMINDER_ID, scheduleAlerts, scheduleDaily } from './notification-schedule';

const LOG_ACTION_ID = 'logSymptoms';

/** Android 13 says "denied" before it has ever asked, and can say `granted` while notifications are switched off. */
function consentIn({
  granted,
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationConsent {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Null for a notification that the app did not schedule. */
function tapIn({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationTap | null {
  const { identifier, content } = notification.request;
  const alerts = content.data?.alerts;
  if (typeof alerts === 'string') return { kind: 'alert', alerts: JSON.parse(alerts) };
  if (identifier !== REMINDER_ID) return null;
  if (actionIdentifier !== LOG_ACTION_ID) return { kind: 'reminder' };
  // iOS reports seconds, Android milliseconds.
  const deliveredAt = Math.round(notification.date * (Platform.OS === 'ios' ? 1000 : 1));
  return { kind: 'logSymptoms', identifier, deliveredAt };
}

/** On Android, any app can start this one with extras that the library then reports as a tap on a push. */
function isPush({ trigger }: Notifications.NotificationRequest): boolean {
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

export function expoNotifications(): NotificationService {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  return {
    scheduleDaily,
    scheduleAlerts,
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    permission: async () => consentIn(await Notifications.getPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannels();
      return consentIn(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    async registerAction() {
      // On iOS, an action that does not open the app can be lost when the app has been killed.
      await Notifications.setNotificationCategoryAsync(REMINDER_ID, [
        {
          identifier: LOG_ACTION_ID,
          buttonTitle: notificationText.logAction,
          options: { opensAppToForeground: true },
        },
      ]);
    },

    onAction(callback) {
      async function report(response: Notifications.NotificationResponse): Promise<void> {
        const { request } = response.notification;
        const tap = isPush(request) ? null : tapIn(response);
        if (tap) await callback(tap);
        // Only now, so that a tap which could not be handled is reported again.
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification up after a tap on its button.
        if (tap) await Notifications.dismissNotificationAsync(request.identifier);
      }
      const onResponse = (response: Notifications.NotificationResponse): void =>
        void report(response).catch(console.warn);
      const subscription = Notifications.addNotificationResponseReceivedListener(onResponse);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) onResponse(launch);
      return () => subscription.remove();
    },

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
  };
}
