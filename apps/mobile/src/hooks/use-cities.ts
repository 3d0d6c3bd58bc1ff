import type { CitiesReply } from '@catkin/core/api/replies';
import { citySearcher } from '@catkin/core/place/city-search';
import type { CityToday } from '@catkin/core/place/location';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { citiesQuery } from '../services/remote-data';
import { useAccount } from './use-account';
import { useHousehold } from './use-family';

export interface CityMatches {
  reply: CitiesReply | undefined;
  /** Saved places first. */
  matches: CityToday[];
  savedIds: ReadonlySet<string>;
  hasFailed: boolean;
  retry(): Promise<unknown>;
}

export function useCityMatches(query: string): CityMatches {
  const { data: reply, errorUpdateCount, refetch } = useQuery(citiesQuery(useAccount()));
  const { locations } = useHousehold();
  const search = useMemo(() => citySearcher(reply?.cities ?? []), [reply]);
  const savedIds = useMemo(
    () => new Set(locations.filter(({ saved }) => saved).map(({ id }) => id)),
    [locations],
  );
  const matches = useMemo(
    () => search(query).sort((a, b) => Number(savedIds.has(b.id)) - Number(savedIds.has(a.id))),
    [search, query, savedIds],
  );
  return { reply, matches, savedIds, hasFailed: errorUpdateCount > 0, retry: () => refetch() };
}
