import { LISTENING_SETS } from '@/content/ielts/listening';
import { READING_SETS } from '@/content/ielts/reading';
import { countWords } from '@/domain/countWords';
import { countCorrectMarks, markAnswers } from '@/domain/ielts/comprehension/marking';
import { expandAnswerKey } from '@/domain/ielts/comprehension/textAnswer';
import { buildCorrectAnswers } from '@test/support/ielts/correctAnswers';

const QUESTION_SETS = [
  ...READING_SETS.map((set) => ({ ...set, texts: set.paragraphs.map(({ text }) => text) })),
  ...LISTENING_SETS.map((set) => ({ ...set, texts: set.script.map(({ text }) => text) })),
];

describe('the library', () => {
  it.each(['academic', 'general'])('has eight %s reading sets', (track) => {
    expect(READING_SETS.filter((set) => set.track === track)).toHaveLength(8);
  });

  it('has three listening sets for each part', () => {
    expect(LISTENING_SETS.map((set) => set.part)).toEqual([1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4]);
  });

  it('gives each set its own id', () => {
    expect(new Set(QUESTION_SETS.map((set) => set.id)).size).toBe(28);
  });
});

describe.each(QUESTION_SETS)('$id', ({ questions, texts }) => {
  const marks = markAnswers(questions, buildCorrectAnswers(questions));

  it('is worth ten marks', () => {
    expect(marks).toHaveLength(10);
  });

  it('scores ten with its own key', () => {
    expect(countCorrectMarks(marks)).toBe(10);
  });

  it('has each evidence quote in exactly one paragraph or line', () => {
    const unlocatedQuotes = marks
      .map((mark) => mark.evidenceQuote)
      .filter((quote) => texts.filter((text) => text.includes(quote)).length !== 1);

    expect(unlocatedQuotes).toEqual([]);
  });

  it('has no evidence quote that overlaps another', () => {
    const fullText = texts.join('\n');
    const ranges = marks
      .map(({ evidenceQuote }) => ({ evidenceQuote, startIndex: fullText.indexOf(evidenceQuote) }))
      .sort((first, second) => first.startIndex - second.startIndex);

    const overlappingRanges = ranges.filter(
      ({ evidenceQuote, startIndex }, index) =>
        startIndex + evidenceQuote.length > ranges[index + 1]?.startIndex,
    );

    expect(overlappingRanges).toEqual([]);
  });

  it('accepts every form of every typed key within its word limit', () => {
    const rejectedForms = questions
      .filter((question) => question.format === 'text')
      .flatMap((question) =>
        question.answerKey
          .flatMap(expandAnswerKey)
          .filter((form) => markAnswers([question], { 0: [form] })[0].verdict !== 'correct'),
      );

    expect(rejectedForms).toEqual([]);
  });

  it('offers each choice key as an option', () => {
    const missingKeys = questions
      .filter((question) => question.format !== 'text')
      .flatMap(({ answerKey, options }) =>
        [answerKey].flat().filter((key) => !options.some((option) => option.key === key)),
      );

    expect(missingKeys).toEqual([]);
  });
});

describe.each([
  { track: 'academic', minWordCount: 700, maxWordCount: 900 },
  { track: 'general', minWordCount: 450, maxWordCount: 900 },
])('$track passages', ({ track, minWordCount, maxWordCount }) => {
  it.each(READING_SETS.filter((set) => set.track === track))(
    `$id has ${minWordCount} to ${maxWordCount} words`,
    ({ paragraphs }) => {
      const wordCount = countWords(paragraphs.map(({ text }) => text).join(' '));

      expect(wordCount).toBeGreaterThanOrEqual(minWordCount);
      expect(wordCount).toBeLessThanOrEqual(maxWordCount);
    },
  );
});

describe.each(LISTENING_SETS)('the script of $id', ({ script, speakers }) => {
  it('is spoken by its listed speakers', () => {
    expect(new Set(script.map((line) => line.speakerName))).toEqual(
      new Set(speakers.map((speaker) => speaker.name)),
    );
  });

  it('gives each speaker a different voice', () => {
    expect(new Set(speakers.map((speaker) => speaker.voice)).size).toBe(speakers.length);
  });
});
