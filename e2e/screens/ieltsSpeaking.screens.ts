import type { Route } from '@playwright/test';

import { createSpeech } from '@test/support/voice/audioSignals';

import { expect, test } from '../support/fixtures';
import { SpeakingDriver } from '../support/ielts/SpeakingDriver';
import { stubTranscript } from '../support/interviewSession';
import { buildMicrophoneOptions, writeMicrophoneAudio } from '../support/voice/fakeMicrophone';
import { injectSpeech, installInjectedMicrophone } from '../support/voice/injectedMicrophone';

const AUDIO_NAME = 'ielts-speaking-screens';
const TRANSCRIPT =
  'I grew up in a small town by the sea, um, where the people is very friendly. It was a very good place to be a child, because we could walk everywhere.';

test.use(buildMicrophoneOptions(AUDIO_NAME));
test.beforeAll(() => writeMicrophoneAudio(AUDIO_NAME, createSpeech(5600)));

test('IELTS speaking', async ({ app, page, captureScreen }) => {
  await stubTranscript(page, TRANSCRIPT);
  // The examiner speaks for as long as the request for her audio is pending.
  await page.route('**/media/tts', () => undefined);
  const speaking = new SpeakingDriver(app);
  // The demo history has a band in every module, which the hub's screenshot needs.
  await app.signInAsDemoUser();
  await speaking.openList();
  await expect(app.getText('1 of 12 done')).toBeVisible();
  await captureScreen('speaking-1-list');

  await app.pressButton(/^A difficult decision/);
  await app.pressButton(/, Speaking · /);
  await app.getText('Definitely history').scrollIntoViewIfNeeded();
  await expect(app.getText('Recording no longer on this phone')).toBeVisible();
  await captureScreen('speaking-result-no-recordings');

  await app.pressButton('Back');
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

test('failures in IELTS speaking', async ({ app, page, captureScreen }) => {
  const speaking = new SpeakingDriver(app);

  async function speakAnswer() {
    await injectSpeech(page, 7000);
    await app.pressButton('Finish answer');
  }

  async function captureAnswerFailures(namePrefix: string) {
    await stubTranscript(page, '');
    await speakAnswer();
    await expect(app.getText(/Move closer to the microphone/)).toBeVisible();
    await captureScreen(`${namePrefix}-no-speech`);

    await page.route('**/media/speech', (route) => route.abort());
    await app.pressButton('Start answering');
    await speakAnswer();
    await expect(app.getButton('Retry')).toBeVisible();
    await captureScreen(`${namePrefix}-transcription-failed`);

    await stubTranscript(page, TRANSCRIPT);
    await app.pressButton('Retry');
  }

  await installInjectedMicrophone(page);
  await page.route('**/ielts/speaking/question', () => undefined);
  await app.signUp();
  await speaking.openList();
  await speaking.openFirstTest();
  await app.pressButton('Start the test');
  await captureAnswerFailures('speaking-part-1');

  await speaking.skipQuestions('Interview', [2, 3, 4, 5, 6]);
  await app.pressButton('Start speaking');
  await captureAnswerFailures('speaking-part-2');

  await expect(app.getText('Helen is thinking')).toBeVisible();
  await captureScreen('speaking-thinking');

  await app.pressButton('End');
  await page.unroute('**/ielts/speaking/question');
  await page.goto('/settings/voice');
  await app.pressButton('Delete recordings');
  await app.pressButton('Yes, delete them');
  await expect(app.getText('No recordings')).toBeVisible();
  await page.goto('/ielts/speaking');
  await app.pressButton(/^A skill you taught yourself/);
  await app.pressButton('Continue the test');
  await speaking.skipQuestions('Discussion', [1, 2, 3, 4]);
  await expect(app.getText('The recordings are gone')).toBeVisible();
  await captureScreen('speaking-recordings-missing');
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
