import { randomUUID } from 'node:crypto';

import { CvDriver } from '../support/cv/CvDriver';
import { expect, test } from '../support/fixtures';

test('CV list', async ({ app, captureScreen }) => {
  const cv = new CvDriver(app);
  await app.signUp();
  await app.openTab('CVs');
  await expect(app.getText('Create your first CV')).toBeVisible();
  await captureScreen('cv-list-empty');

  await app.pressButton('Create a CV');
  await captureScreen('cv-list-new');

  await app.pressButton('Close');
  await cv.createCv();
  await cv.goToStep('Template');
  await app.selectOption(/^Classic/);
  await cv.returnToList();
  await app.pressButton('Actions for General');
  await captureScreen('cv-list-actions');

  await app.pressButton('Rename');
  await captureScreen('cv-list-rename');

  await app.pressButton('Close');
  await app.pressButton('Actions for General');
  await app.pressButton(/^Tailor for a job/);
  await app.getField('CV name').fill('Growth roles at a fintech with a rather long company name');
  await app.pressButton('Create tailored copy');
  await captureScreen('cv-list-tailor');

  await app.pressButton('Close');
  await captureScreen('cv-list-discard');
  await app.pressButton('Keep editing');

  await app.getField('Job advert').fill('We need a product manager who knows SQL.');
  await app.pressButton('Create tailored copy');
  await app.selectOption('Compact');
  await cv.returnToList();
  await cv.createCv('Fintech application');
  await cv.returnToList();
  await expect(app.getText('3 of 20 versions')).toBeVisible();
  await captureScreen('cv-list');

  await app.pressButton('Actions for General');
  await app.pressButton('Delete');
  await captureScreen('cv-list-delete');

  await app.pressButton('Cancel');
  for (let versionCount = 3; versionCount < 20; versionCount++) {
    await app.pressButton('Actions for General');
    await app.pressButton('Duplicate');
  }
  await app.getText('You can keep 20 CVs').scrollIntoViewIfNeeded();
  await captureScreen('cv-list-limit');
});

test('CV builder', async ({ app, page, server, captureScreen }) => {
  const cv = new CvDriver(app);
  await app.signUp();
  await cv.createCv();
  await app.getField('Headline (optional)').fill('Product Manager');
  await captureScreen('cv-builder-contact');

  await app.pressButton('Next: Summary');
  await app.pressButton('Suggest');
  await app
    .getField('What do you do or study now?')
    .fill('Product manager with six years in payments.');
  await captureScreen('cv-builder-questions');

  await app.pressButton('Write it for me');
  await app.pressButton('Use this');
  await captureScreen('cv-builder-summary');

  await app.pressButton('Next: Experience');
  await captureScreen('cv-builder-experience-empty');

  await cv.addJob('Product Manager', 'Northwind', [
    'Launched instant payouts to 40,000 sellers.',
    'Responsible for the onboarding flow.',
  ]);
  await cv.addJob('Support Lead', 'Contoso', ['Wrote the help articles.']);
  await app.pressButton('Optimise for role');
  await expect(app.getButton('Use this')).toBeVisible();
  await captureScreen('cv-builder-experience');

  await app.pressButton(/^Edit Product Manager/);
  await captureScreen('cv-builder-entry');

  await app.pressButton(/^End date/);
  await captureScreen('cv-builder-date');

  await app.pressButton('2024');
  await captureScreen('cv-builder-month');

  await app.pressButton('Close');
  await cv.goToStep('Skills');
  await app.getField('Add skills').fill('Roadmapping, User research, A/B testing, SQL');
  await app.getField('Add skills').press('Enter');
  await captureScreen('cv-builder-skills');

  const inputText = `Skill ${randomUUID().slice(0, 8)}`;
  await server.addProviderFault({ kind: 'server_error', inputText, remainingCount: 1 });
  await app.getField('Add skills').fill(inputText);
  await app.pressButton('Suggest');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen('cv-builder-failed');

  await page.route('**/cv/suggest', (route) => route.fulfill({ json: { suggestions: [] } }), {
    times: 1,
  });
  await app.pressButton('Try again');
  await expect(app.getText('No changes to suggest')).toBeVisible();
  await captureScreen('cv-builder-no-changes');

  await app.pressButton('Next: Projects and more');
  await app.setOffline(true);
  await captureScreen('cv-builder-extras-offline');

  await app.setOffline(false);
  await app.pressButton('Next: Template');
  await captureScreen('cv-builder-template');

  await app.pressButton('Next: Preview');
  await expect(page.frameLocator('iframe').getByText('Northwind')).toBeVisible();
  await captureScreen('cv-preview');

  await app.pressButton('Zoom in');
  await captureScreen('cv-preview-zoomed');

  await app.pressButton('Zoom out');
  await page.route('**/dev/print', (route) => route.abort());
  await app.pressButton('Export PDF');
  await expect(app.getText("We couldn't make the PDF")).toBeVisible();
  await captureScreen('cv-preview-failed');

  await app.pressButton('Review 2 changes');
  await app.pressButton('Use this');
  await captureScreen('cv-preview-review');

  await page.route('**/cv/optimise', () => undefined);
  await app.pressButton('Optimise for role');
  await captureScreen('cv-preview-optimising');

  await app.pressButton('Close');
  await app.pressButton('Export PDF');
  await captureScreen('cv-preview-blocked');

  await app.pressButton(/^All steps/);
  await captureScreen('cv-preview-steps');

  await app.pressButton(/^Summary,/);
  await app.getField('Your summary').fill('Works closely with design. '.repeat(120));
  await app.pressButton('Suggest');
  await expect(app.getText('Shorten it to get suggestions')).toBeVisible();
  await captureScreen('cv-builder-too-long');
});

test('CV builder without its record or its database', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await page.goto(`/cv/builder/${randomUUID()}`);
  await expect(app.getText("This isn't here")).toBeVisible();
  await captureScreen('cv-builder-not-found');

  await app.pressButton('Go back');
  await new CvDriver(app).createCv();
  await app.stubDatabase('failure');
  await app.getField('Headline (optional)').fill('Product Manager');
  await expect(app.getText("We couldn't save your last change")).toBeVisible();
  await captureScreen('cv-builder-not-saved');
});
