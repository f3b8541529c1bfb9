import { expect, test } from '../support/fixtures';
import { SpeakingDriver } from '../support/ielts/SpeakingDriver';
import {
  buildMicrophoneOptions,
  synthesizeSpeechSamples,
  writeMicrophoneAudio,
} from '../support/voice/fakeMicrophone';

const AUDIO_NAME = 'ielts-speaking';
const ANSWER_TEXT =
  'I learned to cook when I was a student because the food at my college was expensive and I wanted to save money';
/** Any one phrase is enough, because a busy machine can drop some of the audio. */
const SPOKEN_WORDS = /was a student|college was expensive|to save money/;

test.use(buildMicrophoneOptions(AUDIO_NAME));
test.setTimeout(240_000);

test('a spoken IELTS test reaches a result that holds the spoken words', async ({
  app,
  server,
}) => {
  writeMicrophoneAudio(AUDIO_NAME, synthesizeSpeechSamples(ANSWER_TEXT));
  const speaking = new SpeakingDriver(app);
  const { token } = await app.signUp();
  await speaking.openList();
  await speaking.openFirstTest();

  // The first answer starts and ends with no tap.
  await app.pressButton('Start the test');
  await speaking.skipQuestions('Interview', [2, 3, 4, 5, 6]);

  await app.pressButton('Start speaking');
  await speaking.waitForTranscript(SPOKEN_WORDS);
  await app.pressButton('Finish answer');

  await speaking.waitForQuestion('Discussion', 1);
  await expect(app.getText('Helen is speaking')).toBeVisible();
  await app.pressButton('Start answering');
  await speaking.skipQuestions('Discussion', [2, 3, 4]);

  await expect(app.page.getByRole('img', { name: '6.5 Estimated band' })).toBeVisible();
  await expect(app.page.getByText(SPOKEN_WORDS)).toHaveCount(3);
  expect((await server.getQuota(token)).ieltsEvaluations).toBe(1);

  await app.pressButton('Play recording');
  await expect(app.getText('0:01')).toBeVisible();
});
