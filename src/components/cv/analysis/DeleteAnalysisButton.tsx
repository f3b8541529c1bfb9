import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/hooks/navigateBack';
import { useDeleteCvAnalysis } from '@/queries/cv/analysis/analyses';

export function DeleteAnalysisButton({ analysisId }: { analysisId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleteAnalysis, isDeleting } = useDeleteCvAnalysis(analysisId, () => {
    setIsConfirming(false);
    navigateBack();
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete this check"
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this check?"
        message="It will be removed from this phone and from your progress. Your CVs in the builder stay as they are."
        confirmLabel="Delete"
        isDestructive
        isLoading={isDeleting}
        onConfirm={deleteAnalysis}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
