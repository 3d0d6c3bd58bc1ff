import { outlookAt, type Outlook } from '@catkin/core/forecast/outlook';
import type { Coordinates } from '@catkin/core/place/grid';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { forecastQuery } from '../services/remote-data';
import { useAccount } from './use-account';
import { useMinute } from './use-now';

export interface OutlookState {
  /** Null when there is nothing under 24 hours old. */
  outlook: Outlook | null;
  isLoading: boolean;
  refresh(): Promise<unknown>;
}

export function useOutlook(place: Coordinates): OutlookState {
  const { data, isFetching, errorUpdatedAt, dataUpdatedAt, refetch } = useQuery(
    forecastQuery(useAccount(), place),
  );
  const minute = useMinute();
  const outlook = useMemo(() => (data ? outlookAt(data, minute) : null), [data, minute]);
  // Once a fetch has failed, the retries that follow do not bring the skeleton back.
  return {
    outlook,
    isLoading: !outlook && isFetching && errorUpdatedAt <= dataUpdatedAt,
    refresh: () => refetch(),
  };
}
