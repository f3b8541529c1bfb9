import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { useImportCv } from '@/hooks/cv/analysis/useImportCv';
import { useCvVersions } from '@/queries/cv/cvVersions';

/** Imports the file once; afterwards, and for a CV that came from the builder, it opens that CV. */
export function BuilderButton({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { importCv, isImporting } = useImportCv(analysis);
  const linkedCv = useCvVersions().data?.find((cv) => cv.id === analysis.cvId);

  return linkedCv ? (
    <Button
      label="Open in builder"
      trailingIcon="arrow-forward"
      onPress={() =>
        router.dismissTo({ pathname: '/cv/builder/[cvId]', params: { cvId: linkedCv.id } })
      }
    />
  ) : (
    <Button
      label="Import into builder"
      trailingIcon="arrow-forward"
      isLoading={isImporting}
      onPress={importCv}
    />
  );
}
