import type { DiarySlice, SymptomLog } from '../diary/log';
import { totalSeverity } from '../diary/symptoms';
import type { Place } from '../place/location';
import { datesEnding, shiftDate } from '../time/local-time';
import { analyseDiary } from './analysis/analyse';
import type { Diary } from './analysis/diary';
import type { Findings } from './analysis/findings';
import { timelineOf } from './analysis/timeline';
import { windowStart } from './eligibility';
import { exposureOf, type Exposure } from './exposure';
import type { PastDay, PlaceHistory, ReportWindow } from './history';
import { areaIndexOf, areasOf, closestTo } from './places';

/** Whatever lies outside the window is ignored. */
export interface ReportSource extends DiarySlice {
  today: string;
  window: ReportWindow;
}

export interface ReportDay {
  date: string;
  /** 0 for a clear day, and null for a day that nothing is known of. */
  severity: number | null;
  /** The air where the person was. */
  air: PastDay | undefined;
}

export interface TriggerReport {
  window: ReportWindow;
  days: ReportDay[];
  logs: SymptomLog[];
  /** Most used first. */
  places: Place[];
  /** The places whose history is not on the phone. While there is one, there are no findings. */
  placesWithoutHistory: Place[];
  /** Logs that are later than their place's cached history, and so do not count yet. */
  uncountedLogs: number;
  weatherMissing: boolean;
  findings: Findings | null;
  exposure: Exposure[];
  credits: string[];
}

function inWindow({ today, window, logs, clearDays }: ReportSource) {
  // After a flight west, a log can carry tomorrow's date.
  const tomorrow = shiftDate(today, 1);
  const last = logs.some(({ log }) => log.localDate === tomorrow) ? tomorrow : today;
  const first = windowStart(last, window);
  const dates = datesEnding(last, window);
  const within = ({ localDate }: { localDate: string }): boolean => localDate >= first && localDate <= last;
  const kept = { logs: logs.filter(({ log }) => within(log)), clearDays: clearDays.filter(within) };
  return { dates, ...kept, areas: areasOf([...kept.logs.map(({ log }) => log), ...kept.clearDays]) };
}

/** The places whose history a report needs. */
export function placesInReport(source: ReportSource): Place[] {
  return inWindow(source).areas.map(({ centre }) => centre);
}

export function composeReport(source: ReportSource, cached: readonly PlaceHistory[]): TriggerReport {
  const { dates, logs, clearDays, areas } = inWindow(source);
  const places = areas.map(({ centre }) => centre);
  const histories = places.map((place) => closestTo(place, cached));
  const pastDays = histories.map((history) => history?.days.filter(({ date }) => dates.includes(date)) ?? []);
  const diary: Diary = {
    dates,
    places: pastDays,
    logs: logs.map(({ log }) => ({
      date: log.localDate,
      totalSeverity: totalSeverity(log.entries),
      place: areaIndexOf(areas, log.place),
    })),
    clearDays: clearDays.map(({ localDate, place }) => ({
      date: localDate,
      place: areaIndexOf(areas, place),
    })),
  };
  const placesWithoutHistory = places.filter((_, index) => !histories[index]);
  const snapshots = logs.flatMap(({ log, snapshot }) =>
    snapshot
      ? [{ snapshot, areaByHour: histories[areaIndexOf(areas, log.place)]?.hourlyMeans[source.window] }]
      : [],
  );
  const credits = [...histories, ...snapshots.map(({ snapshot }) => snapshot)].flatMap(
    (data) => data?.credit ?? [],
  );

  return {
    window: source.window,
    days: timelineOf(diary).map(({ date, severity, place }) => ({
      date,
      severity,
      air: pastDays[place]?.find((day) => day.date === date),
    })),
    logs: logs.map(({ log }) => log),
    places,
    placesWithoutHistory,
    uncountedLogs: diary.logs.filter(({ date, place }) => date > (histories[place]?.days.at(-1)?.date ?? ''))
      .length,
    weatherMissing: histories.some((history) => history?.weatherFailed),
    findings: placesWithoutHistory.length === 0 ? analyseDiary(diary) : null,
    exposure: exposureOf(snapshots),
    credits: [...new Set(credits)],
  };
}
