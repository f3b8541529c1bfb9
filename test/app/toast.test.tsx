import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showToast } from '@/stores/toastStore';
import { createInterviewApp } from '@test/support/interview/sessionApp';
import { createTestApp, pressButton } from '@test/support/testApp';

async function showToastOverSheet(message, action?) {
  const app = await createTestApp();
  await app.launch('/cvs');
  await pressButton('New CV');
  act(() => showToast({ message, action }));
}

it('shows a toast inside the open sheet', async () => {
  await showToastOverSheet('Not saved');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

it('keeps showing a toast after its sheet closes', async () => {
  await showToastOverSheet('Not saved');

  await pressButton('Close');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('offers no action inside a sheet, which would cover the screen that the action opens', async () => {
  await showToastOverSheet('Your report is ready', { label: 'View', onPress: jest.fn() });

  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});

it('offers the action once the sheet has closed', async () => {
  await showToastOverSheet('Your report is ready', { label: 'View', onPress: jest.fn() });

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'View' })).toBeOnTheScreen();
});

it('offers no action over an interview, which could then be opened a second time', async () => {
  const app = await createInterviewApp();
  await app.joinSession();

  act(() =>
    showToast({ message: 'Your report is ready', action: { label: 'View', onPress: jest.fn() } }),
  );

  expect(screen.getByText('Your report is ready')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});
