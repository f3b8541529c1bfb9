import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  buildPdf,
  renderTextPage,
  SAMPLE_CV_PDF,
  SAMPLE_CV_TEXT,
  SCANNED_PAGE,
} from '../support/cv/buildPdf.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { provider, logLines, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer();

const TEXT_PAGE = renderTextPage(SAMPLE_CV_TEXT);

function analyseFile(user, { file = SAMPLE_CV_PDF, ...fields } = {}) {
  return sendAuthenticatedPost(user, '/cv/analyse', {
    analysisId: randomUUID(),
    fileName: 'cv.pdf',
    fileBase64: file.toString('base64'),
    targetRole: 'Product Manager',
    ...fields,
  });
}

async function getUsedUnitCount(user) {
  return (await sendAuthenticatedGet(user, '/account')).body.quota.cvAnalyses;
}

function replyWithTerms(getTerms: () => string[]) {
  provider.replyBuilders.cv_keywords = () => ({
    keywords: getTerms().map((term) => ({ term, synonyms: [] })),
  });
}

describe('POST /cv/analyse', () => {
  it('returns the parsed CV', async () => {
    const response = await analyseFile(await createUser());

    expect(response.body.parsedCv).toMatchObject({
      contact: { name: 'Amara Okafor', email: 'amara@example.com', phone: '+44 7700 900123' },
      sectionKinds: ['contact', 'experience', 'education', 'skills'],
      experience: [
        { title: 'Product Manager', company: 'Northwind' },
        { title: 'Support Lead', company: 'Contoso' },
      ],
    });
  });

  it('uses one quota unit', async () => {
    const user = await createUser();

    await analyseFile(user);

    expect(await getUsedUnitCount(user)).toBe(1);
  });

  it('returns 402 when the monthly quota is used', async () => {
    const response = await analyseFile(await createUser({ usedCvAnalysisCount: 2 }));

    expect(response.status).toBe(402);
  });

  it('keeps contact details from the model and all text from the log', async () => {
    await analyseFile(await createUser());

    expect(provider.modelCalls).toHaveLength(2);
    expect(JSON.stringify(provider.modelCalls)).not.toMatch(/Okafor|example\.com|7700/);
    expect(logLines.join()).not.toMatch(/Okafor|onboarding/);
  });

  it('replaces a figure and a tool that the model invents', async () => {
    provider.replyBuilders.cv_rewrites = ({ statements }) => ({
      rewrites: [
        {
          bulletId: statements[0].bulletId,
          text: 'Sped up onboarding by 40% with Kubernetes.',
          facts: ['Kubernetes'],
        },
      ],
    });

    const response = await analyseFile(await createUser());

    expect(response.body.weakStatements).toMatchObject([
      {
        original: 'Responsible for the onboarding flow.',
        suggestion: 'Sped up onboarding by [your figure] with [name or skill].',
      },
    ]);
  });

  it('ignores a rewrite of a statement that is not in the CV', async () => {
    provider.replyBuilders.cv_rewrites = () => ({
      rewrites: [{ bulletId: 'job-9-bullet-9', text: 'Led the board.', facts: [] }],
    });

    const response = await analyseFile(await createUser());

    expect(response.body.weakStatements).toMatchObject([{ suggestion: null }]);
  });
});

