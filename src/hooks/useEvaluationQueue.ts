import { useMutation } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import type { EvaluationOutcome } from '@/domain/evaluationOutcome';
import { showToast } from '@/stores/toastStore';

import { useIsOnline } from './useIsOnline';

type EvaluationQueue = {
  /** The records that were submitted offline, or whose last request failed with `network`. */
  listQueuedIds(): Promise<string[]>;
  evaluateRecord(recordId: string): Promise<EvaluationOutcome>;
  findRecord(recordId: string): Promise<object | null>;
  openRecord(recordId: string): void;
  scoredMessage: string;
  failedMessage: string;
};

const SILENT_OUTCOMES: EvaluationOutcome[] = ['skipped', 'network', 'cancelled', 'unauthorized'];

async function evaluateAndAnnounce(queue: EvaluationQueue, recordId: string): Promise<void> {
  const outcome = await queue.evaluateRecord(recordId);
  if (SILENT_OUTCOMES.includes(outcome)) return;
  // The user can delete the record during its evaluation.
  if (!(await queue.findRecord(recordId))) return;

  const action = { label: 'View', onPress: () => queue.openRecord(recordId) };
  showToast(
    outcome === 'scored'
      ? { message: queue.scoredMessage, tone: 'success', action }
      : { message: queue.failedMessage, tone: 'error', action },
  );
}

/** Evaluates the queued records at launch and on each reconnection. */
export function useEvaluationQueue(queue: EvaluationQueue): void {
  const isOnline = useIsOnline();
  const { mutate: evaluateQueue } = useMutation({
    // Runs are serial, so that a reconnection also retries a request that fails just after it.
    scope: { id: useId() },
    mutationFn: async () => {
      const recordIds = await queue.listQueuedIds();
      await Promise.all(recordIds.map((recordId) => evaluateAndAnnounce(queue, recordId)));
    },
  });

  useEffect(() => {
    if (isOnline) evaluateQueue();
  }, [isOnline, evaluateQueue]);
}
