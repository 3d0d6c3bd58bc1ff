import type { Alert } from '@catkin/core/alerts/alert';

/** What the control page can make the app's local notification service do. */
export type PhoneCommand = { kind: 'fireReminder' } | { kind: 'injectAlert'; alert: Alert };
