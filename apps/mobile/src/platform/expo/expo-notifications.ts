import type { Alert } from '@catkin/core/alerts/alert';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notificationText } from '../../i18n/notifications';
import type {
  AlertMessage,
  NotificationConsent,
  NotificationService,
  NotificationTap,
} from '../notifications';

// Category and action ids must avoid ":" and "-".
const REMINDER_ID = 'reminder';
const LOG_ACTION_ID = 'logSymptoms';
/** Android drops a date that has passed by the time it is scheduled, and iOS throws. */
const TOO_SOON_TO_SCHEDULE_MS = 2000;

function consentIn({
  granted,
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationConsent {
  if (granted) return 'granted';
  return status === 'undetermined' || canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows no permission prompt until a channel exists. */
async function ensureChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, LOW } = Notifications.AndroidImportance;
  const { channels } = notificationText;
  await Notifications.setNotificationChannelAsync('reminder', {
    name: channels.reminder,
    importance: DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('alerts', { name: channels.alerts, importance: DEFAULT });
  await Notifications.setNotificationChannelAsync('nightAlerts', {
    name: channels.nightAlerts,
    importance: LOW,
  });
}

function tapIn({ actionIdentifier, notification }: Notifications.NotificationResponse): NotificationTap {
  const { identifier, content } = notification.request;
  if (identifier !== REMINDER_ID)
    return { kind: 'alert', alerts: JSON.parse(String(content.data?.alerts)) as Alert[] };
  if (actionIdentifier !== LOG_ACTION_ID) return { kind: 'reminder' };
  // iOS reports seconds, Android milliseconds.
  const deliveredAt = Math.round(notification.date * (Platform.OS === 'ios' ? 1000 : 1));
  return { kind: 'logSymptoms', identifier, deliveredAt };
}

async function scheduleAlert({ id, title, body, showAt, silent, alerts }: AlertMessage): Promise<void> {
  const channelId = silent ? 'nightAlerts' : 'alerts';
  const atOnce = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // As one string, since iOS keeps the data in a property list, which has no null.
    content: {
      title,
      body,
      sound: !silent,
      interruptionLevel: silent ? 'passive' : 'active',
      data: { alerts: JSON.stringify(alerts) },
    },
    trigger:
      showAt - Date.now() < TOO_SOON_TO_SCHEDULE_MS
        ? atOnce
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId },
  });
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
    permission: async () => consentIn(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureChannels();
      return consentIn(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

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

    async scheduleDaily(time) {
      const [hour = 0, minute = 0] = time.split(':').map(Number);
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { ...notificationText.reminder, sound: true, categoryIdentifier: REMINDER_ID },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: 'reminder',
        },
      });
    },

    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    onAction(callback) {
      async function report(response: Notifications.NotificationResponse): Promise<void> {
        await callback(tapIn(response));
        // Only now, so that a tap which could not be handled is reported again.
        Notifications.clearLastNotificationResponse();
        await Notifications.dismissNotificationAsync(response.notification.request.identifier);
      }
      const onResponse = (response: Notifications.NotificationResponse): void =>
        void report(response).catch(console.warn);
      const subscription = Notifications.addNotificationResponseReceivedListener(onResponse);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) onResponse(launch);
      return () => subscription.remove();
    },

    async scheduleAlerts(messages) {
      await ensureChannels();
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier !== REMINDER_ID) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      // Those that show at once go last, so that a failure half-way repeats none of them.
      for (const message of [...messages].sort((a, b) => b.showAt - a.showAt)) await scheduleAlert(message);
    },

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
  };
}
