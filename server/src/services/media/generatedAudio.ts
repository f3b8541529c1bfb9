import { col, fn, Op } from 'sequelize';

import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { calculateHmac } from '../../domain/hashing.js';
import { GeneratedAudio } from '../../models/GeneratedAudio.js';
import type { SpeechRequest, SpeechVoice } from '../../schemas/media.js';
import { consumeRateLimit, DAY_SEC, HOUR_SEC, type RateLimit } from '../rateLimits.js';

type CacheKey = Pick<GeneratedAudio, 'fileName' | 'userId'>;

const USER_AUDIO_LIFETIME_SEC = HOUR_SEC;
const SHARED_AUDIO_LIFETIME_SEC = 7 * DAY_SEC;

/** About two hours of speech. It bounds both the provider's bill and one user's stored audio. */
const SYNTHESIZED_CHARACTERS: RateLimit = {
  name: 'synthesized_characters_hourly',
  maxCount: 100_000,
  windowSec: HOUR_SEC,
};

function getVoiceName(config: Config, voice: SpeechVoice = 'female_1'): string {
  return {
    female_1: config.SPEECH_VOICE_FEMALE_1,
    female_2: config.SPEECH_VOICE_FEMALE_2,
    male_1: config.SPEECH_VOICE_MALE_1,
    male_2: config.SPEECH_VOICE_MALE_2,
  }[voice];
}

function buildCacheKey(config: Config, request: SpeechRequest, userId: string | null): CacheKey {
  const digest = calculateHmac(config.APP_SECRET, [
    userId ?? 'shared',
    config.SPEECH_BASE_URL,
    config.SPEECH_MODEL_NAME,
    getVoiceName(config, request.voice),
    request.text,
  ]);
  // iOS chooses the decoder by the URL's extension.
  return { fileName: `${digest}.${config.SPEECH_FORMAT}`, userId };
}

function calculateExpiry({ userId }: CacheKey): Date {
  const lifetimeSec = userId ? USER_AUDIO_LIFETIME_SEC : SHARED_AUDIO_LIFETIME_SEC;
  return new Date(Date.now() + lifetimeSec * 1000);
}

/** Restarts the lifetime of the cached audio, and returns whether there was any. */
async function renewCachedAudio(cacheKey: CacheKey): Promise<boolean> {
  const [rowCount] = await GeneratedAudio.update(
    { expiresAt: calculateExpiry(cacheKey) },
    { where: cacheKey },
  );
  return rowCount > 0;
}

async function hasSharedCapacity(config: Config, additionalBytes: number): Promise<boolean> {
  const totals = await GeneratedAudio.findOne({
    attributes: [[fn('sum', fn('octet_length', col('content'))), 'sizeBytes']],
    where: { userId: null },
  });
  return (
    Number(totals?.get('sizeBytes')) + additionalBytes <= config.SHARED_AUDIO_LIMIT_MB * 2 ** 20
  );
}

/**
 * Returns the file name of the spoken text, and synthesizes it unless it is cached. Once the shared
 * cache is full, new shared audio is stored as the user's own.
 */
export async function findOrCreateAudio(
  context: AppContext,
  userId: string,
  request: SpeechRequest,
  signal: AbortSignal,
): Promise<string> {
  const { config } = context;
  const userKey = buildCacheKey(config, request, userId);
  const sharedKey = request.cacheScope === 'shared' ? buildCacheKey(config, request, null) : null;
  if (sharedKey && (await renewCachedAudio(sharedKey))) return sharedKey.fileName;
  if (await renewCachedAudio(userKey)) return userKey.fileName;

  await consumeRateLimit(context, SYNTHESIZED_CHARACTERS, [userId], request.text.length);
  const voiceName = getVoiceName(config, request.voice);
  const content = await context.speechSynthesizer.synthesizeSpeech(request.text, voiceName, signal);

  const cacheKey =
    sharedKey && (await hasSharedCapacity(config, content.length)) ? sharedKey : userKey;
  await GeneratedAudio.upsert(
    { ...cacheKey, content, expiresAt: calculateExpiry(cacheKey) },
    { returning: false },
  );
  return cacheKey.fileName;
}

export async function getAudioContent(fileName: string): Promise<Buffer> {
  const audio = await GeneratedAudio.findOne({
    attributes: ['content'],
    where: { fileName, expiresAt: { [Op.gt]: new Date() } },
  });
  if (!audio) throw new ApiError('not_found', 'The audio does not exist or has expired');
  return audio.content;
}
