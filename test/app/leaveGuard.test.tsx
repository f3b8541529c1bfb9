import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestApp, fillField, pressButton } from '@test/support/testApp';

describe('a guarded screen that another screen covers', () => {
  async function leaveFromCoveringScreen() {
    const app = await createTestApp();
    await app.launch();
    await act(async () => router.navigate('/cv/analysis'));
    await fillField('Job advert (optional)', 'Uses Figma.');
    await act(async () => router.navigate('/history'));
    await pressButton('Choose a practice');
    return app;
  }

  it('comes to the front to ask, because iOS presents no sheet from a covered screen', async () => {
    const app = await leaveFromCoveringScreen();

    expect(app.getPathname()).toBe('/cv/analysis');
    expect(screen.getByText('Discard this job advert?')).toBeOnTheScreen();
  });

  it('continues to the destination after Discard', async () => {
    const app = await leaveFromCoveringScreen();

    await pressButton('Discard');

    expect(app.getPathname()).toBe('/');
  });
});
