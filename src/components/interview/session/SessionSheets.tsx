import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { SessionSheet } from '@/hooks/interview/useSessionSheet';

import { AnswerCorrection } from './AnswerCorrection';
import { CallOptions } from './CallOptions';
import { EndConfirmation } from './EndConfirmation';
import { useJoinedInterview } from './SessionContext';
import { SessionTranscript } from './SessionTranscript';
import { SkipConfirmation } from './SkipConfirmation';

const SHEET_TITLES: Record<SessionSheet['kind'], string> = {
  end: 'End the interview?',
  skip: 'Skip this question?',
  options: 'Call options',
  transcript: 'Transcript',
  correction: 'Correct your answer',
};

/** One sheet whose content changes, because iOS cannot present a modal while another closes. */
export function SessionSheets(): ReactElement | null {
  const { sheet, closeSheet } = useJoinedInterview();
  if (!sheet) return null;

  return (
    <Sheet title={SHEET_TITLES[sheet.kind]} isOpen onClose={closeSheet}>
      {sheet.kind === 'end' && <EndConfirmation />}
      {sheet.kind === 'skip' && <SkipConfirmation />}
      {sheet.kind === 'options' && <CallOptions />}
      {sheet.kind === 'transcript' && <SessionTranscript />}
      {sheet.kind === 'correction' && <AnswerCorrection turnIndex={sheet.turnIndex} />}
    </Sheet>
  );
}
