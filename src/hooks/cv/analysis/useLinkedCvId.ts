import type { CvAnalysisSummary } from '@/domain/cv/analysis/cvAnalysis';
import { useCvVersions } from '@/queries/cv/cvVersions';

/** Returns the id of the analysis's builder version, unless that version has been deleted. */
export function useLinkedCvId({ cvId }: CvAnalysisSummary): string | undefined {
  return useCvVersions().data?.find((cv) => cv.id === cvId)?.id;
}
