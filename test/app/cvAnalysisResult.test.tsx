import { screen } from '@testing-library/react-native';

import { listCvAnalysisSummaries } from '@/db/cv/analysis/analysisRepository';
import { findCvVersion, insertCvVersion, listCvVersions } from '@/db/cv/cvVersionRepository';
import {
  buildCvAnalysisResult,
  buildCvCheck,
  insertScoredCvAnalysis,
} from '@test/support/cv/analysis/factories';
import { launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvVersion } from '@test/support/cv/sampleCvs';
import { createTestApp, pressButton, selectOption } from '@test/support/testApp';

async function launchResult(result = buildCvAnalysisResult()) {
  const app = await createTestApp();
  await app.launch(`/cv/analysis/${await insertScoredCvAnalysis(app.database, { result })}`);
  return app;
}

describe('a CV analysis result', () => {
  it('lists the most valuable fix first', async () => {
    const checks = [
      buildCvCheck({ id: 'dates', fix: 'Add dates.', points: 15, maxPoints: 20 }),
      buildCvCheck(),
    ];

    await launchResult(buildCvAnalysisResult({ checks }));

    const fixes = await screen.findAllByText(/^(Add dates|Move the sidebar)/);
    expect(fixes.map((fix) => fix.props.children)).toEqual([
      'Move the sidebar into the main text.',
      'Add dates.',
    ]);
  });

  it('says so when nothing needs fixing', async () => {
    await launchResult(
      buildCvAnalysisResult({
        checks: [],
        weakStatements: [],
        missingKeywords: [],
        missingSections: [],
      }),
    );

    expect(await screen.findByText(/Nothing to fix/)).toBeOnTheScreen();
  });

  describe('with a bullet that states no result', () => {
    const weakStatements = [
      {
        bulletId: 'bullet-1',
        weakness: 'no_result' as const,
        original: 'Ran the onboarding flow.',
        suggestion: 'Ran the onboarding flow, improving [what changed].',
      },
    ];
    const overrides = { weakStatements, checks: [], missingKeywords: [], missingSections: [] };

    it('lists the rewrite as a fix while Achievements can rise', async () => {
      await launchResult(buildCvAnalysisResult({ ...overrides, achievements: 80 }));

      expect(await screen.findByText('No result stated')).toBeOnTheScreen();
      expect(screen.queryByText('Optional polish')).toBeNull();
    });

    it('lists the rewrite as optional when Achievements is 100', async () => {
      await launchResult(buildCvAnalysisResult({ ...overrides, achievements: 100 }));

      expect(await screen.findByText('Optional polish')).toBeOnTheScreen();
      expect(screen.getByText('Could add a result')).toBeOnTheScreen();
      expect(screen.queryByText('Fix these first')).toBeNull();
    });
  });

  it('shows each check with its points and fix', async () => {
    await launchResult();

    await pressButton(/^How we scored it/);

    expect(
      await screen.findByLabelText(
        'One column: not passed, 0 of 25 points. The text runs in columns. Move the sidebar into the main text.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the text that an ATS reads', async () => {
    await launchResult();
    await pressButton('What an ATS reads, Name, contacts, 1 job, 0 qualifications');

    await selectOption('Plain text');

    expect(screen.getByText('Amara Okafor\nEXPERIENCE')).toBeOnTheScreen();
  });

  it('imports under a unique name, with the rewrites and the unassigned text', async () => {
    const app = await launchResult();
    await insertCvVersion(app.database, buildCvVersion({ name: 'Amara CV' }));

    await pressButton('Import into builder');

    const { id } = (await listCvVersions(app.database)).find((cv) => cv.name === 'Amara CV 2');
    expect(await findCvVersion(app.database, id)).toMatchObject({
      content: { experience: [{ company: 'Northwind' }] },
      suggestions: [
        {
          path: 'content/experience/job/bullets/bullet-1/text',
          suggestedText: 'Owned the onboarding flow, improving [what changed].',
        },
      ],
      unassignedText: [{ text: 'Colleague of the year' }],
    });
  });

  it('stays behind the builder that it opens', async () => {
    const app = await createTestApp();
    const cvId = await insertCvVersion(app.database, buildCvVersion());
    await app.launch(`/cv/analysis/${await insertScoredCvAnalysis(app.database, { cvId })}`);
    await pressButton('Open in builder');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Check your edits/ })).toBeOnTheScreen();
  });

  it('returns to the open builder instead of opening a second one', async () => {
    const app = await launchBuilder('preview');
    app.api.stubResponse('POST /cv/analyse', buildCvAnalysisResult());
    await pressButton('Check this CV');
    await pressButton('Check my CV');

    await pressButton('Open in builder');

    expect(screen.getAllByLabelText(/^All steps/, { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  it("checks the imported version again with the analysis's role", async () => {
    const app = await createTestApp();
    const cvId = await insertCvVersion(app.database, buildCvVersion({ targetRole: 'Nurse' }));
    await app.launch(`/cv/analysis/${await insertScoredCvAnalysis(app.database, { cvId })}`);

    await pressButton(/^Check your edits/);

    expect(await screen.findByText('Checked exactly as it exports')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Product Manager')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const app = await launchResult();

    await pressButton('Delete this check');
    await pressButton('Delete');

    expect(await listCvAnalysisSummaries(app.database)).toEqual([]);
  });

  it('is listed in the history', async () => {
    const app = await createTestApp();
    await insertScoredCvAnalysis(app.database);

    await app.launch('/cv/analysis/history');

    expect(
      await screen.findByRole('button', { name: 'Amara CV.pdf, Product Manager · Today, 68' }),
    ).toBeOnTheScreen();
  });
});
