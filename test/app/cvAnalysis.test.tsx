import { screen } from '@testing-library/react-native';

import {
  listCvAnalysisSummaries,
  readCvAnalysisRequest,
} from '@/db/cv/analysis/analysisRepository';
import { insertCvVersion } from '@/db/cv/cvVersionRepository';
import { buildAccount } from '@test/support/account/factories';
import {
  ANALYSE_ROUTE,
  createAppWithFile,
  submitFile,
} from '@test/support/cv/analysis/analysisHarness';
import {
  buildCvAnalysisResult,
  buildPickedPdf,
  insertScoredCvAnalysis,
} from '@test/support/cv/analysis/factories';
import { goToStep, launchBuilder } from '@test/support/cv/builderHarness';
import { FAKE_PDF_BASE64 } from '@test/support/cv/fakeCvServices';
import { buildCvVersion } from '@test/support/cv/sampleCvs';
import { advanceTime, fillField, pressButton, setOnline } from '@test/support/testApp';

describe('starting a CV analysis', () => {
  it("sends the file with the profile's role and shows the score", async () => {
    const app = await createAppWithFile();

    await submitFile(app);

    expect(await screen.findByLabelText('68 ATS score')).toBeOnTheScreen();
    expect(app.api.getRequestBodies(ANALYSE_ROUTE)).toMatchObject([
      { fileName: 'résumé (1).pdf', fileBase64: FAKE_PDF_BASE64, targetRole: 'Product Manager' },
    ]);
  });

  it.each([
    [5 * 1024 * 1024 + 1, /larger than 5 MB/],
    [0, /The file is empty/],
  ])('refuses a file of %d bytes before any upload', async (fileSizeBytes, cause) => {
    const app = await createAppWithFile(buildPickedPdf({ fileSizeBytes }));
    await app.launch('/cv/analysis');

    await pressButton('Choose a PDF');

    expect(screen.getByText("Couldn't read text from this file")).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('asks for a file when none is chosen', async () => {
    const app = await createAppWithFile(null);

    await submitFile(app);

    expect(screen.getByText('Choose your CV first')).toBeOnTheScreen();
  });

  it('explains a file that the phone cannot open', async () => {
    const app = await createAppWithFile(
      buildPickedPdf({ readBase64: () => Promise.reject(new Error('EACCES')) }),
    );

    await submitFile(app);

    expect(screen.getByText(/We couldn't open it/)).toBeOnTheScreen();
  });

  it('opens the paywall before the file picker when the quota is used', async () => {
    const app = await createAppWithFile();
    app.api.stubResponse('GET /account', buildAccount({ cvAnalyses: 2 }));
    await app.launch('/cv/analysis');

    await pressButton('Choose a PDF');

    expect(app.getPathname()).toBe('/paywall');
    expect(app.services.pickPdf).not.toHaveBeenCalled();
  });

  it('is disabled while offline', async () => {
    const app = await createAppWithFile();
    await app.launch('/cv/analysis');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Check my CV' })).toBeDisabled();
  });

  it('prints a builder version and sends it with its own role and advert', async () => {
    const app = await createAppWithFile(null);
    const target = { targetRole: 'Growth Lead', jobDescription: 'Uses SQL.' };
    const cvId = await insertCvVersion(app.database, buildCvVersion(target));
    await app.launch(`/cv/analysis?cvId=${cvId}`);

    await pressButton('Check my CV');

    expect(app.api.getRequestBodies(ANALYSE_ROUTE)).toMatchObject([
      { ...target, fileBase64: FAKE_PDF_BASE64 },
    ]);
    expect(await screen.findByRole('button', { name: 'Open in builder' })).toBeOnTheScreen();
  });

  it('prints the edits made since the builder opened', async () => {
    const app = await launchBuilder('summary');
    await fillField('Your summary', 'Typed just now.');
    await goToStep('Preview');
    await pressButton('Check this CV');

    await pressButton('Check my CV');

    expect(app.services.printPdf.mock.calls[0][0]).toContain('Typed just now.');
  });

  it('asks before discarding a pasted advert', async () => {
    const app = await createAppWithFile();
    await app.launch('/cv/analysis');
    await fillField('Job advert (optional)', 'Uses Figma.');

    await pressButton('Back');

    expect(screen.getByText('Discard this job advert?')).toBeOnTheScreen();
  });

  it('leaves without asking once the advert is saved with a check', async () => {
    const app = await createAppWithFile();
    await app.launch('/cv/analysis');
    await fillField('Job advert (optional)', 'Uses Figma.');
    await pressButton('Choose a PDF');
    await pressButton('Check my CV');
    await pressButton('Back');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('sends back the earlier keywords and shows the change for the same target', async () => {
    const app = await createAppWithFile();
    const result = buildCvAnalysisResult({ atsScore: 61 });
    await insertScoredCvAnalysis(app.database, { targetRole: 'product  manager', result });

    await submitFile(app);

    expect(await screen.findByText('Up 7 since your last check')).toBeOnTheScreen();
    expect(app.api.getRequestBodies(ANALYSE_ROUTE)[0].expectedKeywords).toEqual([
      { term: 'Pricing', synonyms: [] },
      { term: 'SQL', synonyms: [] },
    ]);
  });

  it('shows the change in each category that moved', async () => {
    const app = await createAppWithFile();
    await insertScoredCvAnalysis(app.database, { result: buildCvAnalysisResult({ keywords: 70 }) });

    await submitFile(app);

    expect(await screen.findByText(/ [+−]\d+$/)).toHaveTextContent('Keywords −15');
  });

  it('sends no earlier keywords for a new advert', async () => {
    const app = await createAppWithFile();
    await insertScoredCvAnalysis(app.database);
    await app.launch('/cv/analysis');
    await pressButton('Choose a PDF');
    await fillField('Job advert (optional)', 'Uses Figma.');

    await pressButton('Check my CV');

    expect(app.api.getRequestBodies(ANALYSE_ROUTE)[0]).not.toHaveProperty('expectedKeywords');
  });
});

describe('a CV analysis that does not finish', () => {
  it('retries a provider failure with the identical request', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'provider_timeout');
    await submitFile(app);
    app.api.stubResponse(ANALYSE_ROUTE, buildCvAnalysisResult());

    await pressButton('Try again');

    const [firstRequest, secondRequest] = app.api.getRequestBodies(ANALYSE_ROUTE);
    expect(secondRequest).toEqual(firstRequest);
    expect(await screen.findByLabelText('68 ATS score')).toBeOnTheScreen();
  });

  it('disables Cancel while a double tap on the submit button can reach it', async () => {
    const app = await createAppWithFile();
    app.api.stubPendingResponse(ANALYSE_ROUTE);

    await submitFile(app);

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('keeps the file after a cancellation', async () => {
    const app = await createAppWithFile();
    app.api.stubPendingResponse(ANALYSE_ROUTE);
    await submitFile(app);
    await advanceTime(1000);

    await pressButton('Cancel');

    expect(await screen.findByText('Saved for another try')).toBeOnTheScreen();
  });

  it('opens the paywall on a 402 and keeps the file', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'quota_exceeded');

    await submitFile(app);

    const [{ id }] = await listCvAnalysisSummaries(app.database);
    expect(app.getPathname()).toBe('/paywall');
    expect((await readCvAnalysisRequest(app.database, id)).fileBase64).toBe(FAKE_PDF_BASE64);
  });

  it('names the cause of an unreadable file', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'cv_password_protected');

    await submitFile(app);

    expect(await screen.findByText("Couldn't read text from this file")).toBeOnTheScreen();
    expect(screen.getByText(/password-protected/)).toBeOnTheScreen();
  });

  it('keeps the typed advert when another file is chosen', async () => {
    const app = await createAppWithFile();
    app.api.stubFailure(ANALYSE_ROUTE, 'cv_no_text');
    await app.launch('/cv/analysis');
    await fillField('Job advert (optional)', 'Uses Figma.');
    await pressButton('Choose a PDF');
    await pressButton('Check my CV');

    await pressButton('Choose another file');

    expect(await screen.findByDisplayValue('Uses Figma.')).toBeOnTheScreen();
  });
});
