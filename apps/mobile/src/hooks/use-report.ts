import { opensReport } from '@catkin/core/entitlement/entitlement';
import { DEFAULT_ELIGIBILITY_RULE, eligibilityOf, windowStart } from '@catkin/core/report/eligibility';
import type { Eligibility, EligibilityRule } from '@catkin/core/report/eligibility';
import { REPORT_WINDOWS, type PlaceHistory, type ReportWindow } from '@catkin/core/report/history';
import { composeReport, placesInReport, type TriggerReport } from '@catkin/core/report/report';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { logDates, readDiary, readDiaryWithoutAir } from '../db/diary-queries';
import { localQuery } from '../services/local-data';
import { cachedHistories, eligibilityRuleQuery, historyQuery, refetchShown } from '../services/remote-data';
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

/** Snapshots serve only the exposure figures, so a verdict can do without them. */
const READERS = { diaryWithAir: readDiary, diary: readDiaryWithoutAir };

export interface ReportState {
  /** Undefined while the diary is being read, and without an entitlement. */
  report: TriggerReport | undefined;
  isUnreadable: boolean;
  isFetchingHistory: boolean;
  retry(): Promise<unknown>;
}

/** Worked out on the phone from the diary and the cached histories, so any edit shows at once, offline too. */
export function useReport(
  profileId: string,
  window: ReportWindow,
  topic: keyof typeof READERS = 'diaryWithAir',
): ReportState {
  const account = useAccount();
  const today = useLocalDate();
  const isEntitled = useIsEntitled();
  const from = windowStart(today, Math.max(...REPORT_WINDOWS));
  const diary = useQuery({
    ...localQuery(account, [topic, 'since', profileId, from], (sql) =>
      READERS[topic](sql, profileId, { from }),
    ),
    enabled: isEntitled,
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
  const retry = (): Promise<unknown> => Promise.all([diary.refetch(), refetchShown(account)]);
  return { report, isUnreadable: diary.isError, isFetchingHistory, retry };
}
