import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { insertCvVersion } from '@/db/cv/cvVersionRepository';
import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';
import { createInterviewApp, SESSION_PATH, TURN_ROUTE } from '@test/support/interview/sessionApp';
import { buildTurn, createSession, SESSION_ID } from '@test/support/interview/sessionFactories';
import {
  advanceTime,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

async function startWithJobDescription() {
  await pressButton(/^Tailor it to a job/);
  await fillField('Job advert (optional)', 'Night shifts.');
  await pressButton('Done');
  await pressButton('Start interview');
}

it("starts five questions for the profile's role and level", async () => {
  const app = await createInterviewApp();
  await app.launch('/interview/setup');

  await pressButton('Start interview');

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  expect(app.api.getRequestBodies(TURN_ROUTE)).toMatchObject([
    { type: 'behavioral', role: 'Product Manager', level: 'mid', questionCount: 5 },
  ]);
});

it('takes a type and a question count from its link', async () => {
  const app = await createInterviewApp();

  await app.launch('/interview/setup?type=hr&questionCount=10');

  expect(await screen.findByRole('radio', { name: /^HR/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'More questions' })).toBeDisabled();
});

it('ignores invalid link parameters', async () => {
  const app = await createInterviewApp();

  await app.launch('/interview/setup?type=quiz&questionCount=99&fromSessionId=x&cvId=y');

  expect(await screen.findByRole('radio', { name: /^Behavioural/ })).toBeChecked();
  expect(screen.getByText('About 12 minutes')).toBeOnTheScreen();
});

it("repeats an earlier session's job and avoids its competencies", async () => {
  const app = await createInterviewApp();
  const job = { company: 'Northwind', jobDescription: 'Own the roadmap.' };
  await createSession(app.database, { ...job, turns: [buildTurn(0), buildTurn(1)] });
  await app.launch(`/interview/setup?fromSessionId=${SESSION_ID}`);

  await pressButton('Start interview');
  await screen.findByRole('button', { name: 'Join' });

  expect(app.api.getRequestBodies(TURN_ROUTE)).toMatchObject([
    { ...job, questionCount: 3, recentCompetencyIds: ['competency_2', 'competency_1'] },
  ]);
});

it("uses a CV's role, job description and text", async () => {
  const app = await createInterviewApp();
  const cv = buildCvVersion({
    content: TYPICAL_CV_CONTENT,
    targetRole: 'Staff Nurse',
    jobDescription: 'Night shifts.',
  });
  const cvId = await insertCvVersion(app.database, cv);
  await app.launch(`/interview/setup?cvId=${cvId}`);

  await pressButton('Start interview');
  await screen.findByRole('button', { name: 'Join' });

  expect(app.api.getRequestBodies(TURN_ROUTE)).toMatchObject([
    {
      role: 'Staff Nurse',
      jobDescription: 'Night shifts.',
      cvText: expect.stringContaining(cv.content.experience[0].company),
    },
  ]);
});

it('fills in the job description of a CV chosen in the tailoring sheet', async () => {
  const app = await createInterviewApp();
  const cvId = await insertCvVersion(
    app.database,
    buildCvVersion({ jobDescription: 'Night shifts.' }),
  );
  await app.launch('/interview/setup');
  await pressButton(/^Tailor it to a job/);
  await pressButton(/^Your CV/);

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', cvId);
  await advanceTime();

  expect(screen.getByLabelText('Job advert (optional)')).toHaveDisplayValue('Night shifts.');
});

it('keeps an edited job description when the picker reports the selected CV again', async () => {
  const app = await createInterviewApp();
  const cv = buildCvVersion({ jobDescription: 'Night shifts.' });
  const cvId = await insertCvVersion(app.database, cv);
  await app.launch(`/interview/setup?cvId=${cvId}`);
  await pressButton(/^Tailor/);
  await fillField('Job advert (optional)', 'Day shifts.');
  await pressButton(/^Your CV/);

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', cvId);
  await advanceTime();

  expect(screen.getByLabelText('Job advert (optional)')).toHaveDisplayValue('Day shifts.');
});

it('reopens the tailoring sheet when the job description is too long', async () => {
  const app = await createInterviewApp();
  await app.launch('/interview/setup');
  await pressButton(/^Tailor it to a job/);
  await fillField('Job advert (optional)', 'a'.repeat(12_001));
  await pressButton('Done');

  await pressButton('Start interview');

  expect(screen.getByText(/^Use up to 12,000 characters/)).toBeOnTheScreen();
});

it('asks before dropping the job description of an interview that was not joined', async () => {
  const app = await createInterviewApp();
  await app.launch('/interview/setup');
  await startWithJobDescription();
  await pressButton('Not now');

  await pressButton('Back');

  expect(screen.getByText('Discard the job advert?')).toBeOnTheScreen();
});

it('does not ask about the job description when its interview is left', async () => {
  const app = await createInterviewApp();
  await app.launch('/interview/setup');
  await startWithJobDescription();
  await pressButton('Join');

  await pressButton('End');
  await pressButton('Save and finish later');

  expect(app.getPathname()).toBe('/');
});

it('is disabled offline', async () => {
  const app = await createInterviewApp();
  await app.launch('/interview/setup');

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Start interview' })).toBeDisabled();
});

it('does not ask for the microphone in text mode', async () => {
  const app = await createInterviewApp();
  app.services.microphone.permission = 'undetermined';
  await app.launch('/interview/setup');
  await selectOption('Text');

  await pressButton('Start interview');
  await pressButton('Join');

  expect(app.services.microphone.permission).toBe('undetermined');
});

it('deletes a session that the candidate does not join', async () => {
  const app = await createInterviewApp();
  await createSession(app.database);
  await app.launch(SESSION_PATH);

  await pressButton('Not now');

  expect(await app.findStoredSession()).toBeNull();
});
