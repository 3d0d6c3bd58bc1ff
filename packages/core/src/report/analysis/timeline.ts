import type { Diary } from './diary';

export interface DiaryDay {
  date: string;
  /** The sum of the day's logs; 0 for a clear day with no log; null for a day with neither. */
  severity: number | null;
  /** The severity of its heaviest log; 0 with no log. */
  heaviest: number;
  place: number;
}

/** The days that have an entry, by date. One spent in two places goes to that of its heaviest log. */
function daysWithEntry({ logs, clearDays }: Diary): Map<string, DiaryDay> {
  const days = new Map<string, DiaryDay>();
  for (const { date, totalSeverity, place } of [
    ...clearDays.map((day) => ({ ...day, totalSeverity: 0 })),
    ...logs,
  ]) {
    const day = days.get(date) ?? { date, severity: 0, heaviest: 0, place };
    const leads = totalSeverity > day.heaviest || (totalSeverity === day.heaviest && place < day.place);
    days.set(date, {
      date,
      severity: (day.severity ?? 0) + totalSeverity,
      heaviest: Math.max(day.heaviest, totalSeverity),
      place: leads ? place : day.place,
    });
  }
  return days;
}

/** The diary day by day. A day with no entry takes the place of the nearest one that has, the earlier on a tie. */
export function timelineOf(diary: Diary): DiaryDay[] {
  const known = daysWithEntry(diary);
  const entries = diary.dates.map((date) => known.get(date));

  function placeNear(index: number): number {
    for (let apart = 1; apart < entries.length; apart++) {
      const entry = entries[index - apart] ?? entries[index + apart];
      if (entry) return entry.place;
    }
    return 0;
  }
  return diary.dates.map(
    (date, index) => entries[index] ?? { date, severity: null, heaviest: 0, place: placeNear(index) },
  );
}
