import { fireEvent, screen } from '@testing-library/react-native';

import { insertCvVersion, listCvVersions } from '@/db/cv/cvVersionRepository';
import {
  ANALYSE_ROUTE,
  createAppWithFile,
  submitFile,
} from '@test/support/cv/analysis/analysisHarness';
import { launchBuilder } from '@test/support/cv/builderHarness';
import {
  buildCvContent,
  buildCvVersion,
  buildTextItems,
  SUMMARY_REWRITE,
} from '@test/support/cv/sampleCvs';
import { createTestApp, doubleTapButton, fillField, pressButton } from '@test/support/testApp';

describe('a double tap in the CV list', () => {
  async function launchList() {
    const app = await createTestApp();
    await insertCvVersion(app.database, buildCvVersion());
    await app.launch('/cvs');
    return app;
  }

  it('creates one CV', async () => {
    const app = await launchList();
    await pressButton('New CV');

    await doubleTapButton('Start writing');

    expect(await listCvVersions(app.database)).toHaveLength(2);
  });

  it('makes one duplicate', async () => {
    const app = await launchList();
    await pressButton('Actions for General');

    await doubleTapButton('Duplicate');

    expect(await listCvVersions(app.database)).toHaveLength(2);
  });

  it('saves a new name', async () => {
    const app = await launchList();
    await pressButton('Actions for General');
    await pressButton('Rename');
    await fillField('CV name', 'Fintech');

    await doubleTapButton('Save');

    expect(await listCvVersions(app.database)).toMatchObject([{ name: 'Fintech' }]);
  });

  it('deletes one CV', async () => {
    const app = await launchList();
    await pressButton('Actions for General');
    await pressButton('Duplicate');
    await pressButton('Actions for General');
    await pressButton('Delete');

    await doubleTapButton('Delete CV');

    expect(await listCvVersions(app.database)).toMatchObject([{ name: 'General copy' }]);
  });

  it('makes one tailored copy', async () => {
    const app = await launchList();
    await pressButton('Actions for General');
    await pressButton(/^Tailor for a job/);
    await fillField('Job advert', 'Must know SQL.');

    await doubleTapButton('Create tailored copy');

    expect(await listCvVersions(app.database)).toHaveLength(2);
  });
});

describe('a double tap in the builder', () => {
  it('advances one step', async () => {
    await launchBuilder('contact');

    await pressButton(/^Next/);
    await pressButton(/^Next/);

    expect(screen.getByLabelText('All steps, 2 of 8')).toBeOnTheScreen();
  });

  it('closes an entry without leaving its step', async () => {
    await launchBuilder('experience');
    await pressButton(/^Edit Support Lead/);

    await pressButton('Done');
    await pressButton(/^Next/);

    expect(screen.getByLabelText('All steps, 3 of 8')).toBeOnTheScreen();
  });

  it.each([
    ['summary', 'Suggest', 'POST /cv/suggest'],
    ['preview', 'Optimise for role', 'POST /cv/optimise'],
  ] as const)('sends one request from the %s step', async (step, buttonName, route) => {
    const app = await launchBuilder(step);

    await doubleTapButton(buttonName);

    expect(app.api.getRequestBodies(route)).toHaveLength(1);
  });

  it('sends the answers once', async () => {
    const app = await launchBuilder('education', { content: buildCvContent() });
    await pressButton('Suggest');
    await fillField('What did you study, and where?', 'Economics at Leeds');

    await doubleTapButton('Write it for me');

    expect(app.api.getRequestBodies('POST /cv/suggest')).toHaveLength(1);
  });

  it('accepts one of two suggestions', async () => {
    const headlineRewrite = {
      ...SUMMARY_REWRITE,
      id: 'headline',
      path: 'content/contact/headline',
      originalText: '',
    };
    const app = await launchBuilder('preview', {
      content: buildCvContent({ summary: SUMMARY_REWRITE.originalText }),
      suggestions: [SUMMARY_REWRITE, headlineRewrite],
    });
    await pressButton('Review 2 changes');

    await doubleTapButton('Use this');

    expect((await app.readCv()).suggestions).toEqual([headlineRewrite]);
  });

  it('discards one piece of imported text', async () => {
    const unassignedText = buildTextItems('text', ['Page 1', 'Employee of the year']);
    const app = await launchBuilder('contact', { unassignedText });
    await pressButton('Place');

    await doubleTapButton('Discard');

    expect((await app.readCv()).unassignedText).toMatchObject([{ text: 'Employee of the year' }]);
  });

  it('assigns one piece of imported text when the second tap lands on another choice', async () => {
    const unassignedText = buildTextItems('text', ['Talks:\nPricing', 'Employee of the year']);
    const app = await launchBuilder('contact', { unassignedText });
    await pressButton('Place');

    fireEvent.press(screen.getByLabelText(/^Projects, As a new entry/));
    await pressButton(/^Summary, As a paragraph/);

    expect((await app.readCv()).unassignedText).toMatchObject([{ text: 'Employee of the year' }]);
  });

  it('shares one PDF', async () => {
    const app = await launchBuilder('preview');

    await doubleTapButton('Export PDF');

    expect(app.services.sharePdf).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap in a CV analysis', () => {
  it('sends the file once', async () => {
    const app = await createAppWithFile();
    await app.launch('/cv/analysis');
    await pressButton('Choose a PDF');

    await doubleTapButton('Check my CV');

    expect(app.api.getRequestBodies(ANALYSE_ROUTE)).toHaveLength(1);
  });

  it('does not cancel the analysis that it starts', async () => {
    const app = await createAppWithFile();
    app.api.stubPendingResponse(ANALYSE_ROUTE);

    await submitFile(app);
    await pressButton('Cancel');

    expect(screen.getByText('Checking your CV')).toBeOnTheScreen();
  });

  it('retries once', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'provider_timeout');
    await submitFile(app);

    await doubleTapButton('Try again');

    expect(app.api.getRequestBodies(ANALYSE_ROUTE)).toHaveLength(2);
  });

  it('returns to the form after an unreadable file', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'cv_no_text');
    await submitFile(app);

    await doubleTapButton('Choose another file');

    expect(app.getPathname()).toBe('/cv/analysis');
  });

  it('imports one version', async () => {
    const app = await createAppWithFile();
    await submitFile(app);

    await doubleTapButton('Import into builder');

    expect(await listCvVersions(app.database)).toHaveLength(1);
  });

  it('goes back one screen after a deletion', async () => {
    const app = await createAppWithFile();
    await submitFile(app);
    await pressButton('Delete this check');

    await doubleTapButton('Delete');

    expect(app.getPathname()).toBe('/cv/analysis');
  });
});
