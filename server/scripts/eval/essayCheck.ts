import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod';

import type { CheckResult } from './checkResult.js';
import { calculateRankCorrelation } from './statistics.js';
import { ConfigError } from '../../src/config.js';
import { findErrorCode } from '../../src/domain/findErrorCode.js';
import type { LanguageModel } from '../../src/providers/languageModel.js';
import { generateWritingEvaluation } from '../../src/services/ielts/generateWritingEvaluation.js';

const MIN_RANK_CORRELATION = 0.6;

const essaySchema = z.object({
  topic: z.string(),
  text: z.string(),
  scores: z.object({ overall: z.number() }),
});
type Essay = z.infer<typeof essaySchema>;

export function parseEssays(jsonLines: string): Essay[] {
  const essays = jsonLines.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return essaySchema.parse(JSON.parse(line.trim()));
    } catch {
      throw new ConfigError(
        `Essay line ${index + 1} must be JSON with topic, text and scores.overall`,
      );
    }
  });
  if (essays.length < 2) {
    throw new ConfigError(`The essay file must hold at least 2 essays, received ${essays.length}`);
  }
  return essays;
}

export async function readEssays(path: string): Promise<Essay[]> {
  const jsonLines = await readFile(path, 'utf8').catch((error: unknown) => {
    throw new ConfigError(`Cannot read the essay file ${resolve(path)} (${findErrorCode(error)})`);
  });
  return parseEssays(jsonLines);
}

export async function checkEssays(model: LanguageModel, essays: Essay[]): Promise<CheckResult> {
  const bands: number[] = [];
  for (const { topic, text } of essays) {
    const { overallBand } = await generateWritingEvaluation(
      model,
      {
        attemptId: randomUUID(),
        module: 'writing',
        track: 'academic',
        taskKind: 'task_2',
        promptText: `Write an essay on this topic: ${topic}`,
        responseText: text,
      },
      new AbortController().signal,
    );
    bands.push(overallBand);
  }

  const referenceScores = essays.map(({ scores }) => scores.overall);
  const correlation = calculateRankCorrelation(bands, referenceScores);
  const correlationText = correlation?.toFixed(2) ?? 'undefined for constant scores';
  return {
    name: `Bands of ${essays.length} essays rank like their reference scores`,
    isPassed: correlation !== null && correlation >= MIN_RANK_CORRELATION,
    measurement: `rank correlation ${correlationText} (at least ${MIN_RANK_CORRELATION})`,
  };
}
