import type { DiaryDay } from './timeline';

/** Further than this from any entry, the diary was not being kept. */
const SILENCE_REACH_DAYS = 7;
/** A day with no entry lies between a clear day (0) and a day with symptoms (1). */
const SILENT_DAY_VALUE = 0.4;
/** Its added variance, for each entry that the diary has to a silent day. */
const SILENT_DAY_DOUBT = 0.4;

export interface Observation {
  /** An index into the window. */
  day: number;
  value: number;
  /** Variance on top of that of an ordinary day, which is 1. */
  doubt: number;
}

/**
 * The days with no entry that hint at having been good ones. Before the first entry and after the last,
 * a silence is believed for no longer than the longest between them.
 */
function tellingSilences(days: readonly DiaryDay[]): Set<number> {
  const entries = days.flatMap(({ severity }, day) => (severity === null ? [] : day));
  const longest = Math.max(...entries.map((day, index) => day - (entries[index - 1] ?? day) - 1));
  const reach = Math.min(longest, SILENCE_REACH_DAYS);
  const isNearEntry = (day: number): boolean => entries.some((entry) => Math.abs(entry - day) <= reach);
  return new Set(days.flatMap(({ severity }, day) => (severity === null && isNearEntry(day) ? day : [])));
}

/** Whether symptoms came, day by day. */
export function occurrenceOf(days: readonly DiaryDay[]): Observation[] {
  const silences = tellingSilences(days);
  const entries = days.filter(({ severity }) => severity !== null).length;
  return days.flatMap(({ severity }, day) => {
    if (severity !== null) return { day, value: Math.sign(severity), doubt: 0 };
    if (!silences.has(day)) return [];
    return { day, value: SILENT_DAY_VALUE, doubt: (SILENT_DAY_DOUBT * entries) / silences.size };
  });
}

/** How bad they were when they came. The square root keeps one dreadful day from deciding. */
export function intensityOf(days: readonly DiaryDay[], measure: 'heaviest' | 'severity'): Observation[] {
  return days.flatMap(({ [measure]: amount }, day) =>
    amount ? { day, value: Math.sqrt(amount), doubt: 0 } : [],
  );
}
