import { type CheckResult, formatCheckResult } from './checkResult.js';
import { INTERVIEW_CASES } from './interviewCases.js';
import { checkInterviewCase } from './interviewChecks.js';
import { measureInterviewCase } from './interviewMeasurements.js';
import { parseModelConfig } from '../../src/config.js';
import { createLanguageModel } from '../../src/providers/languageModel.js';
import { runEntryPoint } from '../../src/runEntryPoint.js';

function printResults(heading: string, results: CheckResult[]): void {
  console.log([heading, ...results.map(formatCheckResult), ''].join('\n'));
  if (results.some(({ isPassed }) => !isPassed)) process.exitCode = 1;
}

await runEntryPoint(async () => {
  const config = parseModelConfig(process.env);
  const model = createLanguageModel({
    baseUrl: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    modelName: config.MODEL_NAME,
    temperature: config.MODEL_TEMPERATURE,
    timeoutMs: config.PROVIDER_TIMEOUT_MS,
  });

  for (const interviewCase of INTERVIEW_CASES) {
    const measurements = await measureInterviewCase(model, interviewCase);
    printResults(`${interviewCase.role}, ${interviewCase.type}`, checkInterviewCase(measurements));
  }
});
