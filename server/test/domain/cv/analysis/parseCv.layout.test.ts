import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import {
  buildTextRuns,
  JOB_TEXT,
  listTexts,
  parseCvBody,
} from '../../../support/cv/positionedText.js';

describe('parseCv: columns', () => {
  it('keeps a sidebar of skills out of the job bullets', () => {
    const main = buildTextRuns(`# Experience\n${JOB_TEXT}\n• Trained four students.`, {
      left: 220,
    });
    const sidebar = buildTextRuns('# Skills\nTriage\nWound care\nVenepuncture\nSafeguarding');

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
      ...buildTextRuns('# Skills\nTriage\nSafeguarding'),
      ...buildTextRuns(`# Experience\n${JOB_TEXT}`, { left: 220 }),
    ];
    const secondPage = buildTextRuns('• Trained four students.', { left: 220 });

    const { content } = parseCv([firstPage, secondPage]);

    expect(content.experience[0].bullets).toHaveLength(2);
  });

  it('does not read right-aligned dates as a column', () => {
    expect(
      parseCvBody(`# Experience\n${JOB_TEXT}\n${JOB_TEXT}\n${JOB_TEXT}`).layout.hasColumns,
    ).toBe(false);
  });

  it('finds a sidebar when every heading ends with a colon', () => {
    const sidebar = buildTextRuns('# Skills:\nTriage\nWound care');
    const main = buildTextRuns(`# Experience:\n${JOB_TEXT}`, { left: 220 });

    const { content } = parseCv([[...sidebar, ...main]]);

    expect(listTexts(content.skills)).toEqual(['Triage', 'Wound care']);
  });
});

describe('parseCv: headings', () => {
  it('finds the jobs under a letter-spaced heading and reports the spacing', () => {
    const { content, layout } = parseCvBody(`# E X P E R I E N C E\n${JOB_TEXT}`);

    expect(content.experience).toMatchObject([{ title: 'Staff Nurse' }]);
    expect(layout.hasLetterSpacing).toBe(true);
  });

  it('reads one job from each of two qualified experience headings', () => {
    const { content } = parseCvBody(
      `# Relevant Experience\n${JOB_TEXT}\n# Customer Service Experience\n*Cashier, Fabrikam\t2018 – 2020`,
    );

    expect(content.experience.map((job) => job.title)).toEqual(['Staff Nurse', 'Cashier']);
  });

  it('reads a heading that wraps', () => {
    const { content } = parseCvBody(
      `# Experience\n${JOB_TEXT}\n# Professional\n# Development\nFirst Aid`,
    );

    expect(content.certifications).toMatchObject([{ name: 'First Aid' }]);
  });

  it.each([
    'Employment Details',
    'Teaching Posts Held',
    'Clinical Rotations',
    'II. Experience',
    '01 / Experience',
  ])('recognises the heading %s', (heading) => {
    expect(parseCvBody(`# ${heading}\n${JOB_TEXT}`).layout.headings).toEqual([
      { kind: 'experience', heading },
    ]);
  });

  it('finds jobs that have no heading', () => {
    expect(parseCvBody(JOB_TEXT).content.experience).toMatchObject([
      { company: 'Eastfield Hospital' },
    ]);
  });

  it('recognises a heading whose number is in a cell of its own', () => {
    const { layout } = parseCvBody(`# §1\tExperience\n${JOB_TEXT}`);

    expect(layout.headings).toEqual([{ kind: 'experience', heading: '§1 Experience' }]);
  });

  it('recognises a small heading in the style of a small Education heading', () => {
    const { content } = parseCvBody(
      `# Summary\nA nurse.\n# Experience\n${JOB_TEXT}\n# Projects\nWard map\n*EDUCATION\nBSc Nursing\n*SKILLS\nTriage`,
    );

    expect(listTexts(content.skills)).toEqual(['Triage']);
  });

  it('finds every job under an unknown first heading', () => {
    const { content } = parseCvBody(
      `# My Story\n*Key Holder\t2022 – 2023\nFabrikam\n• Opened the shop.\n${JOB_TEXT}\n# Skills\nTriage`,
    );

    expect(content.experience.map((job) => job.title)).toEqual(['Key Holder', 'Staff Nurse']);
  });
});

