import { DOUBLE_TAP_INTERVAL_MS } from '@/domain/doubleTap';

import { expect } from '../support/fixtures';
import {
  holdTurnRequests,
  setUpInterview,
  startInterview,
  stubTranscript,
} from '../support/interviewSession';
import { createSyntheticSpeechTest } from '../support/microphone';
import { holdPlayback } from '../support/voice/audioPlayback';
import { injectSpeech, installInjectedMicrophone } from '../support/voice/injectedMicrophone';

const test = createSyntheticSpeechTest([2500, 3500, 9000, 9000, 9000]);

const TRANSCRIPT = 'We were three weeks from launch, so I cut the reporting feature.';

async function skipQuestion(app) {
  await app.pressButton('Call options');
  await app.pressButton(/^Skip this question/);
}

test('the voice call', async ({ app, page, captureScreen }) => {
  await stubTranscript(page, TRANSCRIPT);
  await app.signUp();
  await setUpInterview(app, { mode: 'Voice' });
  await expect(app.getButton('Join')).toBeVisible();
  await captureScreen('call-join');

  await app.pressButton('Join');
  await expect(app.getText(`${TRANSCRIPT} ${TRANSCRIPT}`)).toBeVisible();
  await captureScreen('call-listening');

  await app.pressButton('Pause call');
  await captureScreen('call-paused');

  await app.pressButton('Call options');
  await captureScreen('call-options');

  await app.pressButton('Close');
  await app.pressButton('Resume');
  await holdPlayback(page);
  await app.pressButton('Finish answer');
  await expect(app.getText('Maya is speaking')).toBeVisible();
  await captureScreen('call-follow-up');

  await app.pressButton('Call options');
  await app.pressButton(/^Transcript, /);
  await captureScreen('call-transcript');

  await app.pressButton('Correct a word');
  await captureScreen('call-correction');

  await app.pressButton('Close');
  await app.pressButton('Start answering');
  await expect(page.getByRole('timer', { name: /^0:0[1-3]/ })).toBeVisible();
  await app.pressButton('Finish answer');
  await expect(app.getText('Answer too short')).toBeVisible();
  await captureScreen('call-too-short');

  await app.pressButton('Type instead');
  await captureScreen('call-typing');

  await app.pressButton('Send answer');
  await expect(app.getText('Question 2 of 3')).toBeVisible();
  await app.pressButton('Speak instead');
  // The chat view shows the same text in an earlier answer until the call view replaces it.
  await expect(app.getButton('Finish answer')).toBeVisible();
  await expect(app.getText(TRANSCRIPT)).toBeVisible();
  await skipQuestion(app);
  await app.pressButton('Skip question');
  await expect(app.getText('Question 3 of 3')).toBeVisible();
  await captureScreen('call-question');

  await skipQuestion(app);
  await expect(app.getButton('Get my report')).toBeVisible();
  await captureScreen('call-closing');
});

test('the limits of a call', async ({ app, page, server, captureScreen }) => {
  await installInjectedMicrophone(page);
  await stubTranscript(page, TRANSCRIPT);
  const { token } = await app.signUp();
  await startInterview(app, { mode: 'Voice', questionCount: 10 });
  await injectSpeech(page, 21_000);
  await expect(app.getText("It's too noisy")).toBeVisible();
  await captureScreen('call-noise');

  const releaseTurnRequests = await holdTurnRequests(page);
  await app.pressButton('Finish answer');
  await expect(app.getText('Maya is thinking')).toBeVisible();
  await captureScreen('call-thinking');

  await app.pressButton("I wasn't finished");
  await injectSpeech(page, 146_000);
  await expect(app.getText('Nearly out of time')).toBeVisible();
  await captureScreen('call-near-limit');

  releaseTurnRequests();
  await holdPlayback(page);
  await injectSpeech(page, 15_000);
  await expect(app.getText("Time's up")).toBeVisible();
  await expect(app.getText('Maya is speaking')).toBeVisible();
  await captureScreen('call-time-up');

  // A press within this interval of the end of a turn counts as a late press on Finish answer.
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await app.pressButton('Start answering');
  await server.setUsedQuota(token, 'interviews', 3);
  await injectSpeech(page, 6000);
  await app.pressButton('Finish answer');
  await expect(page).toHaveURL(/paywall/);
  await app.pressButton('Close');
  await expect(app.getButton('See Premium')).toBeVisible();
  await captureScreen('call-quota-exceeded');
});

test('failures in a system design call', async ({ app, page, captureScreen }) => {
  await app.signUp({ targetRole: 'Software Engineer' });
  await page.route('**/media/*', (route) => route.abort());
  await startInterview(app, { type: 'System design', mode: 'Voice' });
  await expect(app.getText("voice isn't available")).toBeVisible();
  await captureScreen('call-speech-failed');

  await app.pressButton('Start answering');
  await expect(app.getText("We couldn't write down your answer")).toBeVisible();
  await app.pressButton('Finish answer');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('call-transcription-failed');

  await app.setOffline(true);
  await app.pressButton("I wasn't finished");
  await expect(app.getText("when you're back online")).toBeVisible();
  await captureScreen('call-offline');
});
