import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import { cvContentSchema } from '../../../../src/schemas/cvContent.js';

const PROPERTY_OPTIONS = { seed: 20_260_110, numRuns: 250 };

const HEADINGS = [
  'Summary',
  'Experience',
  'Education',
  'Skills',
  'Projects',
  'Certifications',
  'Languages',
  'Awards',
  'Contact',
];
const DATES = [
  'Mar 2021 – Present',
  '2019',
  '2018 –',
  'Leeds, UK',
  'amara@example.com',
  '07700 900123',
];
/** Each `X` becomes a word that occurs nowhere else in the document. */
const TEMPLATES = [
  'X',
  '• X',
  'X Nurse, X Ltd',
  'X | X | X | X',
  'X at X (2019 – 2021)',
  'X: X, X',
  'X (X)',
  '- Led the X team through a year of X change.',
  'BSc X, University of X',
  'example.com/X',
  `X ${'long '.repeat(700)}X`,
];

function buildPagesArbitrary(textArbitrary, coordinateArbitrary) {
  const runArbitrary = fc
    .record({
      text: textArbitrary,
      left: fc.oneof(fc.constantFrom(50, 62, 220, 450), coordinateArbitrary),
      gap: fc.oneof(fc.constantFrom(0, 13, 13, 22), coordinateArbitrary),
      fontSize: fc.constantFrom(8, 10, 10, 14, 24),
      fontId: fc.constantFrom('regular', 'bold'),
    })
    .map((run) => ({ ...run, right: run.left + Math.min(run.text.length * 5, 480) }));
  const pageArbitrary = fc.array(runArbitrary, { maxLength: 50, size: 'max' }).map((runs) => {
    let baseline = 0;
    return runs.map(({ gap, ...run }) => ({ ...run, baseline: (baseline += gap) }));
  });
  return fc.array(pageArbitrary, { maxLength: 3 });
}

const cvTextArbitrary = fc.constantFrom(...HEADINGS, ...DATES, ...TEMPLATES, ...TEMPLATES);

describe('parseCv properties', () => {
  it('returns valid content for arbitrary positioned text', () => {
    const pagesArbitrary = buildPagesArbitrary(
      fc.oneof(cvTextArbitrary, fc.string({ unit: 'binary' }), fc.string()),
      fc.double({ min: -1e6, max: 1e6, noNaN: true }),
    );

    fc.assert(
      fc.property(pagesArbitrary, (pages) => {
        expect(cvContentSchema.safeParse(parseCv(pages).content).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts every word of every line in a field, a heading or the unassigned text', () => {
    fc.assert(
      fc.property(
        buildPagesArbitrary(cvTextArbitrary, fc.integer({ min: 0, max: 500 })),
        (templatePages) => {
          const words: string[] = [];
          const createWord = () => {
            const letters = [...String(words.length)].map((digit) => 'bcdfghjklm'[digit]).join('');
            words.push(`Zq${letters}q`);
            return words.at(-1);
          };
          const pages = templatePages.map((runs) =>
            runs.map((run) => ({ ...run, text: run.text.replace(/X/g, createWord) })),
          );

          const { content, unassignedText, layout } = parseCv(pages);

          const output = JSON.stringify([content, unassignedText, layout.headings]);
          expect(words.filter((word) => !output.includes(word))).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
