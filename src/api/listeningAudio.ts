import type { SpeechVoice } from '@/generated';

import type { ApiClient } from './client';
import { synthesizeSpeech } from './media';

/** `fileExtension` includes its dot. The server's configuration decides the format. */
type LineAudio = { bytes: Uint8Array; fileExtension: string };

/** Scripts are the same for every user, so the server synthesises each line once for all of them. */
export async function fetchLineAudio(
  api: ApiClient,
  line: { text: string; voice?: SpeechVoice },
): Promise<LineAudio> {
  const audioUrl = await synthesizeSpeech(api, { ...line, cacheScope: 'shared' });
  const body = await api.sendRequest({
    method: 'GET',
    url: audioUrl,
    responseType: 'arraybuffer',
    // The URL is public, so the bearer token stays out of the request.
    headers: { Authorization: false },
  });
  return {
    bytes: new Uint8Array(body as ArrayBuffer),
    fileExtension: audioUrl.slice(audioUrl.lastIndexOf('.')),
  };
}
