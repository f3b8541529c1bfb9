import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/account/profileRepository';
import { USER_ID } from '@test/support/account/factories';
import { createTestApp, fillField, pressButton, selectOption } from '@test/support/testApp';

async function launchAtRoleStep() {
  const app = await createTestApp({ profile: null });
  await app.launch();
  await fillField('Name', ' Nguyễn Ánh ');
  await pressButton('Continue');
  await selectOption(/^Student/);
  await pressButton('Continue');
  return app;
}

describe('onboarding', () => {
  it('saves the trimmed answers as the profile', async () => {
    const app = await launchAtRoleStep();
    await fillField('Target role', 'Staff Nurse ');
    await pressButton('Continue');
    await selectOption(/^Entry/);
    await pressButton('Continue');
    await selectOption(/^General Training/);

    await pressButton('Finish');

    expect(await findProfile(app.database)).toMatchObject({
      authUserId: USER_ID,
      displayName: 'Nguyễn Ánh',
      stage: 'student',
      targetRole: 'Staff Nurse',
      level: 'entry',
      ieltsTrack: 'general',
    });
  });

  it.each(['P', 'P'.repeat(81), '   '])(
    'names the length limits for the role "%s"',
    async (role) => {
      await launchAtRoleStep();
      await fillField('Target role', role);

      await pressButton('Continue');

      expect(screen.getByText('Enter a role of 2 to 80 characters.')).toBeOnTheScreen();
    },
  );

  it('keeps an answer when the user goes back', async () => {
    await launchAtRoleStep();

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /^Student/ })).toBeChecked();
  });

  it('disables Continue until the step is answered', async () => {
    await launchAtRoleStep();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});
