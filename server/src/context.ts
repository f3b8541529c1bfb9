import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import type { Config } from './config.js';
import { createSequelize } from './models/createSequelize.js';
import { createLanguageModel, type LanguageModel } from './providers/languageModel.js';

/** The dependencies that routes and services receive. */
export type AppContext = {
  config: Config;
  logger: Logger;
  sequelize: Sequelize;
  languageModel: LanguageModel;
  audioLanguageModel: LanguageModel;
};

export function createContext(config: Config, logger: Logger): AppContext {
  return {
    config,
    logger,
    sequelize: createSequelize(config.DATABASE_URL),
    languageModel: createLanguageModel({
      baseUrl: config.MODEL_BASE_URL,
      apiKey: config.MODEL_API_KEY,
      modelName: config.MODEL_NAME,
      temperature: config.MODEL_TEMPERATURE,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
    }),
    audioLanguageModel: createLanguageModel({
      baseUrl: config.AUDIO_MODEL_BASE_URL,
      apiKey: config.AUDIO_MODEL_API_KEY,
      modelName: config.AUDIO_MODEL_NAME,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
    }),
  };
}
