import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { isDigitalSilence, parseWav } from '../../domain/media/wav.js';
import { consumeRateLimit, DAY_SEC, HOUR_SEC, type RateLimit } from '../rateLimits.js';

const MAX_DURATION_SEC = 180;

/** Providers charge by duration, which a request count does not bound. */
const TRANSCRIBED_SECONDS: RateLimit = {
  name: 'transcribed_seconds_daily',
  maxCount: 12 * HOUR_SEC,
  windowSec: DAY_SEC,
};

export async function transcribeRecording(
  context: AppContext,
  userId: string,
  wav: Buffer,
  signal: AbortSignal,
): Promise<string> {
  const audio = parseWav(wav);
  const durationSec = Math.round(audio.durationSec);
  if (durationSec > MAX_DURATION_SEC) {
    throw new ApiError(
      'payload_too_large',
      `The audio may last ${MAX_DURATION_SEC} s, received ${durationSec} s`,
    );
  }
  // Transcription models invent words for silence.
  if (isDigitalSilence(audio)) return '';

  await consumeRateLimit(context, TRANSCRIBED_SECONDS, [userId], durationSec);
  return context.transcriber.transcribeWav(wav, signal);
}
