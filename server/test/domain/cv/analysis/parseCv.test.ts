import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import { layOutText, parseCvBody } from '../../../support/cv/positionedText.js';

const JOB =
  '*Staff Nurse\tMar 2021 – Present\nEastfield Hospital\n• Cared for twelve patients a shift.';
const listTexts = (items) => items.map((item) => item.text);

describe('parseCv: layout', () => {
  it('keeps a sidebar of skills out of the job bullets', () => {
    const main = layOutText(`# Experience\n${JOB}\n• Trained four students.`, { left: 220 });
    const sidebar = layOutText('# Skills\nTriage\nWound care\nVenepuncture\nSafeguarding');

    const { content } = parseCv([[...main, ...sidebar]]);

    expect(listTexts(content.experience[0].bullets)).toEqual([
      'Cared for twelve patients a shift.',
      'Trained four students.',
    ]);
    expect(listTexts(content.skills)).toEqual([
      'Triage',
      'Wound care',
      'Venepuncture',
      'Safeguarding',
    ]);
  });

  it('continues the main column on the next page', () => {
    const firstPage = [
      ...layOutText('# Skills\nTriage\nSafeguarding'),
      ...layOutText(`# Experience\n${JOB}`, { left: 220 }),
    ];
    const secondPage = layOutText('• Trained four students.', { left: 220 });

    const { content } = parseCv([firstPage, secondPage]);

    expect(content.experience[0].bullets).toHaveLength(2);
  });

  it('does not read right-aligned dates as a column', () => {
    expect(parseCvBody(`# Experience\n${JOB}\n${JOB}\n${JOB}`).layout.hasColumns).toBe(false);
  });

  it('finds the jobs under a letter-spaced heading and reports the spacing', () => {
    const { content, layout } = parseCvBody(`# E X P E R I E N C E\n${JOB}`);

    expect(content.experience).toMatchObject([{ title: 'Staff Nurse' }]);
    expect(layout.hasLetterSpacing).toBe(true);
  });

  it('reads one job from each of two qualified experience headings', () => {
    const { content } = parseCvBody(
      `# Relevant Experience\n${JOB}\n# Customer Service Experience\n*Cashier, Fabrikam\t2018 – 2020`,
    );

    expect(content.experience.map((job) => job.title)).toEqual(['Staff Nurse', 'Cashier']);
  });

  it('reads a heading that wraps', () => {
    const { content } = parseCvBody(
      `# Experience\n${JOB}\n# Professional\n# Development\nFirst Aid`,
    );

    expect(content.certifications).toMatchObject([{ name: 'First Aid' }]);
  });

  it.each(['Employment Details', 'Teaching Posts Held', 'Clinical Rotations'])(
    'knows the heading %s',
    (heading) => {
      expect(parseCvBody(`# ${heading}\n${JOB}`).layout.headings).toEqual([
        { kind: 'experience', heading },
      ]);
    },
  );

  it('removes the hyphen of a word that wraps before its suffix', () => {
    const { content } = parseCvBody(
      '# Summary\nA nurse trained in pain manage-\nment and decision-\nmaking.',
    );

    expect(content.summary).toBe('A nurse trained in pain management and decision-making.');
  });

  it('finds jobs that have no heading', () => {
    expect(parseCvBody(JOB).content.experience).toMatchObject([{ company: 'Eastfield Hospital' }]);
  });

  it('keeps a page number out of the last bullet', () => {
    const { content } = parseCvBody(`# Experience\n${JOB}\nPage 1 of 1`);

    expect(listTexts(content.experience[0].bullets)).toEqual([
      'Cared for twelve patients a shift.',
    ]);
  });
});

describe('parseCv: glyphs', () => {
  it('removes icons beside contact details', () => {
    const { content } = parseCv([
      layOutText('# Amara Okafor\n\uF0E0 amara@example.com \uF095 07700 900123'),
    ]);

    expect(content.contact).toMatchObject({ email: 'amara@example.com', phone: '07700 900123' });
  });

  it('removes an icon that extracts as its name', () => {
    const [name, website] = layOutText('# Amara Okafor\nexample.com', { left: 62 });
    const icon = { ...website, text: 'HOUSE-CHIMNEY', left: 52, right: 62, fontId: 'icons' };

    expect(listTexts(parseCv([[name, icon, website]]).content.contact.links)).toEqual([
      'example.com',
    ]);
  });

  it.each([
    ['Veri\0ed o\0ine work\0ow e\0ciency', 'Verified offline workflow efficiency'],
    ['Veri\uFB01ed o\uFB04ine', 'Verified offline'],
    ['S\uF765\uF76E\uF769\uF76F\uF772 Nurse', 'Senior Nurse'],
    ['M¨uller of Bo˘gazi¸ci', 'Müller of Boğaziçi'],
    ['O´Neill', 'O´Neill'],
  ])('restores the letters of %j', (extractedText, expectedText) => {
    expect(parseCvBody(`# Summary\n${extractedText}`).content.summary).toBe(expectedText);
  });

  it.each(['Иван Петров', '李明', 'Nguyễn Thị Ánh', 'Etta'])('reads the name %s', (name) => {
    expect(parseCv([layOutText(`# ${name}\nme@example.com`)]).content.contact.name).toBe(name);
  });
});

describe('parseCv: jobs', () => {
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
    '• Worked as a Staff Nurse with Eastfield Hospital from 2019 to 2021.',
  ])('reads the header %j', (header) => {
    expect(parseCvBody(`# Experience\n${header}`).content.experience).toMatchObject([
      { title: 'Staff Nurse', company: 'Eastfield Hospital', startDate: '2019', endDate: '2021' },
    ]);
  });

  it('does not give a job without an employer the employer of the job above', () => {
    const { content } = parseCvBody(`# Experience\n${JOB}\n*Freelance Writer\t2018 – 2020`);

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
    ['Sept. 2018 - May 2023', '2018-09', '2023-05'],
    ['03/2021 – current', '2021-03', 'present'],
    ['2020-01 to 2021-11', '2020-01', '2021-11'],
    ['Jun – Aug 2022', '2022-06', '2022-08'],
    ['2017–19', '2017', '2019'],
    ['Jan ’19 — Dec ’20', '2019-01', '2020-12'],
    ['Jan 15 - Sep 16', '2015-01', '2016-09'],
    ['since January 2016', '2016-01', 'present'],
    ['Summer 2021', '2021', '2021'],
    ['Summers 2021, 2022', '2021', '2022'],
    ['M A Y 2 0 1 7 — J U N E 2 0 2 0', '2017-05', '2020-06'],
  ])('reads the dates %j', (dates, startDate, endDate) => {
    const { content } = parseCvBody(`# Experience\n*Cashier, Fabrikam\t${dates}`);

    expect(content.experience).toMatchObject([{ startDate, endDate }]);
  });
});

describe('parseCv: lists', () => {
  it('tells spoken languages from programming languages under Skills', () => {
    const { content } = parseCvBody(
      '# Skills\nLanguages: Python, C++\nLanguages: English (Native), French',
    );

    expect(listTexts(content.skills)).toEqual(['Python', 'C++']);
    expect(content.languages).toMatchObject([
      { name: 'English', proficiency: 'Native' },
      { name: 'French', proficiency: '' },
    ]);
  });

  it('returns a section that has no field as unassigned text', () => {
    const { unassignedText } = parseCvBody(`# Experience\n${JOB}\n# Interests\nFell running`);

    expect(listTexts(unassignedText)).toEqual(['Interests', 'Fell running']);
  });
});
