import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { buildSpeakingReply } from '../../../dev/fakeProvider/replies/ieltsSpeaking.js';
import { buildToneWav } from '../../../dev/fakeProvider/toneWav.js';
import type { SpeakingReply } from '../../../src/prompts/ielts/speaking.js';
import { startTestServer } from '../../support/testServer.js';
import { createUser } from '../../support/users.js';

const { provider, sendAuthenticatedPost } = await startTestServer();

const AUDIO_BASE64 = buildToneWav(2).toString('base64');
const DELIVERY = {
  durationSec: 70,
  wordsPerMinute: 95,
  fillerCount: 0,
  longPauseCount: 3,
  longestPauseSec: 4.2,
};
const PART_1_ANSWER = { part: 1, question: 'Where do you live?', answerText: 'In a small town' };
const PART_2_ANSWER = {
  part: 2,
  question: 'Describe a skill.',
  answerText: 'Baking is more easier now.',
  delivery: DELIVERY,
};

async function requestEvaluation(overrides = {}) {
  return sendAuthenticatedPost(await createUser(), '/ielts/evaluate', {
    attemptId: randomUUID(),
    module: 'speaking',
    track: 'academic',
    answers: [PART_1_ANSWER, PART_2_ANSWER],
    audioWavBase64: AUDIO_BASE64,
    ...overrides,
  });
}

function overrideReply(buildOverrides: (reply: SpeakingReply) => Partial<SpeakingReply>) {
  provider.replyBuilders.ielts_speaking = (input) => {
    const reply = buildSpeakingReply(input);
    return { ...reply, ...buildOverrides(reply) };
  };
}

describe('POST /ielts/evaluate for speaking', () => {
  it('returns the four criteria and their overall band', async () => {
    const { body } = await requestEvaluation();

    expect(body).toMatchObject({
      criteria: [
        { name: 'Fluency and Coherence', band: 6.5 },
        { name: 'Lexical Resource', band: 6.5 },
        { name: 'Grammatical Range and Accuracy', band: 6 },
        { name: 'Pronunciation', band: 7 },
      ],
      overallBand: 6.5,
    });
  });

  it('sends the audio to the model', async () => {
    await requestEvaluation();

    expect(provider.modelCalls.map((call) => call.wavBase64)).toEqual([AUDIO_BASE64]);
  });

  it('gives the model the measured pace and pauses, but not a filler count of 0', async () => {
    await requestEvaluation({ answers: [PART_2_ANSWER] });

    const delivery = {
      durationSec: 70,
      wordsPerMinute: 95,
      longPauseCount: 3,
      longestPauseSec: 4.2,
    };
    expect(provider.modelCalls[0].input).toEqual({ answers: [{ ...PART_2_ANSWER, delivery }] });
  });

  it('locates annotations in the answers joined by two line feeds', async () => {
    const { body } = await requestEvaluation();

    expect(body.annotations.at(-1)).toMatchObject({
      startIndex: 27,
      endIndex: 38,
      originalText: 'more easier',
    });
  });

  it.each([
    ['spans two answers', 'grammar', 'town Baking'],
    ["corrects the transcriber's spelling", 'spelling', 'town'],
    ['quotes words that were never said', 'grammar', 'a big city'],
  ] as const)('drops an annotation that %s', async (_label, category, originalText) => {
    const annotation = {
      category,
      originalText,
      context: '',
      suggestedText: 'x',
      explanation: 'Why.',
    };
    overrideReply(() => ({ annotations: [annotation] }));

    const { body } = await requestEvaluation();

    expect(body.annotations).toEqual([]);
  });

  it('removes praise for having no fillers', async () => {
    const fluency = { band: 7, comment: 'You used no fillers. Your talk was well ordered.' };
    overrideReply(({ criteria }) => ({ criteria: { ...criteria, fluency } }));

    const { body } = await requestEvaluation();

    expect(body.criteria[0].comment).toBe('Your talk was well ordered.');
  });

  it('gives no band when the model did not hear the audio', async () => {
    overrideReply(() => ({ isAudioAudible: false }));

    const { body } = await requestEvaluation();

    expect(body.error.code).toBe('provider_invalid_response');
  });

  it('accepts 60 s of audio', async () => {
    const response = await requestEvaluation({
      audioWavBase64: buildToneWav(60).toString('base64'),
    });

    expect(response.status).toBe(200);
  });

  it.each([
    ['no audio', { audioWavBase64: undefined }, 400],
    ['audio that is not WAV', { audioWavBase64: 'aGVsbG8=' }, 400],
    ['silent audio', { audioWavBase64: buildToneWav(2, 0).toString('base64') }, 400],
    ['over 60 s of audio', { audioWavBase64: buildToneWav(60.5).toString('base64') }, 413],
    ['no answer to Part 2', { answers: [PART_1_ANSWER] }, 400],
  ])('refuses %s without a model call', async (_label, overrides, expectedStatus) => {
    const response = await requestEvaluation(overrides);

    expect(response.status).toBe(expectedStatus);
    expect(provider.modelCalls).toEqual([]);
  });
});

describe('POST /ielts/speaking/question', () => {
  const request = {
    theme: 'how people learn',
    referenceQuestion: 'Why do adults learn new skills?',
    answers: [PART_2_ANSWER],
  };

  it("returns the model's question, based on the learner's answers", async () => {
    provider.replyBuilders.ielts_discussion_question = ({ answers }: typeof request) => ({
      text: `You said "${answers[0].answerText}" Why?`,
    });

    const { body } = await sendAuthenticatedPost(
      await createUser(),
      '/ielts/speaking/question',
      request,
    );

    expect(body).toEqual({ text: 'You said "Baking is more easier now." Why?' });
  });

  it('returns 402 when the monthly quota is used', async () => {
    const user = await createUser({ usedIeltsEvaluationCount: 5 });

    const response = await sendAuthenticatedPost(user, '/ielts/speaking/question', request);

    expect(response.status).toBe(402);
  });
});
