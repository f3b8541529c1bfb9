import { screen } from '@testing-library/react-native';

import { launchBuilder } from '@test/support/cv/builderHarness';
import {
  buildCvContent,
  buildJob,
  buildTextItems,
  SUMMARY_REWRITE,
} from '@test/support/cv/sampleCvs';
import { advanceTime, fillField, pressButton, setOnline } from '@test/support/testApp';

const SUGGEST_ROUTE = 'POST /cv/suggest';
const OPTIMISE_ROUTE = 'POST /cv/optimise';

const BULLET_REWRITE = {
  ...SUMMARY_REWRITE,
  id: 'bullet',
  path: 'content/experience/job/bullets/bullet-1/text',
  originalText: 'Responsible for the onboarding flow.',
  suggestedText: 'Owned the onboarding flow.',
} as const;

const CONTENT = buildCvContent({ summary: 'My own words.', experience: [buildJob()] });

async function launchWithSummaryRewrite() {
  const app = await launchBuilder('summary', { content: CONTENT });
  app.api.stubResponse(SUGGEST_ROUTE, { suggestions: [SUMMARY_REWRITE] });
  await pressButton('Suggest');
  return app;
}

describe('reviewing a suggestion', () => {
  it('shows it without changing the CV', async () => {
    const app = await launchWithSummaryRewrite();

    expect(screen.getByText('Better words.')).toBeOnTheScreen();
    expect((await app.readCv()).content.summary).toBe('My own words.');
  });

  it.each([
    ['Use this', 'Better words.'],
    ['Keep mine', 'My own words.'],
  ])('honours "%s"', async (buttonName, expectedSummary) => {
    const app = await launchWithSummaryRewrite();

    await pressButton(buttonName);

    expect(await app.readCv()).toMatchObject({
      content: { summary: expectedSummary },
      suggestions: [],
    });
  });

  it('restores the text and the suggestion on Undo', async () => {
    await launchWithSummaryRewrite();
    await pressButton('Use this');

    await pressButton('Undo');

    expect(screen.getByLabelText('Your summary')).toHaveDisplayValue('My own words.');
    expect(screen.getByRole('button', { name: 'Use this' })).toBeOnTheScreen();
  });

  it('withdraws Undo once the changed text is edited', async () => {
    await launchWithSummaryRewrite();
    await pressButton('Use this');

    await fillField('Your summary', 'Better words, and mine.');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('blocks export on an accepted placeholder after a restart', async () => {
    const app = await launchBuilder('preview', {
      content: CONTENT,
      suggestions: [{ ...SUMMARY_REWRITE, suggestedText: 'Led [team size] people.' }],
    });
    await pressButton('Review 1 change');
    await pressButton('Use this');
    await app.launchBuilder();

    await pressButton('Export PDF');

    expect(screen.getByText('Fill in or remove [team size]')).toBeOnTheScreen();
  });

  it('offers a stored rewrite at its bullet', async () => {
    await launchBuilder('experience', { content: CONTENT, suggestions: [BULLET_REWRITE] });
    await pressButton(/^Edit Product Manager/);

    await pressButton('Use this');

    expect(screen.getByLabelText('Point 2')).toHaveDisplayValue('Owned the onboarding flow.');
  });

  it('closes an entry whose addition is undone', async () => {
    const addition = {
      id: 'new',
      kind: 'addition',
      path: 'content/experience',
      item: buildJob(),
      reason: '',
    } as const;
    await launchBuilder('experience', { content: buildCvContent(), suggestions: [addition] });
    await pressButton('Use this');
    await pressButton(/^Edit Product Manager/);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Add a job' })).toBeOnTheScreen();
  });
});

describe('requesting suggestions', () => {
  it('sends the role and job description, and no contact details', async () => {
    const app = await launchBuilder('preview', { jobDescription: 'Must know SQL.' });
    app.api.stubResponse(OPTIMISE_ROUTE, { suggestions: [] });

    await pressButton('Optimise for role');

    const [request] = app.api.getRequestBodies(OPTIMISE_ROUTE);
    expect(request).toMatchObject({
      step: 'preview',
      targetRole: 'Product Manager',
      jobDescription: 'Must know SQL.',
    });
    expect(JSON.stringify(request)).not.toMatch(/Amara|example\.com|7700/);
  });

  it('asks questions on an empty step and sends the answered ones', async () => {
    const app = await launchBuilder('education', { content: CONTENT });
    await pressButton('Suggest');

    await fillField('What did you study, and where?', 'Economics at Leeds');
    await pressButton('Write it for me');

    expect(app.api.getRequestBodies(SUGGEST_ROUTE)).toMatchObject([
      { answers: [{ question: 'What did you study, and where?', answer: 'Economics at Leeds' }] },
    ]);
  });

  it('redacts contact details in the answers', async () => {
    const app = await launchBuilder('education', { content: CONTENT });
    await pressButton('Suggest');

    await fillField('What did you study, and where?', 'I am Amara Okafor');
    await pressButton('Write it for me');

    expect(app.api.getRequestBodies(SUGGEST_ROUTE)).toMatchObject([
      { answers: [{ answer: 'I am [contact detail]' }] },
    ]);
  });

  it('asks questions on "Projects and more" when it holds only a language', async () => {
    const languages = [{ id: 'igbo', name: 'Igbo', proficiency: '' }];
    await launchBuilder('extras', { content: buildCvContent({ languages }) });

    await pressButton('Suggest');

    expect(screen.getByLabelText('What have you made or organised?')).toBeOnTheScreen();
  });

  it('requires one answer', async () => {
    await launchBuilder('education', { content: CONTENT });
    await pressButton('Suggest');

    await pressButton('Write it for me');

    expect(screen.getByText('Answer at least one question')).toBeOnTheScreen();
  });

  it('writes an empty summary from the jobs without any answer', async () => {
    const app = await launchBuilder('summary', { content: { ...CONTENT, summary: '' } });
    await pressButton('Suggest');

    await pressButton('Write it for me');

    expect(app.api.getRequestBodies(SUGGEST_ROUTE)).toMatchObject([{ answers: [] }]);
  });

  it('keeps a failure and its retry while an entry is open', async () => {
    const app = await launchBuilder('experience', { content: CONTENT });
    app.api.stubFailure(SUGGEST_ROUTE, 'provider_timeout');
    await pressButton('Suggest');

    await pressButton(/^Edit Product Manager/);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('discards a reply for text that was edited during the request', async () => {
    const app = await launchBuilder('summary', { content: CONTENT });
    const sendResponse = app.api.stubPendingResponse(SUGGEST_ROUTE);
    await pressButton('Suggest');
    await fillField('Your summary', 'Edited meanwhile.');

    sendResponse({ suggestions: [SUMMARY_REWRITE] });
    await advanceTime();

    expect(screen.getByText('We kept your new edits and left out 1 suggestion.')).toBeOnTheScreen();
    expect(await app.readCv()).toMatchObject({
      content: { summary: 'Edited meanwhile.' },
      suggestions: [],
    });
  });

  it('saves nothing when the reply arrives after the builder has closed', async () => {
    const app = await launchBuilder('summary', { content: CONTENT });
    const sendResponse = app.api.stubPendingResponse(SUGGEST_ROUTE);
    await pressButton('Suggest');
    await pressButton('Back');

    sendResponse({ suggestions: [SUMMARY_REWRITE] });
    await advanceTime();

    expect((await app.readCv()).suggestions).toEqual([]);
  });

  it('retries after a failure', async () => {
    const app = await launchBuilder('summary', { content: CONTENT });
    app.api.stubFailure(SUGGEST_ROUTE, 'provider_timeout');
    await pressButton('Suggest');
    app.api.stubResponse(SUGGEST_ROUTE, { suggestions: [SUMMARY_REWRITE] });

    await pressButton('Try again');

    expect(screen.getByText('Better words.')).toBeOnTheScreen();
  });

  it('names the limits when the server refuses the length of the CV', async () => {
    const app = await launchBuilder('summary', { content: CONTENT });
    app.api.stubFailure(SUGGEST_ROUTE, 'payload_too_large');

    await pressButton('Suggest');

    expect(screen.getByText(/up to 40,000 characters, with 500 points/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it.each([
    [{ summary: 'x'.repeat(3001) }, /^Summary has a field of more than 3,000 characters/],
    [
      { skills: buildTextItems('skill', Array(301).fill('SQL')) },
      /^Skills has a list of more than 300 items/,
    ],
  ])('names the section that is too long to send (case %#)', async (overrides, message) => {
    const app = await launchBuilder('template', { content: buildCvContent(overrides) });

    await pressButton('Suggest');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.api.getRequestBodies(SUGGEST_ROUTE)).toEqual([]);
  });

  it('says when there is nothing to change', async () => {
    const app = await launchBuilder('template');
    app.api.stubResponse(SUGGEST_ROUTE, { suggestions: [] });

    await pressButton('Suggest');

    expect(screen.getByText('No changes to suggest just now.')).toBeOnTheScreen();
  });

  it('is disabled offline on Preview', async () => {
    await launchBuilder('preview');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Optimise for role' })).toBeDisabled();
  });
});
