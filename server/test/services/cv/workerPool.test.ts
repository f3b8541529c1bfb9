import { describe, expect, it } from 'vitest';

import { parsePdfInWorker } from '../../../src/services/cv/analysis/workerPool.js';
import { buildPdf, SAMPLE_CV_PDF } from '../../support/cv/buildPdf.js';

const SLOW_PDF = buildPdf(['q Q '.repeat(5_000_000)]);
const { signal } = new AbortController();

describe('parsePdfInWorker', () => {
  it.each([
    ['time', { timeoutMs: 1, maxMemoryGrowthBytes: Infinity }],
    ['memory', { timeoutMs: Infinity, maxMemoryGrowthBytes: 1 }],
  ])('refuses a file that passes the %s limit', async (_name, limits) => {
    await expect(parsePdfInWorker(SLOW_PDF, signal, limits)).rejects.toMatchObject({
      code: 'cv_too_complex',
    });
  });

  it('parses the next file after a worker was terminated', async () => {
    const controller = new AbortController();
    const abortedParse = parsePdfInWorker(SLOW_PDF, controller.signal);
    controller.abort();
    await expect(abortedParse).rejects.toThrow();

    const { content } = await parsePdfInWorker(SAMPLE_CV_PDF, signal);

    expect(content.contact.name).toBe('Amara Okafor');
  });
});
