import { describe, expect, it } from 'vitest';

import { checkEssays, parseEssays, readEssays } from '../../scripts/eval/essayCheck.js';
import { startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

const ESSAYS = [1, 4].map((overall) => ({
  topic: 'Cars',
  text: 'Cars are useful in the countryside. '.repeat(50),
  scores: { overall },
}));
const [FIRST_LINE, SECOND_LINE] = ESSAYS.map((essay) => JSON.stringify(essay));

describe('parseEssays', () => {
  it('accepts a byte order mark, Windows line endings and blank lines', () => {
    expect(parseEssays(`\uFEFF${FIRST_LINE}\r\n\r\n${SECOND_LINE}\r\n`)).toEqual(ESSAYS);
  });

  it('names the line that has no score', () => {
    expect(() => parseEssays(`${FIRST_LINE}\n{"topic":"Cars","text":"A"}`)).toThrow('line 2');
  });
});

describe('readEssays', () => {
  it('names a file that does not exist', async () => {
    await expect(readEssays('missing.jsonl')).rejects.toThrow('missing.jsonl (ENOENT)');
  });
});

describe('checkEssays', () => {
  it('fails a model that gives every essay the same band', async () => {
    expect(await checkEssays(context.languageModel, ESSAYS)).toMatchObject({
      isPassed: false,
      measurement: 'rank correlation undefined for constant scores (at least 0.6)',
    });
  });
});
