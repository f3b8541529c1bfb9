import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import type { Config, ModelConfig } from './config.js';
import { createSequelize } from './models/createSequelize.js';
import { type AppleClient, createAppleClient } from './providers/appleClient.js';
import { createIdTokenVerifier, type IdTokenVerifier } from './providers/idTokenVerifier.js';
import { createLanguageModel, type LanguageModel } from './providers/languageModel.js';
import { createMailer, type Mailer } from './providers/mailer.js';
import { createSpeechSynthesizer, type SpeechSynthesizer } from './providers/speechSynthesizer.js';
import { createTranscriber, type Transcriber } from './providers/transcriber.js';

/** The dependencies that routes and services receive. */
export type AppContext = {
  config: Config;
  logger: Logger;
  sequelize: Sequelize;
  mailer: Mailer;
  idTokenVerifier: IdTokenVerifier;
  appleClient: AppleClient;
  languageModel: LanguageModel;
  audioLanguageModel: LanguageModel;
  transcriber: Transcriber;
  speechSynthesizer: SpeechSynthesizer;
};

export function createTextModel(config: ModelConfig): LanguageModel {
  return createLanguageModel({
    baseUrl: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    modelName: config.MODEL_NAME,
    temperature: config.MODEL_TEMPERATURE,
    timeoutMs: config.PROVIDER_TIMEOUT_MS,
  });
}

export function createContext(config: Config, logger: Logger): AppContext {
  return {
    config,
    logger,
    sequelize: createSequelize(config.DATABASE_URL, {
      poolSize: config.DATABASE_POOL_SIZE,
      timeoutMs: config.DATABASE_TIMEOUT_MS,
    }),
    mailer: createMailer(config.SMTP_URL, config.SMTP_FROM),
    idTokenVerifier: createIdTokenVerifier(config),
    appleClient: createAppleClient(config),
    languageModel: createTextModel(config),
    audioLanguageModel: createLanguageModel({
      baseUrl: config.AUDIO_MODEL_BASE_URL,
      apiKey: config.AUDIO_MODEL_API_KEY,
      modelName: config.AUDIO_MODEL_NAME,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
    }),
    transcriber: createTranscriber({
      baseUrl: config.TRANSCRIPTION_BASE_URL,
      apiKey: config.TRANSCRIPTION_API_KEY,
      modelName: config.TRANSCRIPTION_MODEL_NAME,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
    }),
    speechSynthesizer: createSpeechSynthesizer({
      baseUrl: config.SPEECH_BASE_URL,
      apiKey: config.SPEECH_API_KEY,
      modelName: config.SPEECH_MODEL_NAME,
      format: config.SPEECH_FORMAT,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
    }),
  };
}
