import { describe, expect, it } from 'vitest';

import {
  JOB_TEXT,
  listTexts,
  parseColumns,
  parseCvBody,
} from '../../../support/cv/positionedText.js';

describe('parseCv: job headers', () => {
  it.each([
    '*Staff Nurse\nEastfield Hospital\n2019 – 2021',
    '*Eastfield Hospital\t2019 – 2021\nStaff Nurse',
    '2019 – 2021\n*Staff Nurse at Eastfield Hospital',
    '*Staff Nurse, Eastfield Hospital, Leeds\t2019 – 2021',
    '*Eastfield Hospital | Staff Nurse | 2019 – 2021',
    '• Staff Nurse – Eastfield Hospital (2019–2021)',
    '• Eastfield Hospital\tLeeds\nStaff Nurse\t2019 – 2021',
    '*Staff Nurse, Eastfield Hospital, Leeds.\t2019 – 2021',
    'Clinical\n2019–2021 Staff Nurse, Eastfield Hospital, Leeds.',
    'Employer: Eastfield Hospital\nPosition: Staff Nurse\nDates: 2019 to 2021',
    '*Staff Nurse\nEastfield Hospital [ 2019 – 2021 ]',
    '*Eastfield Hospital ~ Leeds ~ 2019 – 2021\nStaff Nurse',
    '*Staff Nurse\nEastfield Hospital-Boston, MA\n2019 to 2021',
    '*Eastfield Hospital\tRipon\nA large hospital that serves the whole county.\n*Staff Nurse\t2019 – 2021',
    '*Staff Nurse\t2019 – 2021\nEastfield Hospital, Dayton, Ohio',
    '*Staff Nurse; Eastfield Hospital; Leeds; 2019 – 2021',
    '*Staff Nurse\t2019 – 2021\nEastfield Hospital // Leeds',
    '*Eastfield Hospital, Leeds, UK — Staff Nurse\n2019 – 2021',
    'Organization\t: Eastfield Hospital\nDesignation\t: Staff Nurse\nDuration\t: 2019 – 2021',
    '• Worked as a Staff Nurse with Eastfield Hospital from 2019 to 2021.',
  ])('reads the header %j', (header) => {
    expect(parseCvBody(`# Experience\n${header}`).content.experience).toMatchObject([
      { title: 'Staff Nurse', company: 'Eastfield Hospital', startDate: '2019', endDate: '2021' },
    ]);
  });

  it('does not give a job without an employer the employer of the job above', () => {
    const { content } = parseCvBody(`# Experience\n${JOB_TEXT}\n*Freelance Writer\t2018 – 2020`);

    expect(content.experience[1]).toMatchObject({ title: 'Freelance Writer', company: '' });
  });

  it('gives several roles the employer named above them', () => {
    const { content } = parseCvBody(
      '# Experience\n*Contoso\nLead, Payments\t2021 – 2023\n• Ran the team.\nAgent, Billing\t2019 – 2021\n• Answered the calls.',
    );

    expect(content.experience).toMatchObject([
      { title: 'Lead, Payments', company: 'Contoso' },
      { title: 'Agent, Billing', company: 'Contoso' },
    ]);
  });

  it.each([
    ['touches the title', 105],
    ['follows the title after one space', 108],
  ])('separates an employer in another font that %s', (_description, left) => {
    const { experience } = parseColumns('Experience', {
      50: '*Staff Nurse\n2019 – 2021',
      [left]: 'Eastfield',
    });

    expect(experience).toMatchObject([{ title: 'Staff Nurse', company: 'Eastfield' }]);
  });

  it('separates an employer that follows the title after a run of spaces', () => {
    const { experience } = parseColumns('Experience', {
      50: 'Staff Nurse\n2019 – 2021',
      113: 'Eastfield',
    });

    expect(experience).toMatchObject([{ title: 'Staff Nurse', company: 'Eastfield' }]);
  });

  it('does not read a short employer, a dash and a town as one location', () => {
    const { content } = parseCvBody('# Experience\n*Cashier\t2019 – 2021\nFabrikam - Salem, MA');

    expect(content.experience).toMatchObject([{ company: 'Fabrikam', location: 'Salem, MA' }]);
  });

  it('reads a short name before a country as the employer', () => {
    const { content } = parseCvBody('# Experience\n*Cashier\t2019 – 2021\nFabrikam, Germany');

    expect(content.experience).toMatchObject([{ company: 'Fabrikam', location: 'Germany' }]);
  });

  it('keeps the type of employment with the title', () => {
    const { content } = parseCvBody('# Experience\n*Cashier (Part-time)\t2019 – 2021');

    expect(content.experience).toMatchObject([{ title: 'Cashier (Part-time)', company: '' }]);
  });

  it('keeps a widely spaced title in the font of the employer in its job', () => {
    const { content } = parseCvBody(
      '# Experience\n*Fabrikam\t2019 – 2021\n\n*Cashier, Online Orders\n• Ran the till.\n*Contoso\t2017 – 2019\n\n*Cleaner\n• Swept the yard.',
    );

    expect(content.experience).toMatchObject([
      { title: 'Cashier, Online Orders', company: 'Fabrikam' },
      { title: 'Cleaner', company: 'Contoso' },
    ]);
  });

  it('keeps a phrase that introduces the duties out of the bullets', () => {
    const { content } = parseCvBody(
      '# Experience\n*Cashier, Fabrikam\t2019\nMy main duties included:\n• Ran the till.',
    );

    expect(listTexts(content.experience[0].bullets)).toEqual(['Ran the till.']);
  });
});

