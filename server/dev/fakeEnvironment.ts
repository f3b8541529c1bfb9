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
    TRANSCRIPTION_BASE_URL: providerUrl,
    TRANSCRIPTION_API_KEY: 'fake',
    TRANSCRIPTION_MODEL_NAME: 'fake-transcription-model',
    SPEECH_BASE_URL: providerUrl,
    SPEECH_API_KEY: 'fake',
    SPEECH_MODEL_NAME: 'fake-speech-model',
    SPEECH_FORMAT: 'wav',
    SPEECH_VOICE_FEMALE_1: 'fake-female-1',
    SPEECH_VOICE_FEMALE_2: 'fake-female-2',
    SPEECH_VOICE_MALE_1: 'fake-male-1',
    SPEECH_VOICE_MALE_2: 'fake-male-2',
  };
}
