import { shiftDate } from '../time/local-time';

export interface EligibilityRule {
  minLogs: number;
  minDays: number;
  windowDays: number;
}

export const DEFAULT_ELIGIBILITY_RULE: EligibilityRule = { minLogs: 7, minDays: 3, windowDays: 30 };

export interface Eligibility {
  logs: number;
  days: number;
  eligible: boolean;
}

export function windowStart(today: string, windowDays: number): string {
  return shiftDate(today, 1 - windowDays);
}

/** How far a profile is from unlocking the report, from the local date of each of its logs. */
export function eligibilityOf(
  logDates: readonly string[],
  rule: EligibilityRule,
  today: string,
): Eligibility {
  const first = windowStart(today, rule.windowDays);
  // No upper bound: after a flight west, a log can carry tomorrow's date.
  const recent = logDates.filter((date) => date >= first);
  const days = new Set(recent).size;
  return { logs: recent.length, days, eligible: recent.length >= rule.minLogs && days >= rule.minDays };
}
