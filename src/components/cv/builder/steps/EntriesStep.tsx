import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/choice';
import type { IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { ENTRY_FORMS } from '@/content/cv/entryForms';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import type { CvEntrySection } from '@/domain/cv/cvEntries';

import { BuilderScreen } from '../BuilderScreen';
import { EmptyListMessage } from '../EmptyListMessage';
import { EntryCard } from '../EntryCard';
import { SortableList } from '../SortableList';

type EntriesStepProps = { step: 'experience' | 'education' | 'extras'; introduction: ReactElement };

const EXTRAS_OPTIONS: Choice<CvEntrySection>[] = [
  { value: 'projects', label: 'Projects' },
  { value: 'certifications', label: 'Certificates' },
  { value: 'languages', label: 'Languages' },
];

const EMPTY_ICONS: Record<CvEntrySection, IconName> = {
  experience: 'briefcase-outline',
  education: 'school-outline',
  projects: 'construct-outline',
  certifications: 'ribbon-outline',
  languages: 'language-outline',
};

export function EntriesStep({ step, introduction }: EntriesStepProps): ReactElement {
  const editor = useCvEditor();
  const section = useCvSelector((state) => (step === 'extras' ? state.extrasSection : step));
  const { title, addLabel, emptyMessage } = ENTRY_FORMS[section];
  const listPath = `content/${section}`;

  const header = (
    <Column>
      {introduction}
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
        emptyState={<EmptyListMessage icon={EMPTY_ICONS[section]} message={emptyMessage} />}
        renderItem={(entryId, renderDragHandle) => (
          <EntryCard
            entryPath={`${listPath}/${entryId}`}
            fallbackTitle={title}
            renderDragHandle={renderDragHandle}
          />
        )}
      />
    </BuilderScreen>
  );
}
