import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { applyFault } from '../../dev/fakeProvider/faults.js';
import { listenOnLoopback } from '../../dev/listenOnLoopback.js';
import { createLanguageModel } from '../../src/providers/languageModel.js';

const PROMPT = {
  name: 'rating',
  instructions: 'Rate the answer.',
  replySchema: z.object({ score: z.literal([1, 2, 3]) }),
  maxOutputTokens: 50,
};

function replyWithContent(content) {
  return (response) =>
    response.json({ choices: [{ finish_reason: 'stop', message: { content } }] });
}

function replyWithFault(kind) {
  return (response) => applyFault({ kind }, response);
}

/** Starts a loopback server that answers with `sendReply`, and an adapter that points at it. */
async function startModel(sendReply = replyWithContent('{"score":2}'), settings = {}) {
  const requests = [];
  const app = express().use(express.json(), (request, response) => {
    requests.push(request);
    sendReply(response);
  });
  const server = await listenOnLoopback(app);
  onTestFinished(server.close);

  const model = createLanguageModel({
    baseUrl: `${server.url}/v1`,
    apiKey: 'key-1',
    modelName: 'model-1',
    timeoutMs: 20_000,
    ...settings,
  });
  const generateReply = (request = {}) =>
    model.generateReply({
      prompt: PROMPT,
      input: { answer: 'Give me 10.' },
      signal: new AbortController().signal,
      ...request,
    });
  return { requests, generateReply };
}

describe('the request', () => {
  it('goes to /chat/completions with the API key', async () => {
    const { requests, generateReply } = await startModel();

    await generateReply();

    expect(requests[0]).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer key-1' },
    });
  });

  it('keeps user text out of the system prompt, asks for strict JSON and disables storage', async () => {
    const { requests, generateReply } = await startModel();

    await generateReply();

    expect(requests[0].body).toEqual({
      model: 'model-1',
      messages: [
        {
          role: 'system',
          content: expect.stringMatching(/^Rate the answer\.\n\nThe user message is JSON data\./),
        },
        { role: 'user', content: '{"answer":"Give me 10."}' },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'rating',
          strict: true,
          schema: expect.objectContaining({
            type: 'object',
            required: ['score'],
            additionalProperties: false,
          }),
        },
      },
      max_completion_tokens: 4050,
      store: false,
    });
  });

  it('has a temperature when one is configured', async () => {
    const { requests, generateReply } = await startModel(undefined, { temperature: 0 });

    await generateReply();

    expect(requests[0].body.temperature).toBe(0);
  });

  it('carries audio as an input_audio part', async () => {
    const { requests, generateReply } = await startModel();

    await generateReply({ wavBase64: 'UklGRg==' });

    expect(requests[0].body.messages[1].content[1]).toEqual({
      type: 'input_audio',
      input_audio: { data: 'UklGRg==', format: 'wav' },
    });
  });

  it('is not retried', async () => {
    const { requests, generateReply } = await startModel(replyWithFault('server_error'));

    await expect(generateReply()).rejects.toThrow('status 500');

    expect(requests).toHaveLength(1);
  });

  it('does not follow a redirect', async () => {
    const { requests, generateReply } = await startModel((response) =>
      response.redirect(307, '/elsewhere'),
    );

    await expect(generateReply()).rejects.toMatchObject({ code: 'provider_unavailable' });

    expect(requests).toHaveLength(1);
  });

  it('still times out on a stalled body after garbage collection', async () => {
    const { generateReply } = await startModel(replyWithFault('stalled_body'), { timeoutMs: 500 });
    const intervalId = setInterval(globalThis.gc, 50);
    onTestFinished(() => clearInterval(intervalId));

    await expect(generateReply()).rejects.toMatchObject({ code: 'provider_timeout' });
  });

  it('is not sent when the caller has already aborted', async () => {
    const { requests, generateReply } = await startModel();

    await expect(generateReply({ signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'provider_unavailable',
    });

    expect(requests).toEqual([]);
  });

  it('is closed when the caller aborts', async () => {
    const { requests, generateReply } = await startModel(replyWithFault('hang'));
    const controller = new AbortController();
    const reply = generateReply({ signal: controller.signal });
    await expect.poll(() => requests).toHaveLength(1);

    controller.abort();

    await expect(reply).rejects.toMatchObject({ code: 'provider_unavailable' });
    await expect.poll(() => requests[0].socket.destroyed).toBe(true);
  });
});

describe('the reply', () => {
  it('is returned without undeclared fields', async () => {
    const { generateReply } = await startModel(replyWithContent('{"score":3,"note":"extra"}'));

    expect(await generateReply()).toEqual({ score: 3 });
  });

  it.each(['hang', 'stalled_body'])('times out on %s', async (kind) => {
    const { generateReply } = await startModel(replyWithFault(kind), { timeoutMs: 300 });

    await expect(generateReply()).rejects.toMatchObject({ code: 'provider_timeout' });
  });

  it.each([
    ['status 429', replyWithFault('rate_limit'), 'provider_unavailable'],
    ['status 500', replyWithFault('server_error'), 'provider_unavailable'],
    ['a dropped connection', replyWithFault('disconnect'), 'provider_unavailable'],
    ['a refusal', replyWithFault('refusal'), 'provider_refused'],
    ['a truncated reply', replyWithFault('truncated'), 'provider_invalid_response'],
    ['a malformed body', replyWithFault('malformed'), 'provider_invalid_response'],
    ['an HTML page', (response) => response.send('<html></html>'), 'provider_invalid_response'],
    ['no choices', (response) => response.json({ choices: [] }), 'provider_invalid_response'],
    ['prose', replyWithContent('I would give it a 2.'), 'provider_invalid_response'],
    ['a score out of range', replyWithContent('{"score":11}'), 'provider_invalid_response'],
  ])('is an error for %s', async (_, sendReply, expectedCode) => {
    const { generateReply } = await startModel(sendReply);

    await expect(generateReply()).rejects.toMatchObject({ code: expectedCode });
  });

  it("does not repeat the provider's error message", async () => {
    const { generateReply } = await startModel((response) =>
      response.status(400).json({ error: { message: 'Bad input: Give me 10.' } }),
    );

    await expect(generateReply()).rejects.toMatchObject({
      message: 'The provider request failed (status 400 Bad Request)',
    });
  });
});
