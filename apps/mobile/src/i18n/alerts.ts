import type { Alert, AlertLevel } from '@catkin/core/alerts/alert';
import type { AlertType, Threshold } from '@catkin/core/alerts/settings';
import { bandWord } from './air';
import { dateText } from './dates';
import { peakPhrase } from './forecast';

function summary({ type, cause, band }: AlertLevel): string {
  if (type === 'aqi') return `Air quality is ${bandWord.pollution[band].toLowerCase()}`;
  return peakPhrase(type, cause, band);
}

export const alertText = {
  summary,
  title: (alert: Alert): string => `${alert.placeName}: ${summary(alert).toLowerCase()} today`,
  body: ({ advice }: Alert, forecastOn: string | null): string =>
    `${advice.title}. ${advice.body}${forecastOn ? ` (Forecast on ${dateText.weekday(forecastOn)}.)` : ''}`,
  typeName: { pollen: 'Pollen', pollution: 'Pollution', aqi: 'Air quality' } satisfies Record<
    AlertType,
    string
  >,
  heading: (type: string): string => `${type} alert`,
  untitled: 'Alert',
  forecastAt: (day: string, time: string): string => `Forecast ${day} at ${time}`,
  seeDay: 'See the day, hour by hour',
  today: 'Today’s alerts',
  recent: 'Recent alerts',
  none: {
    title: 'No recent alerts',
    body: 'Alerts from the last two weeks are kept here, each with its advice.',
  },
  gone: {
    title: 'This alert is no longer here',
    body: 'The forecast has changed, or it is over two weeks old.',
  },
};

export const alertSettingsText = {
  title: 'Alerts & Reminders',
  alerts: 'Alerts',
  alertsFor: (home: string): string => `For ${home}, at 07:00. Each comes at most once a day, with advice.`,
  toggle: (type: string): string => `${type} alerts`,
  typeHint: {
    pollen: 'When any pollen reaches the threshold',
    pollution: 'When a single pollutant does',
    aqi: 'When the air as a whole does',
  } satisfies Record<AlertType, string>,
  threshold: 'Threshold',
  thresholdMeaning: (band: Threshold): string =>
    `Band ${band} and above: ${bandWord.pollen[band].toLowerCase()} pollen, ${bandWord.pollution[band].toLowerCase()} air.`,
  ownThreshold: (band: Threshold): string => `From band ${band}, lowered to suit a report`,
  preview: 'The next five days, with these settings',
  quiet: 'No alert',
  quietSoFar: 'None so far',
  reminders: 'Reminder',
  reminder: 'Daily reminder',
  reminderHint: 'Its “Log symptoms” button saves your most recent symptoms again.',
  reminderTime: 'Reminder time',
  setTime: 'Set time',
  reminderSet: (time: string): string => `Reminder set for ${time} every day`,
  permission: {
    undetermined: {
      title: 'Notifications are not on yet',
      body: 'Without them, alerts show only inside Catkin and there is no reminder.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are off for Catkin',
      body: 'Alerts and the reminder cannot reach you until you allow them in your phone’s settings.',
      action: 'Open system settings',
    },
  },
};
