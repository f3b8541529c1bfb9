import { findAttempt } from '@/db/ielts/attemptRepository';
import type { IeltsAttempt } from '@/domain/ielts/attempt';

import { advanceTime, createTestApp, pressButton } from '../testApp';
import { buildEvaluation, buildWritingDraft, insertAttempts } from './writingFactories';

export const EVALUATE_ROUTE = 'POST /ielts/evaluate';
export const RESULT_LABEL = '6.5 Estimated band';

export async function launchApp(path: string, attempts: IeltsAttempt[] = [], profile = {}) {
  const app = await createTestApp({ profile });
  app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());
  await insertAttempts(app.database, attempts);
  await app.launch(path);
  await advanceTime();
  return {
    ...app,
    restartApp: () => app.launch(path),
    getRequests: () => app.api.getRequestBodies(EVALUATE_ROUTE),
  };
}

export async function openAttempt(attempt = buildWritingDraft()) {
  const app = await launchApp(`/ielts/writing/${attempt.id}`, [attempt]);
  return { ...app, readAttempt: () => findAttempt(app.database, attempt.id) };
}

export async function submitShortAnswer() {
  await pressButton('Submit');
  await pressButton('Submit anyway');
}
