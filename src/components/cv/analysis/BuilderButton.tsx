import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { useImportCv } from '@/hooks/cv/analysis/useImportCv';
import { useLinkedCvId } from '@/hooks/cv/analysis/useLinkedCvId';

/** Imports the file once; afterwards, and for a CV that came from the builder, it opens that CV. */
export function BuilderButton({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { importCv, isImporting } = useImportCv(analysis);
  const cvId = useLinkedCvId(analysis);

  return cvId ? (
    <Button
      label="Open in builder"
      trailingIcon="arrow-forward"
      onPress={() => router.dismissTo({ pathname: '/cv/builder/[cvId]', params: { cvId } })}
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
