import { isPollen, POLLENS, type AirFactor, type Factor } from '@catkin/core/air/factors';
import type { Findings, Verdict } from '@catkin/core/report/analysis/findings';
import type { EligibilityRule } from '@catkin/core/report/eligibility';
import type { ReportDay } from '@catkin/core/report/report';
import type { LinkedSymptom } from '@catkin/core/report/symptom-counts';
import type { ThresholdOffer } from '@catkin/core/report/threshold-offer';
import { factorPhrase } from './air';
import { briefName, counted, listed } from './common';
import { dateText } from './dates';
import { NO_CLEAR_TRIGGER, triggerPhrase } from './verdict';

function graphSummary(days: readonly ReportDay[]): string {
  const withSymptoms = days.filter(({ severity }) => severity);
  const clear = days.filter(({ severity }) => severity === 0).length;
  const [worst] = [...withSymptoms].sort((a, b) => (b.severity ?? 0) - (a.severity ?? 0));
  const counts = `${counted(withSymptoms.length, 'day')} with symptoms, ${clear} clear and ${days.length - withSymptoms.length - clear} with no entry.`;
  return worst
    ? `${counts} The worst was ${dateText.dayMonth(worst.date)}, at severity ${worst.severity}.`
    : counts;
}

function uncovered(factors: readonly AirFactor[], place: string): string {
  if (factors.length === 0) return `Every factor has data for ${place}.`;
  const hasNoPollen = POLLENS.every((species) => factors.includes(species));
  const others = factors.filter((factor) => !(hasNoPollen && isPollen(factor))).map(factorPhrase);
  return `Not available for ${place}: ${listed(hasNoPollen ? ['pollen', ...others] : others)}. The report cannot find a trigger that has no data.`;
}

export const unlockText = {
  locked: (name: string): string => `A few more logs, and ${briefName(name)}’s report is ready`,
  ready: (name: string): string => `${briefName(name)}’s report is ready`,
  logs: (count: number, { minLogs }: EligibilityRule): string =>
    `${Math.min(count, minLogs)} of ${minLogs} logs`,
  days: (count: number, { minDays }: EligibilityRule): string =>
    `${Math.min(count, minDays)} of ${minDays} different days`,
  window: ({ windowDays }: EligibilityRule): string =>
    `Logs from the last ${counted(windowDays, 'day')} count.`,
  contents: 'What the report shows',
  features: {
    verdict: 'The likely culprits, and how sure that is',
    graph: 'Symptoms against the air, over 30 or 90 days',
    exposure: 'The pollutants you met, beside the area average',
    handout: 'A handout to take to a doctor',
  },
  limits: 'Before you subscribe',
  honesty:
    'Naming a trigger takes at least five days of entries, and often a few weeks. Marking clear days helps.',
  uncovered,
  coverageUnknown:
    'Which factors have data at your place cannot be checked just now. Outside Europe there is usually no pollen data.',
};

export const reportText = {
  period: 'Period',
  days: (count: number): string => `${count} days`,
  share: 'Share as PDF',
  unreadable: 'The diary could not be read',
  empty: {
    title: (days: number): string => `No logs in the last ${days} days`,
    body: 'The report fills in as you log.',
  },
  noHistory: {
    title: 'The area’s history is missing',
    body: (places: readonly string[]): string =>
      `Finding a trigger needs the past air of ${listed(places)}, which cannot be fetched just now.`,
  },
  uncounted: (count: number): string =>
    `${counted(count, 'recent log')} will count once the area’s history has been refreshed.`,
  weatherMissing: 'The latest temperature and humidity could not be fetched, so they may be missing.',
  graph: (factor: Factor | null): string => (factor ? `Symptoms and ${factorPhrase(factor)}` : 'Symptoms'),
  graphSummary,
  severity: 'Total severity',
  dailyMean: (factor: string, most: string): string => `${factor}, daily mean, up to ${most}`,
  behind: 'The factor behind the graph',
  showTable: 'Show as a table',
  hideTable: 'Hide the table',
  daySeverity: (severity: number | null): string => (severity === null ? 'No entry' : `Severity ${severity}`),
  noData: 'No data',
  culprits: 'Likely culprits',
  culpritsBy: 'by trigger score',
  noCulprits: ({ verdict }: Findings): string =>
    verdict
      ? `${NO_CLEAR_TRIGGER} by this score alone: no factor reaches 0.5.`
      : 'No factor reaches a score of 0.5.',
  pollutants: 'Top pollutants exposed to',
  pollutantsBy: 'By their mean US AQI at the times of the logs',
  exposure: 'Exposure against the area average',
  against: (area: string): string => ` against ${area}`,
  whenLogging: 'When logging',
  areaAverage: 'Area, at the same hours',
  noExposure: 'No log has its air yet.',
  linked: (verdict: Verdict): string => `What goes with ${triggerPhrase(verdict)}`,
  linkedDays: ({ hardDays, otherDays }: LinkedSymptom, verdict: Verdict): string =>
    `On ${hardDays} of ${verdict.hardDays.days} hard days, and ${otherDays} of ${verdict.otherDays.days} others`,
  noneLinked: 'No one symptom stands out: the same ones come, only worse.',
  whatToDo: 'What to do about it',
  askDoctor: 'Take this report to a doctor, who can test for it and suggest treatment.',
  offer: {
    title: 'Your alerts would miss hard days',
    body: ({ missedDays, hardDays }: ThresholdOffer, name: string): string =>
      `${missedDays} of the ${counted(hardDays, 'day')} that were hard for ${name} stayed under your threshold.`,
    action: ({ setting }: ThresholdOffer): string => `Alert from ${setting.type} band ${setting.threshold}`,
    done: 'The threshold is lowered',
  },
  disclaimer: 'This is a pattern in a diary, not a diagnosis.',
  credit: (credits: readonly string[]): string => `Air data: ${credits.join('; ')}`,
};

export const handoutText = {
  title: (name: string): string => `Symptom and trigger report: ${name}`,
  period: (from: string, to: string): string => `${dateText.full(from)} to ${dateText.full(to)}`,
  culpritColumns: ['Factor', 'Score', 'Evidence'],
  symptoms: 'Symptoms',
  symptomColumns: ['Symptom', 'Logs', 'Days', 'Severe'],
  exposureColumns: ['µg/m³', 'When logging', 'Area'],
  notes: 'Notes',
  moreNotes: (count: number): string =>
    `${counted(count, 'earlier note')} not shown; the CSV export holds them all.`,
  method: 'Method',
  methodBody:
    'Symptoms are self-reported, each from 1 (mild) to 3 (severe); a day’s severity is their sum. The trigger score is a factor’s severity-weighted mean on logged days, minus its mean on all days at that place, in standard deviations; culprits score 0.5 or more. The evidence grade says how much better the factor explains the diary than chance or any other factor does, allowing for colds, runs of bad days, weekends and travel; it has been checked on simulated diaries only. Outdoor levels are modelled for the area and are not personal measurements.',
  madeBy: 'Made with Catkin.',
};
