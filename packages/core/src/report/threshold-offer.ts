import { isPollen, isPollutant } from '../air/factors';
import type { AlertSetting, Threshold } from '../alerts/settings';
import { isHardDay, type Verdict } from './analysis/findings';
import type { PastDay } from './history';

export interface ThresholdOffer {
  /** The setting that would have warned of them. */
  setting: AlertSetting;
  missedDays: number;
  hardDays: number;
}

/** Whether the alert for a verdict's factor passes over days that are hard for this person. */
export function thresholdOfferFor(
  verdict: Verdict,
  days: readonly PastDay[],
  settings: readonly AlertSetting[],
): ThresholdOffer | null {
  const type = isPollen(verdict.factor) ? 'pollen' : isPollutant(verdict.factor) ? 'pollution' : null;
  const current = settings.find((setting) => setting.type === type);
  if (!current?.enabled) return null;
  // Pollution is never below band 1, so that threshold would alert every day.
  const lowestUseful = type === 'pollen' ? 1 : 2;
  const bands = days
    .filter((day) => isHardDay(verdict, day[verdict.factor]))
    .flatMap((day) => (type === 'pollen' ? day.pollenIndex : day.pollutionIndex) ?? []);
  const missed = bands.filter((band) => band >= lowestUseful && band < current.threshold);
  if (missed.length === 0) return null;
  const threshold = Math.min(...missed) as Threshold;
  return { setting: { ...current, threshold }, missedDays: missed.length, hardDays: bands.length };
}
