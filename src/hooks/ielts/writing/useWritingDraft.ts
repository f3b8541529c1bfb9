import { onlineManager } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { countWords } from '@/domain/countWords';
import type { WritingAttempt, WritingProgress } from '@/domain/ielts/writing/writingAttempt';
import { useSaveDraft } from '@/queries/ielts/attempts';
import { useReturnToDraft } from '@/queries/ielts/writing';

type WritingDraft = {
  text: string;
  wordCount: number;
  changeText(text: string): void;
  saveElapsedTime(elapsedSec: number): void;
  /** Evaluates the draft, or queues it while offline. Never rejects. */
  submitDraft(): Promise<void>;
};

export function useWritingDraft(
  attempt: WritingAttempt,
  runEvaluation: () => Promise<void>,
): WritingDraft {
  const [text, setText] = useState(attempt.responseText);
  const wordCount = useMemo(() => countWords(text), [text]);
  const draftSave = useSaveDraft<WritingProgress>(attempt.id);
  const returnToDraft = useReturnToDraft(attempt.id);

  function changeText(newText: string): void {
    setText(newText);
    draftSave.mutate({ responseText: newText, progressCount: countWords(newText) });
  }

  function saveElapsedTime(elapsedSec: number): void {
    draftSave.mutate({ progress: { ...attempt.progress, elapsedSec } });
  }

  async function submitDraft(): Promise<void> {
    try {
      // The request is built from the stored text, and an earlier save may have failed.
      await draftSave.mutateAsync({ responseText: text, progressCount: wordCount });
    } catch {
      // The mutation reports the failure as a toast, and the text stays in the editor.
      return;
    }
    if (onlineManager.isOnline()) await runEvaluation();
    else returnToDraft.mutate({ isQueued: true });
  }

  return { text, wordCount, changeText, saveElapsedTime, submitDraft };
}
