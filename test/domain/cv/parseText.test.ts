import { parseBulletInput, parseSkills, splitParagraphs } from '@/domain/cv/parseText';
import { buildTextItems } from '@test/support/cv/sampleCvs';

describe('splitParagraphs', () => {
  it.each([
    '• Triaged patients\r\n• Trained students',
    '\uF0B7\tTriaged patients\n\uF0B7\tTrained students',
    'o\tTriaged patients\no\tTrained students',
    '1. Triaged patients\n2) Trained students',
    '➢ Triaged patients\n\n  - Trained students\n',
    'Triaged patients\nTrained students',
    'Triaged patients\vTrained students',
    'Triaged patients\u2028Trained students',
  ])('finds both items of %j', (text) => {
    expect(splitParagraphs(text)).toEqual(['Triaged patients', 'Trained students']);
  });

  it('joins the wrapped line of a marked item', () => {
    expect(splitParagraphs('• Triaged patients at\nLeeds General\n• Trained students')).toEqual([
      'Triaged patients at Leeds General',
      'Trained students',
    ]);
  });

  it('joins a long line to its lower-case continuation', () => {
    expect(
      splitParagraphs(
        'Registered nurse with eight years of experience in acute\nand critical care.',
      ),
    ).toEqual(['Registered nurse with eight years of experience in acute and critical care.']);
  });

  it('keeps short lower-case lines apart', () => {
    expect(splitParagraphs('ran the till\nstocked shelves')).toEqual([
      'ran the till',
      'stocked shelves',
    ]);
  });

  it('does not take a decimal or a negative number for a marker', () => {
    expect(splitParagraphs('2.5x faster\n-10% waste')).toEqual(['2.5x faster', '-10% waste']);
  });
});

describe('parseBulletInput', () => {
  it.each([
    ['keeps a trailing space during typing', 'Led a ', ['Led a ']],
    ['removes a pasted bullet character', '• Led a team', ['Led a team']],
    ["removes Word's marker from a single line", '\uF0B7\tLed a team', ['Led a team']],
    ['removes a typed hyphen marker', '- Led a team', ['Led a team']],
    ['starts a new bullet on the return key', 'Led a team\n', ['Led a team', '']],
    ['ignores the return key in an empty bullet', '\n', ['']],
    ['adds no empty bullet after a pasted list', '- Led\n- Wrote\n', ['Led', 'Wrote']],
  ])('%s', (_behaviour, text, expectedBullets) => {
    expect(parseBulletInput(text)).toEqual(expectedBullets);
  });
});

describe('parseSkills', () => {
  it.each([
    ['SQL, Python; Figma', ['SQL', 'Python', 'Figma']],
    ['• SQL\r\n- Python\n', ['SQL', 'Python']],
    ['Sheets (pivots, macros), CI/CD', ['Sheets (pivots, macros)', 'CI/CD']],
    ['o\tSQL\tPython', ['SQL', 'Python']],
    ['.NET, Node.js, and Figma.', ['.NET', 'Node.js', 'Figma']],
    ['excel, SQL, sql', ['SQL']],
  ])('parses %j', (text, expectedSkills) => {
    expect(parseSkills(text, buildTextItems('skill', ['Excel']))).toEqual(expectedSkills);
  });
});
