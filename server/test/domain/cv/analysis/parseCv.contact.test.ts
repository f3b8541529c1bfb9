import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import { buildTextRuns, parseCvBody } from '../../../support/cv/positionedText.js';

const parseContact = (text: string) => parseCv([buildTextRuns(text)]).content.contact;

describe('parseCv: name', () => {
  it.each(['Иван Петров', '李明', 'Nguyễn Thị Ánh', 'Etta'])('reads the name %s', (name) => {
    expect(parseCv([buildTextRuns(`# ${name}\nme@example.com`)]).content.contact.name).toBe(name);
  });

  it('reads a two-line name whose second line the email address spells out', () => {
    expect(parseContact('# Siobhán\n# O’Neill\ns.oneill@example.com').name).toBe('Siobhán O’Neill');
  });

  it.each([
    ['Amara Okafor, RN, BSN', 'RN, BSN'],
    ['Amara Okafor RN', 'RN'],
    ['Amara Okafor, M.Ed.', 'M.Ed.'],
    ['Amara Okafor PhD', 'PhD'],
  ])('moves the credentials in %j to the headline', (text, headline) => {
    expect(parseContact(`# ${text}\namara@example.com`)).toMatchObject({
      name: 'Amara Okafor',
      headline,
    });
  });

  it.each(['RN', 'RN BSN', 'M.B.A.', 'FNP-BC'])(
    'separates %j from a name in capitals',
    (headline) => {
      expect(parseContact(`# JANE DOE ${headline}\njanedoern@example.com`)).toMatchObject({
        name: 'JANE DOE',
        headline,
      });
    },
  );

  it('puts credentials after an existing headline', () => {
    expect(parseContact('# Amara Okafor, RN\nWard Manager').headline).toBe('Ward Manager | RN');
  });

  it.each([
    'Tyrell Lee, Jr.',
    'Tyrell Lee III',
    'Mary Ann McCoy',
    'Marie Claire ROUX',
    'JOHN PAUL KING',
    'OKAFOR, AMARA',
    'RAHMAN SHEIKH MD ALI',
    'XIAO YU MENG',
    'TAN AH BENG',
    'ANA MARIA CIMA',
  ])('keeps the name %j whole', (name) => {
    expect(parseContact(`# ${name}\nm.roux@example.com`).name).toBe(name);
  });

  it('does not report the title of the document as unassigned', () => {
    const { unassignedText } = parseCv([buildTextRuns('# Curriculum Vitae\n# Amara Okafor')]);

    expect(unassignedText).toEqual([]);
  });
});

describe('parseCv: location and headline', () => {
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

describe('parseCv: summary', () => {
  it('reads short sentences below the name as the summary', () => {
    const { content } = parseCvBody(
      'A nurse with nine years on surgical wards.\nKnown for calm leadership and patient teaching.',
    );

    expect(content.summary).toBe(
      'A nurse with nine years on surgical wards. Known for calm leadership and patient teaching.',
    );
  });

  it('does not read a form headed Personal Profile as the summary', () => {
    const { content } = parseCvBody(
      '# Personal Profile\nDate of Birth : 14-08-1992\nMarital Status : Married',
    );

    expect(content.summary).toBe('');
  });
});
