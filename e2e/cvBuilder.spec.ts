import { CvDriver } from './support/cv/CvDriver';
import { expect, test as base } from './support/fixtures';

/** `cv` starts on the Contact step of a new account's first CV, named "General". */
const test = base.extend<{ cv: CvDriver }>({
  cv: async ({ app }, provideFixture) => {
    const cv = new CvDriver(app);
    await app.signUp();
    await cv.createCv();
    await provideFixture(cv);
  },
});

test('acceptance check 8: a duplicate is renamed, and a used name is refused', async ({
  app,
  cv,
}) => {
  await cv.returnToList();
  await app.pressButton('Actions for General');
  await app.pressButton('Duplicate');
  await app.pressButton('Actions for General copy');
  await app.pressButton('Rename');

  await app.getField('CV name').fill(' general ');
  await app.pressButton('Save');
  await expect(app.getText('You already have a CV with this name')).toBeVisible();
  await app.getField('CV name').fill('Fintech application');
  await app.pressButton('Save');

  await expect(app.getButton(/^Fintech application,/)).toBeVisible();
  await expect(app.getText('2 of 20 versions')).toBeVisible();
});

test('acceptance check 9: export without a contact method highlights Contact', async ({
  app,
  cv,
}) => {
  await app.getField('Email').fill('');
  await cv.goToStep('Preview');

  await app.pressButton('Export PDF');

  await expect(
    app.getText("Can't export yet. Add an email address or a phone number."),
  ).toBeVisible();
  await expect(app.getField('Email')).toBeFocused();
  await app.pressButton(/^All steps/);
  await expect(app.getButton('Contact, Needs attention')).toBeVisible();
});

test('acceptance check 10: offline, editing works and Suggest is disabled', async ({ app, cv }) => {
  await cv.returnToList();
  await app.setOffline(true);

  await app.pressButton(/^General,/);
  await app.getField('Headline (optional)').fill('Written offline');
  await cv.returnToList();
  await app.pressButton(/^General,/);

  await expect(app.getField('Headline (optional)')).toHaveValue('Written offline');
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getButton('Suggest')).toBeDisabled();
  await expect(app.getButton('Optimise for role')).toBeDisabled();
});

test('dragged jobs and sections are exported in their new order', async ({ app, cv }) => {
  await cv.goToStep('Summary');
  await app.getField('Your summary').fill('Careful and curious.');
  await cv.goToStep('Experience');
  await cv.addJob('Support Lead', 'Contoso');
  await cv.addJob('Product Manager', 'Northwind');

  await cv.dragItem(2, 1);
  await cv.goToStep('Template');
  await cv.dragItem(2, 1);

  expect((await cv.exportPdf()).text).toMatch(/EXPERIENCE.*Northwind.*Contoso.*SUMMARY/s);
});

test('an accepted rewrite is exported once its placeholders are filled', async ({ app, cv }) => {
  await cv.goToStep('Experience');
  await cv.addJob('Product Manager', 'Northwind', ['Responsible for onboarding.']);
  await app.pressButton('Optimise for role');
  await app.pressButton('Use this');
  await cv.goToStep('Preview');

  await app.pressButton('Export PDF');
  await expect(app.getField('Point 1')).toBeFocused();
  await app.getField('Point 1').fill('Owned onboarding, improving activation by 12%.');
  const pdf = await cv.exportPdf();

  expect(pdf.fileName).toBe('Amara-Okafor-CV.pdf');
  expect(pdf.text).toContain('Owned onboarding, improving activation by 12%.');
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('January 2020 is "Jan 2020" on screen and in the PDF', async ({ app, cv }) => {
      await cv.goToStep('Experience');

      await cv.addJob('Product Manager', 'Northwind');

      await expect(app.getText('Jan 2020 – Present')).toBeVisible();
      expect((await cv.exportPdf()).text).toContain('Jan 2020 – Present');
    });
  });
}
