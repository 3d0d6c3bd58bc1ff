import type { Units } from '@catkin/core/account/account';
import type { FeedbackCategory } from '@catkin/core/account/feedback';
import { counted } from './common';

export const settingsText = {
  title: 'Settings',
  people: 'People',
  preferences: 'Preferences',
  units: 'Units',
  unitNames: { metric: 'Metric, °C', imperial: 'Imperial, °F' } satisfies Record<Units, string>,
  report: 'Personal Report',
  restore: 'Restore purchases',
  app: 'Catkin',
  account: 'Account',
  signOut: 'Sign out',
  signOutUnsent: {
    title: 'Sign out before everything is sent?',
    body: (logs: number): string =>
      `${logs > 0 ? `${counted(logs, 'log has', 'logs have')} not` : 'Some changes have not'} reached your account yet. Whatever is unsent stays on this phone, and is sent when you next sign in here.`,
    confirm: 'Sign out anyway',
  },
  erase: 'Delete all data',
  eraseAsk: {
    title: 'Delete all data?',
    body: 'This deletes your account and every profile, log and setting, from this phone and from the server. It cannot be undone. A subscription is cancelled separately, in your app store.',
    confirm: 'Delete everything',
    offline: 'Deleting needs a connection. Nothing has been deleted.',
    unconfirmed: 'The server’s answer did not arrive. Nothing is deleted from this phone until it confirms.',
  },
};

export const syncText = {
  settled: 'Everything is saved to your account.',
  logsWaiting: (count: number): string => `${counted(count, 'log')} waiting to be sent.`,
  changesWaiting: 'Changes are waiting to be sent.',
  airWaiting: (count: number): string => `${counted(count, 'snapshot')} still to come.`,
  feedbackWaiting: 'Feedback is waiting to be sent.',
  refused: (count: number, reason: string): string =>
    `The server refused ${counted(count, 'record')} (${reason}). Nothing is lost from this phone.`,
};

export const profileText = {
  addTitle: 'Add a person',
  name: 'Name',
  asthma: 'Has asthma',
  asthmaHint: 'Shapes the advice and the one-tap symptoms',
  add: 'Add',
  saved: (name: string): string => `${name} is saved`,
  remove: 'Remove this person',
  onlyPerson: 'The only person cannot be removed. Add someone else first, or delete all data in Settings.',
  removeAsk: {
    title: (name: string): string => `Remove ${name}?`,
    body: 'All their logs are deleted too, on every phone. This cannot be undone.',
    confirm: 'Remove',
  },
  removed: (name: string): string => `${name} was removed`,
  gone: { title: 'This person is gone', body: 'They were removed, here or on another phone.' },
};

export const exportText = {
  action: 'Export logs as CSV',
  whose: 'Whose logs?',
  nothing: (name: string): string => `${name} has no logs to export yet`,
  failed: 'The file could not be shared. Please try again.',
  /** A name keeps only its letters and digits, so that it cannot reach outside the folder. */
  fileName: (kind: 'logs' | 'report', name: string, date: string): string =>
    ['catkin', kind, ...(name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), date].join('-'),
  columns: {
    before: ['Person', 'Date', 'Time', 'Time (UTC)', 'Place', 'Source'],
    between: ['Total severity', 'Note'],
    after: ['US AQI', 'Data credit'],
  },
};

export const feedbackText = {
  title: 'Send feedback',
  lead: 'What could be better?',
  category: 'About (optional)',
  categories: {
    problem: 'A problem',
    idea: 'An idea',
    data: 'The air data',
    other: 'Something else',
  } satisfies Record<FeedbackCategory, string>,
  message: 'Your message',
  send: 'Send',
  sent: 'Thank you. Your feedback is on its way.',
  queued: 'Thank you. Your feedback will be sent when you’re online.',
};

export const aboutText = {
  title: 'About',
  version: (version: string): string => `Version ${version}`,
  sections: (airCredit: string | undefined): { title: string; paragraphs: string[] }[] => [
    {
      title: 'Not medical advice',
      paragraphs: [
        'Catkin shows patterns in your own diary. It does not diagnose or treat anything, and is no substitute for a doctor or your asthma plan. If breathing is hard, call your emergency number.',
        'Each piece of advice names the public guidance that it follows. It has had no clinical review unless it says so.',
      ],
    },
    {
      title: 'What is stored where',
      paragraphs: [
        'On this phone: your people, logs, places and settings, recent forecasts and alerts, and your sign-in. The report is worked out here.',
        'On Catkin’s server: your email address, a copy of those people, logs, places and settings, your alerts, your subscription and any feedback.',
        'Positions are rounded to about 10 km. There are no adverts and no trackers.',
      ],
    },
    {
      title: 'Data credits',
      paragraphs: [
        `Air and weather: ${airCredit ?? 'credited beside each forecast'}.`,
        'Cities: adapted from the SimpleMaps World Cities Database, CC BY 4.0.',
        'Inter typeface: SIL Open Font License. Ionicons: MIT License.',
      ],
    },
  ],
};
