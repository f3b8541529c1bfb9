import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { type CvDetails, getUniqueCvName } from '@/domain/cv/cvVersion';
import { openCvBuilder } from '@/hooks/cv/openCvBuilder';
import { useProfile } from '@/queries/account/profile';
import { useCreateCvVersion } from '@/queries/cv/cvVersions';

import { CvDetailsForm } from './CvDetailsForm';

type NewCvSheetProps = { isOpen: boolean; takenNames: string[]; onClose(): void };

export function NewCvSheet({ isOpen, takenNames, onClose }: NewCvSheetProps): ReactElement {
  const { targetRole } = useProfile();
  const creation = useCreateCvVersion();
  const [isFormDirty, setIsFormDirty] = useState(false);

  async function createCv(details: CvDetails): Promise<void> {
    const cvId = await creation.mutateAsync(details);
    onClose();
    openCvBuilder(cvId);
  }

  return (
    <Sheet title="New CV" isOpen={isOpen} hasUnsavedChanges={isFormDirty} onClose={onClose}>
      <CvDetailsForm
        fields={['name', 'targetRole', 'jobDescription']}
        initialDetails={{
          name: getUniqueCvName('My CV', takenNames),
          targetRole,
          jobDescription: '',
        }}
        takenNames={takenNames}
        submitLabel="Start writing"
        onDirtyChange={setIsFormDirty}
        onSubmit={createCv}
      />
    </Sheet>
  );
}
