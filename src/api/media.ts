import type { SpeechRequest } from '@/generated';
import { zSpeechResponse, zTranscription } from '@/generated/zod.gen';

import type { ApiClient } from './client';

export async function transcribeAudio(
  api: ApiClient,
  wavBytes: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  const { text } = await api.fetchJson(zTranscription, {
    method: 'POST',
    url: '/media/speech',
    // axios sends the whole underlying buffer of a typed array.
    data: wavBytes.slice(),
    headers: { 'Content-Type': 'audio/wav' },
    signal,
  });
  return text;
}

/** Resolves to the URL of the audio. */
export async function synthesizeSpeech(
  api: ApiClient,
  request: SpeechRequest,
  signal?: AbortSignal,
): Promise<string> {
  const { audioUrl } = await api.fetchJson(zSpeechResponse, {
    method: 'POST',
    url: '/media/tts',
    data: request,
    signal,
  });
  return audioUrl;
}
