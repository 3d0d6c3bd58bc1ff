import type { Profile } from '@catkin/core/account/account';
import { opensReport } from '@catkin/core/entitlement/entitlement';
import type { Verdict } from '@catkin/core/report/analysis/findings';
import { DEFAULT_ELIGIBILITY_RULE, eligibilityOf, windowStart } from '@catkin/core/report/eligibility';
import type { Eligibility, EligibilityRule } from '@catkin/core/report/eligibility';
import { REPORT_WINDOWS, type PlaceHistory, type ReportWindow } from '@catkin/core/report/history';
import { composeReport, placesInReport, type TriggerReport } from '@catkin/core/report/report';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { logDates, readDiary } from '../db/diary-queries';
import { localQuery } from '../services/local-data';
import { cachedHistories, eligibilityRuleQuery, historyQuery } from '../services/remote-data';
import { useAccount, useRemembered } from './use-account';
import { useClockReading, useLocalDate } from './use-now';

export function useIsEntitled(): boolean {
  const entitlement = useRemembered('entitlement');
  return useClockReading((now) => entitlement !== null && opensReport(entitlement, now));
}

export function useReportWindow(): ReportWindow {
  return useStore(useAccount().selection, ({ reportWindow }) => reportWindow);
}

export function useEligibility(profileId: string): (Eligibility & { rule: EligibilityRule }) | undefined {
  const account = useAccount();
  const today = useLocalDate();
  const rule =
    useQuery({ ...eligibilityRuleQuery(account), refetchOnMount: 'always' }).data ?? DEFAULT_ELIGIBILITY_RULE;
  const from = windowStart(today, rule.windowDays);
  const { data } = useQuery(
    localQuery(account, ['diary', 'dates', profileId, from], (sql) => logDates(sql, profileId, { from })),
  );
  return data && { ...eligibilityOf(data, rule, today), rule };
}

export interface ReportState {
  /** Undefined while the diary is being read, and without an entitlement. */
  report: TriggerReport | undefined;
  isUnreadable: boolean;
  isFetchingHistory: boolean;
  retry(): Promise<unknown>;
}

/** Worked out on the phone from the diary and the cached histories, so any edit shows at once, offline too. */
export function useReport(profileId: string): ReportState {
  const account = useAccount();
  const today = useLocalDate();
  const window = useReportWindow();
  const isEntitled = useIsEntitled();
  const isFocused = useIsFocused();
  const from = windowStart(today, Math.max(...REPORT_WINDOWS));
  const diary = useQuery({
    ...localQuery(account, ['diary', 'since', profileId, from], (sql) => readDiary(sql, profileId, { from })),
    enabled: isEntitled,
    subscribed: isFocused,
    structuralSharing: false,
  });
  const source = useMemo(
    () => (isEntitled && diary.data ? { ...diary.data, today, window } : undefined),
    [diary.data, isEntitled, today, window],
  );
  const places = useMemo(() => (source ? placesInReport(source) : []), [source]);
  const { histories, isFetchingHistory } = useQueries({
    queries: places.map((place) => historyQuery(account, place)),
    combine: useCallback(
      (results: UseQueryResult<PlaceHistory>[]) => ({
        histories: cachedHistories(account),
        isFetchingHistory: results.some(
          ({ data, isFetching, errorUpdateCount }) => !data && isFetching && !errorUpdateCount,
        ),
      }),
      [account],
    ),
  });
  const report = useMemo(() => source && composeReport(source, histories), [source, histories]);
  const retry = (): Promise<unknown> =>
    Promise.all([
      diary.refetch(),
      account.queries.refetchQueries({ queryKey: ['remote', 'history'], type: 'active' }),
    ]);
  return { report, isUnreadable: diary.isError, isFetchingHistory, retry };
}

export interface PersonalTrigger {
  name: string;
  verdict: Verdict;
}

/** What the person's report says, while the report is active and has a verdict. */
export function usePersonalTrigger({ id, name }: Profile): PersonalTrigger | null {
  const verdict = useReport(id).report?.findings?.verdict;
  return verdict ? { name, verdict } : null;
}
