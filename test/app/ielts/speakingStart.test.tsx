import { screen } from '@testing-library/react-native';

import { buildAccount } from '@test/support/account/factories';
import { createSpeakingApp } from '@test/support/ielts/speakingApp';
import { createTestApp, doubleTapButton, pressButton, setOnline } from '@test/support/testApp';

describe('starting a speaking test', () => {
  it('opens the examiner from the list', async () => {
    await (await createTestApp()).launch('/ielts/speaking');

    await pressButton(/^A journey that went wrong/);

    expect(await screen.findByRole('button', { name: 'Start the test' })).toBeEnabled();
  });

  it('opens the paywall before the test when no evaluation is left', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));
    await app.launch('/ielts/speaking');

    await pressButton(/^A journey that went wrong/);

    expect(app.getPathname()).toBe('/paywall');
  });

  it('says before a draft is continued that no free evaluation is left', async () => {
    const app = await createSpeakingApp(1);
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));

    await app.openAttempt();

    expect(await screen.findByText(/^No free evaluations until/)).toBeOnTheScreen();
  });

  it('explains why speaking needs the microphone when it is refused', async () => {
    const app = await createSpeakingApp();
    app.microphone.permission = 'denied';

    await app.openAttempt();

    expect(await screen.findByText('Speaking needs your microphone')).toBeOnTheScreen();
  });

  it('greets once after a double tap', async () => {
    const app = await createSpeakingApp();
    await app.openAttempt();

    await doubleTapButton('Start the test');

    expect(app.audioPlayer.playedUris).toHaveLength(1);
  });

  it('is disabled offline', async () => {
    await (await createSpeakingApp()).openAttempt();

    await setOnline(false);

    expect(await screen.findByRole('button', { name: 'Start the test' })).toBeDisabled();
  });
});
