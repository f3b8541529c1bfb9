import { describe, expect, it } from 'vitest';

import { createQuoteFinder, findQuote } from '../../../src/domain/evidence/findQuote.js';

function findQuotedText(text, quote) {
  const range = findQuote(text, quote);
  return range && text.slice(range.startIndex, range.endIndex);
}

describe('findQuote', () => {
  it('returns the offsets of the quote', () => {
    expect(findQuote('Then I led the team.', 'I led')).toEqual({ startIndex: 5, endIndex: 10 });
  });

  it.each([
    ['case', 'Then I Led The Team.', 'i led the team', 'I Led The Team'],
    [
      'punctuation and spacing',
      'We cut costs,\n  quickly.',
      '“cut costs quickly”',
      'cut costs,\n  quickly',
    ],
    ['the kind of apostrophe', 'I didn’t wait', "didn't wait", 'didn’t wait'],
    ['Unicode composition', 'a cafe\u0301 job', 'café job', 'cafe\u0301 job'],
    ['emoji before the quote', '🎉🎉 we shipped', 'we shipped', 'we shipped'],
  ])('ignores %s', (_, text, quote, expectedText) => {
    expect(findQuotedText(text, quote)).toBe(expectedText);
  });

  it.each([
    ['words that were never said', 'I doubled revenue'],
    ['part of a word', 'he tea'],
    ['words in another order', 'team the'],
    ['a quote that runs past the end', 'the team well'],
    ['a quote with no words', '...'],
  ])('returns null for %s', (_, quote) => {
    expect(findQuote('I led the team', quote)).toBeNull();
  });
});

describe('createQuoteFinder', () => {
  it('finds every occurrence', () => {
    expect(createQuoteFinder('very good, very good')('very good')).toEqual([
      { startIndex: 0, endIndex: 9 },
      { startIndex: 11, endIndex: 20 },
    ]);
  });
});
