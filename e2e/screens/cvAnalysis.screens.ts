import { randomUUID } from 'node:crypto';

import { choosePdf, printHtml, printScan } from '../support/cv/analysis/analysisSteps';
import { LAYOUTS, renderLayout } from '../support/cv/analysis/layouts';
import { PERSONAS } from '../support/cv/analysis/personas';
import { expect, test } from '../support/fixtures';

const [NURSE] = PERSONAS;
const WEAK_BULLETS = ['Responsible for the discharge process.', 'Helped with various audits.'];
const UNKNOWN_SECTION_HTML =
  '<h2>Interests</h2><p>Fell running and a community choir.</p><h2>Awards</h2><p>Nurse of the year.</p>';
const PERFECT_RESULT = {
  atsScore: 100,
  compatibility: 100,
  keywords: 100,
  formatting: 100,
  achievements: 100,
  impact: 100,
  weakStatements: [],
  missingSections: [],
  missingKeywords: [],
};

test('CV analysis', async ({ app, page, server, captureScreen }) => {
  const persona = {
    ...NURSE,
    jobs: NURSE.jobs.with(1, { ...NURSE.jobs[1], bullets: WEAK_BULLETS }),
  };
  const firstPdf = await printHtml(page, renderLayout(persona, LAYOUTS['left sidebar']));
  const secondPdf = await printHtml(
    page,
    renderLayout(NURSE, LAYOUTS['title first']) + UNKNOWN_SECTION_HTML,
  );
  const scrollTo = (text: string) =>
    app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.signUp({ targetRole: 'Ward Sister' });
  await page.goto('/cv/analysis/history');
  await expect(app.getText('No checks yet')).toBeVisible();
  await captureScreen('cv-analysis-history-empty');
  await app.pressButton('Check a CV');
  await expect(app.getText('Up to 5 MB')).toBeVisible();
  await captureScreen('cv-analysis-start');

  await choosePdf(app, 'portfolio.pdf', Buffer.alloc(6 * 1024 * 1024));
  await expect(app.getText('larger than 5 MB')).toBeVisible();
  await captureScreen('cv-analysis-too-large');
  await choosePdf(app, 'scan.pdf', await printScan(page));
  await app.pressButton('Check my CV');
  await expect(app.getText('It looks like a scan')).toBeVisible();
  await captureScreen('cv-analysis-unreadable');
  await app.pressButton('Choose another file');

  const reference = `ref ${randomUUID().slice(0, 8)}`;
  await server.addProviderFault({ kind: 'hang', inputText: reference, remainingCount: 1 });
  await choosePdf(app, 'Grace Mensah CV.pdf', firstPdf);
  await app.getField('Target role').fill('Senior Nurse');
  await app.getField('Job advert (optional)').fill(`Lead a 28-bed acute ward (${reference}).`);
  await captureScreen('cv-analysis-ready');
  await app.pressButton('Back');
  await captureScreen('cv-analysis-discard');
  await app.pressButton('Stay here');
  await app.pressButton('Check my CV');
  await expect(app.getText('Checking your CV')).toBeVisible();
  await captureScreen('cv-analysis-progress');
  await app.pressButton('Cancel');
  await expect(app.getText("didn't finish")).toBeVisible();
  await captureScreen('cv-analysis-failed');

  await app.pressButton('Try again');
  await expect(app.getText('Fix these first')).toBeVisible();
  await captureScreen('cv-analysis-result');
  await scrollTo('Missing for');
  await captureScreen('cv-analysis-result-keywords');
  await scrollTo('Real ones differ');
  await captureScreen('cv-analysis-result-end');
  await app.pressButton(/^How we scored it/);
  await captureScreen('cv-analysis-checks');
  await app.pressButton('Back');
  await app.pressButton(/^What an ATS reads/);
  await captureScreen('cv-analysis-fields');
  await app.selectOption('Plain text');
  await captureScreen('cv-analysis-text');
  await app.pressButton('Back');
  await app.pressButton('Delete this check');
  await captureScreen('cv-analysis-delete');
  await app.pressButton('Close');

  await app.pressButton(/^Check a new version/);
  await choosePdf(app, 'Grace Mensah CV final.pdf', secondPdf);
  await app.pressButton('Check my CV');
  await expect(app.getText('since your last check')).toBeVisible();
  await captureScreen('cv-analysis-recheck');
  await app.pressButton('Import into builder');
  await expect(app.getButton('Use this')).toBeVisible();
  await captureScreen('cv-analysis-imported');
  await app.pressButton('Place');
  await captureScreen('cv-analysis-imported-text');
  await app.pressButton('Close');
  await page.goBack();
  await app.pressButton(/^Check your edits/);
  await expect(app.getText('Checked exactly as it exports')).toBeVisible();
  await captureScreen('cv-analysis-from-builder');
  await page.goto('/cv/analysis/history');
  await expect(app.getText('Grace Mensah CV.pdf')).toBeVisible();
  await captureScreen('cv-analysis-history');
  await page.goto('/cv/analysis');
  await expect(app.getText('Past checks')).toBeVisible();
  await app.setOffline(true);
  await expect(app.getText("You're offline")).toBeVisible();
  await captureScreen('cv-analysis-offline');
});

test('CV analysis with nothing to fix', async ({ app, page, captureScreen }) => {
  const pdf = await printHtml(page, renderLayout(NURSE, LAYOUTS['title first']));
  await page.route('**/cv/analyse', async (route) => {
    const result = await (await route.fetch()).json();
    const checks = result.checks.map((check) => ({ ...check, isPassed: true }));
    const foundKeywords = result.expectedKeywords.map(({ term }) => term);
    await route.fulfill({ json: { ...result, ...PERFECT_RESULT, checks, foundKeywords } });
  });
  await app.signUp({ targetRole: 'Ward Sister' });
  await page.goto('/cv/analysis');
  await choosePdf(app, 'Grace Mensah CV.pdf', pdf);

  await app.pressButton('Check my CV');
  await expect(app.getText('Nothing to fix')).toBeVisible();
  await captureScreen('cv-analysis-nothing-to-fix');
});
