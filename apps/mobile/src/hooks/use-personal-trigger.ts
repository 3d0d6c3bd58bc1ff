import type { Verdict } from '@catkin/core/report/analysis/findings';
import { createContext, use, useDeferredValue, useMemo } from 'react';
import { useSelectedProfile } from './use-family';
import { useReport, useReportWindow } from './use-report';

export interface PersonalTrigger {
  name: string;
  verdict: Verdict;
}

export const TriggerContext = createContext<PersonalTrigger | null>(null);

/** For the provider, which works the verdict out once for all the screens that mark it. */
export function useTriggerFromReport(): PersonalTrigger | null {
  const { id, name } = useSelectedProfile();
  // The period is changed on the report itself, which is drawn first.
  const window = useDeferredValue(useReportWindow());
  const verdict = useReport(id, window, 'diary').report?.findings?.verdict;
  return useMemo(() => (verdict ? { name, verdict } : null), [name, verdict]);
}

/** What the selected person's report says, while the report is active and has a verdict. */
export function usePersonalTrigger(): PersonalTrigger | null {
  return use(TriggerContext);
}
