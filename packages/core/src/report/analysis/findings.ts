import type { Factor } from '../../air/factors';

export interface ScoredFactor {
  factor: Factor;
  score: number;
}

export type Culprit = ScoredFactor &
  ({ grade: 'strong' | 'some' | 'chance' } | { grade: 'risesWith'; other: Factor });

/** The days on one side of a verdict's level, from the diary's first day on. */
export interface DayGroup {
  days: number;
  /** Of those, the days with a log. */
  loggedDays: number;
  /** Of those, the days with a log or marked clear. */
  knownDays: number;
  /** The sum of all their severities. */
  severity: number;
}

export interface Verdict {
  factor: Factor;
  /** Low is for cold or dry air. */
  direction: 'high' | 'low';
  evidence: 'strong' | 'some';
  /** A factor that explains the diary about as well, so that the two cannot be told apart. */
  rival: Factor | null;
  /** The daily mean that parts the hard days from the others, as a round figure. */
  level: number;
  hardDays: DayGroup;
  otherDays: DayGroup;
  /** Which comparison of the two is fair: mean severity over known days, or the share of days with a log. */
  comparedBy: 'severity' | 'frequency';
}

export interface Findings {
  culprits: Culprit[];
  verdict: Verdict | null;
}

/** Whether a daily mean is past the verdict's level. An unknown one is not. */
export function isHardDay(
  { direction, level }: Pick<Verdict, 'direction' | 'level'>,
  mean: number | null,
): boolean {
  return mean !== null && (direction === 'high' ? mean > level : mean < level);
}
