import { MAX_NOTE_CHARACTERS } from '@catkin/core/diary/log';
import type { Severity, SymptomType } from '@catkin/core/diary/symptoms';
import { briefName, commonText } from './common';
import { severityWord, symptomName } from './symptoms';

export const logText = {
  title: 'Log symptoms',
  forWhom: 'Whose symptoms',
  severityOf: (type: SymptomType): string => `${symptomName[type]} severity`,
  severity: (severity: Severity): string => `${severity} ${severityWord[severity]}`,
  severityKey: '1 mild · 2 moderate · 3 severe',
  note: 'Note',
  notePrompt: 'Add a note (optional)',
  now: 'Now',
  changeTime: 'Change time',
  useNow: 'Use now',
  keepTime: 'Keep the time',
  time: 'Time',
  day: 'Day',
  dayBefore: 'A day earlier',
  dayAfter: 'A day later',
  faults: {
    noSymptoms: 'Choose at least one symptom.',
    noteTooLong: `A note holds at most ${MAX_NOTE_CHARACTERS} characters.`,
    inFuture: 'A log’s time cannot be in the future.',
    unreadableTime: 'Enter a time such as 08:30 or 8:30 pm.',
    notStored: commonText.notStored,
  },
  saved: (symptoms: string, name: string, when?: string): string =>
    `${symptoms} saved for ${name}${when ? `, ${when}` : ''}`,
  at: (day: string, time: string): string => `${day} at ${time}`,
};

export const oneTapText = {
  question: (name: string): string => `How is ${name}?`,
  hint: 'One tap saves.',
  action: (type: SymptomType, name: string): string => `${symptomName[type]}, log for ${name}`,
  already: (type: SymptomType, name: string): string => `${symptomName[type]} is already saved for ${name}`,
  feelingFine: 'Feeling fine',
  fineAction: (name: string): string => `Feeling fine, mark today clear for ${name}`,
  markedClear: (name: string): string => `Today is marked as a clear day for ${name}`,
  hasLogToday: (name: string): string => `Good to hear. ${name} has a log today, so it is not marked clear.`,
};

export const urgentCareText = {
  title: 'Saved. Does this need urgent care?',
  lead: 'Call your emergency number now if there is any of these:',
  signs: [
    'Gasping, choking, or too breathless to talk or walk',
    'Lips or skin turning blue, grey or very pale',
    'A tight or heavy chest, or pain spreading to the arms, back, neck or jaw',
    'Sudden confusion, or a swollen throat or tongue',
    'The reliever inhaler is not helping',
    'In a child: grunting, the belly pulling in under the ribs, or going floppy',
  ],
  meanwhile:
    'Sit upright and follow the asthma or allergy plan, if there is one. A wheeze that goes quiet while breathing stays hard is a worse sign. Without these signs, get medical advice today.',
  source: 'Based on NHS and Asthma + Lung UK guidance',
  dismiss: 'Got it',
};

export const historyText = {
  title: 'History',
  report: (name: string): string => `${briefName(name)}’s report`,
  reportHint: 'What in the air goes with the symptoms',
  empty: { title: 'No logs yet', body: 'Each log keeps the pollen, pollution and weather of its hour.' },
  unreadable: 'History could not be read',
  clearDay: 'Feeling fine',
  unmark: 'Remove',
  unmarkDay: (day: string): string => `Remove the clear day, ${day}`,
  unmarked: 'Clear day removed',
  dayTotal: (total: number): string => `Severity ${total}`,
  airToCome: 'Air still to come',
  noAir: 'No air data for this hour',
  fromNotification: 'From a notification',
};

export const logDetailText = {
  title: (name: string): string => `${briefName(name)}’s log`,
  editTitle: 'Edit log',
  gone: { title: 'This log is gone', body: 'It was deleted, here or on another phone.' },
  untitled: 'Log',
  snapshot: 'The air at the time',
  perCubicMetre: 'per m³',
  bandsLag: 'Amounts are for that hour. The bands follow the US AQI, which looks back up to 24 h.',
  toCome: 'Still to come. It fills in by itself once the data can be reached.',
  edit: 'Edit',
  remove: 'Delete',
  removed: 'Log deleted',
  updated: 'Log updated',
};
