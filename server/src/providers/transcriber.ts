import { Readable } from 'node:stream';
import { toStreamingFile } from 'openai';

import { callProvider, createProviderClient, type ProviderSettings } from './providerClient.js';
import { ApiError } from '../domain/ApiError.js';
import { cleanTranscript } from '../domain/media/cleanTranscript.js';
import { TRANSCRIPTION_PROMPT_SENTENCES } from '../prompts/transcription.js';
import { transcriptionSchema } from '../schemas/media.js';

export type Transcriber = { transcribeWav(wav: Buffer, signal: AbortSignal): Promise<string> };

export function createTranscriber(settings: ProviderSettings): Transcriber {
  const client = createProviderClient(settings);

  return {
    async transcribeWav(wav, signal) {
      // A File would copy the audio several times on its way to the socket.
      const file = toStreamingFile(Readable.from(wav), 'speech.wav', { type: 'audio/wav' });
      const response = await callProvider(settings.timeoutMs, signal, (requestSignal) =>
        client.audio.transcriptions.create(
          {
            model: settings.modelName,
            file,
            language: 'en',
            prompt: TRANSCRIPTION_PROMPT_SENTENCES.join(' '),
            response_format: 'json',
          },
          { signal: requestSignal },
        ),
      );

      const transcription = transcriptionSchema.safeParse(response).data;
      if (!transcription) {
        throw new ApiError('provider_invalid_response', 'The transcription has no text field');
      }
      return cleanTranscript(transcription.text, TRANSCRIPTION_PROMPT_SENTENCES);
    },
  };
}
