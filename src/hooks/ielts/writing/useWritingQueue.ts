import { useAccount } from '@/context/AccountContext';
import { findAttempt, listQueuedWritingIds } from '@/db/ielts/attemptRepository';
import { useEvaluationQueue } from '@/hooks/useEvaluationQueue';
import { evaluateAttempt } from '@/queries/ielts/evaluation';
import { evaluateWriting } from '@/queries/ielts/writing';

import { openAttempt } from '../useAttemptLauncher';

export function useWritingQueue(): void {
  const account = useAccount();

  useEvaluationQueue({
    listQueuedIds: () => listQueuedWritingIds(account.database),
    evaluateRecord: (attemptId) => evaluateAttempt(account, attemptId, evaluateWriting),
    findRecord: (attemptId) => findAttempt(account.database, attemptId),
    openRecord: (attemptId) => openAttempt({ module: 'writing', id: attemptId }),
    scoredMessage: 'Your writing has been marked.',
    failedMessage: "We couldn't mark your writing. It is saved.",
  });
}
