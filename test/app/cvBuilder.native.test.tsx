import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { insertCvVersion } from '@/db/cv/cvVersionRepository';
import { goToStep, launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';
import { createTestApp, pressButton } from '@test/support/testApp';

it('returns from an entry to its step on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchBuilder('experience');
  await pressButton(/^Edit Support Lead/);
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
});

it('returns from an entry to its step on the back swipe', async () => {
  const app = await createTestApp();
  await insertCvVersion(app.database, buildCvVersion({ content: TYPICAL_CV_CONTENT }));
  await app.launch('/cvs');
  await pressButton(/^General/);
  await goToStep('Experience');
  await pressButton(/^Edit Support Lead/);

  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
});
