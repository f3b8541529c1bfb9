import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { createTestApp, pressButton } from '@test/support/testApp';

const MISSING_RECORD_ID = '99999999-9999-4999-8999-999999999999';

function listRoutePaths(group: string) {
  return readdirSync(`src/app/${group}`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) =>
      `/${file}`
        .replace('/(tabs)', '')
        .replace(/(\/index)?\.tsx$/, '')
        .replace(/\[\w+\]/g, MISSING_RECORD_ID),
    )
    .map((path) => path || '/');
}

describe('every route', () => {
  it.each([
    ...listRoutePaths('(app)').map((path) => ({ path, isSignedIn: true })),
    ...[...listRoutePaths('(auth)'), '/privacy', '/terms'].map((path) => ({
      path,
      isSignedIn: false,
    })),
  ])('renders $path without an error', async ({ path, isSignedIn }) => {
    const app = await createTestApp({ isSignedIn });

    await app.launch(path);

    await screen.findAllByRole('heading');
    expect(app.services.crashReporter.reportError).not.toHaveBeenCalled();
  });
});

describe('an unknown link', () => {
  it('leads back to Home', async () => {
    const app = await createTestApp();
    await app.launch('/no-such-screen');

    await pressButton('Back to the start');

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
  });
});

describe('a failure at launch', () => {
  it('recovers through the error boundary', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await createTestApp();
    jest
      .spyOn(app.services.databaseStorage, 'openConnection')
      .mockRejectedValueOnce(new Error('database is locked'));
    await app.launch();

    await pressButton('Try again');

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
  });
});
