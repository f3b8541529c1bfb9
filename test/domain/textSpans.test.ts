import { splitIntoSpans } from '@/domain/textSpans';

const getTexts = (spans) => spans.map((span) => span.text);

describe('splitIntoSpans', () => {
  it('splits at ranges given in any order', () => {
    const ranges = [
      { startIndex: 8, endIndex: 13 },
      { startIndex: 0, endIndex: 3 },
    ];

    expect(getTexts(splitIntoSpans('one two three', ranges))).toEqual(['one', ' two ', 'three']);
  });

  it('never repeats text under overlapping ranges', () => {
    const ranges = [
      { startIndex: 0, endIndex: 7 },
      { startIndex: 1, endIndex: 2 },
      { startIndex: 4, endIndex: 13 },
    ];

    expect(getTexts(splitIntoSpans('one two three', ranges))).toEqual(['one two', ' three']);
  });
});
