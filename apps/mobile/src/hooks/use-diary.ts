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
    ...localQuery(useAccount(), ['diaryWithAir', 'log', id], (sql) => findLog(sql, id)),
    gcTime: 0,
  });
}

export function useDiaryPages(profileId: string): UseInfiniteQueryResult<InfiniteData<DiaryPage>> {
  const { db } = useAccount();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: localKey('diaryWithAir', 'pages', profileId),
    queryFn: ({ pageParam }) => db.inTurn((sql) => readDiaryPage(sql, profileId, pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ before }) => before,
    staleTime: Infinity,
    // Behind another tab, one page is kept current; rereading many would slow a tap on Today.
    enabled: ({ state }) => isFocused || (state.data?.pages.length ?? 0) <= 1,
  });
}
