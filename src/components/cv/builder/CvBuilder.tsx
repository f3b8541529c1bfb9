import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { CvEditorContext, useCvSelector } from '@/context/cv/CvEditorContext';
import type { CvVersion } from '@/domain/cv/cvVersion';
import type { CvStep } from '@/generated';
import { useCvAssistant } from '@/hooks/cv/useCvAssistant';
import { useCvAutosave } from '@/hooks/cv/useCvAutosave';
import { CvEditor } from '@/stores/cv/CvEditor';

import { BuilderLeaveGuard } from './BuilderLeaveGuard';
import { EntryEditor } from './EntryEditor';
import { StepIntroduction } from './StepIntroduction';
import { ContactStep } from './steps/ContactStep';
import { EntriesStep } from './steps/EntriesStep';
import { PreviewStep } from './steps/PreviewStep';
import { SkillsStep } from './steps/SkillsStep';
import { SummaryStep } from './steps/SummaryStep';
import { TemplateStep } from './steps/TemplateStep';

type CvBuilderProps = { cv: CvVersion; initialStep: CvStep };

/** Owns the step's request, so that its progress or failure is still shown after an entry closes. */
function StepView({ step }: { step: CvStep }): ReactElement {
  const assistant = useCvAssistant(step);
  const openEntryPath = useCvSelector((state) => state.openEntryPath);
  if (openEntryPath) return <EntryEditor key={openEntryPath} entryPath={openEntryPath} />;
  if (step === 'preview') return <PreviewStep assistant={assistant} />;

  const introduction = <StepIntroduction step={step} assistant={assistant} />;
  switch (step) {
    case 'contact':
      return <ContactStep introduction={introduction} />;
    case 'summary':
      return <SummaryStep introduction={introduction} />;
    case 'experience':
    case 'education':
    case 'extras':
      return <EntriesStep step={step} introduction={introduction} />;
    case 'skills':
      return <SkillsStep introduction={introduction} />;
    case 'template':
      return <TemplateStep introduction={introduction} />;
  }
}

export function CvBuilder({ cv, initialStep }: CvBuilderProps): ReactElement {
  const [editor] = useState(() => new CvEditor(cv, initialStep));
  const step = useStore(editor.store, (state) => state.step);
  useCvAutosave(editor);

  return (
    <CvEditorContext value={editor}>
      <StepView key={step} step={step} />
      <BuilderLeaveGuard />
    </CvEditorContext>
  );
}
