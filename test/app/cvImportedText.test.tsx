import { screen } from '@testing-library/react-native';

import { launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvContent, buildJob, buildTextItems } from '@test/support/cv/sampleCvs';
import { pressButton } from '@test/support/testApp';

describe('imported text without a section', () => {
  const IMPORTED_CV = {
    content: buildCvContent({ experience: [buildJob({ bullets: [] })] }),
    unassignedText: buildTextItems('text', ['Employee of the year']),
  };

  it('becomes a bullet of the chosen job', async () => {
    const app = await launchBuilder('contact', IMPORTED_CV);
    await pressButton('Place');

    await pressButton(/^Product Manager · Northwind/);

    expect(await app.readCv()).toMatchObject({
      content: { experience: [{ bullets: [{ text: 'Employee of the year' }] }] },
      unassignedText: [],
    });
  });

  it('can be discarded', async () => {
    const app = await launchBuilder('contact', IMPORTED_CV);
    await pressButton('Place');

    await pressButton('Discard');

    expect((await app.readCv()).unassignedText).toEqual([]);
  });

  it('is reported in Preview as missing from the PDF', async () => {
    await launchBuilder('preview', { unassignedText: IMPORTED_CV.unassignedText });

    expect(screen.getByText('Some imported text is not in the PDF')).toBeOnTheScreen();
    expect(screen.queryByText('Ready to export')).toBeNull();
  });

  describe('in several pieces', () => {
    const unassignedText = buildTextItems('text', [
      'Talks:\nPricing\nChurn\nTrust\nHiring',
      'Born in 1992\nFull driving licence',
    ]);

    async function launchSheet() {
      const app = await launchBuilder('contact', { ...IMPORTED_CV, unassignedText });
      await pressButton('Place');
      return app;
    }

    it('turns a section into a project named after its heading', async () => {
      const app = await launchSheet();

      await pressButton(/^Projects, As a new entry/);

      expect((await app.readCv()).content.projects).toMatchObject([
        {
          name: 'Talks',
          bullets: [{ text: 'Pricing' }, { text: 'Churn' }, { text: 'Trust' }, { text: 'Hiring' }],
        },
      ]);
    });

    it('does not turn the heading of a section into a skill', async () => {
      const app = await launchSheet();

      await pressButton(/^Skills, Split/);

      expect((await app.readCv()).content.skills.map(({ text }) => text)).toEqual([
        'Pricing',
        'Churn',
        'Trust',
        'Hiring',
      ]);
    });

    it('offers no project for lines that have no heading', async () => {
      await launchSheet();

      await pressButton('Skip');

      expect(screen.queryByText(/^As a new entry/)).toBeNull();
    });

    it('expands a long section', async () => {
      await launchSheet();

      await pressButton('Show 1 more line');

      expect(screen.getByText(/Hiring/)).toBeOnTheScreen();
    });

    it('keeps a skipped piece and acts on the next one', async () => {
      const app = await launchSheet();

      await pressButton('Skip');
      await pressButton('Discard');

      expect((await app.readCv()).unassignedText).toEqual([unassignedText[0]]);
    });

    it('returns to the first piece after the last is skipped', async () => {
      await launchSheet();
      await pressButton('Skip');

      await pressButton('Skip');

      expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });

    it('discards all pieces at once', async () => {
      const app = await launchSheet();

      await pressButton('Discard all');

      expect((await app.readCv()).unassignedText).toEqual([]);
    });

    it('restores all discarded pieces on Undo', async () => {
      const app = await launchSheet();
      await pressButton('Discard all');

      await pressButton('Undo');

      expect((await app.readCv()).unassignedText).toEqual(unassignedText);
    });
  });
});
