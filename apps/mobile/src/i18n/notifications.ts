export const notificationText = {
  reminder: {
    title: 'How was today?',
    body: 'Log the same symptoms as last time, or open Catkin to choose.',
  },
  logAction: 'Log symptoms',
  channels: {
    reminder: 'Daily reminder',
    alerts: 'Pollen and air alerts',
    nightAlerts: 'Alerts at night (silent)',
  },
};
