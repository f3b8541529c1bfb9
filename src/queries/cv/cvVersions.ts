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
import { type BulletRewrite, toBulletSuggestions } from '@/domain/cv/suggestions';
import { getErrorMessage } from '@/domain/errors';
import { showToast } from '@/stores/toastStore';

import { useProfile } from '../account/profile';

export const cvVersionKeys = {
  list: ['cvVersions', 'list'],
  detail: (cvId: string) => ['cvVersions', 'detail', cvId],
} as const;

export type NewCv = Pick<CvVersion, 'name' | 'targetRole'> &
  Partial<Pick<CvVersion, 'jobDescription' | 'content' | 'sectionOrder' | 'unassignedText'>> & {
    rewrites?: BulletRewrite[];
  };

export function useCvVersions(): UseQueryResult<CvVersionSummary[]> {
  const { database } = useAccount();
  return useQuery({ queryKey: cvVersionKeys.list, queryFn: () => listCvVersions(database) });
}

/** For the builder, which saves straight to the database. So the result is not kept after use. */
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
  const defaultOrder = getDefaultSectionOrder(stage === 'student');

  return useCvListMutation(({ rewrites = [], sectionOrder = [], ...cv }: NewCv) => {
    const content = cv.content ?? createEmptyCvContent({ name: displayName, email: email ?? '' });
    return insertCvVersion(database, {
      name: cv.name,
      targetRole: cv.targetRole,
      jobDescription: cv.jobDescription ?? '',
      templateId: 'modern',
      paperSize: getRegionPaperSize(getLocales()[0].regionCode),
      sectionOrder: [...new Set([...sectionOrder, ...defaultOrder])],
      content,
      suggestions: toBulletSuggestions(content, rewrites),
      unassignedText: cv.unassignedText ?? [],
    });
  });
}

/** Resolves to the id of the copy. */
export function useDuplicateCvVersion(
  sourceId: string,
): UseMutationResult<string, Error, Partial<CvDetails>> {
  const { database } = useAccount();
  return useCvListMutation(async (details: Partial<CvDetails>) => {
    const source = await findCvVersion(database, sourceId);
    if (!source) throw new Error(`No CV version has id ${sourceId}`);
    return insertCvVersion(database, { ...source, ...details });
  });
}

export function useUpdateCvDetails(cvId: string): UseMutationResult<void, Error, CvDetails> {
  const { database } = useAccount();
  return useCvListMutation((details: CvDetails) => updateCvDetails(database, cvId, details));
}

export function useDeleteCvVersion(): UseMutationResult<void, Error, string> {
  const { database } = useAccount();
  return useCvListMutation((cvId: string) => deleteCvVersion(database, cvId));
}
