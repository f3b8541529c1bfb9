import { screen } from '@testing-library/react-native';

import { listCvVersions } from '@/db/cv/cvVersionRepository';
import {
  ANALYSE_ROUTE,
  createAppWithFile,
  submitFile,
} from '@test/support/cv/analysis/analysisHarness';
import { buildCvAnalysisResult } from '@test/support/cv/analysis/factories';
import { launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvContent, SUMMARY_REWRITE } from '@test/support/cv/sampleCvs';
import { fillField, pressButton, selectOption } from '@test/support/testApp';

describe('a restart in the builder', () => {
  it.each([
    ['contact', 'Headline (optional)'],
    ['summary', 'Your summary'],
  ] as const)('keeps the text typed on the %s step', async (step, label) => {
    const app = await launchBuilder(step);
    await fillField(label, 'Half a sente');

    await app.launchBuilder();

    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Half a sente');
  });

  it.each([
    ['experience', 'Add a job', 'Job title', 'Edit Bari, Add a company'],
    ['education', 'Add a qualification', 'Qualification', 'Edit Bari'],
    ['extras', 'Add a project', 'Project name', 'Edit Bari'],
  ] as const)('keeps an open entry of the %s step', async (step, buttonName, label, cardLabel) => {
    const app = await launchBuilder(step, { content: buildCvContent() });
    await pressButton(buttonName);
    await fillField(label, 'Bari');

    await app.launchBuilder();

    expect(await screen.findByLabelText(cardLabel)).toBeOnTheScreen();
  });

  it('discards an entry that was still blank', async () => {
    const app = await launchBuilder('experience', { content: buildCvContent() });
    await pressButton('Add a job');

    await app.launchBuilder();

    expect(await screen.findByText(/^No jobs yet/)).toBeOnTheScreen();
  });

  it('keeps a skill that was not confirmed', async () => {
    const app = await launchBuilder('skills');
    await fillField('Add skills', 'Python');

    await app.launchBuilder();

    expect(await screen.findByLabelText('Remove Python')).toBeOnTheScreen();
  });

  it('keeps the template', async () => {
    const app = await launchBuilder('template');
    await selectOption(/^Compact/);

    await app.launchBuilder();

    expect(await screen.findByRole('radio', { name: /^Compact/ })).toBeChecked();
  });

  it('keeps the paper size', async () => {
    const app = await launchBuilder('preview');
    await pressButton(/^A4 paper/);

    await app.launchBuilder();

    expect(await screen.findByLabelText(/^Letter paper/)).toBeOnTheScreen();
  });

  it('keeps a suggestion that awaits review', async () => {
    const content = buildCvContent({ summary: SUMMARY_REWRITE.originalText });
    const app = await launchBuilder('summary', { content });
    app.api.stubResponse('POST /cv/suggest', { suggestions: [SUMMARY_REWRITE] });
    await pressButton('Suggest');

    await app.launchBuilder();

    expect(await screen.findByText('Better words.')).toBeOnTheScreen();
  });
});

describe('a restart in a CV analysis', () => {
  it('sends nothing for a file that was only chosen', async () => {
    const app = await createAppWithFile();
    await app.launch('/cv/analysis');
    await pressButton('Choose a PDF');

    await app.launch('/cv/analysis');

    expect(app.api.getRequestBodies(ANALYSE_ROUTE)).toEqual([]);
  });

  it('repeats the interrupted request on a retry', async () => {
    const app = await createAppWithFile();
    app.api.stubPendingResponse(ANALYSE_ROUTE);
    await submitFile(app);
    app.api.stubResponse(ANALYSE_ROUTE, buildCvAnalysisResult());

    await app.launch('/cv/analysis');
    await pressButton(/résumé \(1\).pdf, Not finished/);
    await pressButton('Try again');

    const [firstRequest, secondRequest] = app.api.getRequestBodies(ANALYSE_ROUTE);
    expect(secondRequest).toEqual(firstRequest);
    expect(await screen.findByLabelText('68 ATS score')).toBeOnTheScreen();
  });

  it('keeps the result', async () => {
    const app = await createAppWithFile();
    await submitFile(app);

    await app.launch(app.getPathname());

    expect(await screen.findByLabelText('68 ATS score')).toBeOnTheScreen();
  });

  it('reopens the imported version instead of importing again', async () => {
    const app = await createAppWithFile();
    await submitFile(app);
    const resultPath = app.getPathname();
    await pressButton('Import into builder');

    await app.launch(resultPath);
    await pressButton('Open in builder');

    expect(await listCvVersions(app.database)).toHaveLength(1);
  });
});
