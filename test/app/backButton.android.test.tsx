import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildAccount } from '@test/support/account/factories';
import { signInWithGoogle, signOut } from '@test/support/account/signInSteps';
import { launchBuilder } from '@test/support/cv/builderHarness';
import { createInterviewApp } from '@test/support/interview/sessionApp';
import { advanceTime, createTestApp, fillField, pressButton } from '@test/support/testApp';

const listeners = new Set<() => boolean>();

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener: () => boolean) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

/** Returns false when no listener handles the press, so that Android would leave the app. */
async function pressHardwareBack() {
  const isHandled = await act(async () => [...listeners].reverse().some((listener) => listener()));
  await advanceTime();
  return isHandled;
}

it('returns to the previous onboarding question', async () => {
  const app = await createTestApp({ profile: null });
  await app.launch();
  await fillField('Name', 'Ada');
  await pressButton('Continue');

  await pressHardwareBack();

  expect(screen.getByDisplayValue('Ada')).toBeOnTheScreen();
});

it('closes the paywall without starting the interview', async () => {
  const app = await createTestApp();
  app.api.stubResponse('GET /account', buildAccount({ interviews: 3 }));
  await app.launch('/interview/setup');
  await pressButton('Start interview');
  await screen.findByText('Unlimited interviews');

  await pressHardwareBack();

  expect(app.getPathname()).toBe('/interview/setup');
});

it('leaves the app after a sign-out', async () => {
  const app = await createTestApp();
  await app.launch('/settings');
  await signOut();

  expect(await pressHardwareBack()).toBe(false);
});

it('leaves the app after a sign-in', async () => {
  const app = await createTestApp({ isSignedIn: false });
  await app.launch();
  await signInWithGoogle(app);

  expect(await pressHardwareBack()).toBe(false);
});

it('returns from a CV entry to its step', async () => {
  await launchBuilder('experience');
  await pressButton(/^Edit Support Lead/);

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
});

describe('in a call', () => {
  async function startAnswer() {
    const app = await createInterviewApp();
    await app.joinSession({ mode: 'voice' });
    await pressButton('Start answering');
    return app;
  }

  it('asks before it ends the interview', async () => {
    await startAnswer();

    await pressHardwareBack();

    expect(screen.getByText('End the interview?')).toBeOnTheScreen();
  });

  it('closes the microphone', async () => {
    const { microphone } = (await startAnswer()).services;
    const wasRecording = microphone.isRecording;

    await pressHardwareBack();

    expect([wasRecording, microphone.isRecording]).toEqual([true, false]);
  });
});
