import type { ReactElement } from 'react';

import { PickerField } from '@/components/ui/PickerField';
import type { CvVersionSummary } from '@/domain/cv/cvVersion';
import { useCvVersions } from '@/queries/cv/cvVersions';

type CvPickerProps = { cvId: string | null; onChange(cv: CvVersionSummary | null): void };

const NO_CV_VALUE = 'none';

/** Chooses one of the user's CVs, or none. It shows nothing to a user who has no CV. */
export function CvPicker({ cvId, onChange }: CvPickerProps): ReactElement | null {
  const { data: versions = [] } = useCvVersions();
  if (versions.length === 0) return null;

  const selectedCv = versions.find((cv) => cv.id === cvId);
  return (
    <PickerField
      label="Your CV (optional)"
      hint={selectedCv && 'The interviewer reads it without your contact details.'}
      options={[
        { value: NO_CV_VALUE, label: 'No CV' },
        ...versions.map((cv) => ({ value: cv.id, label: cv.name })),
      ]}
      value={selectedCv?.id ?? NO_CV_VALUE}
      onChange={(id) => onChange(versions.find((cv) => cv.id === id) ?? null)}
    />
  );
}
