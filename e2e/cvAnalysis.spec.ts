import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';

import { choosePdf, printScan } from './support/cv/analysis/analysisSteps';
import { printCv } from './support/cv/printCv';
import { expect, test } from './support/fixtures';

test('acceptance check 7: a scanned PDF is refused and uses no quota', async ({
  app,
  page,
  server,
}) => {
  const { token } = await app.signUp();
  await app.openTab('CVs');
  await app.pressButton('Check an existing CV');

  await choosePdf(app, 'scan.pdf', await printScan(page));
  await app.pressButton('Check my CV');

  await expect(app.getText("Couldn't read text from this file")).toBeVisible();
  await expect(app.getText('It looks like a scan')).toBeVisible();
  expect((await server.getQuota(token)).cvAnalyses).toBe(0);
});

test('an uploaded CV is imported, and scores the same when checked from the builder', async ({
  app,
  page,
}) => {
  const pdf = await printCv(page, buildCvVersion({ content: TYPICAL_CV_CONTENT }));
  await app.signUp();
  await page.goto('/cv/analysis');
  await choosePdf(app, 'CV.PDF', pdf);
  await app.pressButton('Check my CV');

  await app.pressButton('Import into builder');
  await expect(app.getButton('Use this')).toBeVisible();
  await page.goto(page.url().replace('step=experience', 'step=preview'));
  await app.pressButton(/Check this CV/);
  await app.pressButton('Check my CV');

  await expect(app.getText('Same as your last check')).toBeVisible();
});
