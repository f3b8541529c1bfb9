import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const requiredTextSchema = z.string({ error: 'is missing' });

const providerUrlSchema = requiredTextSchema.pipe(z.url({ abort: true })).refine((value) => {
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}, 'must be an https address, or http on loopback');

const countSchema = z.coerce.number().int().min(0);

const environmentSchema = z.object({
  PORT: countSchema.max(65_535).default(4000),
  DATABASE_URL: requiredTextSchema.pipe(z.url({ protocol: /^postgres(ql)?$/ })),
  APP_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: countSchema.default(0),

  FREE_INTERVIEWS: countSchema.default(3),
  FREE_IELTS_EVALUATIONS: countSchema.default(5),
  FREE_CV_ANALYSES: countSchema.default(2),

  PROVIDER_TIMEOUT_MS: countSchema.min(1).max(45_000).default(45_000),
  MODEL_BASE_URL: providerUrlSchema,
  MODEL_API_KEY: requiredTextSchema,
  MODEL_NAME: requiredTextSchema,
  MODEL_TEMPERATURE: z.coerce.number().min(0).max(2).optional(),
  AUDIO_MODEL_BASE_URL: providerUrlSchema,
  AUDIO_MODEL_API_KEY: requiredTextSchema,
  AUDIO_MODEL_NAME: requiredTextSchema,
});

export type Config = z.infer<typeof environmentSchema>;

export type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Treats an empty variable as unset. Throws a ConfigError that names every invalid variable. */
export function parseConfig(environment: Environment): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(`Invalid configuration (see .env.example):\n${lines.join('\n')}`);
}
