import type { EnvSnapshot } from '../air/readings';
import type { Place } from '../place/location';
import { characterCount, tidyText } from '../text/characters';
import { HOUR_MS, MINUTE_MS } from '../time/instants';
import { momentOn, type Clock, type Moment } from '../time/local-time';
import type { Symptom } from './symptoms';

export const MAX_NOTE_CHARACTERS = 280;
export const LOG_SOURCES = ['app', 'notification'] as const;

export interface SymptomEntry extends Symptom {
  id: string;
  logId: string;
}

export interface SymptomLog extends Moment {
  id: string;
  profileId: string;
  source: (typeof LOG_SOURCES)[number];
  note: string | null;
  place: Place;
  /** When it was saved, which is later than `loggedAt` for a log of an earlier time. */
  createdAt: string;
  envSnapshotId: string | null;
  entries: SymptomEntry[];
}

/** "Feeling fine". It is not a log, and a log on the same day overrides it. */
export interface ClearDay {
  id: string;
  profileId: string;
  localDate: string;
  place: Place;
}

/** What a person fills in. */
export interface LogDraft {
  profileId: string;
  symptoms: Symptom[];
  note: string;
  /** Null means now. */
  moment: Moment | null;
}

export type DraftFault = 'noSymptoms' | 'noteTooLong' | 'inFuture';

export function faultOfDraft({ symptoms, note, moment }: LogDraft, now: number): DraftFault | null {
  if (symptoms.length === 0) return 'noSymptoms';
  if (characterCount(tidyText(note)) > MAX_NOTE_CHARACTERS) return 'noteTooLong';
  return moment && Date.parse(moment.loggedAt) > now ? 'inFuture' : null;
}

/** A log with its snapshot, which is null until it has arrived from another phone. */
export interface LogWithAir {
  log: SymptomLog;
  snapshot: EnvSnapshot | null;
}

/** Some days of one person's diary. */
export interface DiarySlice {
  /** Newest first. */
  logs: LogWithAir[];
  clearDays: ClearDay[];
}

const JOIN_WINDOW_MS = 2 * MINUTE_MS;
const LATE_REMINDER_TAP_MS = 6 * HOUR_MS;

/** Whether a one-tap chip pressed now belongs to this earlier log. */
export function acceptsMoreTaps(log: Moment, now: number): boolean {
  const age = now - Date.parse(log.loggedAt);
  return age >= 0 && age <= JOIN_WINDOW_MS;
}

/** When a tap on the reminder counts: an evening's reminder answered just after midnight is still that evening's. */
export function reminderLogMoment(deliveredAt: number, tappedAt: number, clock: Clock): Moment {
  const delivery = momentOn(clock, deliveredAt);
  const tap = momentOn(clock, tappedAt);
  const isLateAnswer = tap.localDate > delivery.localDate && tappedAt - deliveredAt <= LATE_REMINDER_TAP_MS;
  return isLateAnswer ? delivery : tap;
}
