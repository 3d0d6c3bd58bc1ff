import type { Profile } from '@catkin/core/account/account';
import type { LogWithAir } from '@catkin/core/diary/log';
import type { SymptomType } from '@catkin/core/diary/symptoms';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { findLog, readDiaryPage, type DiaryPage } from '../db/diary-queries';
import { localKey, localQuery, usualSymptomsQuery } from '../services/local-data';
import { useAccount } from './use-account';

export function useUsualSymptoms(profile: Profile): SymptomType[] | undefined {
  return useQuery(usualSymptomsQuery(useAccount(), profile)).data;
}

export function useLog(id: string): UseQueryResult<LogWithAir | null> {
  return useQuery({
    ...localQuery(useAccount(), ['diary', 'log', id], (sql) => findLog(sql, id)),
    gcTime: 0,
  });
}

export function useDiaryPages(profileId: string): UseInfiniteQueryResult<InfiniteData<DiaryPage>> {
  const { db } = useAccount();
  return useInfiniteQuery({
    queryKey: localKey('diary', 'pages', profileId),
    queryFn: ({ pageParam }) => db.inTurn((sql) => readDiaryPage(sql, profileId, pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ before }) => before,
    staleTime: Infinity,
    // The tab stays mounted, and rereading all its pages must not slow a tap on Today.
    enabled: useIsFocused(),
  });
}