describe('parseCv: job dates', () => {
  it.each([
    ['Sept. 2018 - May 2023', '2018-09', '2023-05'],
    ['03/2021 – current', '2021-03', 'present'],
    ['2020-01 to 2021-11', '2020-01', '2021-11'],
    ['Jun – Aug 2022', '2022-06', '2022-08'],
    ['2017–19', '2017', '2019'],
    ['Jan ’19 — Dec ’20', '2019-01', '2020-12'],
    ['Jan 15 - Sep 16', '2015-01', '2016-09'],
    ['since January 2016', '2016-01', 'present'],
    ['04-2019 to 11-2020', '2019-04', '2020-11'],
    ['Aug-21 to May-24', '2021-08', '2024-05'],
    ['2022-01', '2022-01', '2022-01'],
    ['2021 –', '2021', 'present'],
    ['Summer 2021', '2021', '2021'],
    ['Summers 2021, 2022', '2021', '2022'],
    ['M A Y 2 0 1 7 — J U N E 2 0 2 0', '2017-05', '2020-06'],
  ])('reads the dates %j', (dates, startDate, endDate) => {
    const { content } = parseCvBody(`# Experience\n*Cashier, Fabrikam\t${dates}`);

    expect(content.experience).toMatchObject([{ startDate, endDate }]);
  });

  it('joins a date range that wraps over three lines close to the title', () => {
    const { experience } = parseColumns('Experience', {
      50: 'March 2017 -\nDecember\n2020',
      116: '*Staff Nurse\nEastfield Hospital\n• Cared for twelve patients a shift.',
    });

    expect(experience).toMatchObject([
      { title: 'Staff Nurse', startDate: '2017-03', endDate: '2020-12' },
    ]);
  });

  it('joins a date range that wraps at the end of the employer line', () => {
    const { content } = parseCvBody(
      '# Experience\n*Staff Nurse\nEastfield Hospital | July 2017 to\nMay 2021',
    );

    expect(content.experience).toMatchObject([{ startDate: '2017-07', endDate: '2021-05' }]);
  });
});

describe('parseCv: jobs in columns', () => {
  it('reads a table with named columns and wrapped cells', () => {
    const { experience } = parseColumns('Experience', {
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

  it('keeps the bullets below a line that has a date on the left and a town on the right', () => {
    const { content } = parseCvBody(
      '# Experience\n*Staff Nurse\tEastfield\n2019 – 2021\tRipon\n• Ran the ward.',
    );

    expect(content.experience).toMatchObject([
      { company: 'Eastfield', bullets: [{ text: 'Ran the ward.' }] },
    ]);
  });

  it('does not take a date with a town just after it for a column of dates', () => {
    const { experience } = parseColumns('Experience', {
      50: '*Nurse\nEastfield\n2019 – 2021\n• Cared for twelve patients a shift.\n*Carer\nWillow Court\n2017 – 2019',
      130: '\n\nLeeds\n\n\n\nYork',
    });

    expect(experience.map((job) => job.company)).toEqual(['Eastfield', 'Willow Court']);
  });

  it('keeps each labelled value whole and the label of the duties out of the bullets', () => {
    const { experience } = parseColumns('Experience', {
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

  it('keeps a short statement that lies below a date on the left', () => {
    const { experience } = parseColumns('Experience', {
      50: '2019 – 2021\n\nCared for twelve patients a shift on a surgical ward.\nRan the clinic.',
      150: '*Staff Nurse\nEastfield',
    });

    expect(experience[0].bullets).toHaveLength(2);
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

  it.each([
    ['the employer is followed by its town', '*Fabrikam, Leeds\t2019 – 2021\nRoustabout'],
    ['the title is followed by "at"', '*Roustabout at Fabrikam\n2019 – 2021 | Ripon'],
    ['the title follows "as"', '• Worked at Fabrikam as a Roustabout from 2019 to 2021.'],
    [
      'the employer has a description',
      '*Fabrikam\t2019 – 2021\nA large firm that drills for gas.\n*Roustabout\n• Rigged the pumps.',
    ],
  ])('finds the title when %s', (_description, text) => {
    expect(parseCvBody(`# Experience\n${text}`).content.experience).toMatchObject([
      { title: 'Roustabout', company: 'Fabrikam' },
    ]);
  });

  it.each([
    ['Roustabout', 'Baker Hughes', '*Roustabout\t2019 – 2021\nBaker Hughes'],
    ['Travel Agent', 'Thomas Cook', '*Thomas Cook\t2019 – 2021\nTravel Agent'],
    ['Customer Service', 'Unilever', '*Unilever\t2019 – 2021\nCustomer Service'],
    ['Front of House', 'The Ivy', '*The Ivy\t2019 – 2021\nFront of House'],
    ['Notary', 'National Guard', '*Notary at National Guard\t2019 – 2021'],
  ])('does not swap the title %j and the employer %j', (title, company, header) => {
    expect(parseCvBody(`# Experience\n${header}`).content.experience).toMatchObject([
      { title, company },
    ]);
  });

  it('orders an entry as the others when its employer contains a title word', () => {
    const { content } = parseCvBody(
      '# Experience\n*Head Start\t2019 – 2021\nRoustabout\n• Rigged the pumps.\n*Fabrikam\t2017 – 2019\nWelder',
    );

    expect(content.experience[0]).toMatchObject({ title: 'Roustabout', company: 'Head Start' });
  });
});
