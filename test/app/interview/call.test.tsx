import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readPreference } from '@/db/account/preferenceRepository';
import { TURN_DETECTION_PREFERENCE } from '@/domain/voice/voicePreferences';
import {
  createInterviewApp,
  emitDeviceEvent,
  TURN_ROUTE,
} from '@test/support/interview/sessionApp';
import { buildTurn } from '@test/support/interview/sessionFactories';
import { answerTurnRequest } from '@test/support/interview/turnResponses';
import { advanceTime, fillField, pressButton, selectOption } from '@test/support/testApp';

/** Resolves while the candidate is recording an answer. */
async function startAnswer(overrides = {}) {
  const app = await createInterviewApp();
  await app.joinSession({ mode: 'voice', ...overrides });
  await pressButton('Start answering');
  return app;
}

async function speakPhrase({ services: { microphone } }, durationMs = 6000) {
  await emitDeviceEvent(() => {
    microphone.emitSpeech(durationMs);
    microphone.emitSilence(800);
  });
}

it("shows the interviewer's words while they are spoken in that interviewer's voice", async () => {
  const app = await createInterviewApp();

  await app.joinSession({ mode: 'voice', type: 'hr' });

  expect(screen.getByText(/^Hello Amara, I'm Daniel/)).toBeOnTheScreen();
  expect(app.api.getRequestBodies('POST /media/tts')[0].voice).toBe('male_1');
});

it('shows the transcript while the candidate talks', async () => {
  const app = await startAnswer();

  await speakPhrase(app);

  expect(screen.getByText(/^We shipped it\./)).toBeOnTheScreen();
});

it('stops the clock while the call is paused', async () => {
  await startAnswer({ elapsedSec: 75 });

  await pressButton('Pause call');
  await advanceTime(10_000);

  expect(screen.getByText(/ · 1:15$/)).toBeOnTheScreen();
});

it('falls back to text with a banner when the microphone is refused', async () => {
  const app = await createInterviewApp();
  app.services.microphone.permission = 'denied';

  await app.joinSession({ mode: 'voice' });

  expect(screen.getByText(/^Microphone access is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

it('rejects a short answer', async () => {
  const app = await startAnswer();
  await speakPhrase(app, 2000);

  await pressButton('Finish answer');

  expect(screen.getByText(/^Answer too short/)).toBeOnTheScreen();
});

it('returns to an answer that ended too soon', async () => {
  const app = await startAnswer();
  await speakPhrase(app);
  await pressButton('Finish answer');

  await pressButton("I wasn't finished");

  expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  expect(app.services.microphone.isRecording).toBe(true);
});

it('offers typing when transcription fails', async () => {
  const app = await startAnswer();
  app.api.stubFailure('POST /media/speech', 'provider_unavailable');
  await speakPhrase(app);
  await advanceTime(1000);
  expect(screen.getByText(/The recording is safe/)).toBeOnTheScreen();

  await pressButton('Type instead');

  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

it('does not return to voice over typed words', async () => {
  const app = await startAnswer();
  await pressButton('Type instead');
  await fillField('Your answer', 'Typed words');

  await pressButton('Speak instead');

  expect(screen.getByText('Send or clear what you typed first.')).toBeOnTheScreen();
  expect(app.services.microphone.isRecording).toBe(false);
});

it('does not bring back spoken words that were deleted from the draft', async () => {
  await speakPhrase(await startAnswer());
  await pressButton('Type instead');
  await fillField('Your answer', '');

  await pressButton('Speak instead');

  expect(screen.getByText(/^Your words will appear here/)).toBeOnTheScreen();
});

it('turns the microphone off when another screen opens over the call', async () => {
  const app = await startAnswer();

  await emitDeviceEvent(() => router.navigate('/interview/history'));

  expect(app.services.microphone.isRecording).toBe(false);
});

it('turns the microphone off while a sheet is open', async () => {
  const app = await startAnswer();

  await pressButton('Call options');
  const wasRecording = app.services.microphone.isRecording;
  await pressButton('Close');

  expect([wasRecording, app.services.microphone.isRecording]).toEqual([false, true]);
});

it('remembers a switch to tap-to-finish', async () => {
  const app = await startAnswer();

  await pressButton('Call options');
  await selectOption('Tap to finish');

  expect(await readPreference(app.database, TURN_DETECTION_PREFERENCE)).toBe('manual');
});

it('suggests tap-to-finish when no pause can be found', async () => {
  const app = await startAnswer();
  await emitDeviceEvent(() => app.services.microphone.emitSpeech(21_000));

  await pressButton('Switch to tap');

  expect(screen.getByText('Listening. Tap when you finish.')).toBeOnTheScreen();
});

it('shows that the interviewer is thinking while the response is pending', async () => {
  const app = await startAnswer();
  app.api.stubPendingResponse(TURN_ROUTE);
  await speakPhrase(app);

  await pressButton('Finish answer');

  expect(screen.getByText('Maya is thinking…')).toBeOnTheScreen();
});

it('shows an acknowledgement in front of the next question', async () => {
  const app = await startAnswer();
  await speakPhrase(app);

  await pressButton('Finish answer');

  expect(screen.getByText('Okay. Question text 2?')).toBeOnTheScreen();
});

it('skips without a confirmation when nothing has been said', async () => {
  await startAnswer();

  await pressButton('Call options');
  await pressButton(/^Skip this question/);

  expect(screen.getByText('No problem. Question text 2?')).toBeOnTheScreen();
});

it('asks before a skip clears spoken words', async () => {
  await speakPhrase(await startAnswer());

  await pressButton('Call options');
  await pressButton(/^Skip this question/);

  expect(screen.getByText('Skip this question?')).toBeOnTheScreen();
});

it('warns that ending drops the words spoken before a repeat', async () => {
  await speakPhrase(await startAnswer());
  await pressButton('Repeat the question');

  await pressButton('End');

  expect(screen.getByText(/The answer you haven't finished won't be kept/)).toBeOnTheScreen();
});

it('warns 15 s before the longest answer ends', async () => {
  const app = await startAnswer();

  await speakPhrase(app, 165_000);

  expect(screen.getByText(/^Nearly out of time/)).toBeOnTheScreen();
});

it('says that the time is up when the longest answer ends', async () => {
  const app = await startAnswer();

  await speakPhrase(app, 180_000);

  expect(screen.getByText(/^Time's up/)).toBeOnTheScreen();
});

it('speaks the next question when the paywall closes with a unit available', async () => {
  const app = await startAnswer();
  app.api.stubFailure(TURN_ROUTE, 'quota_exceeded');
  await speakPhrase(app);
  await pressButton('Finish answer');
  app.api.stubResponse(TURN_ROUTE, answerTurnRequest);

  await pressButton('Close');

  expect(await screen.findByText('Maya is speaking')).toBeOnTheScreen();
});

it('starts system design on tap-to-finish', async () => {
  await startAnswer({ type: 'system_design' });

  expect(screen.getByText('Listening. Tap when you finish.')).toBeOnTheScreen();
});

it('sends a corrected last answer to the report', async () => {
  const app = await startAnswer({ turns: [buildTurn(0), buildTurn(1)] });
  await speakPhrase(app);
  await pressButton('Finish answer');

  await pressButton('Check the transcript');
  await pressButton('Correct a word');
  await fillField('What you said', 'We skipped it.');
  await pressButton('Close');
  await pressButton('Get my report');
  await advanceTime();

  const [{ turns }] = app.api.getRequestBodies('POST /interview/report');
  expect(turns[2]).toMatchObject({ answerText: 'We skipped it.', answerDurationSec: 6 });
});
