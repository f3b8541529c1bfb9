import { findAttempt } from '@/db/ielts/attemptRepository';

import { advanceTime, createTestApp, pressButton } from '../testApp';
import { buildEvaluation, buildWritingDraft, insertAttempts } from './writingFactories';

export const EVALUATE_ROUTE = 'POST /ielts/evaluate';

export async function openAttempt(attempt = buildWritingDraft()) {
  const app = await createTestApp();
  app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());
  await insertAttempts(app.database, [attempt]);
  const restartApp = () => app.launch(`/ielts/writing/${attempt.id}`);
  await restartApp();
  await advanceTime();
  return {
    ...app,
    restartApp,
    readAttempt: () => findAttempt(app.database, attempt.id),
    getRequests: () => app.api.getRequestBodies(EVALUATE_ROUTE),
  };
}

export async function submitShortAnswer() {
  await pressButton('Submit');
  await pressButton('Submit anyway');
}
