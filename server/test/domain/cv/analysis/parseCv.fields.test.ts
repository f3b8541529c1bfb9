import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import { layOutText, parseCvBody } from '../../../support/cv/positionedText.js';

const parseContact = (text: string) => parseCv([layOutText(text)]).content.contact;

/** Parses an Experience section whose columns of text start at the given x coordinates. */
function parseColumns(textByLeft: Record<number, string>) {
  const runs = Object.entries(textByLeft).flatMap(([left, text]) =>
    layOutText(text, { left: Number(left), top: 110 }),
  );
  return parseCv([[...layOutText('# Amara Okafor\namara@example.com\n# Experience'), ...runs]])
    .content;
}

describe('parseCv: contact', () => {
  it('reads a two-line name whose second line the email address spells out', () => {
    expect(parseContact('# Siobhán\n# O’Neill\ns.oneill@example.com').name).toBe('Siobhán O’Neill');
  });

  it.each([
    ['Ripon ♦ 07700 900123 ♦ amara@example.com', 'Ripon'],
    ['Ripon, 07700 900123, amara@example.com', 'Ripon'],
    ['Ikeja, Lagos\namara@example.com', 'Ikeja, Lagos'],
    ['14 Elm Road, Ripon HG4 1AB\namara@example.com', '14 Elm Road, Ripon HG4 1AB'],
    ['Date of birth: 12/03/1992 | amara@example.com | LinkedIn', ''],
  ])('reads the location in %j', (text, location) => {
    expect(parseContact(`# Amara Okafor\n${text}`).location).toBe(location);
  });

  it.each(['Address:\tRipon', 'Geelong VIC 3220'])('does not take %j for the headline', (text) => {
    expect(parseContact(`# Amara Okafor\n${text}`).headline).toBe('');
  });
});

describe('parseCv: entries in columns', () => {
  it('reads a table with named columns and wrapped cells', () => {
    const { experience } = parseColumns({
      50: '*Period\n2019 – 2021\n\n2017 – 2019',
      150: '*Employer\nEastfield Royal\nInfirmary\nWillow Court',
      270: '*Position\nStaff Nurse\n\nCarer',
      390: '*Duties\nCared for twelve\npatients a shift\nServed meals',
    });

    expect(experience).toMatchObject([
      {
        title: 'Staff Nurse',
        company: 'Eastfield Royal Infirmary',
        bullets: [{ text: 'Cared for twelve patients a shift' }],
      },
      { title: 'Carer', company: 'Willow Court', bullets: [{ text: 'Served meals' }] },
    ]);
  });

  it('joins a date range that wraps over three lines close to the title', () => {
    const { experience } = parseColumns({
      50: 'March 2017 -\nDecember\n2020',
      116: '*Staff Nurse\nEastfield Hospital\n• Cared for twelve patients a shift.',
    });

    expect(experience).toMatchObject([
      { title: 'Staff Nurse', startDate: '2017-03', endDate: '2020-12' },
    ]);
  });

  it('keeps the bullets below a line that has a date on the left and a town on the right', () => {
    const { content } = parseCvBody(
      '# Experience\n*Staff Nurse\tEastfield\n2019 – 2021\tRipon\n• Ran the ward.',
    );

    expect(content.experience).toMatchObject([
      { company: 'Eastfield', bullets: [{ text: 'Ran the ward.' }] },
    ]);
  });

  it('does not take a date with a town just after it for a rail', () => {
    const { experience } = parseColumns({
      50: '*Nurse\nEastfield\n2019 – 2021\n• Cared for twelve patients a shift.\n*Carer\nWillow Court\n2017 – 2019',
      130: '\n\nLeeds\n\n\n\nYork',
    });

    expect(experience.map((job) => job.company)).toEqual(['Eastfield', 'Willow Court']);
  });

  it('keeps each labelled value whole and the label of the duties out of the bullets', () => {
    const { experience } = parseColumns({
      50: '*Employer:\n*Position:\n*Dates:\n*Duties:\n• Ran the ward.',
      150: 'Eastfield\nCharge Nurse, Cardiology\n2019 – 2021',
    });

    expect(experience).toMatchObject([
      {
        title: 'Charge Nurse, Cardiology',
        company: 'Eastfield',
        bullets: [{ text: 'Ran the ward.' }],
      },
    ]);
  });
});

describe('parseCv: names outside the vocabulary', () => {
  it('separates towns when every employer is followed by one', () => {
    const { content } = parseCvBody(
      '# Experience\n*Nurse\t2019 – 2021\nEastfield, Ripon\n*Carer\t2017 – 2019\nWillow Court, Corby',
    );

    expect(content.experience.map((job) => job.location)).toEqual(['Ripon', 'Corby']);
  });

  it('keeps a comma in an employer when another employer has no town', () => {
    const { content } = parseCvBody(
      '# Experience\n*Nurse\t2019 – 2021\nSmith, Jones\n*Carer\t2017 – 2019\nWillow Court',
    );

    expect(content.experience[0].company).toBe('Smith, Jones');
  });

  it('takes the name that ends like an occupation for the title', () => {
    const { content } = parseCvBody('# Experience\n*Fabrikam\t2019 – 2021\nKey Holder');

    expect(content.experience).toMatchObject([{ title: 'Key Holder', company: 'Fabrikam' }]);
  });

  it('keeps a degree class with the qualification', () => {
    const { content } = parseCvBody('# Education\nBA History, 2:1, University of Leicester, 2018');

    expect(content.education).toMatchObject([
      { qualification: 'BA History, 2:1', institution: 'University of Leicester' },
    ]);
  });
});
