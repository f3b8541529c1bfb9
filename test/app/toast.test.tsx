import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { showToast } from '@/stores/toastStore';
import { createTestApp, pressButton } from '@test/support/testApp';

async function showToastOverSheet(message, action?) {
  const app = await createTestApp();
  await app.launch('/settings');
  await pressButton(/^Delete account/);
  act(() => showToast({ message, action }));
}

it('shows a toast inside the open sheet', async () => {
  await showToastOverSheet('Not saved');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

it('keeps showing a toast after its sheet closes', async () => {
  await showToastOverSheet('Not saved');

  await pressButton('Keep my account');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it('offers no action inside a sheet, which would cover the screen that the action opens', async () => {
  await showToastOverSheet('Your report is ready', { label: 'View', onPress: jest.fn() });

  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});

it('offers the action once the sheet has closed', async () => {
  await showToastOverSheet('Your report is ready', { label: 'View', onPress: jest.fn() });

  await pressButton('Keep my account');

  expect(screen.getByRole('button', { name: 'View' })).toBeOnTheScreen();
});
