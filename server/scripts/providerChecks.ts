import { z } from 'zod';

import { buildToneWav } from '../dev/fakeProvider/toneWav.js';
import type { AppContext } from '../src/context.js';
import { ApiError } from '../src/domain/ApiError.js';
import type { Prompt } from '../src/prompts/prompt.js';

type ProviderCheck = { name: string; variablePrefix: string; run(): Promise<unknown> };

type ProviderCheckResult = { name: string; problem: string | null };

const CHECK_PROMPT: Prompt<{ status: 'ok' }> = {
  name: 'provider_check',
  instructions: 'This is a connection test. Reply with {"status":"ok"}.',
  replySchema: z.object({ status: z.enum(['ok']) }),
  maxOutputTokens: 1000,
};

function buildChecks(context: AppContext): ProviderCheck[] {
  const { signal } = new AbortController();
  const wav = buildToneWav(1);
  const modelRequest = { prompt: CHECK_PROMPT, input: {}, signal };
  const voiceName = context.config.SPEECH_VOICE_FEMALE_1;

  return [
    {
      name: 'Model',
      variablePrefix: 'MODEL_',
      run: () => context.languageModel.generateReply(modelRequest),
    },
    {
      name: 'Audio model',
      variablePrefix: 'AUDIO_MODEL_',
      run: () =>
        context.audioLanguageModel.generateReply({
          ...modelRequest,
          wavBase64: wav.toString('base64'),
        }),
    },
    {
      name: 'Transcription',
      variablePrefix: 'TRANSCRIPTION_',
      run: () => context.transcriber.transcribeWav(wav, signal),
    },
    {
      name: 'Speech',
      variablePrefix: 'SPEECH_',
      run: () => context.speechSynthesizer.synthesizeSpeech('Hello.', voiceName, signal),
    },
    { name: 'SMTP', variablePrefix: 'SMTP_', run: () => context.mailer.verifyConnection() },
  ];
}

async function runCheck({
  name,
  variablePrefix,
  run,
}: ProviderCheck): Promise<ProviderCheckResult> {
  try {
    await run();
    return { name, problem: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { name, problem: `${error.message}. Check the ${variablePrefix}* variables.` };
  }
}

/** Calls each configured service once, through the production adapters. */
export function checkProviders(context: AppContext): Promise<ProviderCheckResult[]> {
  return Promise.all(buildChecks(context).map(runCheck));
}