describe('parseCv: wrapped lines', () => {
  /** Returns the text of a bullet whose later lines hang under its first. */
  function parseWrappedBullet(text: string): string {
    const [firstLine, ...otherLines] = text.split('\n');
    const runs = [
      ...buildTextRuns(`# Experience\n*Staff Nurse, Eastfield\t2021\n• ${firstLine}`),
      ...buildTextRuns(otherLines.join('\n'), { left: 60, top: 92 }),
    ];
    return parseCv([runs]).content.experience[0].bullets[0].text;
  }

  it('removes the hyphen of a word that wraps before its suffix', () => {
    const { content } = parseCvBody(
      '# Summary\nA nurse trained in pain manage-\nment and decision-\nmaking.',
    );

    expect(content.summary).toBe('A nurse trained in pain management and decision-making.');
  });

  it.each([
    ['the joined word occurs elsewhere', 'Led work-\nshops and more workshops.', 'workshops and'],
    ['its stem occurs elsewhere', 'Built a model for language mod-\neling.', 'modeling'],
    ['other words break at syllables', 'Wrote require-\nments and sub-\nmissions.', 'submissions'],
    ['only line ends have U+2010', 'Kept de\u2010\nveloping the on-call rota.', 'developing'],
    ['it is U+2010', 'Trained in pain manage\u2010\nment, wound care and triage.', 'management'],
  ])('removes a line-end hyphen when %s', (_condition, text, expectedText) => {
    expect(parseWrappedBullet(text)).toContain(expectedText);
  });

  it.each([
    ['no word breaks at a syllable', 'Led incident-\nresponse drills.', 'incident-response'],
    [
      'the compound is common',
      'Set require-\nments for cross-\nfunctional teams.',
      'cross-functional',
    ],
    [
      'the compound occurs elsewhere',
      'Set bed-rest require-\nments and bed-\nrest plans.',
      'bed-rest plans',
    ],
    [
      'both parts are words elsewhere',
      'Set ward and round require-\nments for ward-\nround notes.',
      'ward-round',
    ],
    ['only a plural resembles the word', 'Ran servers and server-\nside tools.', 'server-side'],
  ])('keeps a line-end hyphen when %s', (_condition, text, expectedText) => {
    expect(parseWrappedBullet(text)).toContain(expectedText);
  });

  it('keeps the space after a suspended hyphen', () => {
    expect(parseWrappedBullet('Gave pre-\nand post-operative care.')).toContain('pre- and post-');
  });

  it('keeps the space between two words that also form one word', () => {
    expect(parseWrappedBullet('Planned the setup and set\nup the ward.')).toContain('set up the');
  });

  it('joins the lines of a double-spaced bullet', () => {
    const bullet =
      '• Cared for twelve patients a shift on a busy surgical ward, and trained the new students in';
    const runs = [
      ...buildTextRuns(`# Experience\n*Staff Nurse, Eastfield\t2021\n${bullet}`),
      ...buildTextRuns('wound care.', { left: 60, top: 102 }),
    ];

    expect(parseCv([runs]).content.experience[0].bullets).toHaveLength(1);
  });
});

describe('parseCv: boilerplate', () => {
  it('keeps a page number out of the last bullet', () => {
    const { content } = parseCvBody(`# Experience\n${JOB_TEXT}\nPage 1 of 1`);

    expect(listTexts(content.experience[0].bullets)).toEqual([
      'Cared for twelve patients a shift.',
    ]);
  });

  it('keeps a header that repeats on the second page out of the jobs', () => {
    const header = 'Amara Okafor\namara@example.com';
    const pages = [`${header}\n# Experience\n${JOB_TEXT}`, `${header}\n• Trained four students.`];

    const { content } = parseCv(pages.map((text) => buildTextRuns(text)));

    expect(listTexts(content.experience[0].bullets)).toEqual([
      'Cared for twelve patients a shift.',
      'Trained four students.',
    ]);
  });

  it('reports neither page numbers nor a repeated header as unassigned', () => {
    const header = 'Amara Okafor\namara@example.com';
    const pages = [
      `${header}\n# Experience\n${JOB_TEXT}\nPage 1 of 2`,
      `${header}\n• Trained four students.\n2`,
    ];

    expect(parseCv(pages.map((text) => buildTextRuns(text))).unassignedText).toEqual([]);
  });

  it('does not drop a last line in another script whose only digit is the page number', () => {
    const { unassignedText } = parseCvBody('# Summary\nИнженер\nСтаж работы 1 год');

    expect(listTexts(unassignedText)).toEqual(['Стаж работы 1 год']);
  });

  it('keeps the note on references out of the skills', () => {
    const { content } = parseCvBody('# Skills\nTriage\nReferences available on request.');

    expect(listTexts(content.skills)).toEqual(['Triage']);
  });
});

describe('parseCv: glyphs', () => {
  it('removes icons beside contact details', () => {
    const { content } = parseCv([
      buildTextRuns('# Amara Okafor\n\uF0E0 amara@example.com \uF095 07700 900123'),
    ]);

    expect(content.contact).toMatchObject({ email: 'amara@example.com', phone: '07700 900123' });
  });

  it('removes an icon that extracts as its name', () => {
    const [name, website] = buildTextRuns('# Amara Okafor\nexample.com', { left: 62 });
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
});
