import { describe, expect, it } from 'vitest';

import { buildToneWav } from '../../dev/fakeProvider/toneWav.js';
import { TRANSCRIPTION_PROMPT_SENTENCES } from '../../src/prompts/transcription.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { api, provider } = await startTestServer();

async function sendRecording(body, contentType = 'audio/wav') {
  const { token } = await createUser();
  return api.post('/media/speech').auth(token, { type: 'bearer' }).type(contentType).send(body);
}

describe('POST /media/speech', () => {
  it('returns the transcript with its fillers', async () => {
    provider.transcript = ' Um, I, uh, led the team.\n';

    const response = await sendRecording(buildToneWav(2));

    expect(response.body).toEqual({ text: 'Um, I, uh, led the team.' });
  });

  it('sends the provider a named WAV file and a prompt with fillers', async () => {
    await sendRecording(buildToneWav(2));

    expect(provider.transcriptionCalls).toEqual([
      { fileName: 'speech.wav', durationSec: 2, prompt: expect.stringMatching(/^Um, .* uh, /) },
    ]);
  });

  it('returns no text when the provider echoes the prompt', async () => {
    provider.transcript = TRANSCRIPTION_PROMPT_SENTENCES.join(' ');

    const response = await sendRecording(buildToneWav(2));

    expect(response.body).toEqual({ text: '' });
  });

  it('returns no text for digital silence, without calling the provider', async () => {
    const response = await sendRecording(buildToneWav(10, 0));

    expect(response.body).toEqual({ text: '' });
    expect(provider.transcriptionCalls).toEqual([]);
  });

  it('accepts 180 s of audio', async () => {
    const response = await sendRecording(buildToneWav(180));

    expect(response.status).toBe(200);
  });

  it('refuses 181 s of audio and names the limit', async () => {
    const response = await sendRecording(buildToneWav(181));

    expect(response.body.error).toEqual({
      code: 'payload_too_large',
      message: 'The audio may last 180 s, received 181 s',
    });
  });

  it('refuses a body that is not a WAV file', async () => {
    const response = await sendRecording(Buffer.from('ID3 not a recording'));

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: 'The audio is not a WAV file',
    });
  });

  it('refuses another content type and names the right one', async () => {
    const response = await sendRecording(buildToneWav(1), 'application/octet-stream');

    expect(response.body.error.message).toBe('The body must have Content-Type audio/wav');
  });
});
