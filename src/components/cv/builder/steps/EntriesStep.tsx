import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { ENTRY_FORMS } from '@/content/cv/entryForms';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import type { CvEntrySection } from '@/domain/cv/cvEntries';

import { BuilderScreen } from '../BuilderScreen';
import { EntryCard } from '../EntryCard';
import { SortableList } from '../SortableList';
import { StepIntroduction } from '../StepIntroduction';

const EXTRAS_OPTIONS: Choice<CvEntrySection>[] = [
  { value: 'projects', label: 'Projects' },
  { value: 'certifications', label: 'Certificates' },
  { value: 'languages', label: 'Languages' },
];

export function EntriesStep({
  step,
}: {
  step: 'experience' | 'education' | 'extras';
}): ReactElement {
  const editor = useCvEditor();
  const section = useCvSelector((state) => (step === 'extras' ? state.extrasSection : step));
  const { title, addLabel, emptyMessage } = ENTRY_FORMS[section];
  const listPath = `content/${section}`;

  const header = (
    <Column>
      <StepIntroduction step={step} />
      {step === 'extras' && (
        <SegmentedControl
          label="Section"
          options={EXTRAS_OPTIONS}
          value={section}
          onChange={(extrasSection) => editor.store.setState({ extrasSection })}
        />
      )}
    </Column>
  );

  return (
    <BuilderScreen isScrollable={false}>
      <SortableList
        listPath={listPath}
        header={header}
        footer={
          <Button
            label={addLabel}
            icon="add"
            variant="plain"
            onPress={() => editor.addEntry(section, randomUUID())}
          />
        }
        emptyMessage={emptyMessage}
        renderItem={(entryId, dragHandle) => (
          <EntryCard
            entryPath={`${listPath}/${entryId}`}
            fallbackTitle={title}
            dragHandle={dragHandle}
          />
        )}
      />
    </BuilderScreen>
  );
}
