import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { listActivities } from '@/db/progress/activityRepository';
import { type PracticeOverview, readPracticeOverview } from '@/db/progress/overviewRepository';
import {
  type InterviewMetric,
  listBandScores,
  listInterviewScores,
} from '@/db/progress/scoreRepository';
import type { IeltsModule } from '@/domain/ielts/attempt';
import type { Activity, ActivityArea } from '@/domain/progress/activity';
import { getRangeStartMs, type ScorePoint, type TimeRange } from '@/domain/progress/trend';

import { ACTIVITY_QUERY_KEY } from '../activity';

const HISTORY_PAGE_SIZE = 50;

export function usePracticeOverview(): UseQueryResult<PracticeOverview> {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'overview'],
    queryFn: () => readPracticeOverview(database),
  });
}

export function useActivityHistory(area?: ActivityArea): UseInfiniteQueryResult<Activity[]> {
  const { database } = useAccount();
  return useInfiniteQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'history', area],
    queryFn: ({ pageParam: offset }) =>
      listActivities(database, { area, offset, limit: HISTORY_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === HISTORY_PAGE_SIZE ? lastOffset + HISTORY_PAGE_SIZE : null,
    select: (data) => data.pages.flat(),
  });
}

export function useInterviewScores(
  metric: InterviewMetric,
  range: TimeRange,
): UseQueryResult<ScorePoint[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'interviewScores', metric, range],
    queryFn: () => listInterviewScores(database, metric, getRangeStartMs(range)),
  });
}

export function useBandScores(module: IeltsModule, range: TimeRange): UseQueryResult<ScorePoint[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: [...ACTIVITY_QUERY_KEY, 'bandScores', module, range],
    queryFn: () => listBandScores(database, module, getRangeStartMs(range)),
  });
}
