import { describe, expect, it, vi } from 'vitest';

import { parsePdfInWorker } from '../../../src/services/cv/analysis/workerPool.js';
import { buildPdf, SAMPLE_CV_PDF } from '../../support/cv/buildPdf.js';

const SLOW_PDF = buildPdf(['q Q '.repeat(5_000_000)]);
const TOO_COMPLEX = { code: 'cv_too_complex' };
const { signal } = new AbortController();

describe('parsePdfInWorker', () => {
  it('refuses a file that passes the time limit', async () => {
    const limits = { timeoutMs: 1, maxMemoryGrowthBytes: Infinity };

    await expect(parsePdfInWorker(SLOW_PDF, signal, limits)).rejects.toMatchObject(TOO_COMPLEX);
  });

  it('refuses a file that passes the memory limit', async () => {
    // The real figure can also fall, when an earlier test's memory is freed.
    vi.spyOn(process.memoryUsage, 'rss').mockReturnValueOnce(100).mockReturnValue(111);
    const limits = { timeoutMs: Infinity, maxMemoryGrowthBytes: 10 };

    await expect(parsePdfInWorker(SLOW_PDF, signal, limits)).rejects.toMatchObject(TOO_COMPLEX);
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
