import { fetchIeltsEvaluation } from '@/api/ielts';
import type { OpenAccount } from '@/context/AccountContext';
import { RequestError } from '@/domain/errors';
import {
  buildRequestAnswers,
  listExcerptRecordingIds,
  type SpeakingAttempt,
} from '@/domain/ielts/speaking/speakingAttempt';
import { encodeBase64 } from '@/domain/voice/encodeBase64';
import type { IeltsEvaluation } from '@/generated';
import { buildSpeechExcerpt } from '@/voice/buildSpeechExcerpt';

import { getRecordingStore } from '../voice/recordings';

const MAX_EXCERPT_MS = 60_000;

export async function evaluateSpeaking(
  { api, fileStore }: OpenAccount,
  { id, track, progress: { turns } }: SpeakingAttempt,
): Promise<IeltsEvaluation> {
  const excerpt = await buildSpeechExcerpt(
    getRecordingStore(fileStore),
    listExcerptRecordingIds(turns),
    MAX_EXCERPT_MS,
  );
  if (!excerpt) throw new RequestError('recordings_missing');

  return fetchIeltsEvaluation(api, {
    attemptId: id,
    module: 'speaking',
    track,
    answers: buildRequestAnswers(turns),
    audioWavBase64: encodeBase64(excerpt),
  });
}
