import { callProvider, createProviderClient, type ProviderSettings } from './providerClient.js';
import { ApiError } from '../domain/ApiError.js';
import type { AudioFormat } from '../schemas/media.js';

export type SpeechSynthesizer = {
  synthesizeSpeech(text: string, voiceName: string, signal: AbortSignal): Promise<Buffer>;
};

const TEXT_MEDIA_TYPE_PATTERN = /^text\/|json/i;

export function createSpeechSynthesizer(
  settings: ProviderSettings & { format: AudioFormat },
): SpeechSynthesizer {
  const client = createProviderClient(settings);

  return {
    async synthesizeSpeech(text, voiceName, signal) {
      const audio = await callProvider(settings.timeoutMs, signal, async (requestSignal) => {
        const response = await client.audio.speech.create(
          {
            model: settings.modelName,
            input: text,
            voice: voiceName,
            response_format: settings.format,
          },
          { signal: requestSignal },
        );
        const mediaType = response.headers.get('Content-Type') ?? '';
        return { mediaType, content: Buffer.from(await response.arrayBuffer()) };
      });

      if (audio.content.length === 0 || TEXT_MEDIA_TYPE_PATTERN.test(audio.mediaType)) {
        throw new ApiError('provider_invalid_response', 'The speech response is not audio');
      }
      return audio.content;
    },
  };
}
