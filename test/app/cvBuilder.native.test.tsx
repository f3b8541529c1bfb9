import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertCvVersion } from '@/db/cv/cvVersionRepository';
import { goToStep } from '@test/support/cv/builderHarness';
import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';
import { createTestApp, fillField, pressButton } from '@test/support/testApp';

async function openEntryFromCvList() {
  const app = await createTestApp();
  await insertCvVersion(app.database, buildCvVersion({ content: TYPICAL_CV_CONTENT }));
  await app.launch('/cvs');
  await pressButton(/^General/);
  await goToStep('Experience');
  await pressButton(/^Edit Support Lead/);
  return app;
}

it('returns from an entry to its step on the back swipe', async () => {
  await openEntryFromCvList();

  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
});

describe('the back swipe after a failed save', () => {
  async function failEntryEdit() {
    const app = await openEntryFromCvList();
    await app.database.run('ALTER TABLE cv_sections RENAME TO unavailable');
    await fillField('Job title', 'Typed during the failure');
  }

  it('closes an entry without offering to discard the changes', async () => {
    await failEntryEdit();

    await act(async () => router.back());

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('asks before it leaves the builder', async () => {
    await failEntryEdit();
    await act(async () => router.back());

    await act(async () => router.back());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('lets a screen that covers an open entry return to Home', async () => {
  const app = await openEntryFromCvList();
  await act(async () => router.navigate('/history'));

  await pressButton('Choose a practice');

  expect(app.getPathname()).toBe('/');
});
