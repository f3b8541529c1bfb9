import { fireEvent, screen } from '@testing-library/react-native';

import { countKeystrokeRenders, launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvContent } from '@test/support/cv/sampleCvs';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  selectOption,
} from '@test/support/testApp';

const EMPTY_CV = { content: buildCvContent() };

describe('editing', () => {
  it('shows no errors in a new entry', async () => {
    await launchBuilder('experience', EMPTY_CV);

    await pressButton('Add a job');

    expect(screen.queryByText('Add a job title')).toBeNull();
  });

  it('discards an entry that is left blank', async () => {
    const app = await launchBuilder('education', EMPTY_CV);
    await pressButton('Add a qualification');

    await pressButton('Done');

    expect((await app.readCv()).content.education).toEqual([]);
  });

  it('discards a point that is left blank', async () => {
    const app = await launchBuilder('experience', EMPTY_CV);
    await pressButton('Add a job');
    await fillField('Job title', 'Barista');

    await pressButton('Done');

    expect((await app.readCv()).content.experience).toMatchObject([{ bullets: [] }]);
  });

  it('focuses the first field of a new entry', async () => {
    await launchBuilder('experience', EMPTY_CV);

    await pressButton('Add a job');

    expect(screen.getByLabelText('Job title')).toHaveProp('autoFocus', true);
  });

  it('offers the first point of a new job without another tap', async () => {
    await launchBuilder('experience', EMPTY_CV);

    await pressButton('Add a job');

    expect(screen.getByLabelText('Point 1')).toHaveDisplayValue('');
  });

  it('splits a pasted list into bullets at the position of the field', async () => {
    const app = await launchBuilder('experience');
    await pressButton(/^Edit Product Manager/);

    await fillField('Point 1', '• Triaged patients.\n• Trained students.');

    expect((await app.readCv()).content.experience[0].bullets.map(({ text }) => text)).toEqual([
      'Triaged patients.',
      'Trained students.',
      'Responsible for the onboarding flow.',
    ]);
  });

  it('offers future years for the end of a qualification', async () => {
    await launchBuilder('education', EMPTY_CV);
    await pressButton('Add a qualification');

    await pressButton(/^End date/);

    expect(screen.getByLabelText(String(new Date().getFullYear() + 4))).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    const app = await launchBuilder('experience');
    await pressButton(/^Edit Support Lead/);
    await pressButton('Delete job');

    await pressButton('Undo');

    expect((await app.readCv()).content.experience.map((job) => job.id)).toEqual([
      'job',
      'lead',
      'agent',
    ]);
  });

  it('refuses an end year before the start', async () => {
    await launchBuilder('experience');
    await pressButton(/^Edit Product Manager/);
    await pressButton(/^End date/);
    await pressButton('2022');

    await pressButton('Year only');

    expect(screen.getByText('Choose an end date after the start date')).toBeOnTheScreen();
  });

  it('saves skills as they are typed', async () => {
    const app = await launchBuilder('skills', EMPTY_CV);

    await fillField('Add skills', 'SQL, Pyt');
    await fillField('Add skills', 'SQL, Python');

    expect((await app.readCv()).content.skills.map((skill) => skill.text)).toEqual([
      'SQL',
      'Python',
    ]);
  });

  it('clears the skills field on the return key', async () => {
    await launchBuilder('skills', EMPTY_CV);

    await fillField('Add skills', 'SQL\n');

    expect(screen.getByLabelText('Add skills')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Remove SQL')).toBeOnTheScreen();
  });

  it('clears the skills field when one of its skills is removed', async () => {
    await launchBuilder('skills', EMPTY_CV);
    await fillField('Add skills', 'SQL, Python');

    await pressButton('Remove SQL');

    expect(screen.getByLabelText('Add skills')).toHaveDisplayValue('');
  });

  it('edits languages within "Projects and more"', async () => {
    const app = await launchBuilder('extras', EMPTY_CV);
    await selectOption('Languages');
    await pressButton('Add a language');

    await fillField('Language', 'Igbo');

    expect((await app.readCv()).content.languages).toMatchObject([{ name: 'Igbo' }]);
  });

  it('moves a section with the screen reader action', async () => {
    const app = await launchBuilder('template');

    fireEvent(screen.getByLabelText('Reorder Summary, position 1 of 7'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

    expect((await app.readCv()).sectionOrder.slice(0, 2)).toEqual(['experience', 'summary']);
  });

  it('keeps the order when a drag ends after its list has changed', async () => {
    const app = await launchBuilder('template');
    const { sectionOrder } = await app.readCv();

    fireEvent(screen.getByLabelText(/^Reorder Summary/), 'dragEnd', { from: -1, to: -1 });
    await advanceTime();

    expect((await app.readCv()).sectionOrder).toEqual(sectionOrder);
  });

  it('renders nothing outside the field on a keystroke', async () => {
    await launchBuilder('experience');
    await pressButton(/^Edit Support Lead/);

    const { insideFieldCount, outsideFieldCount } = countKeystrokeRenders('Point 2');

    expect(insideFieldCount).toBeGreaterThan(0);
    expect(outsideFieldCount).toBe(0);
  });

  it('gives a student guidance for having no jobs', async () => {
    await launchBuilder('experience', EMPTY_CV, { profile: { stage: 'student' } });

    expect(screen.getByText(/^No jobs yet\? Volunteering/)).toBeOnTheScreen();
  });

  it('says when the CV no longer exists', async () => {
    const app = await createTestApp();

    await app.launch('/cv/builder/deleted');

    expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failOneEdit() {
    const app = await launchBuilder('summary');
    await app.database.run('ALTER TABLE cv_sections RENAME TO unavailable');
    await fillField('Your summary', 'Typed during the failure.');
    await app.database.run('ALTER TABLE unavailable RENAME TO cv_sections');
    return app;
  }

  it('is shown', async () => {
    await failOneEdit();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is written by the retry', async () => {
    const app = await failOneEdit();

    await pressButton('Try again');

    expect((await app.readCv()).content.summary).toBe('Typed during the failure.');
  });
});
