import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { useAccount } from '@/context/AccountContext';
import {
  deleteCvVersion,
  findCvVersion,
  insertCvVersion,
  listCvVersions,
  readCvVersion,
  updateCvDetails,
} from '@/db/cv/cvVersionRepository';
import {
  createEmptyCvContent,
  CV_LIMIT_MESSAGE,
  type CvDetails,
  CvLimitError,
  type CvVersion,
  type CvVersionSummary,
  getDefaultSectionOrder,
} from '@/domain/cv/cvVersion';
import { getRegionPaperSize } from '@/domain/cv/paper';
import { getErrorMessage } from '@/domain/errors';
import { showToast } from '@/stores/toastStore';

import { useProfile } from '../account/profile';

export const cvVersionKeys = {
  list: ['cvVersions', 'list'],
  detail: (cvId: string) => ['cvVersions', 'detail', cvId],
} as const;

export type NewCv = Pick<CvVersion, 'name' | 'targetRole'> &
  Partial<Pick<CvVersion, 'jobDescription' | 'content' | 'suggestions' | 'unassignedText'>>;

export function useCvVersions(): UseQueryResult<CvVersionSummary[]> {
  const { database } = useAccount();
  return useQuery({ queryKey: cvVersionKeys.list, queryFn: () => listCvVersions(database) });
}

export function useCvVersionSummary(cvId: string): UseQueryResult<CvVersionSummary | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: cvVersionKeys.list,
    queryFn: () => listCvVersions(database),
    select: (versions) => versions.find((cv) => cv.id === cvId) ?? null,
  });
}

/** The builder's initial value. Edits bypass the cache, so no other screen may read this query. */
export function useCvVersion(cvId: string): UseQueryResult<CvVersion | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: cvVersionKeys.detail(cvId),
    queryFn: () => findCvVersion(database, cvId),
    gcTime: 0,
  });
}

function useCvListMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: cvVersionKeys.list }),
    onError: (error) => {
      const message = error instanceof CvLimitError ? CV_LIMIT_MESSAGE : getErrorMessage(error);
      showToast({ message, tone: 'error' });
    },
    meta: { hasInlineError: true },
  });
}

/** Resolves to the new id. Without `content`, Contact starts from the profile. */
export function useCreateCvVersion(): UseMutationResult<string, Error, NewCv> {
  const { database, email } = useAccount();
  const { displayName, stage } = useProfile();

  return useCvListMutation((cv: NewCv) =>
    insertCvVersion(database, {
      jobDescription: '',
      templateId: 'modern',
      paperSize: getRegionPaperSize(getLocales()[0].regionCode),
      sectionOrder: getDefaultSectionOrder(stage === 'student'),
      content: createEmptyCvContent({ name: displayName, email: email ?? '' }),
      suggestions: [],
      unassignedText: [],
      ...cv,
    }),
  );
}

/** Resolves to the id of the copy. */
export function useDuplicateCvVersion(
  sourceId: string,
): UseMutationResult<string, Error, Partial<CvDetails>> {
  const { database } = useAccount();
  return useCvListMutation(async (details: Partial<CvDetails>) =>
    insertCvVersion(database, { ...(await readCvVersion(database, sourceId)), ...details }),
  );
}

export function useUpdateCvDetails(cvId: string): UseMutationResult<void, Error, CvDetails> {
  const { database } = useAccount();
  return useCvListMutation((details: CvDetails) => updateCvDetails(database, cvId, details));
}

export function useDeleteCvVersion(): UseMutationResult<void, Error, string> {
  const { database } = useAccount();
  return useCvListMutation((cvId: string) => deleteCvVersion(database, cvId));
}
