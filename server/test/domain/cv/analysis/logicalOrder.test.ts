import { describe, expect, it } from 'vitest';

import { restoreLogicalOrder } from '../../../../src/domain/cv/analysis/parser/layout/logicalOrder.js';

const FIRST_WORD = 'ניהלתי';
const SECOND_WORD = 'מערכות';

describe('restoreLogicalOrder', () => {
  it('reverses only the right-to-left words of a left-to-right line', () => {
    const pieces = ['Translated the title', ' ', SECOND_WORD, ' ', FIRST_WORD, '.'];

    expect(restoreLogicalOrder(pieces).join('')).toBe(
      `Translated the title ${FIRST_WORD} ${SECOND_WORD}.`,
    );
  });

  it('keeps the order of a Cyrillic line that has one right-to-left word', () => {
    const pieces = ['Переводила', ' ', 'книгу', ' ', FIRST_WORD];

    expect(restoreLogicalOrder(pieces)).toEqual(pieces);
  });

  it.each([
    ['Devanagari', ['अन', '\u0941', 'भव']],
    ['Thai', ['ผ', '\u0E39', '\u0E49']],
  ])(
    'keeps the order of a %s line whose combining marks are separate pieces',
    (_script, pieces) => {
      expect(restoreLogicalOrder(pieces)).toEqual(pieces);
    },
  );

  it('reads a right-to-left bullet from its marker to its full stop', () => {
    const pieces = ['.', SECOND_WORD, ' ', 'SAP', ' ', 'HANA', ' ', FIRST_WORD, ' ', '•'];

    expect(restoreLogicalOrder(pieces).join('')).toBe(`• ${FIRST_WORD} SAP HANA ${SECOND_WORD}.`);
  });

  it('mirrors the brackets of a right-to-left line', () => {
    const pieces = ['(', SECOND_WORD, ')', ' ', FIRST_WORD];

    expect(restoreLogicalOrder(pieces).join('')).toBe(`${FIRST_WORD} (${SECOND_WORD})`);
  });
});
