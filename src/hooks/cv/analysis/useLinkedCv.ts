import { router, useNavigation } from 'expo-router';

import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { toImportedCv } from '@/domain/cv/analysis/toImportedCv';
import { getPathStep } from '@/domain/cv/cvSteps';
import type { CvStep } from '@/generated';
import { useLinkCvVersion } from '@/queries/cv/analysis/analyses';
import { useCreateCvVersion, useCvVersionSummary } from '@/queries/cv/cvVersions';

import { openCvBuilder } from '../openCvBuilder';

type LinkedCv = {
  /** Undefined until the file is imported, and after the version is deleted. */
  cvId?: string;
  isImporting: boolean;
  /** Imports the file first if there is no version, and then opens it at the first rewrite. */
  openInBuilder(): Promise<void>;
};

/** The builder version that `analysis` scored, or that its file was imported as. */
export function useLinkedCv(analysis: ScoredCvAnalysis): LinkedCv {
  const navigation = useNavigation();
  const linkedCvId = useCvVersionSummary(analysis.cvId ?? '').data?.id;
  const creation = useCreateCvVersion();
  const linking = useLinkCvVersion(analysis.id);

  // The stack holds at most one builder, because two on one CV would overwrite each other's edits.
  function showBuilder(cvId: string, step?: CvStep): void {
    const routes = navigation.getState()?.routes ?? [];
    if (routes.some(({ name }) => name === 'cv/builder/[cvId]')) {
      router.dismissTo({ pathname: '/cv/builder/[cvId]', params: { cvId, step } });
    } else {
      openCvBuilder(cvId, step);
    }
  }

  async function openInBuilder(): Promise<void> {
    if (linkedCvId) return showBuilder(linkedCvId);

    const cv = toImportedCv(analysis);
    // The mutation reports its own failure, such as the limit on versions.
    const cvId = await creation.mutateAsync(cv).catch(() => null);
    if (!cvId) return;
    linking.mutate(cvId);
    showBuilder(cvId, cv.suggestions[0] && getPathStep(cv.suggestions[0].path));
  }

  return { cvId: linkedCvId, isImporting: creation.isPending, openInBuilder };
}
