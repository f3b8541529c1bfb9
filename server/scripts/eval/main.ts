import { parseArgs } from 'node:util';

import { type CheckResult, formatCheckResult } from './checkResult.js';
import { checkEssays, readEssays } from './essayCheck.js';
import { INTERVIEW_CASES } from './interviewCases.js';
import { checkInterviewCase } from './interviewChecks.js';
import { measureInterviewCase } from './interviewMeasurements.js';
import { parseModelConfig } from '../../src/config.js';
import { createTextModel } from '../../src/context.js';
import { runEntryPoint } from '../../src/runEntryPoint.js';

function printResults(heading: string, results: CheckResult[]): void {
  console.log([heading, ...results.map(formatCheckResult), ''].join('\n'));
  if (results.some(({ isPassed }) => !isPassed)) process.exitCode = 1;
}

await runEntryPoint(async () => {
  const essayPath = parseArgs({ options: { essays: { type: 'string' } } }).values.essays;
  const essays = essayPath ? await readEssays(essayPath) : undefined;
  const model = createTextModel(parseModelConfig(process.env));

  for (const interviewCase of INTERVIEW_CASES) {
    const measurements = await measureInterviewCase(model, interviewCase);
    printResults(`${interviewCase.role}, ${interviewCase.type}`, checkInterviewCase(measurements));
  }
  if (essays) printResults('IELTS writing', [await checkEssays(model, essays)]);
});
