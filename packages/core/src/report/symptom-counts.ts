import { SYMPTOM_TYPES, type SymptomType } from '../diary/symptoms';
import { isHardDay, type Verdict } from './analysis/findings';
import type { TriggerReport } from './report';

/** A symptom goes with a trigger when it is at least this much more frequent on its hard days. */
const LINK_RATIO = 1.5;
const MIN_LINKED_DAYS = 2;

export interface SymptomCount {
  type: SymptomType;
  logs: number;
  severe: number;
  dates: ReadonlySet<string>;
}

/** The symptoms that were logged, most frequent first. */
export function countSymptoms({ logs }: TriggerReport): SymptomCount[] {
  return SYMPTOM_TYPES.map((type) => {
    const severityIn = (log: (typeof logs)[number]) =>
      log.entries.find((entry) => entry.type === type)?.severity;
    const having = logs.filter(severityIn);
    return {
      type,
      logs: having.length,
      severe: having.filter((log) => severityIn(log) === 3).length,
      dates: new Set(having.map(({ localDate }) => localDate)),
    };
  })
    .filter((count) => count.logs > 0)
    .sort((a, b) => b.logs - a.logs);
}

export interface LinkedSymptom {
  type: SymptomType;
  /** On how many of the verdict's hard days it was logged, and on how many of its other days. */
  hardDays: number;
  otherDays: number;
}

export function symptomsWithTrigger(report: TriggerReport, verdict: Verdict): LinkedSymptom[] {
  const measured = report.days.flatMap(({ date, air }) => {
    const mean = air?.[verdict.factor] ?? null;
    return mean === null ? [] : [{ date, isHard: isHardDay(verdict, mean) }];
  });
  return countSymptoms(report)
    .map(({ type, dates }) => {
      const logged = measured.filter(({ date }) => dates.has(date));
      const hardDays = logged.filter(({ isHard }) => isHard).length;
      return { type, hardDays, otherDays: logged.length - hardDays };
    })
    .filter(
      ({ hardDays, otherDays }) =>
        hardDays >= MIN_LINKED_DAYS &&
        hardDays * verdict.otherDays.days >= LINK_RATIO * otherDays * verdict.hardDays.days,
    )
    .sort((a, b) => b.hardDays - a.hardDays);
}
