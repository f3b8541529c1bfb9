import { z } from 'zod';

/** The formats that both iOS and Android play. */
export const audioFormatSchema = z.enum(['mp3', 'wav', 'aac', 'flac']);
export type AudioFormat = z.infer<typeof audioFormatSchema>;

const speechVoiceSchema = z
  .enum(['female_1', 'female_2', 'male_1', 'male_2'])
  .meta({ id: 'SpeechVoice' });
export type SpeechVoice = z.infer<typeof speechVoiceSchema>;

export const speechRequestSchema = z
  .object({
    text: z.string().trim().min(1).max(2000),
    voice: speechVoiceSchema.optional(),
    cacheScope: z
      .enum(['user', 'shared'])
      .optional()
      .describe('Use `shared` only for text that is the same for every user. Defaults to `user`.'),
  })
  .meta({ id: 'SpeechRequest' });
export type SpeechRequest = z.infer<typeof speechRequestSchema>;

export const speechResponseSchema = z
  .object({ audioUrl: z.string() })
  .meta({ id: 'SpeechResponse' });

export const transcriptionSchema = z
  .object({ text: z.string().describe('Empty when the recording holds no speech.') })
  .meta({ id: 'Transcription' });
