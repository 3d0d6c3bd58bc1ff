import type { Alert } from '@catkin/core/alerts/alert';

export type NotificationConsent = 'granted' | 'denied' | 'undetermined';

/** One firing of the daily reminder. The identifier is the same every day. */
export interface ReminderDelivery {
  identifier: string;
  /** In ms. */
  deliveredAt: number;
}

export type NotificationTap =
  ({ kind: 'logSymptoms' } & ReminderDelivery) | { kind: 'reminder' } | { kind: 'alert'; alerts: Alert[] };

export interface AlertMessage {
  id: string;
  title: string;
  body: string;
  /** In ms. A time that has passed means at once. */
  showAt: number;
  silent: boolean;
  /** Handed back on a tap. */
  alerts: Alert[];
}

/** Local notifications. There is no push vendor. */
export interface NotificationService {
  requestPermission(): Promise<NotificationConsent>;
  /** Replaces the reminder with one at `HH:mm`, on the phone's clock. */
  scheduleDaily(time: string): Promise<void>;
  /** Cancels the reminder. */
  cancel(): Promise<void>;
  /** Gives the reminder its "Log symptoms" button. */
  registerAction(): Promise<void>;
  /** Reports taps, starting with the one that launched the app. One tap may be reported more than once. */
  onAction(callback: (tap: NotificationTap) => Promise<void>): () => void;

  permission(): Promise<NotificationConsent>;
  openSystemSettings(): Promise<void>;
  /** Replaces the alerts that are still pending. */
  scheduleAlerts(messages: readonly AlertMessage[]): Promise<void>;
  /** Removes every notification, pending or shown. */
  clearAll(): Promise<void>;
}
