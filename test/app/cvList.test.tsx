import { fireEvent, screen } from '@testing-library/react-native';

import { findCvVersion, insertCvVersion, listCvVersions } from '@/db/cv/cvVersionRepository';
import { CvLimitError } from '@/domain/cv/cvVersion';
import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  selectOption,
} from '@test/support/testApp';

const TWENTY_NAMES = Array.from({ length: 20 }, (_, index) => `Version ${index + 1}`);

async function launchList(names: string[], appOptions = {}) {
  const app = await createTestApp(appOptions);
  for (const name of names) {
    await insertCvVersion(app.database, buildCvVersion({ name, content: TYPICAL_CV_CONTENT }));
  }
  await app.launch('/cvs');
  return {
    ...app,
    readNames: async () => (await listCvVersions(app.database)).map((cv) => cv.name).sort(),
    async readCv(name: string) {
      const summary = (await listCvVersions(app.database)).find((cv) => cv.name === name);
      return findCvVersion(app.database, summary.id);
    },
  };
}

describe('the CV list', () => {
  it('invites a user without CVs to create one', async () => {
    await launchList([]);

    expect(await screen.findByText('Create your first CV')).toBeOnTheScreen();
  });

  it("shows each version's role, template and last edit", async () => {
    await launchList(['General']);

    expect(
      await screen.findByLabelText('General, Product Manager, Modern · Edited today'),
    ).toBeOnTheScreen();
  });

  it('shows an edit after returning from the builder', async () => {
    await launchList(['General']);
    await pressButton(/^General,/);
    await pressButton(/^All steps/);
    await pressButton(/^Template,/);
    await selectOption(/^Classic/);

    await pressButton('Back');

    expect(await screen.findByText('Classic · Edited today')).toBeOnTheScreen();
  });

  it('offers a retry when the list cannot be read', async () => {
    const app = await createTestApp();
    await app.database.run('DROP TABLE cv_versions');

    await app.launch('/cvs');

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
  });
});

describe('creating a CV', () => {
  it('starts Contact from the profile', async () => {
    await launchList([]);
    await pressButton('Create a CV');

    await pressButton('Start writing');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Amara');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('amara@example.com');
  });

  it('puts education before experience for a student', async () => {
    const app = await launchList([], { profile: { stage: 'student' } });
    await pressButton('Create a CV');

    await pressButton('Start writing');

    expect((await app.readCv('My CV')).sectionOrder.slice(0, 2)).toEqual(['summary', 'education']);
  });

  it('is disabled at 20 versions, with the reason', async () => {
    await launchList(TWENTY_NAMES);

    expect(
      await screen.findByText('You can keep 20 CVs. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New CV' })).toBeDisabled();
  });

  it('is refused by the repository at 20 versions', async () => {
    const app = await launchList(TWENTY_NAMES);

    await expect(insertCvVersion(app.database, buildCvVersion())).rejects.toThrow(CvLimitError);
  });
});

describe('the actions of a version', () => {
  it('duplicates the content under a new name', async () => {
    const app = await launchList(['General']);
    await pressButton('Actions for General');

    await pressButton('Duplicate');

    expect((await app.readCv('General copy')).content).toEqual(TYPICAL_CV_CONTENT);
  });

  it('lets a rename change only the case of the name', async () => {
    const app = await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton('Rename');

    await fillField('CV name', ' GENERAL ');
    await pressButton('Save');

    expect(await app.readNames()).toEqual(['GENERAL']);
  });

  it('renames on the return key', async () => {
    const app = await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton('Rename');
    await fillField('CV name', 'Fintech');

    fireEvent(screen.getByLabelText('CV name'), 'submitEditing');
    await advanceTime();

    expect(await app.readNames()).toEqual(['Fintech']);
  });

  it('stores the job description with a tailored copy', async () => {
    const app = await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton(/^Tailor for a job/);

    await fillField('Job advert', 'Must know SQL.');
    await pressButton('Create tailored copy');

    expect((await app.readCv('General tailored')).jobDescription).toBe('Must know SQL.');
    expect((await app.readCv('General')).jobDescription).toBe('');
  });

  it('keeps a pasted job description when the user cancels a dismissal', async () => {
    await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton(/^Tailor for a job/);
    await fillField('Job advert', 'Must know SQL.');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Must know SQL.')).toBeOnTheScreen();
  });

  it('closes the sheet once the user discards the changes', async () => {
    await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton(/^Tailor for a job/);
    await fillField('Job advert', 'Must know SQL.');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('opens interview setup with the version selected', async () => {
    await launchList(['General']);
    await pressButton('Actions for General');

    await pressButton(/^Practise an interview/);

    expect(await screen.findByText('CV added')).toBeOnTheScreen();
  });

  it('refuses a job description over 12,000 characters', async () => {
    await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton('Role and job advert');

    await fillField('Job advert (optional)', 'x'.repeat(12_001));
    await pressButton('Save');

    expect(screen.getByText(/^Use up to 12,000 characters/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete CV', []],
    ['Cancel', ['General']],
  ])('asks before deleting, and honours "%s"', async (buttonName, expectedNames) => {
    const app = await launchList(['General']);
    await pressButton('Actions for General');
    await pressButton('Delete');

    await pressButton(buttonName);

    expect(await app.readNames()).toEqual(expectedNames);
  });
});
