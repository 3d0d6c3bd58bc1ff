import type { AdviceItem } from '../advice/advice-item';
import { rankPollens, rankPollutants, type Band } from '../air/bands';
import type { Pollen, Pollutant } from '../air/factors';
import type { DailyForecast } from '../forecast/forecast';
import type { AlertSetting, AlertType } from './settings';

/** When a day's alerts are delivered, on the clock of the home location. */
export const ALERT_TIME = '07:00';
export const ALERTS_KEPT_DAYS = 14;

/** How high one type of alert reads on one day. */
export interface AlertLevel {
  type: AlertType;
  date: string;
  band: Band;
  /** The leading species or pollutant; null for overall air quality. */
  cause: Pollen | Pollutant | null;
  /** Its peak, in grains/m³ or on the US AQI. */
  value: number;
}

export interface Alert extends AlertLevel {
  /** The same for one user, type and day, however often the alert is revised. */
  id: string;
  placeName: string;
  notifyAt: string;
  /** The end of its day at home. */
  endsAt: string;
  /** When the backend got the forecast that it rests on. */
  forecastAt: string;
  advice: AdviceItem;
}

export function alertId({ date, type }: Pick<AlertLevel, 'date' | 'type'>): string {
  return `${date}_${type}`;
}

/** Null when the day has no such index, which is no reason for an alert or against one. */
export function alertLevelOf(day: DailyForecast, type: AlertType): AlertLevel | null {
  const { date, pollutionIndex, aqi } = day;
  if (type === 'aqi') {
    return pollutionIndex === null || aqi === null
      ? null
      : { type, date, band: pollutionIndex, cause: null, value: aqi };
  }
  const [leader] = type === 'pollen' ? rankPollens(day.allergenLevels) : rankPollutants(day.subIndexes);
  return leader ? { type, date, band: leader.band, cause: leader.factor, value: leader.value } : null;
}

/** The alerts that these settings would raise on a day. */
export function levelsThatAlert(day: DailyForecast, settings: readonly AlertSetting[]): AlertLevel[] {
  return settings
    .flatMap(({ type }) => alertLevelOf(day, type) ?? [])
    .filter((level) => isWanted(level, settings));
}

export function isWanted(level: AlertLevel, settings: readonly AlertSetting[]): boolean {
  return settings.some(
    ({ type, enabled, threshold }) => type === level.type && enabled && level.band >= threshold,
  );
}
