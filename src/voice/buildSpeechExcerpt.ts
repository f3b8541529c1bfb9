import { concatenateSamples, normalizeGain, SAMPLES_PER_MS } from '@/domain/voice/pcm';
import { DEFAULT_VOICE_TIMINGS } from '@/domain/voice/voiceTimings';
import { encodeWav } from '@/domain/voice/wav';

import type { RecordingStore } from './RecordingStore';
import { SpeechSegmenter } from './SpeechSegmenter';

function extractSpeech(samples: Int16Array): Int16Array {
  const segmenter = new SpeechSegmenter(DEFAULT_VOICE_TIMINGS);
  const segments = [...segmenter.processSamples(samples).segments, ...segmenter.closeSegment()];
  return concatenateSamples(
    segments.map(({ startMs, endMs }) =>
      samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS),
    ),
  );
}

/**
 * Joins the speech of the recordings, in the given order and without their long silences, into a
 * WAV file of at most `maxDurationMs`. Resolves to null when none of them is still stored.
 */
export async function buildSpeechExcerpt(
  recordingStore: Pick<RecordingStore, 'readSamples'>,
  recordingIds: string[],
  maxDurationMs: number,
): Promise<Uint8Array | null> {
  const chunks: Int16Array[] = [];
  let remainingSampleCount = maxDurationMs * SAMPLES_PER_MS;
  for (const recordingId of recordingIds) {
    if (remainingSampleCount === 0) break;
    const samples = await recordingStore.readSamples(recordingId);
    if (!samples) continue;
    const speech = extractSpeech(samples).subarray(0, remainingSampleCount);
    chunks.push(normalizeGain(speech));
    remainingSampleCount -= speech.length;
  }
  const excerpt = concatenateSamples(chunks);
  return excerpt.length > 0 ? encodeWav(excerpt) : null;
}
