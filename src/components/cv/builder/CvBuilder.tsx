import { type ReactElement, useState } from 'react';

import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { CvEditorContext, useCvSelector } from '@/context/cv/CvEditorContext';
import type { CvVersion } from '@/domain/cv/cvVersion';
import type { CvStep } from '@/generated';
import { useCvAutosave } from '@/hooks/cv/useCvAutosave';
import { CvEditor } from '@/stores/cv/CvEditor';

import { EntryEditor } from './EntryEditor';
import { ContactStep } from './steps/ContactStep';
import { EntriesStep } from './steps/EntriesStep';
import { PreviewStep } from './steps/PreviewStep';
import { SkillsStep } from './steps/SkillsStep';
import { SummaryStep } from './steps/SummaryStep';
import { TemplateStep } from './steps/TemplateStep';

type CvBuilderProps = { cv: CvVersion; initialStep: CvStep };

function CurrentView(): ReactElement {
  const { step, openEntryPath } = useCvSelector(({ step, openEntryPath }) => ({
    step,
    openEntryPath,
  }));
  if (openEntryPath) return <EntryEditor key={openEntryPath} entryPath={openEntryPath} />;

  switch (step) {
    case 'contact':
      return <ContactStep />;
    case 'summary':
      return <SummaryStep />;
    case 'experience':
    case 'education':
    case 'extras':
      return <EntriesStep key={step} step={step} />;
    case 'skills':
      return <SkillsStep />;
    case 'template':
      return <TemplateStep />;
    case 'preview':
      return <PreviewStep />;
  }
}

function UnsavedChangesGuard(): ReactElement {
  return <LeaveGuard isActive={useCvSelector((state) => state.hasSaveFailed)} />;
}

export function CvBuilder({ cv, initialStep }: CvBuilderProps): ReactElement {
  const [editor] = useState(() => new CvEditor(cv, initialStep));
  useCvAutosave(editor);

  return (
    <CvEditorContext value={editor}>
      <CurrentView />
      <UnsavedChangesGuard />
    </CvEditorContext>
  );
}
