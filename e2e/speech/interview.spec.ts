import { expect, test } from '../support/fixtures';
import { startInterview } from '../support/interviewSession';
import {
  buildMicrophoneOptions,
  synthesizeSpeechSamples,
  writeMicrophoneAudio,
} from '../support/voice/fakeMicrophone';

const AUDIO_NAME = 'interview-speech';
const ANSWER_TEXT =
  'Last year our team had a difficult project. We talked to the customer every week, and we finished the work on time.';

test.use(buildMicrophoneOptions(AUDIO_NAME));

test('a spoken interview reaches its report with no tap after Join', async ({ app, page }) => {
  test.setTimeout(300_000);
  writeMicrophoneAudio(AUDIO_NAME, synthesizeSpeechSamples(ANSWER_TEXT));
  await app.signUp();

  await startInterview(app, { mode: 'Voice' });

  await expect(page).toHaveURL(/\/report$/, { timeout: 270_000 });
  await expect(app.getText('Clarity')).toBeVisible();
  await page.goto(page.url().replace(/report$/, 'answers/2'));
  await expect(app.getText(/difficult project.*customer every week/)).toBeVisible();
});
