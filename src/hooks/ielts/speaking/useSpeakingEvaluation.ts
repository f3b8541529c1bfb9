import { useEffect, useEffectEvent } from 'react';

import type { ApiClient } from '@/api/client';
import { fetchIeltsEvaluation } from '@/api/ielts';
import { type FailureCode, RequestError } from '@/domain/errors';
import { type AttemptResult, buildEvaluatedResult } from '@/domain/ielts/attempt';
import {
  buildRequestAnswers,
  listExcerptRecordingIds,
  type SpeakingAttempt,
} from '@/domain/ielts/speaking/speakingAttempt';
import { encodeBase64 } from '@/domain/voice/encodeBase64';
import type { IeltsEvaluation } from '@/generated';
import { useRecordingStore } from '@/queries/voice/recordings';
import { buildSpeechExcerpt } from '@/voice/buildSpeechExcerpt';
import type { RecordingStore } from '@/voice/RecordingStore';

import { useEvaluation } from '../useEvaluation';

export const MISSING_RECORDINGS_FAILURE_CODE: FailureCode = 'not_found';
const MAX_EXCERPT_MS = 60_000;

async function evaluateSpeaking(
  api: ApiClient,
  recordingStore: RecordingStore,
  { id, track, progress: { turns } }: SpeakingAttempt,
): Promise<AttemptResult<IeltsEvaluation>> {
  const excerpt = await buildSpeechExcerpt(
    recordingStore,
    listExcerptRecordingIds(turns),
    MAX_EXCERPT_MS,
  );
  if (!excerpt) throw new RequestError(MISSING_RECORDINGS_FAILURE_CODE);

  const evaluation = await fetchIeltsEvaluation(api, {
    attemptId: id,
    module: 'speaking',
    track,
    answers: buildRequestAnswers(turns),
    audioWavBase64: encodeBase64(excerpt),
  });
  return buildEvaluatedResult(evaluation);
}

/** Evaluates a finished test that is still a draft, and returns the function that retries. */
export function useSpeakingEvaluation(attempt: SpeakingAttempt): () => Promise<void> {
  const recordingStore = useRecordingStore();
  const runEvaluation = useEvaluation(attempt.id, (api, storedAttempt: SpeakingAttempt) =>
    evaluateSpeaking(api, recordingStore, storedAttempt),
  );
  const startEvaluation = useEffectEvent(runEvaluation);
  const isDraft = attempt.status === 'draft';

  useEffect(() => {
    if (isDraft) void startEvaluation();
  }, [isDraft]);

  return runEvaluation;
}
