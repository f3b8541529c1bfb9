import { act } from '@testing-library/react-native';

import { findSession } from '@/db/interview/sessionRepository';
import type { InterviewSession } from '@/domain/interview/session';

import { advanceTime, createTestApp, fillField, pressButton } from '../testApp';
import { createSession, SESSION_ID } from './sessionFactories';
import { answerTurnRequest } from './turnResponses';

export const TURN_ROUTE = 'POST /interview/turn';
export const SESSION_PATH = `/interview/${SESSION_ID}`;
export const REPORT_ROUTE = 'POST /interview/report';
export const REPORT_PATH = `${SESSION_PATH}/report`;

/** An app whose server conducts interviews. Its reports stay pending. */
export async function createInterviewApp(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  app.api.stubResponse(TURN_ROUTE, answerTurnRequest);
  app.api.stubResponse('POST /media/tts', { audioUrl: 'https://api.test/media/audio/1' });
  app.api.stubResponse('POST /media/speech', { text: 'We shipped it.' });
  app.api.stubPendingResponse(REPORT_ROUTE);

  return {
    ...app,
    findStoredSession: () => findSession(app.database, SESSION_ID),
    async joinSession(overrides: Partial<InterviewSession> = {}) {
      await createSession(app.database, overrides);
      await app.launch(SESSION_PATH);
      await pressButton(/^(Join|Rejoin)$/);
    },
    async rejoinAfterRestart() {
      await app.launch(SESSION_PATH);
      await pressButton('Rejoin');
    },
  };
}

export async function sendAnswer(text: string) {
  await fillField('Your answer', text);
  await pressButton('Send answer');
}

/** Runs a device event, then lets the app react to it. */
export async function emitDeviceEvent(emitEvent: () => unknown) {
  await act(async () => emitEvent());
  await advanceTime();
}
