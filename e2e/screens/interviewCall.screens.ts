import { expect } from '../support/fixtures';
import { setUpInterview, startInterview } from '../support/interviewSession';
import { createSyntheticSpeechTest } from '../support/microphone';

const test = createSyntheticSpeechTest([2500, 3500, 9000, 9000, 9000]);

const TRANSCRIPT = 'We were three weeks from launch, so I cut the reporting feature.';

async function skipQuestion(app) {
  await app.pressButton('Call options');
  await app.pressButton(/^Skip this question/);
}

/** The fake provider's speech lasts half a second. This holds the interviewer's turn instead. */
async function holdSpeech(page) {
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => undefined;
  });
}

test('the voice call', async ({ app, page, captureScreen }) => {
  await page.route('**/media/speech', (route) =>
    route.fulfill({ json: { text: TRANSCRIPT }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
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
  await holdSpeech(page);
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
