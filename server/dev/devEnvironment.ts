import { type Environment, selectSetVariables } from '../src/config.js';

/** Setting a service's main variable selects the real service for every variable with its prefix. */
const SERVICES = [
  { mainVariable: 'MODEL_BASE_URL', prefix: 'MODEL_' },
  { mainVariable: 'AUDIO_MODEL_BASE_URL', prefix: 'AUDIO_MODEL_' },
  { mainVariable: 'TRANSCRIPTION_BASE_URL', prefix: 'TRANSCRIPTION_' },
  { mainVariable: 'SPEECH_BASE_URL', prefix: 'SPEECH_' },
  { mainVariable: 'SMTP_URL', prefix: 'SMTP_' },
  { mainVariable: 'GOOGLE_CLIENT_IDS', prefix: 'GOOGLE_' },
  { mainVariable: 'APPLE_CLIENT_ID', prefix: 'APPLE_' },
];

const DEV_DEFAULTS: Environment = {
  LOG_LEVEL: 'warn',
  // End-to-end tests sign in every user from one IP address.
  SIGN_IN_HOURLY_LIMIT_PER_IP: '1000000',
};

/** Fills `environment` with the stand-ins' variables for each service that it does not name. */
export function buildDevEnvironment(
  environment: Environment,
  standInEnvironment: Environment,
): Environment {
  const setVariables = selectSetVariables(environment);
  const realServices = SERVICES.filter(({ mainVariable }) => setVariables[mainVariable]);
  const standInVariables = Object.entries(standInEnvironment).filter(
    ([name]) => !realServices.some(({ prefix }) => name.startsWith(prefix)),
  );
  return { ...DEV_DEFAULTS, ...Object.fromEntries(standInVariables), ...setVariables };
}
