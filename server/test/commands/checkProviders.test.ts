import { describe, expect, it } from 'vitest';

import { checkProviders } from '../../scripts/providerChecks.js';
import { startTestServer } from '../support/testServer.js';

const { context, provider, smtpSink } = await startTestServer();

async function findProblems() {
  return (await checkProviders(context)).filter((result) => result.problem);
}

describe('checkProviders', () => {
  it('finds no problem when every service works', async () => {
    expect(await findProblems()).toEqual([]);
  });

  it('sends audio to one of the two models', async () => {
    await checkProviders(context);

    expect(provider.modelCalls.map((call) => Boolean(call.wavBase64)).sort()).toEqual([
      false,
      true,
    ]);
  });

  it('names a failing provider, its status and its variables', async () => {
    provider.faults.push({ kind: 'rate_limit', operation: 'transcription' });

    expect(await findProblems()).toEqual([
      {
        name: 'Transcription',
        problem:
          'The provider request failed (status 429 Too Many Requests). Check the TRANSCRIPTION_* variables.',
      },
    ]);
  });

  it('names a failing SMTP server', async () => {
    smtpSink.isAvailable = false;

    expect(await findProblems()).toEqual([
      { name: 'SMTP', problem: 'The SMTP request failed (EPROTOCOL). Check the SMTP_* variables.' },
    ]);
  });
});
