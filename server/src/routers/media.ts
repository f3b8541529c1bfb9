import { extname } from 'node:path';

import { definePublicRoute, defineRoute, type Route } from './route.js';
import { sendByteRange } from './sendByteRange.js';
import { ApiError } from '../domain/ApiError.js';
import {
  speechRequestSchema,
  speechResponseSchema,
  transcriptionSchema,
} from '../schemas/media.js';
import { findOrCreateAudio, getAudioContent } from '../services/media/generatedAudio.js';
import { transcribeRecording } from '../services/media/transcribeRecording.js';
import { DAY_SEC, HOUR_SEC } from '../services/rateLimits.js';

const AUDIO_PATH = '/media/audio';

export const MEDIA_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media/speech',
    operationId: 'transcribeSpeech',
    summary: 'Transcribe up to 180 s of 16-bit PCM WAV audio',
    binaryBodyType: 'audio/wav',
    maxBodyBytes: 6 * 2 ** 20,
    response: transcriptionSchema,
    // An hour of continuous speech is about 1,500 segments.
    rateLimits: [{ name: 'transcription_hourly', maxCount: 4000, windowSec: HOUR_SEC }],
    handle: async ({ context, userId, request, signal }) => {
      if (!Buffer.isBuffer(request.body)) {
        throw new ApiError('invalid_request', 'The body must have Content-Type audio/wav');
      }
      return { text: await transcribeRecording(context, userId, request.body, signal) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/media/tts',
    operationId: 'synthesizeSpeech',
    summary: 'Get a URL that plays the text as speech',
    body: speechRequestSchema,
    response: speechResponseSchema,
    rateLimits: [{ name: 'speech_daily', maxCount: 5000, windowSec: DAY_SEC }],
    handle: async ({ context, userId, body, request, signal }) => {
      const fileName = await findOrCreateAudio(context, userId, body, signal);
      return { audioUrl: `${request.protocol}://${request.host}${AUDIO_PATH}/${fileName}` };
    },
  }),
  // Players drop request headers, so the unguessable file name stands in for the bearer token.
  definePublicRoute({
    method: 'get',
    path: `${AUDIO_PATH}/:fileName`,
    operationId: 'getAudio',
    summary: 'Get generated audio, whole or by byte range',
    binaryResponseType: 'audio/*',
    handle: async ({ request, response }) => {
      const fileName = String(request.params.fileName);
      const content = await getAudioContent(fileName);
      response.type(extname(fileName)).set('Cache-Control', `private, max-age=${HOUR_SEC}`);
      sendByteRange(request, response, content);
    },
  }),
];
