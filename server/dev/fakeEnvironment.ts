import type { Environment } from '../src/config.js';

/** The variables that point the production adapters at the stand-ins. */
export function buildFakeEnvironment(providerUrl: string): Environment {
  return {
    APP_SECRET: 'development-secret-that-protects-nothing',
    MODEL_BASE_URL: providerUrl,
    MODEL_API_KEY: 'fake',
    MODEL_NAME: 'fake-model',
    AUDIO_MODEL_BASE_URL: providerUrl,
    AUDIO_MODEL_API_KEY: 'fake',
    AUDIO_MODEL_NAME: 'fake-audio-model',
  };
}
