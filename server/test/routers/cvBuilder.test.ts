import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { api, provider, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer();

const CHANGE = { facts: [], reason: 'Clearer.' };

function buildJob(id: string, text: string) {
  const dates = { startDate: '2023-03', endDate: 'present' };
  return {
    id,
    title: 'Analyst',
    company: 'Northwind',
    location: '',
    ...dates,
    bullets: [{ id: 'b', text }],
  };
}

function buildRequest(overrides = {}) {
  return {
    step: 'experience',
    targetRole: 'Data Analyst',
    sectionOrder: ['summary', 'experience', 'education'],
    content: {
      contact: {
        name: 'Amara Okafor',
        headline: 'Analyst',
        email: 'amara@example.com',
        phone: '07700 900123',
        location: 'Leeds',
        links: [{ id: 'link', text: 'example.com/portfolio' }],
      },
      summary: 'Careful analyst.',
      experience: [
        buildJob('first', 'Helped with reports'),
        buildJob('second', 'Cut costs by 12%'),
      ],
      education: [],
      skills: [{ id: 'skill', text: 'Excel' }],
      projects: [],
      certifications: [],
      languages: [],
    },
    ...overrides,
  };
}

/** Each job has 100 bullets. */
function buildLongCv({ jobCount, bulletLength }: { jobCount: number; bulletLength: number }) {
  const bullets = Array.from({ length: 100 }, (_, index) => ({
    id: `bullet-${index}`,
    text: 'x'.repeat(bulletLength),
  }));
  const experience = Array.from({ length: jobCount }, (_, index) => ({
    ...buildJob(`job-${index}`, ''),
    bullets,
  }));
  return { content: { ...buildRequest().content, experience, skills: [] } };
}

async function getSuggestions(path: string, reply: object, requestOverrides = {}) {
  const buildReply = () => ({
    jobKeywords: [],
    rewrites: [],
    additions: [],
    entries: [],
    order: null,
    ...reply,
  });
  provider.replyBuilders = { cv_suggest: buildReply, cv_optimise: buildReply };
  const response = await sendAuthenticatedPost(
    await createUser(),
    path,
    buildRequest(requestOverrides),
  );
  return response.body.suggestions;
}

function buildRewriteReply(text: string, fieldIndex = 0) {
  return { rewrites: [{ ...CHANGE, fieldIndex, text }] };
}

describe.each(['/cv/suggest', '/cv/optimise'])('POST %s', (path) => {
  it('returns a rewrite with its path and original text', async () => {
    const suggestions = await getSuggestions(path, buildRewriteReply('Prepared reports.'));

    expect(suggestions).toMatchObject([
      {
        kind: 'rewrite',
        path: 'content/experience/first/bullets/b/text',
        originalText: 'Helped with reports',
        suggestedText: 'Prepared reports.',
      },
    ]);
  });

  it('replaces an invented figure and skill with placeholders', async () => {
    const reply = buildRewriteReply('Cut report time by 40% with Kubernetes.');

    const [suggestion] = await getSuggestions(path, reply);

    expect(suggestion.suggestedText).toBe('Cut report time by [your figure] with [name or skill].');
  });

  it('sends no contact details to the model', async () => {
    await getSuggestions(path, {}, { step: 'preview' });

    expect(JSON.stringify(provider.modelCalls[0].input)).not.toMatch(
      /Amara|example\.com|07700|Leeds/,
    );
  });

  it('sends the model every bullet of a CV near both limits', async () => {
    await getSuggestions(path, {}, buildLongCv({ jobCount: 5, bulletLength: 75 }));

    const { fields, cvText } = provider.modelCalls[0].input;
    expect(fields).toHaveLength(500);
    expect(cvText.match(/^- x{75}$/gm)).toHaveLength(500);
  });

  it.each([
    ['40000 characters', { jobCount: 1, bulletLength: 400 }],
    ['500 bullets', { jobCount: 6, bulletLength: 10 }],
  ])('refuses a CV of more than %s without calling the model', async (limitText, size) => {
    const request = buildRequest(buildLongCv(size));

    const response = await sendAuthenticatedPost(await createUser(), path, request);

    expect(response.body.error).toEqual({
      code: 'payload_too_large',
      message: expect.stringContaining(limitText),
    });
    expect(provider.modelCalls).toEqual([]);
  });

  it('uses no quota unit', async () => {
    const user = await createUser({ usedCvAnalysisCount: 2 });

    await sendAuthenticatedPost(user, path, buildRequest()).expect(200);

    expect((await sendAuthenticatedGet(user, '/account')).body.quota.cvAnalyses).toBe(2);
  });

  it('returns 502 when the reply is malformed', async () => {
    provider.faults = [{ kind: 'malformed' }];

    const response = await sendAuthenticatedPost(await createUser(), path, buildRequest());

    expect(response.status).toBe(502);
  });

  it('returns 401 without a token', async () => {
    expect((await api.post(path).send(buildRequest())).status).toBe(401);
  });
});

describe('POST /cv/optimise', () => {
  it('does not take a skill from the job description as a fact', async () => {
    const reply = buildRewriteReply('Built reports in tableau.');

    const [suggestion] = await getSuggestions('/cv/optimise', reply, {
      jobDescription: 'You know Tableau.',
    });

    expect(suggestion.suggestedText).toBe('Built reports in [name or skill].');
  });

  it('does not move a figure from one job to another', async () => {
    const [suggestion] = await getSuggestions(
      '/cv/optimise',
      buildRewriteReply('Cut reports by 12%.'),
    );

    expect(suggestion.suggestedText).toBe('Cut reports by [your figure].');
  });

  it('discards a rewrite of a field that was not offered', async () => {
    expect(await getSuggestions('/cv/optimise', buildRewriteReply('Prepared reports.', 9))).toEqual(
      [],
    );
  });

  it('discards a rewrite that changes nothing', async () => {
    expect(await getSuggestions('/cv/optimise', buildRewriteReply('Helped with reports'))).toEqual(
      [],
    );
  });

  it('discards additions', async () => {
    const reply = { additions: [{ ...CHANGE, listIndex: 0, text: 'Prepared reports.' }] };

    expect(await getSuggestions('/cv/optimise', reply)).toEqual([]);
  });

  it('completes a partial section order', async () => {
    const reply = { order: { itemIndexes: [2, 2, 7], reason: 'Education first.' } };

    const [suggestion] = await getSuggestions('/cv/optimise', reply, { step: 'template' });

    expect(suggestion.suggestedIds).toEqual(['education', 'summary', 'experience']);
  });
});

describe('POST /cv/suggest', () => {
  const answers = [
    { question: 'What did you do?', answer: 'barista at contoso, served 200 people a day' },
  ];
  const entry = {
    ...CHANGE,
    section: 'experience',
    title: 'Barista',
    subtitle: 'Contoso',
    bullets: ['Served 200 people a day.'],
  };

  it('rewrites the headline on the Contact step', async () => {
    const [suggestion] = await getSuggestions('/cv/suggest', buildRewriteReply('Data Analyst'), {
      step: 'contact',
    });

    expect(suggestion).toMatchObject({
      path: 'content/contact/headline',
      suggestedText: 'Data Analyst',
    });
  });

  it('writes an undated entry from the answers', async () => {
    const [suggestion] = await getSuggestions('/cv/suggest', { entries: [entry] }, { answers });

    expect(suggestion.item).toMatchObject({
      title: 'Barista',
      company: 'Contoso',
      startDate: '',
      bullets: [{ text: 'Served 200 people a day.' }],
    });
  });

  it('replaces an employer that the answers do not name', async () => {
    const reply = { entries: [{ ...entry, subtitle: 'Target' }] };

    const [suggestion] = await getSuggestions('/cv/suggest', reply, { answers });

    expect(suggestion.item.company).toBe('[name or skill]');
  });

  it('writes no entry without answers', async () => {
    expect(await getSuggestions('/cv/suggest', { entries: [entry] })).toEqual([]);
  });

  it('adds only new skills that the CV demonstrates', async () => {
    const additions = ['Reporting', 'Leadership', 'excel'].map((text) => ({
      ...CHANGE,
      listIndex: 0,
      text,
    }));

    const suggestions = await getSuggestions('/cv/suggest', { additions }, { step: 'skills' });

    expect(suggestions.map((suggestion) => suggestion.item.text)).toEqual(['Reporting']);
  });
});
