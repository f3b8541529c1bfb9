import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  deleteCvAnalysis,
  findCvAnalysis,
  insertCvAnalysis,
  linkCvVersion,
  listCvAnalysisSummaries,
} from '@/db/cv/analysis/analysisRepository';
import type { CvAnalysis, CvAnalysisSummary, NewCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';

import { invalidateActivity } from '../../activity';
import { waitUntilSettled } from '../../waitUntilSettled';

const analysisKeys = {
  all: ['cvAnalyses'],
  list: ['cvAnalyses', 'list'],
  detail: (analysisId: string) => ['cvAnalyses', 'detail', analysisId],
} as const;

export function invalidateCvAnalyses({ queryClient }: OpenAccount): Promise<void> {
  invalidateActivity(queryClient);
  return queryClient.invalidateQueries({ queryKey: analysisKeys.all });
}

export function useCvAnalysisSummaries(): UseQueryResult<CvAnalysisSummary[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: analysisKeys.list,
    queryFn: () => listCvAnalysisSummaries(database),
  });
}

export function useCvAnalysis(analysisId: string): UseQueryResult<CvAnalysis | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: analysisKeys.detail(analysisId),
    queryFn: () => findCvAnalysis(database, analysisId),
  });
}

/** Resolves to the new id. */
export function useInsertCvAnalysis(): UseMutationResult<string, Error, NewCvAnalysis> {
  const { database } = useAccount();
  return useMutation({
    mutationFn: (analysis) => insertCvAnalysis(database, analysis),
    meta: { hasInlineError: true },
  });
}

export function useLinkCvVersion(analysisId: string): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (cvId) => linkCvVersion(account.database, analysisId, cvId),
    onSuccess: () => invalidateCvAnalyses(account),
  });
}

/** `onDeleted` runs before the queries refresh, so a screen can leave before its record is gone. */
export function useDeleteCvAnalysis(
  analysisId: string,
  onDeleted: () => void,
): { deleteAnalysis(): Promise<void>; isDeleting: boolean } {
  const account = useAccount();
  const mutation = useMutation({
    mutationFn: () => deleteCvAnalysis(account.database, analysisId),
    onSuccess: () => {
      onDeleted();
      return invalidateCvAnalyses(account);
    },
  });
  const deleteAnalysis = (): Promise<void> => waitUntilSettled(mutation.mutateAsync());
  return { deleteAnalysis, isDeleting: mutation.isPending };
}
