import type { Route } from '@playwright/test';

import { createSpeech } from '@test/support/voice/audioSignals';

import { expect, test } from '../support/fixtures';
import { SpeakingDriver } from '../support/ielts/SpeakingDriver';
import { buildMicrophoneOptions, writeMicrophoneAudio } from '../support/voice/fakeMicrophone';

const AUDIO_NAME = 'ielts-speaking-screens';
const TRANSCRIPT =
  'I grew up in a small town by the sea, um, where the people is very friendly. It was a very good place to be a child, because we could walk everywhere.';

test.use(buildMicrophoneOptions(AUDIO_NAME));

test('IELTS speaking', async ({ app, page, captureScreen }) => {
  writeMicrophoneAudio(AUDIO_NAME, createSpeech(5600));
  await page.route('**/media/speech', (route) => route.fulfill({ json: { text: TRANSCRIPT } }));
  // The examiner speaks for as long as the request for her audio is pending.
  await page.route('**/media/tts', () => undefined);
  const speaking = new SpeakingDriver(app);
  // The demo history has a band in every module, which the hub's screenshot needs.
  await app.signInAsDemoUser();
  await speaking.openList();
  await expect(app.getText('1 of 12 done')).toBeVisible();
  await captureScreen('speaking-1-list');

  await speaking.openFirstTest();
  await captureScreen('speaking-2-lobby');

  await app.pressButton('Start the test');
  await captureScreen('speaking-3-question');

  await speaking.waitForTranscript(/small town/);
  await captureScreen('speaking-4-listening');

  await speaking.skipQuestions('Interview', [2, 3, 4, 5, 6]);
  await app
    .getField('Your notes')
    .fill('bread baking, winter 2024\nfailed 6 times, kept a notebook');
  await captureScreen('speaking-5-preparation');

  await app.pressButton('Start speaking');
  await expect(page.getByRole('timer', { name: '0:02 of 2:00' })).toBeVisible();
  await app.pressButton('Finish answer');
  await expect(app.getText(/^Answer too short/)).toBeVisible();
  await captureScreen('speaking-6-too-short');

  await app.pressButton('Start answering');
  await expect(page.getByRole('timer', { name: /^0:0[5-9]/ })).toBeVisible();
  await captureScreen('speaking-7-long-turn');

  await expect(page.getByRole('timer', { name: /^0:(09|[1-5])/ })).toBeVisible();
  await app.pressButton('Finish answer');
  await speaking.waitForQuestion('Discussion', 1);
  await app.pressButton('Pause');
  await captureScreen('speaking-8-paused');

  await app.setOffline(true);
  await expect(app.getText('The examiner needs a connection.')).toBeVisible();
  await captureScreen('speaking-8-offline');

  await app.setOffline(false);
  await app.pressButton('Continue the test');
  await page.route('**/media/speech', () => undefined);
  await app.pressButton('Start answering');
  await expect(page.getByRole('timer', { name: /^0:0[2-9]/ })).toBeVisible();
  await app.pressButton('Finish answer');
  await captureScreen('speaking-8-transcribing');

  await app.pressButton('Skip this question');
  await captureScreen('speaking-8-skip');

  await app.pressButton('Skip question');
  const evaluationRoute = new Promise<Route>((resolve) => {
    void page.route('**/ielts/evaluate', resolve, { times: 1 });
  });
  await speaking.skipQuestions('Discussion', [2, 3, 4]);
  await expect(app.getText('Marking your speaking')).toBeVisible();
  await captureScreen('speaking-9-evaluating');

  await (await evaluationRoute).abort();
  await expect(app.getText("We couldn't mark this yet")).toBeVisible();
  await captureScreen('speaking-9-failed');

  await app.pressButton('Try again');
  await expect(app.getText('Estimated band')).toBeVisible();
  await captureScreen('speaking-result');

  await app.pressButton(/^Review \d+ notes/);
  await app.pressButton('Next');
  await expect(page.getByRole('link', { name: 'very good' })).toBeInViewport();
  await captureScreen('speaking-result-note');

  await app.selectOption('Reach band 7');
  await captureScreen('speaking-result-next-steps');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getText('Your target is 7.0.')).toBeVisible();
  await captureScreen('ielts-hub-all-bands');

  await app.pressButton(/, Reading · /);
  await expect(app.getText('By question type')).toBeVisible();
  await captureScreen('reading-result-four-sets');

  await app.pressButton('Back');
  await app.openTab('Home');
  await app.pressButton('Settings');
  await app.pressButton(/^Voice and recordings/);
  await expect(app.getText('2 recordings')).toBeVisible();
  await captureScreen('speaking-voice-settings');
});

test.describe('with the microphone refused', () => {
  test.use({ permissions: [] });

  test('IELTS speaking', async ({ app, captureScreen }) => {
    await app.signUp();
    await new SpeakingDriver(app).openList();
    await app.pressButton(/^A skill you taught yourself/);
    await expect(app.getText(/^Fluency and pronunciation can only be judged/)).toBeVisible();
    await captureScreen('speaking-refused');

    await app.pressButton('Back');
    await captureScreen('speaking-refused-list');
  });
});
