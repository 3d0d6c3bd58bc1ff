import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { notificationText } from '../../i18n/notifications';
import type { AlertMessage } from '../notifications';
import { systemClock } from '../system-clock';

/** Also its category's id, which must avoid ":" and "-". */
export const REMINDER_ID = 'reminder';
/** Android drops a date that has passed by the time it is scheduled, and iOS throws. */
const TOO_SOON_TO_SCHEDULE_MS = 2000;

export async function ensureChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { DEFAULT, LOW } = Notifications.AndroidImportance;
  for (const [id, name] of Object.entries(notificationText.channels)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: id === 'nightAlerts' ? LOW : DEFAULT,
    });
  }
}

export async function scheduleDaily(time: string): Promise<void> {
  const setFor = `${time} ${systemClock.timezone()}`;
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  // Android's alarms run late, and setting an overdue reminder again moves it to tomorrow. In the foreground
  // it is set regardless, since a force-stop drops the alarm yet leaves it listed.
  if (
    AppState.currentState === 'background' &&
    pending.some(({ content }) => content.data?.setFor === setFor)
  )
    return;

  const [hour = 0, minute = 0] = time.split(':').map(Number);
  await ensureChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { ...notificationText.reminder, sound: true, categoryIdentifier: REMINDER_ID, data: { setFor } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: 'reminder' },
  });
}

async function scheduleAlert({ id, title, body, showAt, silent, alerts }: AlertMessage): Promise<void> {
  const channelId = silent ? 'nightAlerts' : 'alerts';
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: !silent,
      interruptionLevel: silent ? 'passive' : 'active',
      // The alerts go as one string, since iOS keeps the data in a property list, which has no null.
      data: { showAt, alerts: JSON.stringify(alerts) },
    },
    trigger:
      showAt - Date.now() < TOO_SOON_TO_SCHEDULE_MS
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAt, channelId },
  });
}

export async function scheduleAlerts(messages: readonly AlertMessage[]): Promise<void> {
  await ensureChannels();
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // The app counts an alert as shown once its time has passed, so one whose alarm is running late must stay.
    const isAhead = Number(content.data?.showAt) > Date.now();
    if (isAhead || messages.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Those that show at once go last, so that a failure half-way repeats none of them.
  for (const message of [...messages].sort((a, b) => b.showAt - a.showAt)) await scheduleAlert(message);
}
