import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { launchBuilder } from '@test/support/cv/builderHarness';
import { pressButton } from '@test/support/testApp';

it('returns from an entry to its step on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchBuilder('experience');
  await pressButton(/^Edit Support Lead/);
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
});