describe('POST /cv/analyse: keywords', () => {
  it('gives the same scores five times although the model varies its list', async () => {
    const terms = ['Pricing', 'Excel', 'SQL', 'Figma', 'Jira', 'Scrum'];
    replyWithTerms(() => terms.splice(0, 3));
    const user = await createUser({ isPremium: true });

    const keywordScores = [];
    for (let runIndex = 0; runIndex < 5; runIndex += 1) {
      keywordScores.push((await analyseFile(user)).body.keywords);
    }

    expect(keywordScores).toEqual([73, 73, 73, 73, 73]);
  });

  it('does not score one user by the list that another user caused', async () => {
    const terms = ['Pricing', 'Juggling'];
    replyWithTerms(() => terms.splice(0, 1));
    await analyseFile(await createUser());

    const response = await analyseFile(await createUser());

    expect(response.body.missingKeywords).toEqual(['Juggling']);
  });

  it('sends no CV text in the keyword prompt', async () => {
    const inputs = [];
    provider.replyBuilders.cv_keywords = (input) => {
      inputs.push(input);
      return { keywords: [{ term: 'SQL', synonyms: [] }] };
    };

    await analyseFile(await createUser());

    expect(inputs).toEqual([{ targetRole: 'Product Manager', jobDescription: '' }]);
  });

  it('gives concurrent first requests the same list', async () => {
    const terms = ['Pricing', 'SQL'];
    replyWithTerms(() => terms.splice(0, 1));
    provider.faults = [{ kind: 'delay', operation: 'cv_keywords', delayMs: 300 }];
    const user = await createUser();

    const [first, second] = await Promise.all([analyseFile(user), analyseFile(user)]);

    expect(first.body.expectedKeywords).toHaveLength(1);
    expect(second.body.expectedKeywords).toEqual(first.body.expectedKeywords);
  });

  it('uses the list that the app sends back', async () => {
    const expectedKeywords = ['Roadmap', 'Figma'].map((term) => ({ term, synonyms: [] }));

    const response = await analyseFile(await createUser(), { expectedKeywords });

    expect(response.body).toMatchObject({ foundKeywords: ['Roadmap'], missingKeywords: ['Figma'] });
  });

  it('drops a keyword that the job description does not mention', async () => {
    replyWithTerms(() => ['SQL', 'Figma', 'Jira', 'Scrum', 'Tableau', 'Juggling']);

    const response = await analyseFile(await createUser(), {
      jobDescription: 'You use SQL, Figma, Jira, Scrum and Tableau.',
    });

    expect(response.body.missingKeywords).toEqual(['SQL', 'Figma', 'Jira', 'Scrum', 'Tableau']);
  });

  it('gives no score when the model returns no keyword', async () => {
    replyWithTerms(() => [' ']);

    const response = await analyseFile(await createUser());

    expect(response.body.error.code).toBe('provider_invalid_response');
  });
});

describe('POST /cv/analyse: files', () => {
  it('names a scanned page that follows a page of text', async () => {
    const file = buildPdf([TEXT_PAGE, SCANNED_PAGE]);

    const response = await analyseFile(await createUser(), { file });

    expect(response.body.checks).toContainEqual(
      expect.objectContaining({
        isPassed: false,
        finding: 'We read nothing on page 2. Software skips a scanned or blank page.',
      }),
    );
  });

  it.each([
    ['over 5 MB', 'cv_too_large', Buffer.concat([SAMPLE_CV_PDF], 5 * 1024 * 1024 + 1)],
    ['that is a scan', 'cv_no_text', buildPdf([SCANNED_PAGE])],
    ['with a password', 'cv_password_protected', buildPdf([TEXT_PAGE], { userPassword: 'secret' })],
    ['that is empty', 'cv_empty', Buffer.alloc(0)],
    ['that is truncated', 'cv_damaged', SAMPLE_CV_PDF.subarray(0, 900)],
    ['with no structure', 'cv_damaged', Buffer.from('%PDF-1.4\nnothing\n%%EOF')],
    ['that is a Word document', 'cv_not_pdf', Buffer.from('PK\x03\x04[Content_Types].xml')],
    ['of 21 pages', 'cv_too_many_pages', buildPdf(Array(21).fill(TEXT_PAGE))],
  ])('refuses a file %s and uses no quota', async (_description, code, file) => {
    const user = await createUser();

    const response = await analyseFile(user, { file });

    expect(response.body.error.code).toBe(code);
    expect(await getUsedUnitCount(user)).toBe(0);
  });

  it.each([
    ['named CV.PDF', { fileName: 'CV.PDF' }],
    ['named résumé (1).pdf', { fileName: 'résumé (1).pdf' }],
    ['that only restricts editing', { file: buildPdf([TEXT_PAGE], { userPassword: '' }) }],
    ['of 20 pages', { file: buildPdf(Array(20).fill(TEXT_PAGE)) }],
    ['of exactly 5 MB', { file: Buffer.concat([SAMPLE_CV_PDF], 5 * 1024 * 1024) }],
  ])('reads a file %s', async (_description, fields) => {
    const response = await analyseFile(await createUser(), fields);

    expect(response.body.parsedCv.contact.name).toBe('Amara Okafor');
  });
});

describe('POST /cv/analyse: provider faults', () => {
  it.each([
    ['server_error', 'cv_keywords', 'provider_unavailable'],
    ['refusal', 'cv_rewrites', 'provider_refused'],
    ['truncated', 'cv_rewrites', 'provider_invalid_response'],
  ])('reports a %s in %s and uses no quota', async (kind, operation, code) => {
    const user = await createUser();
    provider.faults = [{ kind, operation }];

    const response = await analyseFile(user);

    expect(response.body.error.code).toBe(code);
    expect(await getUsedUnitCount(user)).toBe(0);
  });
});
