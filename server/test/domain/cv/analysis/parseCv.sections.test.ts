import { describe, expect, it } from 'vitest';

import {
  JOB_TEXT,
  listTexts,
  parseColumns,
  parseCvBody,
} from '../../../support/cv/positionedText.js';

describe('parseCv: education', () => {
  it('keeps a degree class with the qualification', () => {
    const { content } = parseCvBody('# Education\nBA History, 2:1, University of Leicester, 2018');

    expect(content.education).toMatchObject([
      { qualification: 'BA History, 2:1', institution: 'University of Leicester' },
    ]);
  });

  it.each([
    'B.Com from Pune University in 2017',
    '*B.Com, Pune University\t2017\nGPA 3.8',
    '*B.Com\nPune University\tExpected Graduation: 2017',
    '• Passed B.Com from Pune University with first class marks in the year 2017.',
    '*Pune University\t2017\n• B.Com',
  ])('reads the entry %j', (text) => {
    expect(parseCvBody(`# Education\n${text}`).content.education).toMatchObject([
      { qualification: 'B.Com', institution: 'Pune University', endDate: '2017' },
    ]);
  });

  it('recognises a school that is named in another European language', () => {
    const { content } = parseCvBody('# Education\n*Lycée Rabelais\t2015\nCAP Cuisine');

    expect(content.education).toMatchObject([
      { qualification: 'CAP Cuisine', institution: 'Lycée Rabelais' },
    ]);
  });

  it('reads a table of examinations whose column names wrap', () => {
    const { education } = parseColumns('Education', {
      50: '*Examination\n\nB.Com',
      170: '*Board / University\n\nPune University',
      330: '*Year of\n*Passing\n2017',
    });

    expect(education).toMatchObject([
      { qualification: 'B.Com', institution: 'Pune University', endDate: '2017' },
    ]);
  });
});

describe('parseCv: lists', () => {
  it('distinguishes spoken languages from programming languages under Skills', () => {
    const { content } = parseCvBody(
      '# Skills\nLanguages: Python, C++\nLanguages: English (Native), French',
    );

    expect(listTexts(content.skills)).toEqual(['Python', 'C++']);
    expect(content.languages).toMatchObject([
      { name: 'English', proficiency: 'Native' },
      { name: 'French', proficiency: '' },
    ]);
  });

  it('returns a section that has no field as one unassigned text', () => {
    const { unassignedText } = parseCvBody(`# Experience\n${JOB_TEXT}\n# Interests\nFell running`);

    expect(listTexts(unassignedText)).toEqual(['Interests:\nFell running']);
  });

  it('keeps unknown sections apart in the unassigned text', () => {
    const { unassignedText } = parseCvBody(
      `# Experience\n${JOB_TEXT}\n# Interests\n• Running\n• Choir\n# Awards\nNurse of the year`,
    );

    expect(listTexts(unassignedText)).toEqual([
      'Interests:\nRunning\nChoir',
      'Awards:\nNurse of the year',
    ]);
  });

  it('divides a very long unknown section between its paragraphs', () => {
    const item = '• Spoke about wound care at the yearly meeting of the ward sisters.';

    const { unassignedText } = parseCvBody(
      `# Experience\n${JOB_TEXT}\n# Awards${`\n${item}`.repeat(50)}`,
    );

    expect(listTexts(unassignedText).map((text) => text.slice(0, 6))).toEqual(['Awards', 'Spoke ']);
  });

  it('groups the category labels of the skills into one unassigned text', () => {
    const { unassignedText } = parseCvBody(
      '# Skills\nClinical: Triage, Suturing\nSystems: Cerner, Epic',
    );

    expect(listTexts(unassignedText)).toEqual(['Clinical\nSystems']);
  });

  it('does not read the category above a list as a skill', () => {
    const { content } = parseCvBody('# Skills\n*Clinical\nTriage, Suturing, Wound care');

    expect(listTexts(content.skills)).toEqual(['Triage', 'Suturing', 'Wound care']);
  });
});
