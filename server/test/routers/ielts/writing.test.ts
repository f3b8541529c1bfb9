import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { buildWritingReply } from '../../../dev/fakeProvider/replies/ieltsWriting.js';
import type { WritingInput } from '../../../src/prompts/ielts/writing.js';
import { startTestServer } from '../../support/testServer.js';
import { createUser } from '../../support/users.js';

const { provider, logLines, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer();

const PROMPT_TEXT = 'Some people think that cities should ban private cars. Do you agree?';

const CHART = {
  kind: 'bar',
  title: 'Visitors',
  unit: 'thousands',
  categories: ['2010', '2020'],
  series: [{ name: 'Museum', values: [12, 30] }],
};

const buildWords = (wordCount: number) => 'traffic '.repeat(wordCount);

function buildRequest(overrides = {}) {
  return {
    attemptId: randomUUID(),
    module: 'writing',
    track: 'academic',
    taskKind: 'task_2',
    promptText: PROMPT_TEXT,
    responseText: buildWords(180),
    ...overrides,
  };
}

async function requestEvaluation(overrides = {}, user?) {
  const request = buildRequest(overrides);
  return sendAuthenticatedPost(user ?? (await createUser()), '/ielts/evaluate', request);
}

function setReplyBands([task, coherence, vocabulary, grammar]: number[]) {
  const criteria = Object.fromEntries(
    Object.entries({ task, coherence, vocabulary, grammar }).map(([name, band]) => [
      name,
      { comment: 'A reason.', band },
    ]),
  );
  provider.replyBuilders.ielts_writing = (input) => ({ ...buildWritingReply(input), criteria });
}

const getModelInput = () => provider.modelCalls[0].input as WritingInput;

const getUsedCount = async (user) =>
  (await sendAuthenticatedGet(user, '/account')).body.quota.ieltsEvaluations;

describe('POST /ielts/evaluate for writing', () => {
  it.each([
    ['task_1', 'Task Achievement'],
    ['task_2', 'Task Response'],
  ])('names the four criteria of %s', async (taskKind, taskCriterionName) => {
    const response = await requestEvaluation({ taskKind });

    expect(response.body.criteria.map(({ name }) => name)).toEqual([
      taskCriterionName,
      'Coherence and Cohesion',
      'Lexical Resource',
      'Grammatical Range and Accuracy',
    ]);
  });

  it('calculates the overall band from the criteria', async () => {
    setReplyBands([7, 8, 7.5, 8.5]);

    const response = await requestEvaluation();

    expect(response.body.overallBand).toBe(8);
  });

  it.each([6.3, 9.5, -1])('rejects a model reply with band %d', async (band) => {
    setReplyBands([band, 6, 6, 6]);

    const response = await requestEvaluation();

    expect(response.body.error.code).toBe('provider_invalid_response');
  });

  it('gives band 1 on every criterion to 20 words, without a model call', async () => {
    const response = await requestEvaluation({ responseText: buildWords(20) });

    expect(response.body.criteria.map(({ band }) => band)).toEqual([1, 1, 1, 1]);
    expect(provider.modelCalls).toEqual([]);
  });

  it('has the model assess 21 words', async () => {
    await requestEvaluation({ responseText: buildWords(21) });

    expect(getModelInput().wordCount).toBe(21);
  });

  it('does not count words copied from the prompt', async () => {
    const response = await requestEvaluation({ responseText: `${PROMPT_TEXT} ${buildWords(20)}` });

    expect(response.body).toMatchObject({ overallBand: 1, copiedWordCount: 12 });
  });

  it('lets the model give band 0 to an essay in a script without spaces', async () => {
    setReplyBands([0, 0, 0, 0]);

    const response = await requestEvaluation({ responseText: '城市应该禁止私家车。'.repeat(20) });

    expect(response.body.overallBand).toBe(0);
  });

  it.each([
    ['academic', 'task_1', 'chart_report', 150],
    ['general', 'task_1', 'letter', 150],
    ['general', 'task_2', 'essay', 250],
  ])('describes %s %s to the model as %s', async (track, taskKind, taskType, minWordCount) => {
    await requestEvaluation({ track, taskKind });

    expect(getModelInput()).toMatchObject({ taskType, minWordCount });
  });

  it('gives the model the chart data', async () => {
    await requestEvaluation({ taskKind: 'task_1', chart: CHART });

    expect(getModelInput().chart).toEqual(CHART);
  });

  it('returns offsets into the text as sent, with its leading space, emoji and CRLF', async () => {
    const responseText = ` \r\n😀 Cars fill our towns.\r\nMany people is tired. ${buildWords(30)}`;

    const response = await requestEvaluation({ responseText });

    expect(response.body.annotations[1]).toMatchObject({
      startIndex: 33,
      endIndex: 42,
      originalText: 'people is',
      suggestedText: 'people are',
    });
  });

  it('accepts 12,000 characters', async () => {
    const response = await requestEvaluation({ responseText: buildWords(1500) });

    expect(response.status).toBe(200);
  });

  it.each([
    ['responseText', { responseText: `${buildWords(1500)}a` }],
    ['responseText', { responseText: ' \n' }],
    ['promptText', { promptText: '' }],
    ['module', { module: 'reading' }],
    ['chart', { chart: { ...CHART, categories: ['2010'] } }],
  ])('returns 400 that names an invalid %s', async (fieldName, overrides) => {
    const response = await requestEvaluation(overrides);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(fieldName);
  });

  it('logs none of the essay', async () => {
    await requestEvaluation();

    expect(logLines.join('')).not.toContain('traffic');
  });
});

describe('the quota of a writing evaluation', () => {
  it('uses another unit for other text under the same attempt id', async () => {
    const user = await createUser();
    const attemptId = randomUUID();

    await requestEvaluation({ attemptId }, user);
    await requestEvaluation({ attemptId, responseText: buildWords(200) }, user);

    expect(await getUsedCount(user)).toBe(2);
  });

  it.each([
    [false, 402],
    [true, 200],
  ])('answers a sixth evaluation with isPremium %s with %d', async (isPremium, status) => {
    const user = await createUser({ usedIeltsEvaluationCount: 5, isPremium });

    const response = await requestEvaluation({}, user);

    expect(response.status).toBe(status);
  });

  it.each([
    ['truncated', 'provider_invalid_response'],
    ['refusal', 'provider_refused'],
  ] as const)('reports the provider fault %s as %s and uses no unit', async (kind, code) => {
    const user = await createUser();
    provider.faults = [{ kind }];

    const response = await requestEvaluation({}, user);

    expect(response.body.error.code).toBe(code);
    expect(await getUsedCount(user)).toBe(0);
  });
});
