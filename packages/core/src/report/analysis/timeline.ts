import type { Diary } from './diary';

export interface DiaryDay {
  date: string;
  /** The sum of the day's logs; 0 for a clear day with no log; null for a day with neither. */
  severity: number | null;
  place: number;
}

/** The diary day by day. A day with no entry takes the place of the nearest one that has, the earlier on a tie. */
export function timelineOf({ dates, logs, clearDays }: Diary): DiaryDay[] {
  const known = new Map<string, DiaryDay>(
    clearDays.map(({ date, place }) => [date, { date, severity: 0, place }]),
  );
  // In rising order, so that a day spent in two places goes to that of its heaviest log.
  for (const { date, totalSeverity, place } of [...logs].sort(
    (a, b) => a.totalSeverity - b.totalSeverity || b.place - a.place,
  )) {
    known.set(date, { date, severity: (known.get(date)?.severity ?? 0) + totalSeverity, place });
  }
  const entries = dates.map((date) => known.get(date));

  function placeNear(index: number): number {
    for (let apart = 1; apart < entries.length; apart++) {
      const entry = entries[index - apart] ?? entries[index + apart];
      if (entry) return entry.place;
    }
    return 0;
  }
  return dates.map((date, index) => entries[index] ?? { date, severity: null, place: placeNear(index) });
}
