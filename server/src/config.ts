import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

import { audioFormatSchema } from './schemas/media.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const ENDPOINT_PATH_PATTERN = /\/(chat\/completions|audio\/(transcriptions|speech))\/?$/;
const BYTE_ORDER_MARK = '\uFEFF';

const requiredTextSchema = z.string({ error: 'is missing' });

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

const httpsUrlSchema = requiredTextSchema.refine((value) => {
  const url = URL.parse(value);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopbackUrl(url));
}, 'must be an https address, or http on loopback');

const providerUrlSchema = httpsUrlSchema.refine(
  (value) => !ENDPOINT_PATH_PATTERN.test(value),
  'must end before the path of the endpoint, as https://api.example.com/v1 does',
);

/** An unencoded character in a password makes the URL invalid, or moves its `@` out of the host. */
function hasEncodedCredentials(value: string): boolean {
  try {
    const url = new URL(value);
    decodeURIComponent(`${url.username}:${url.password}`);
    return !`${url.pathname}${url.hash}`.includes('@');
  } catch {
    return false;
  }
}

function createConnectionUrlSchema(schemePattern: RegExp, schemeError: string): z.ZodString {
  return requiredTextSchema
    .regex(schemePattern, { error: schemeError, abort: true })
    .refine(
      hasEncodedCredentials,
      'is not a valid address. Percent-encode any # / ? or % in the user and password',
    );
}

const countSchema = z.coerce.number('must be a number').int().min(0);

const listSchema = z.string().transform((value) => value.match(/[^\s,]+/g) ?? []);

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    // Many hosts store a multi-line value on one line, with literal \n.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be a private key in PEM format');
    return z.NEVER;
  }
});

const APPLE_VARIABLES = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const variablesSchema = z.object({
  PORT: countSchema.max(65_535).default(4000),
  DATABASE_URL: createConnectionUrlSchema(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: countSchema.min(1).default(10),
  DATABASE_TIMEOUT_MS: countSchema.min(1).max(10_000).default(10_000),
  APP_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: countSchema.default(0),

  SMTP_URL: createConnectionUrlSchema(/^smtps?:\/\//, 'must be an smtp:// or smtps:// address'),
  SMTP_FROM: requiredTextSchema.includes(
    '@',
    'must contain an address, as in Aplomb <sign-in@example.com>',
  ),
  SIGN_IN_HOURLY_LIMIT_PER_IP: countSchema.min(1).default(1000),

  GOOGLE_CLIENT_IDS: listSchema.optional(),
  GOOGLE_KEY_SET_URL: httpsUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  APPLE_BASE_URL: httpsUrlSchema.default('https://appleid.apple.com'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),

  FREE_INTERVIEWS: countSchema.default(3),
  FREE_IELTS_EVALUATIONS: countSchema.default(5),
  FREE_CV_ANALYSES: countSchema.default(2),

  PROVIDER_TIMEOUT_MS: countSchema.min(1).max(45_000).default(45_000),
  MODEL_BASE_URL: providerUrlSchema,
  MODEL_API_KEY: requiredTextSchema,
  MODEL_NAME: requiredTextSchema,
  MODEL_TEMPERATURE: z.coerce.number('must be a number, such as 0.2').min(0).max(2).optional(),
  AUDIO_MODEL_BASE_URL: providerUrlSchema,
  AUDIO_MODEL_API_KEY: requiredTextSchema,
  AUDIO_MODEL_NAME: requiredTextSchema,
  TRANSCRIPTION_BASE_URL: providerUrlSchema,
  TRANSCRIPTION_API_KEY: requiredTextSchema,
  TRANSCRIPTION_MODEL_NAME: requiredTextSchema,
  SPEECH_BASE_URL: providerUrlSchema,
  SPEECH_API_KEY: requiredTextSchema,
  SPEECH_MODEL_NAME: requiredTextSchema,
  SPEECH_FORMAT: audioFormatSchema.default('mp3'),
  SPEECH_VOICE_FEMALE_1: requiredTextSchema,
  SPEECH_VOICE_FEMALE_2: requiredTextSchema,
  SPEECH_VOICE_MALE_1: requiredTextSchema,
  SPEECH_VOICE_MALE_2: requiredTextSchema,
  SHARED_AUDIO_LIMIT_MB: countSchema.default(512),
});

const environmentSchema = variablesSchema.superRefine((variables, context) => {
  const missingNames = APPLE_VARIABLES.filter((name) => !variables[name]);
  if (missingNames.length === APPLE_VARIABLES.length) return;
  for (const name of missingNames) {
    context.addIssue({ code: 'custom', path: [name], message: 'is missing' });
  }
});

export type Config = z.infer<typeof environmentSchema>;

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Trims each value, and treats an empty one as unset. */
export function selectSetVariables(environment: Environment): Environment {
  // Node's --env-file reads the mark as part of a name, which loses the file's first variable.
  if (Object.keys(environment).some((name) => name.startsWith(BYTE_ORDER_MARK))) {
    throw new ConfigError('.env starts with a byte order mark. Save it as UTF-8 without BOM.');
  }
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Throws a ConfigError that names every invalid variable. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const result = schema.safeParse(selectSetVariables(environment));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(`Invalid configuration (see .env.example):\n${lines.join('\n')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need only the database. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(variablesSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

const modelVariablesSchema = variablesSchema.pick({
  MODEL_BASE_URL: true,
  MODEL_API_KEY: true,
  MODEL_NAME: true,
  MODEL_TEMPERATURE: true,
  PROVIDER_TIMEOUT_MS: true,
});

export type ModelConfig = z.infer<typeof modelVariablesSchema>;

/** For commands that need only the language model. */
export function parseModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelVariablesSchema, environment);
}
